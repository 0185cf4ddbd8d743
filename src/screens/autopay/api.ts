import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {Autopay, AutopayRequest} from '../../../common/autopay';
import {api} from '../../api/client';
import {reloadMoney} from '../payments/api';
import {cardsQuery} from '../payments/cardsApi';

const PATH = '/v1/autopay';

export const useAutopay = () =>
  useQuery({queryKey: ['autopay'], queryFn: () => api.get<Autopay>(PATH)});

/** Turns AutoPay on or changes it, or turns it off when given null. */
export function useSetAutopay() {
  const client = useQueryClient();
  // Also reloads after a failure, since a reply that was lost may hide a change that was made.
  return (request: AutopayRequest | null) =>
    (request ? api.put(PATH, request) : api.delete(PATH)).finally(() =>
      Promise.all([reloadMoney(client), client.invalidateQueries(cardsQuery)]),
    );
}

export function useTurnOffAutopay() {
  const setAutopay = useSetAutopay();
  return useMutation({mutationFn: () => setAutopay(null)});
}
