import {z} from 'zod';
import provider from '../provider.json';
import {cardExpiry, methodName, isExpired, type PaymentMethod} from './cards';
import {idField} from './fields';
import {formatMoney, MAX_PAYMENT_CENTS, MIN_PAYMENT_CENTS} from './money';
import {paymentCentsField} from './payments';

export const autopayRequestSchema = z.object({
  methodId: idField,
  maxCents: paymentCentsField.nullish(),
  seenAmountCents: z
    .int()
    .optional()
    .describe('The `firstCharge` that was shown, or 0. Turning on is refused if it has risen.'),
  consent: z.literal(true, 'Agree to the authorization to turn AutoPay on.'),
});
export type AutopayRequest = z.infer<typeof autopayRequestSchema>;

const chargeSchema = z.object({
  date: z.string(),
  amountCents: z.int().describe('It may yet change, but never passes the amount announced.'),
});
export type AutopayCharge = z.infer<typeof chargeSchema>;

export const autopaySummarySchema = z.object({
  state: z.enum(['off', 'on', 'elsewhere']),
  methodId: z.string().nullable(),
  maxCents: z.int().nullable(),
  next: chargeSchema.extend({willCharge: z.boolean()}).nullable(),
  message: z.string().describe('What will be charged and when, or why nothing will be.'),
});
export type AutopaySummary = z.infer<typeof autopaySummarySchema>;

export const autopaySchema = autopaySummarySchema.extend({
  firstCharge: chargeSchema
    .nullable()
    .describe('While it is off: what turning it on would start with.'),
  authorization: z.object({wording: z.string(), givenAt: z.string()}).nullable(),
});
export type Autopay = z.infer<typeof autopaySchema>;

/** The app shows these words, and the server stores them. */
export const authorizationWording = (
  card: {brand: string; last4: string},
  maxCents?: number | null,
) =>
  [
    `I authorize ${provider.name} to charge ${methodName(card)} on each due date after today, for what is still owed on my statements that are due, including any that are past due.`,
    'I will be told the amount and date first, and never charged more than that.',
    maxCents && `If it is over ${formatMoney(maxCents)}, nothing is charged and I pay it myself.`,
    'I can turn AutoPay off in the app at any time before a charge.',
  ]
    .filter(Boolean)
    .join(' ');

export type AutopayTerms = Pick<PaymentMethod, 'brand' | 'last4' | 'expMonth' | 'expYear'> & {
  maxCents?: number | null;
};

/** Why this card and limit rule a charge out, if they do. It reads on from "because". */
export function reasonNotToCharge({amountCents, date}: AutopayCharge, terms: AutopayTerms) {
  return (
    (isExpired(terms, date) && `${methodName(terms)} is only good through ${cardExpiry(terms)}`) ||
    (amountCents > (terms.maxCents ?? Infinity) &&
      `it is over your ${formatMoney(terms.maxCents ?? 0)} limit`) ||
    (amountCents > MAX_PAYMENT_CENTS &&
      `the largest payment is ${formatMoney(MAX_PAYMENT_CENTS)}`) ||
    (amountCents < MIN_PAYMENT_CENTS && `the smallest payment is ${formatMoney(MIN_PAYMENT_CENTS)}`)
  );
}
