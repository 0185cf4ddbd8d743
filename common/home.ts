import {z} from 'zod';
import {accountSchema} from './accounts';
import {pendingPaymentSchema} from './payments';
import {billingSummarySchema} from './statements';

export const homeSchema = z.object({
  account: accountSchema,
  today: z.string().describe('The date at the service address.'),
  billing: billingSummarySchema,
  pendingPayment: pendingPaymentSchema.nullable(),
  unreadCount: z.int(),
});
export type Home = z.infer<typeof homeSchema>;
