import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {SECOND} from '#common/dates';
import {type DeviceList, isUnderWay} from '#common/equipment';
import {api} from '../../api/client';

export const devicesQuery = queryOptions({
  queryKey: ['devices'],
  queryFn: () => api('GET /v1/devices'),
});

export const useDevices = () =>
  useQuery({
    ...devicesQuery,
    refetchInterval: query =>
      (query.state.data?.items.some(
        ({lastRefresh}) => isUnderWay(lastRefresh) || lastRefresh?.rechecking,
      )
        ? 2
        : 30) * SECOND,
  });

/** The server's time, ticking each second, whatever the phone's clock is set to. */
export function useServerNow(list: DeviceList, receivedAt: number): number {
  const [phoneNow, setPhoneNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setPhoneNow(Date.now()), SECOND);
    return () => clearInterval(ticking);
  }, []);
  return Date.parse(list.now) + Math.max(0, phoneNow - receivedAt);
}

export function useRequestRefresh(deviceId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api('POST /v1/devices/:id/refreshes', {params: {id: deviceId}}),
    // Kept at once, since the Wi-Fi may drop before the list can be read again.
    onSuccess: lastRefresh =>
      client.setQueryData(
        devicesQuery.queryKey,
        list =>
          list && {
            now: lastRefresh.requestedAt,
            items: list.items.map(device =>
              device.id === deviceId ? {...device, lastRefresh, lastCheck: null} : device,
            ),
          },
      ),
    onSettled() {
      client.invalidateQueries(devicesQuery);
    },
  });
}

export function useCancelRefresh(refreshId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api('DELETE /v1/refreshes/:id', {params: {id: refreshId}}),
    onSuccess: () => client.invalidateQueries(devicesQuery),
  });
}

export function useCheck(deviceId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: {cablesChecked?: boolean}) =>
      api('POST /v1/devices/:id/checks', {params: {id: deviceId}, body}),
    onSuccess() {
      client.invalidateQueries(devicesQuery);
    },
  });
}

export function useAnswer(refreshId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (fixed: boolean) =>
      api('PUT /v1/refreshes/:id/outcome', {params: {id: refreshId}, body: {fixed}}),
    onSuccess: () => client.invalidateQueries(devicesQuery),
  });
}
