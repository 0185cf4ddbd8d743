import {z} from 'zod';
import {accountSchema} from './accounts';
import {appointmentSchema} from './appointments';
import {autopaySummarySchema} from './autopay';
import {outageSchema} from './outages';
import {failedPaymentSchema, pendingPaymentSchema} from './payments';
import {waitingPaymentSchema} from './scheduledPayments';
import {billingSummarySchema} from './statements';
import {usageSummarySchema} from './usage';

export const homeSchema = z.object({
  account: accountSchema,
  today: z.string().describe('The date at the service address.'),
  utcOffsetMinutes: z
    .int()
    .describe('Of the service address, so that an offline app knows when its date changes.'),
  clockChanges: z
    .array(z.object({date: z.string(), utcOffsetMinutes: z.int()}))
    .describe("The coming year's changes of that offset, each in the small hours of its date."),
  billing: billingSummarySchema,
  pendingPayment: pendingPaymentSchema.nullable(),
  failedPayment: failedPaymentSchema.nullable().describe('The latest, until its bill is paid.'),
  autopay: autopaySummarySchema.nullable().describe('Null while the provider does not offer it.'),
  scheduledPayments: z.array(waitingPaymentSchema).describe('Those still waiting, soonest first.'),
  unreadCount: z.int(),
  usage: usageSummarySchema.nullable(),
  outages: z.array(outageSchema),
  nextAppointment: appointmentSchema.nullable(),
});
export type Home = z.infer<typeof homeSchema>;
