import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {Notification, NotificationPrefs, Reminder} from '../../../common/notifications';
import {api} from '../../api/client';
import {pagedQuery} from '../../api/pages';
import {HOME_KEY} from '../../api/queryCache';

export const inboxQuery = pagedQuery<Notification>('inbox', '/v1/notifications');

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

export const useMarkRead = () => useMarking(id => api.put(`/v1/notifications/${id}/read`));

export const useMarkReadThrough = () =>
  useMarking(through => api.put('/v1/notifications/read', {through}));

const PREFS = '/v1/notification-prefs';

export const prefsQuery = queryOptions({
  queryKey: ['notificationPrefs'],
  queryFn: () => api.get<NotificationPrefs>(PREFS),
});

export const remindersQuery = queryOptions({
  queryKey: ['reminders'],
  queryFn: async () => (await api.get<{items: Reminder[]}>('/v1/reminders')).items,
});

export const usePrefs = () => useQuery(prefsQuery);

export function useSavePrefs() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (changed: Partial<NotificationPrefs>) => api.put<NotificationPrefs>(PREFS, changed),
    onSuccess: prefs => client.setQueryData(prefsQuery.queryKey, prefs),
  });
}
