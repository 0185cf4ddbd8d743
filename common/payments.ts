import {z} from 'zod';
import {METHOD_LABELS, methodName, paymentMethodSchema} from './cards';
import {formatDate, formatDateTime} from './dates';
import {idField} from './fields';
import {formatMoney, MAX_PAYMENT_CENTS, MIN_PAYMENT_CENTS, parseDollars} from './money';

export const paymentCentsField = z
  .int('Give the amount as a whole number of cents.')
  .min(MIN_PAYMENT_CENTS, `The smallest payment is ${formatMoney(MIN_PAYMENT_CENTS)}.`)
  .max(MAX_PAYMENT_CENTS, `The largest payment is ${formatMoney(MAX_PAYMENT_CENTS)}.`);

/** Dollars as typed into a form, read into cents within the payment limits. */
export const typedPaymentField = z
  .string()
  .transform((typed, context) => {
    const parsed = parseDollars(typed);
    if ('problem' in parsed) {
      context.addIssue({code: 'custom', message: parsed.problem});
      return z.NEVER;
    }
    return parsed.cents;
  })
  .pipe(paymentCentsField);

export const idempotencyKeyField = z.guid('Give a UUID.').toLowerCase();

export const paymentRequestSchema = z.object({
  amountCents: paymentCentsField,
  methodId: idField,
  idempotencyKey: idempotencyKeyField,
  isRepeat: z
    .boolean()
    .optional()
    .describe(
      'This key was sent before. It then gets a 503, and never a failure, while the processor cannot be read.',
    ),
  seenBalanceCents: z
    .int()
    .optional()
    .describe('The payment is refused if the balance has fallen below this.'),
});
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

const failureCodeSchema = z
  .enum(['declined', 'card_gone', 'processor_unavailable', 'unconfirmed'])
  .describe('After `unconfirmed` the card may yet prove charged. After the others it was not.');
export type FailureCode = z.infer<typeof failureCodeSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  amountCents: z.int(),
  methodId: z.string(),
  methodType: paymentMethodSchema.shape.type,
  card: paymentMethodSchema.pick({brand: true, last4: true}),
  debitOn: z.string().nullable().describe('The day that the money should leave a bank account.'),
  status: z.enum(['pending', 'completed', 'failed']),
  origin: z.enum(['manual', 'autopay', 'scheduled']),
  providerPaymentId: z.string(),
  idempotencyKey: z.string(),
  confirmationId: z.string(),
  createdAt: z.string(),
  failureCode: failureCodeSchema.nullable(),
  failureReason: z.string().nullable(),
  appliedTo: z.string().nullable(),
  balanceAfterCents: z.int().nullable(),
  reversedCents: z.int().describe('How much was later refunded, charged back or returned.'),
  returnReason: z.string().nullable().describe('Why a bank payment was returned, or not sent.'),
});
export type Payment = z.infer<typeof paymentSchema>;

export const ORIGIN_NAMES: Record<Payment['origin'], string> = {
  manual: 'Payment',
  autopay: 'AutoPay',
  scheduled: 'Scheduled payment',
};

/** `AutoPay with Visa •••• 4242`, as the ledger has it. */
export const describePayment = (origin: Payment['origin'], method: Payment['card']) =>
  `${ORIGIN_NAMES[origin]} with ${methodName(method)}`;

export const isReturned = (payment: Payment) =>
  payment.returnReason !== null && payment.reversedCents === payment.amountCents;

/** What every receipt of a bank payment says: when the money leaves, or why it did not. */
export const debitNote = ({
  debitOn,
  reversedCents,
  returnReason,
}: Pick<Payment, 'debitOn' | 'reversedCents' | 'returnReason'>) =>
  debitOn && reversedCents === 0
    ? `The money should leave your bank account on or soon after ${formatDate(debitOn)}. Your bank may still return this payment, and you would then owe it again.`
    : returnReason;

export const pendingPaymentSchema = paymentSchema.pick({id: true, amountCents: true, origin: true});

export const failedPaymentSchema = paymentSchema.pick({
  id: true,
  amountCents: true,
  origin: true,
  card: true,
  createdAt: true,
  failureCode: true,
  failureReason: true,
});

/** The label and value pairs of a receipt, alike on screen and in its PDF. */
export function receiptFacts(payment: Payment): [label: string, value: string][] {
  const facts: [string, string | null][] = [
    ['Confirmation ID', payment.status === 'completed' ? payment.confirmationId : null],
    ['Date', formatDateTime(payment.createdAt)],
    [METHOD_LABELS[payment.methodType], methodName(payment.card)],
    ['Applied to', payment.appliedTo],
    ['Later returned', payment.reversedCents > 0 ? formatMoney(payment.reversedCents) : null],
  ];
  return facts.filter((fact): fact is [string, string] => fact[1] !== null);
}
