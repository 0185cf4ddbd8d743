import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import type {Payment} from '#common/payments';
import {useHome} from '../../../api/home';
import {openLink} from '../../../navigation/navigationRef';
import {reloadMoney, usePayment} from './api';
import {useAttempt, useAttemptLookUp} from './attempt';

function PendingPaymentWatcher({id}: {id: string}) {
  const client = useQueryClient();
  const status = usePayment(id).data?.status;
  useEffect(() => {
    if (status && status !== 'pending') {
      reloadMoney(client);
    }
  }, [client, status]);
  return null;
}

/** Whatever screen is open: follows a pending payment, and shows an unanswered one's result. */
export function PaymentWatcher() {
  const client = useQueryClient();
  const pending = useHome().data?.pendingPayment;
  const {keep} = useAttempt();
  const found = useAttemptLookUp().data;

  const showResult = useEffectEvent(async (payment: Payment) => {
    openLink({screen: 'Receipt', params: {paymentId: payment.id}});
    // Pay stays disabled until the balance is the new one.
    await reloadMoney(client);
    await keep(null);
  });
  useEffect(() => {
    if (found) {
      showResult(found);
    }
  }, [found]);

  return pending ? <PendingPaymentWatcher id={pending.id} /> : null;
}
