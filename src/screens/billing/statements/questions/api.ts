import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import type {QuestionRequest} from '#common/billQuestions';
import {api} from '../../../../api/client';

const questionsQuery = queryOptions({
  queryKey: ['billQuestions'],
  queryFn: async () => (await api('GET /v1/bill-questions')).items,
  // The notice of an answer leads straight to the bill.
  staleTime: 0,
});

/** A statement's, oldest first. A bill shows without waiting for them. */
export const useQuestions = (statementId: string) =>
  (useQuery(questionsQuery).data ?? []).filter(each => each.statementId === statementId).reverse();

export function useAskQuestion() {
  const client = useQueryClient();
  return async (body: QuestionRequest) => {
    try {
      const asked = await api('POST /v1/bill-questions', {body});
      client.setQueryData(questionsQuery.queryKey, (others = []) => [
        asked,
        ...others.filter(each => each.id !== asked.id),
      ]);
    } finally {
      // After a lost reply, this is how the screen learns that the question arrived.
      client.invalidateQueries(questionsQuery);
    }
  };
}
