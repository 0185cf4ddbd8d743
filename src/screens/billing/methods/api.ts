import {skipToken, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useId} from 'react';
import {type BankAccountRequest, MAX_BANK_ACCOUNTS} from '#common/bank';
import {MAX_SAVED_CARDS, METHOD_LABELS, type MethodType} from '#common/cards';
import {HOUR, SECOND} from '#common/dates';
import {api} from '../../../api/client';
import {UNSAVED} from '../../../api/queryCache';
import {announce} from '../../../components/basics/screenReader';
import {reloadMoney} from '../payments/api';
import {methodsQuery} from './methodsQuery';

export const useMethods = () => useQuery(methodsQuery);

function useMethodChange(change: (id: string) => Promise<unknown>, result: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: () => announce(result),
    // Also after a failure, since a reply that was lost may hide a change that was made.
    onSettled() {
      reloadMoney(client);
      return client.invalidateQueries(methodsQuery);
    },
  });
}

export const useMakeDefault = (type: MethodType) =>
  useMethodChange(
    id => api('PUT /v1/payment-methods/:id/default', {params: {id}}),
    `Default ${METHOD_LABELS[type].toLowerCase()} changed`,
  );

export const useDeleteMethod = (type: MethodType) =>
  useMethodChange(
    id => api('DELETE /v1/payment-methods/:id', {params: {id}}),
    `${METHOD_LABELS[type]} deleted`,
  );

export const useAuthorizeAgain = () =>
  useMethodChange(
    id => api('PUT /v1/bank-accounts/:id/authorization', {params: {id}, body: {consent: true}}),
    'Bank account authorized',
  );

export const useBankTerms = () =>
  useQuery({queryKey: ['bankTerms'], queryFn: () => api('GET /v1/bank-terms'), staleTime: HOUR});

/** What more can be saved. */
export function useRoom() {
  const saved = useMethods().data ?? [];
  const countOf = (type: MethodType) => saved.filter(method => method.type === type).length;
  return {
    offersBank: useBankTerms().data?.offered ?? false,
    hasRoomForCard: countOf('card') < MAX_SAVED_CARDS,
    hasRoomForBank: countOf('bank') < MAX_BANK_ACCOUNTS,
  };
}

/** By the time that it resolves, the saved methods include it. */
export function useSaveBankAccount() {
  const client = useQueryClient();
  return async (body: BankAccountRequest) => {
    const method = await api('POST /v1/bank-accounts', {body}).finally(() =>
      client.invalidateQueries({...methodsQuery, refetchType: 'none'}),
    );
    await client.refetchQueries(methodsQuery);
    announce('Bank account saved');
    return method;
  };
}

/** Opens one form for as long as the calling screen is mounted. */
export function useNewCardForm(save: boolean) {
  return useQuery({
    queryKey: ['newCardForm', useId(), save],
    queryFn: () => api('POST /v1/card-forms', {body: {save}}),
    staleTime: Infinity,
    gcTime: 0,
    meta: UNSAVED,
  });
}

/** Polls until the form has taken a card or failed. By then the saved cards include it. */
export function useCardForm(id: string | undefined) {
  const client = useQueryClient();
  async function read() {
    const form = await api('GET /v1/card-forms/:id', {params: {id: id ?? ''}});
    if (form.method?.saved) {
      await client.invalidateQueries({...methodsQuery, refetchType: 'all'});
    }
    return form;
  }
  return useQuery({
    queryKey: ['cardForm', id],
    queryFn: id ? read : skipToken,
    refetchInterval: query => (query.state.data?.status ?? 'pending') === 'pending' && SECOND,
    // In a browser the form's own window may cover the app.
    refetchIntervalInBackground: true,
    meta: UNSAVED,
  });
}
