import {z} from 'zod';
import provider from '../provider.json';
import {methodName, type PaymentMethod} from './cards';
import {type CalendarDate, formatDate} from './dates';
import {dateField} from './fields';
import {formatMoney} from './money';
import {paymentRequestSchema, paymentSchema} from './payments';

export const MAX_DAYS_AHEAD = 45;
export const MAX_WAITING = 3;
export const WAITING_LIMIT_MESSAGE = `You can have up to ${MAX_WAITING} payments scheduled. Cancel one to schedule another.`;

export const scheduleRequestSchema = paymentRequestSchema
  .pick({amountCents: true, methodId: true, idempotencyKey: true})
  .extend({
    date: dateField.describe(`From today to ${MAX_DAYS_AHEAD} days ahead, at the service address.`),
  });
export type ScheduleRequest = z.infer<typeof scheduleRequestSchema>;

export const waitingPaymentSchema = z.object({
  id: z.string(),
  amountCents: z.int().describe('The most that it takes. It takes less if less is owed.'),
  date: z.string(),
  methodId: z.string(),
  card: paymentSchema.shape.card,
  isDelayed: z.boolean().describe('Its time has come, and it is held up.'),
});
export type WaitingPayment = z.infer<typeof waitingPaymentSchema>;

export const inRunningOrder = (a: WaitingPayment, b: WaitingPayment) =>
  a.date + a.id < b.date + b.id ? -1 : 1;

export const scheduledPaymentSchema = waitingPaymentSchema.extend({
  status: z.enum(['waiting', 'started', 'skipped', 'cancelled']),
  paymentId: z.string().nullable().describe('Once started: the payment, which has the result.'),
  idempotencyKey: z.string(),
  authorization: z.object({wording: z.string(), givenAt: z.string()}),
});
export type ScheduledPayment = z.infer<typeof scheduledPaymentSchema>;

/** The app shows these words, and the server stores them. */
export function schedulingWording(
  method: Pick<PaymentMethod, 'type' | 'brand' | 'last4'>,
  amountCents: number,
  date: CalendarDate,
) {
  const [amount, name, day] = [formatMoney(amountCents), methodName(method), formatDate(date)];
  const what =
    method.type === 'bank'
      ? `debit ${amount} from ${name} once, on or after ${day}`
      : `charge ${amount} to ${name} once, on ${day}`;
  return `I authorize ${provider.name} to ${what}, or less if I owe less that day. I can cancel it in the app until 9 AM that day.`;
}
