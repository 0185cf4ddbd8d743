import {type QueryClient, queryOptions, useQuery} from '@tanstack/react-query';
import {SECOND} from '#common/dates';
import type {Home} from '#common/home';
import type {Payment} from '#common/payments';
import {api} from '../../../api/client';
import {homeQuery} from '../../../api/home';
import {UNSAVED} from '../../../api/queryCache';
import {withLowerBalance} from '../../../api/savedHome';

const POLL_INTERVAL = 2 * SECOND;

export const listPayments = async (filter: object) =>
  (await api('GET /v1/payments', {query: filter})).items;

export const recentPaymentsQuery = queryOptions({
  queryKey: ['recentPayments'],
  queryFn: () => listPayments({withinDays: 1}),
  meta: UNSAVED,
});

/** The latest attempts, whatever became of them, newest first. */
export const usePayments = () =>
  useQuery({queryKey: ['payments'], queryFn: () => listPayments({})});

const paymentQuery = (id: string) =>
  queryOptions({
    queryKey: ['payment', id],
    queryFn: () => api('GET /v1/payments/:id', {params: {id}}),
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
    'payments',
    'recentPayments',
    'inbox',
    'reminders',
    'cardForm',
    'autopay',
  ];
  return client.invalidateQueries({predicate: query => names.includes(String(query.queryKey[0]))});
}

/** The rest of Home is no newer for it, so it keeps the time at which it was loaded. */
export function amendHome(client: QueryClient, amend: (home: Home) => Home): void {
  const updatedAt = client.getQueryState(homeQuery.queryKey)?.dataUpdatedAt;
  client.setQueryData(homeQuery.queryKey, home => home && amend(home), {updatedAt});
}

/** Shows a balance that has fallen at once, even if Home then fails to reload. */
export const noteBalance = (client: QueryClient, balanceCents: number) =>
  amendHome(client, home => withLowerBalance(home, balanceCents));

/** Takes in a payment that has just been made, so that no screen shows the old balance. */
export function notePayment(client: QueryClient, payment: Payment): void {
  client.setQueryData(paymentQuery(payment.id).queryKey, payment);
  if (payment.status === 'pending') {
    amendHome(client, home => ({...home, pendingPayment: payment}));
  } else if (payment.balanceAfterCents !== null) {
    noteBalance(client, payment.balanceAfterCents);
  }
  reloadMoney(client);
}
