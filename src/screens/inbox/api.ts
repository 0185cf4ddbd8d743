import {useInfiniteQuery, useMutation, useQueryClient} from '@tanstack/react-query';
import type {Notification} from '../../../common/notifications';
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
