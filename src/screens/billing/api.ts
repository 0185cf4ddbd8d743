import {queryOptions, useInfiniteQuery, useQuery, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api/client';
import {pagedQuery} from '../../api/pages';
import {UNSAVED} from '../../api/queryCache';

export const statementsQuery = queryOptions({
  queryKey: ['statements'],
  queryFn: async () => (await api('GET /v1/statements')).items,
});

export const activityQuery = pagedQuery('activity', 'GET /v1/activity');

export const useStatements = () => useQuery(statementsQuery);

export const useActivity = () => useInfiniteQuery(activityQuery);

/** Starts from the saved list, which has every statement but those over a year old. */
export function useStatement(id: string) {
  const listed = useQueryClient().getQueryState(statementsQuery.queryKey);
  return useQuery({
    queryKey: ['statements', id],
    queryFn: () => api('GET /v1/statements/:id', {params: {id}}),
    initialData: listed?.data?.find(statement => statement.id === id),
    initialDataUpdatedAt: listed?.dataUpdatedAt,
    // The list may be older than the notice that led here, which can be of a void.
    staleTime: 0,
    meta: UNSAVED,
    gcTime: 0,
  });
}
