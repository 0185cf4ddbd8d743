import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import type {PaperlessRequest} from '#common/paperless';
import {api} from '../../../../api/client';

const paperlessQuery = queryOptions({
  queryKey: ['paperless'],
  queryFn: () => api('GET /v1/paperless'),
  // The email may have been confirmed on the screen above this one.
  staleTime: 0,
});

export const usePaperless = () => useQuery(paperlessQuery);

export function useSetPaperless() {
  const client = useQueryClient();
  return async (body: PaperlessRequest) => {
    try {
      client.setQueryData(paperlessQuery.queryKey, await api('PUT /v1/paperless', {body}));
    } finally {
      // It may have changed even though the reply was lost.
      client.invalidateQueries(paperlessQuery);
    }
  };
}
