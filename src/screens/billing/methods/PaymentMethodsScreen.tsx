import {MAX_SAVED_CARDS, type PaymentMethod} from '#common/cards';
import {countOf} from '#common/words';
import {DataScreen} from '../../../components/frame/DataScreen';
import {EmptyView} from '../../../components/states/StateViews';
import {AutopayRow} from '../autopay/AutopayRow';
import {AddMethodButtons} from './AddMethodButtons';
import {useMethods} from './api';
import {SavedMethod} from './SavedMethod';

function describeSaved(methods: PaymentMethod[]): string {
  const cards = methods.filter(method => method.type === 'card').length;
  return cards === methods.length
    ? `${cards} of ${MAX_SAVED_CARDS} cards saved`
    : `${cards > 0 ? `${countOf(cards, 'card')} and ` : ''}${countOf(methods.length - cards, 'bank account')} saved`;
}

export function PaymentMethodsScreen() {
  const query = useMethods();
  return (
    <DataScreen
      query={query}
      what="your payment methods"
      title="Payment Methods"
      subtitle={query.data && describeSaved(query.data)}>
      {methods => (
        <>
          {methods.length === 0 && (
            <EmptyView
              icon="wallet-outline"
              title="No saved cards"
              message="Add one to pay your bill in three taps."
            />
          )}
          {methods.map(method => (
            <SavedMethod
              key={method.id}
              method={method}
              hasOthers={methods.some(other => other !== method && !other.disabled)}
            />
          ))}
          <AddMethodButtons />
          <AutopayRow />
        </>
      )}
    </DataScreen>
  );
}
