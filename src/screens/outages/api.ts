import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {MINUTE} from '#common/dates';
import {api, publicApi} from '../../api/client';
import {homeQuery} from '../../api/home';
import {useSession} from '../../api/session';

export const useOutages = (zip: string | undefined) =>
  useQuery({
    queryKey: ['outages', zip],
    queryFn: () => publicApi('GET /v1/outages', {query: {zip: zip ?? ''}}),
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
  queryFn: () => api('GET /v1/outage-watches'),
});

export function useWatch(outageId: string) {
  const client = useQueryClient();
  const watching =
    useQuery(watchesQuery).data?.items.some(watch => watch.outageId === outageId) ?? false;
  const change = useMutation({
    mutationFn: (wanted: boolean) =>
      api(`${wanted ? 'PUT' : 'DELETE'} /v1/outages/:id/watch`, {params: {id: outageId}}),
    onSuccess: () => client.invalidateQueries(watchesQuery),
  });
  return {watching, change};
}
