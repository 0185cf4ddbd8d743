import {useCallback} from 'react';
import {DataScreen} from '../../../components/frame/DataScreen';
import {EmptyView} from '../../../components/states/StateViews';
import type {RouteProps} from '../../../navigation/routes';
import {useBankTerms} from './api';
import {BankAccountForm} from './BankAccountForm';

export function BankAccountEntryScreen({route, navigation}: RouteProps<'BankAccountEntry'>) {
  const isForPay = route.params?.purpose === 'pay';
  const finish = useCallback(
    (methodId: string) => (isForPay ? navigation.popTo('Pay', {methodId}) : navigation.goBack()),
    [isForPay, navigation],
  );
  return (
    <DataScreen
      query={useBankTerms()}
      what="the form"
      title="Add a bank account"
      subtitle="US checking or savings">
      {({offered}) =>
        offered ? (
          <BankAccountForm onSaved={finish} />
        ) : (
          <EmptyView
            icon="bank-off-outline"
            title="Bank payments are not offered"
            message="You can pay with a credit or debit card."
            action={{label: 'Payment Methods', onPress: () => navigation.popTo('PaymentMethods')}}
          />
        )
      }
    </DataScreen>
  );
}
