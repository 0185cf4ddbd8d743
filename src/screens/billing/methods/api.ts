import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useId} from 'react';
import {SECOND} from '#common/dates';
import {api} from '../../../api/client';
import {UNSAVED} from '../../../api/queryCache';
import {announce} from '../../../components/basics/screenReader';
import {reloadMoney} from '../payments/api';

export const cardsQuery = queryOptions({
  queryKey: ['cards'],
  queryFn: async () => (await api('GET /v1/payment-methods')).items,
});

export const useCards = () => useQuery(cardsQuery);

function useCardChange(change: (id: string) => Promise<unknown>, result: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: () => announce(result),
    // Also after a failure, since a reply that was lost may hide a change that was made.
    onSettled() {
      reloadMoney(client);
      return client.invalidateQueries(cardsQuery);
    },
  });
}

export const useMakeDefault = () =>
  useCardChange(
    id => api('PUT /v1/payment-methods/:id/default', {params: {id}}),
    'Default card changed',
  );

export const useDeleteCard = () =>
  useCardChange(id => api('DELETE /v1/payment-methods/:id', {params: {id}}), 'Card deleted');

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
      await client.invalidateQueries({...cardsQuery, refetchType: 'all'});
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
