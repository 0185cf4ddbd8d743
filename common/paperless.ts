import {z} from 'zod';

export const PAPERLESS_CONSENT =
  'I agree to get my bills and billing notices by email and in this app, and no longer on paper. I can open email and PDF files. I can go back to paper here at any time.';

export const paperlessRequestSchema = z
  .object({
    enrolled: z.boolean('Give true or false.'),
    consent: z.boolean('Give true or false.').optional(),
  })
  .refine(({enrolled, consent}) => !enrolled || consent, {
    path: ['consent'],
    error: 'Tick the box to agree.',
  });
export type PaperlessRequest = z.infer<typeof paperlessRequestSchema>;

const endingSchema = z.enum([
  'subscriber',
  'mail_refused',
  'email_unconfirmed',
  'account_inactive',
  'login_removed',
]);
export type PaperlessEnding = z.infer<typeof endingSchema>;

/** Why paper resumed, as the notice and the screen say it. */
export const PAPERLESS_ENDINGS: Record<PaperlessEnding, string> = {
  subscriber: 'You turned off paperless billing.',
  mail_refused: 'Paperless billing ended because our email did not seem to reach you.',
  email_unconfirmed: 'Paperless billing ended because your email was no longer confirmed.',
  account_inactive: 'Paperless billing ended because your account was suspended or closed.',
  login_removed: 'Paperless billing ended when the earlier login was removed.',
};

export const paperlessSchema = z.object({
  enrolled: z.boolean(),
  since: z.string().nullable(),
  endedFor: endingSchema.nullable().describe('Why it last ended, while it is off.'),
  email: z.string(),
  emailConfirmed: z.boolean(),
});
export type Paperless = z.infer<typeof paperlessSchema>;
