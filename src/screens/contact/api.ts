import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import type {Feedback, TextEnrollment, TextStatus} from '../../../common/contact';
import {api} from '../../api/client';

const TEXTS = '/v1/text-enrollment';
const textsQuery = queryOptions({queryKey: ['texts'], queryFn: () => api.get<TextStatus>(TEXTS)});

export const useTextStatus = () => useQuery(textsQuery);

/** Enrols a number, or withdraws consent when given null. */
export function useSetTexts() {
  const client = useQueryClient();
  return async (enrollment: TextEnrollment | null) => {
    await (enrollment ? api.put(TEXTS, enrollment) : api.delete(TEXTS));
    await client.invalidateQueries(textsQuery);
  };
}

export const sendFeedback = (feedback: Feedback) => api.post('/v1/feedback', feedback);
