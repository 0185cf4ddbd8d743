import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {AutopayRequest} from '#common/autopay';
import {api} from '../../../api/client';
import {methodsQuery} from '../methods/methodsQuery';
import {reloadMoney} from '../payments/api';

export const useAutopay = () =>
  useQuery({queryKey: ['autopay'], queryFn: () => api('GET /v1/autopay')});

/** Turns AutoPay on or changes it, or turns it off when given null. */
export function useSetAutopay() {
  const client = useQueryClient();
  // Also reloads after a failure, since a reply that was lost may hide a change that was made.
  return (request: AutopayRequest | null) =>
    (request ? api('PUT /v1/autopay', {body: request}) : api('DELETE /v1/autopay')).finally(() =>
      Promise.all([reloadMoney(client), client.invalidateQueries(methodsQuery)]),
    );
}

export function useTurnOffAutopay() {
  const setAutopay = useSetAutopay();
  return useMutation({mutationFn: (): Promise<unknown> => setAutopay(null)});
}
