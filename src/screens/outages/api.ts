import {useIsFocused} from '@react-navigation/native';
import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {MINUTE, SECOND} from '#common/dates';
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

/** Short enough that the reply is on screen within a minute of the change. */
const HOME_RELOAD = 50 * SECOND;

/** Reloads Home while it is on screen, so that outages come and go by themselves. */
export function useFollowHome(): void {
  const refetchInterval = useIsFocused() && HOME_RELOAD;
  useQuery({...homeQuery, refetchInterval, refetchOnMount: false, notifyOnChangeProps: []});
}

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
