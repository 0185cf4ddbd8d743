import {z} from 'zod';
import {accountSchema} from './accounts';
import {newPasswordField, passwordField} from './auth';
import {emailField} from './fields';

export const profileSchema = accountSchema
  .pick({name: true, accountNumber: true, serviceAddress: true, balanceCents: true})
  .extend({
    email: z.string(),
    emailConfirmed: z.boolean(),
    autopayOn: z.boolean(),
    deletionRequestedAt: z.string().nullable(),
  });
export type Profile = z.infer<typeof profileSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  password: newPasswordField,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const emailChangeSchema = z.object({email: emailField, password: passwordField});
export type EmailChange = z.infer<typeof emailChangeSchema>;
