import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {MINUTE} from '../../../common/dates';
import type {Outage} from '../../../common/outages';
import {api, publicApi} from '../../api/client';
import {homeQuery} from '../../api/home';
import {useSession} from '../../api/session';

export const useOutages = (zip: string | undefined) =>
  useQuery({
    queryKey: ['outages', zip],
    queryFn: () => publicApi.get<{items: Outage[]; knownZip: boolean}>('/v1/outages', {zip}),
    enabled: zip !== undefined,
    refetchInterval: MINUTE,
  });

/** The service address, which a guest does not have. */
export function useOwnAddress() {
  const isMember = useSession().status === 'member';
  return useQuery({...homeQuery, enabled: isMember}).data?.account.serviceAddress;
}

const watchesQuery = queryOptions({
  queryKey: ['outageWatches'],
  queryFn: () => api.get<{items: {outageId: string}[]}>('/v1/outage-watches'),
});

export function useWatch(outageId: string) {
  const client = useQueryClient();
  const watching =
    useQuery(watchesQuery).data?.items.some(watch => watch.outageId === outageId) ?? false;
  const change = useMutation({
    mutationFn: (wanted: boolean) =>
      (wanted ? api.put : api.delete)(`/v1/outages/${outageId}/watch`),
    onSuccess: () => client.invalidateQueries(watchesQuery),
  });
  return {watching, change};
}
