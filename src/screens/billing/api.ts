import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {ActivityKind} from '#common/activity';
import {api} from '../../api/client';
import {pagedQuery} from '../../api/pages';

export interface ActivityFilter {
  kind?: ActivityKind;
  year?: string;
}

export const statementsQuery = queryOptions({
  queryKey: ['statements'],
  queryFn: async () => (await api('GET /v1/statements')).items,
});

export const activityQuery = pagedQuery('activity', 'GET /v1/activity');

export const useStatements = () => useQuery(statementsQuery);

export const useActivity = (filter: ActivityFilter) =>
  useInfiniteQuery(
    filter.kind || filter.year ? pagedQuery('activity', 'GET /v1/activity', filter) : activityQuery,
  );

// Years are kept under `activity`, so that whatever reloads that reloads them.
export const useYears = () =>
  useQuery({
    queryKey: ['activity', 'years'],
    queryFn: async () => (await api('GET /v1/years')).items.map(String),
  });

export const useYear = (year?: string) =>
  useQuery({
    queryKey: ['activity', 'years', year],
    queryFn: year ? () => api('GET /v1/years/:year', {params: {year}}) : skipToken,
  });

/** Shows the saved list's copy until its own is the newer. */
export function useStatement(id: string) {
  const list = useQueryClient().getQueryState(statementsQuery.queryKey);
  const listed = list?.data?.find(statement => statement.id === id);
  const own = useQuery({
    queryKey: ['statements', id],
    queryFn: () => api('GET /v1/statements/:id', {params: {id}}),
    // The list may be older than the notice that led here, which can be of a void.
    staleTime: 0,
  });
  return list && listed && list.dataUpdatedAt > own.dataUpdatedAt
    ? {...own, data: listed, dataUpdatedAt: list.dataUpdatedAt}
    : own;
}
