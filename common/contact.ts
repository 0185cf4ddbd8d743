import {z} from 'zod';
import provider from '../provider.json';
import {paragraphs} from './fields';

export const TEXT_CONSENT = `I agree to receive texts about my account from ${provider.name} at this number. Message and data rates may apply. Consent is not a condition of service, and I can withdraw it at any time.`;

const NUMBER_MESSAGE = 'Enter a 10-digit US mobile number.';
export const textEnrollmentSchema = z.object({
  number: z
    .string(NUMBER_MESSAGE)
    .overwrite(text =>
      text.replace(/[\s().\u2010-\u2015\u202a-\u202e-]/g, '').replace(/^\+?1(?=\d{10}$)/, ''),
    )
    .regex(/^\d{10}$/, NUMBER_MESSAGE),
  consent: z.boolean('Check the box to agree.').refine(given => given, 'Check the box to agree.'),
});
export type TextEnrollment = z.infer<typeof textEnrollmentSchema>;

export const textStatusSchema = z.object({
  textEnrolled: z.boolean(),
  textNumber: z.string().nullable(),
});

export const MAX_COMMENT = 1000;
const RATING_MESSAGE = 'Choose a rating from 1 to 5.';
export const feedbackSchema = z.object({
  rating: z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE),
  category: z.enum(['app', 'billing', 'service', 'technician', 'other']),
  comment: paragraphs(MAX_COMMENT),
});
export type Feedback = z.infer<typeof feedbackSchema>;
