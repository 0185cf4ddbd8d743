import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {NotificationPrefs} from '#common/notifications';
import {api} from '../../api/client';
import {pagedQuery} from '../../api/pages';
import {HOME_KEY} from '../../api/queryCache';

export const inboxQuery = pagedQuery('inbox', 'GET /v1/notifications');

export const useInbox = () => useInfiniteQuery({...inboxQuery, refetchOnMount: 'always'});

function useMarking(mark: (id: string) => Promise<void>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: mark,
    onSuccess: () =>
      Promise.all(
        [HOME_KEY, inboxQuery.queryKey].map(queryKey => client.invalidateQueries({queryKey})),
      ),
  });
}

export const useMarkRead = () =>
  useMarking(id => api('PUT /v1/notifications/:id/read', {params: {id}}));

export const useMarkReadThrough = () =>
  useMarking(through => api('PUT /v1/notifications/read', {body: {through}}));

export const prefsQuery = queryOptions({
  queryKey: ['notificationPrefs'],
  queryFn: () => api('GET /v1/notification-prefs'),
});

export const remindersQuery = queryOptions({
  queryKey: ['reminders'],
  queryFn: async () => (await api('GET /v1/reminders')).items,
});

export const usePrefs = () => useQuery(prefsQuery);

export function useSavePrefs() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (changed: Partial<NotificationPrefs>) =>
      api('PUT /v1/notification-prefs', {body: changed}),
    onSuccess: prefs => client.setQueryData(prefsQuery.queryKey, prefs),
  });
}
