import {z} from 'zod';
import {accountNumberField, emailField, idField, phoneLast4Field, zipField} from './fields';
import {characterCount} from './words';

export const newPasswordField = z
  .string('Choose a password.')
  .refine(text => characterCount(text) >= 12, 'Use at least 12 characters.')
  .refine(text => characterCount(text) <= 128, 'Use at most 128 characters.');

export const passwordField = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(512, 'That is longer than any password here.');

const CODE_MESSAGE = 'Enter the code from the email.';
const codeField = z
  .string(CODE_MESSAGE)
  .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
  .min(1, CODE_MESSAGE)
  .max(16, CODE_MESSAGE);

export const codeSchema = z.object({code: codeField});

/** The three facts that are printed on a bill. */
export const accountFactsSchema = z.object({
  accountNumber: accountNumberField,
  zip: zipField,
  phoneLast4: phoneLast4Field,
});
export type AccountFacts = z.infer<typeof accountFactsSchema>;

export const registrationSchema = accountFactsSchema.extend({
  email: emailField,
  password: newPasswordField,
  code: codeField.optional(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const signInSchema = z.object({email: emailField, password: passwordField});
export type SignIn = z.infer<typeof signInSchema>;

export const resetRequestSchema = z.object({email: emailField});

export const passwordResetSchema = z.object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
  ...accountFactsSchema.partial().shape,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const NO_TOKEN = 'Give the refresh token.';
const refreshToken = z.string(NO_TOKEN).max(256);

export const refreshBody = z.object({
  refreshToken,
  userId: idField
    .optional()
    .describe('With it, a refusal says `loginRemoved` if that login is gone.'),
});

export const revokeBody = z
  .object({
    refreshToken: refreshToken.optional(),
    sessionId: idField
      .optional()
      .describe('In place of the token: its part between `rt_` and the dot.'),
  })
  .refine(body => (body.refreshToken ?? body.sessionId) !== undefined, {
    path: ['refreshToken'],
    error: NO_TOKEN,
  });
