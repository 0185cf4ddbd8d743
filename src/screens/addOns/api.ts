import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {AddOn} from '#common/addOns';
import {api} from '../../api/client';

const addOnsQuery = queryOptions({
  queryKey: ['addOns'],
  queryFn: async () => (await api('GET /v1/add-ons')).items,
});

export const useAddOns = () => useQuery(addOnsQuery);

export function useOrder() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({id, monthlyCents}: AddOn) =>
      api('POST /v1/add-ons/:id/orders', {params: {id}, body: {monthlyCents}}),
    onSettled: () => client.invalidateQueries(addOnsQuery),
  });
}
