import {MAX_SAVED_CARDS, type PaymentMethod} from '#common/cards';
import {countOf} from '#common/words';
import {DataScreen} from '../../../components/frame/DataScreen';
import {EmptyView} from '../../../components/states/StateViews';
import {AutopayRow} from '../autopay/AutopayRow';
import {AddCardButton} from './AddCardButton';
import {useCards} from './api';
import {SavedCard} from './SavedCard';

function describeSaved(methods: PaymentMethod[]): string {
  const cards = methods.filter(method => method.type === 'card').length;
  return cards === methods.length
    ? `${cards} of ${MAX_SAVED_CARDS} cards saved`
    : `${cards > 0 ? `${countOf(cards, 'card')} and ` : ''}${countOf(methods.length - cards, 'bank account')} saved`;
}

export function PaymentMethodsScreen() {
  const query = useCards();
  return (
    <DataScreen
      query={query}
      what="your payment methods"
      title="Payment Methods"
      subtitle={query.data && describeSaved(query.data)}>
      {cards => (
        <>
          {cards.length === 0 && (
            <EmptyView
              icon="wallet-outline"
              title="No saved cards"
              message="Add one to pay your bill in three taps."
            />
          )}
          {cards.map(card => (
            <SavedCard
              key={card.id}
              card={card}
              hasOthers={cards.some(other => other !== card && !other.disabled)}
            />
          ))}
          <AddCardButton />
          <AutopayRow />
        </>
      )}
    </DataScreen>
  );
}
