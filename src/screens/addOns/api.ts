import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {AddOn} from '#common/addOns';
import {api} from '../../api/client';

const addOnsQuery = queryOptions({
  queryKey: ['addOns'],
  queryFn: async () => (await api('GET /v1/add-ons')).items,
});

export const useAddOns = () => useQuery(addOnsQuery);

/** The order that the account has or awaits, if any. */
export const heldOrder = ({order}: AddOn) => (order?.status === 'failed' ? null : order);

/** Orders an add-on at the price shown, or asks to end one that is held. */
export function useChangeAddOn() {
  const client = useQueryClient();
  return useMutation({
    mutationFn(addOn: AddOn) {
      const {id, monthlyCents} = addOn;
      const held = heldOrder(addOn);
      return held
        ? api('DELETE /v1/add-on-orders/:id', {params: {id: held.id}})
        : api('POST /v1/add-ons/:id/orders', {params: {id}, body: {monthlyCents}});
    },
    onSettled: () => client.invalidateQueries(addOnsQuery),
  });
}
