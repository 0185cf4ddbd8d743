import {MAX_SAVED_CARDS} from '#common/cards';
import {DataScreen} from '../../../components/frame/DataScreen';
import {EmptyView} from '../../../components/states/StateViews';
import {AutopayRow} from '../autopay/AutopayRow';
import {AddCardButton} from './AddCardButton';
import {useCards} from './api';
import {SavedCard} from './SavedCard';

export function PaymentMethodsScreen() {
  const query = useCards();
  return (
    <DataScreen
      query={query}
      what="your cards"
      title="Payment Methods"
      subtitle={query.data && `${query.data.length} of ${MAX_SAVED_CARDS} cards saved`}>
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
            <SavedCard key={card.id} card={card} hasOthers={cards.length > 1} />
          ))}
          <AddCardButton />
          <AutopayRow />
        </>
      )}
    </DataScreen>
  );
}
