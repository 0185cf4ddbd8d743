import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {AddOn} from '../../../common/addOns';
import {api} from '../../api/client';

const addOnsQuery = queryOptions({
  queryKey: ['addOns'],
  queryFn: async () => (await api.get<{items: AddOn[]}>('/v1/add-ons')).items,
});

export const useAddOns = () => useQuery(addOnsQuery);

export function useOrder() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({id, monthlyCents}: AddOn) => api.post(`/v1/add-ons/${id}/orders`, {monthlyCents}),
    onSettled: () => client.invalidateQueries(addOnsQuery),
  });
}
