import {z} from 'zod';
import type {CalendarDate} from './dates';

export const MAX_SAVED_CARDS = 3;
export const CARD_LIMIT_MESSAGE = `You can keep up to ${MAX_SAVED_CARDS} cards. Delete one to add another.`;

export const paymentMethodSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  type: z.enum(['card', 'bank']),
  providerCardId: z.string(),
  brand: z.string().describe('For a bank account, Checking or Savings.'),
  last4: z.string(),
  expMonth: z.int(),
  expYear: z.int().describe('9999 for a bank account, which does not expire.'),
  isDefault: z.boolean(),
  expired: z.boolean().describe('It cannot be paid with: it is past its date, or disabled.'),
  disabled: z
    .object({reason: z.string(), mayAuthorizeAgain: z.boolean()})
    .nullable()
    .describe('Set once the bank has refused debits from this account.'),
  saved: z.boolean().describe('False for a card entered for one payment.'),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;
export type MethodType = PaymentMethod['type'];

export const METHOD_LABELS: Record<MethodType, string> = {card: 'Card', bank: 'Bank account'};

export const cardFormSchema = z.object({
  id: z.string(),
  url: z.string(),
  status: z.enum(['pending', 'completed', 'failed']),
  methodId: z.string().nullable(),
  method: paymentMethodSchema.nullable(),
  failureReason: z.string().nullable(),
});
export type CardForm = z.infer<typeof cardFormSchema>;

/** `Visa •••• 4242`, or `Checking •••• 6789`. */
export const methodName = (method: {brand: string; last4: string}) =>
  `${method.brand} •••• ${method.last4}`;

type Expiry = Pick<PaymentMethod, 'expMonth' | 'expYear'>;

export const NO_EXPIRY: Expiry = {expMonth: 12, expYear: 9999};

export const cardExpiry = (card: Expiry) =>
  `${String(card.expMonth).padStart(2, '0')}/${String(card.expYear).slice(-2)}`;

/** `08/29`, or null for a bank account. */
export const methodExpiry = (method: Expiry) =>
  method.expYear === NO_EXPIRY.expYear ? null : cardExpiry(method);

export const firstOfExpiryMonth = (card: Expiry): CalendarDate =>
  `${card.expYear}-${String(card.expMonth).padStart(2, '0')}-01`;

/** A card works through the last day of its month. */
export const isExpired = (card: Expiry, today: CalendarDate) =>
  today.slice(0, 7) > firstOfExpiryMonth(card).slice(0, 7);
