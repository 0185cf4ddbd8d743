import {z} from 'zod';
import {line, zipField} from './fields';

export const serviceSchema = z.enum(['tv', 'internet', 'phone']);
export type Service = z.infer<typeof serviceSchema>;

export const SERVICE_NAMES: Record<Service, string> = {
  tv: 'TV',
  internet: 'Internet',
  phone: 'Phone',
};

export const accountStatusSchema = z.enum(['active', 'suspended', 'closed']);
export type AccountStatus = z.infer<typeof accountStatusSchema>;

export const addressSchema = z.object({
  line1: line(120),
  city: line(80),
  state: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Give the two-letter state code.'),
  zip: zipField,
});

export const accountSchema = z.object({
  id: z.string(),
  accountNumber: z.string(),
  name: z.string(),
  status: accountStatusSchema,
  serviceAddress: addressSchema,
  services: z.array(serviceSchema),
  balanceCents: z.int(),
  dueDate: z.string().nullable(),
  textEnrolled: z.boolean(),
  textNumber: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

/** What an `account_inactive` problem adds, for the blocking notice. */
export interface AccountBlock {
  accountStatus: Exclude<AccountStatus, 'active'>;
  balanceCents: number;
}
