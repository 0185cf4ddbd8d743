import {type QueryClient, queryOptions, useQuery} from '@tanstack/react-query';
import {SECOND} from '../../../common/dates';
import type {Payment} from '../../../common/payments';
import {api} from '../../api/client';
import {homeQuery} from '../../api/home';
import {UNSAVED} from '../../api/queryCache';

const POLL_INTERVAL = 2 * SECOND;

export const listPayments = async (filter: object) =>
  (await api.get<{items: Payment[]}>('/v1/payments', filter)).items;

export const recentPaymentsQuery = queryOptions({
  queryKey: ['recentPayments'],
  queryFn: () => listPayments({withinDays: 1}),
  meta: UNSAVED,
});

const paymentQuery = (id: string) =>
  queryOptions({
    queryKey: ['payment', id],
    queryFn: () => api.get<Payment>(`/v1/payments/${encodeURIComponent(id)}`),
    refetchInterval: query => query.state.data?.status === 'pending' && POLL_INTERVAL,
  });

/** Polls for as long as the payment is pending. */
export const usePayment = (id: string) => useQuery(paymentQuery(id));

/** A payment of this amount, made in the last 24 hours, that did not fail. */
export const useRecentTwin = (amountCents: number) =>
  useQuery({...recentPaymentsQuery, staleTime: 0}).data?.find(
    payment => payment.amountCents === amountCents && payment.status !== 'failed',
  );

/** Reloads all that a payment can change. */
export function reloadMoney(client: QueryClient): Promise<unknown> {
  const names = [
    'home',
    'statements',
    'activity',
    'recentPayments',
    'inbox',
    'reminders',
    'cardForm',
    'autopay',
  ];
  return client.invalidateQueries({predicate: query => names.includes(String(query.queryKey[0]))});
}

/** Takes in a payment that has just been made, so that no screen shows the old balance. */
export function notePayment(client: QueryClient, payment: Payment): void {
  client.setQueryData(paymentQuery(payment.id).queryKey, payment);
  client.setQueryData(homeQuery.queryKey, home => {
    if (!home || payment.status === 'failed') {
      return undefined;
    }
    if (payment.balanceAfterCents === null) {
      return {...home, pendingPayment: {id: payment.id, amountCents: payment.amountCents}};
    }
    const balanceCents = payment.balanceAfterCents;
    return {
      ...home,
      // The server says what is left for AutoPay.
      autopay: home.autopay?.next ? null : home.autopay,
      account: {
        ...home.account,
        balanceCents,
        dueDate: balanceCents > 0 ? home.account.dueDate : null,
      },
      billing: {
        ...home.billing,
        pastDueCents: Math.max(0, home.billing.pastDueCents - payment.amountCents),
      },
    };
  });
  reloadMoney(client);
}
