import {appointmentSchema} from './appointments';
import {outageSchema} from './outages';
import {usageSummarySchema} from './usage';
import {z} from 'zod';
import {accountSchema} from './accounts';
import {pendingPaymentSchema} from './payments';
import {billingSummarySchema} from './statements';
import {autopaySummarySchema} from './autopay';

export const homeSchema = z.object({
  account: accountSchema,
  today: z.string().describe('The date at the service address.'),
  billing: billingSummarySchema,
  pendingPayment: pendingPaymentSchema.nullable(),
  autopay: autopaySummarySchema.nullable().describe('Null while the provider does not offer it.'),
  unreadCount: z.int(),
  usage: usageSummarySchema.nullable(),
  outages: z.array(outageSchema),
  nextAppointment: appointmentSchema.nullable(),
});
export type Home = z.infer<typeof homeSchema>;
