import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import type {Feedback, TextEnrollment} from '#common/contact';
import {api} from '../../api/client';
const textsQuery = queryOptions({
  queryKey: ['texts'],
  queryFn: () => api('GET /v1/text-enrollment'),
});

export const useTextStatus = () => useQuery(textsQuery);

/** Enrols a number, or withdraws consent when given null. */
export function useSetTexts() {
  const client = useQueryClient();
  return async (enrollment: TextEnrollment | null) => {
    await (enrollment
      ? api('PUT /v1/text-enrollment', {body: enrollment})
      : api('DELETE /v1/text-enrollment'));
    await client.invalidateQueries(textsQuery);
  };
}

export const sendFeedback = (feedback: Feedback, idempotencyKey: string) =>
  api('POST /v1/feedback', {body: {...feedback, idempotencyKey}});
