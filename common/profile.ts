import {z} from 'zod';
import {accountSchema} from './accounts';
import {newPasswordField, passwordField} from './auth';

export const profileSchema = accountSchema
  .pick({name: true, accountNumber: true, serviceAddress: true})
  .extend({email: z.string(), deletionRequestedAt: z.string().nullable()});
export type Profile = z.infer<typeof profileSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  password: newPasswordField,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
