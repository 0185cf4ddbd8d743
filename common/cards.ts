import {z} from 'zod';
import type {CalendarDate} from './dates';

export const MAX_SAVED_CARDS = 3;
export const CARD_LIMIT_MESSAGE = `You can keep up to ${MAX_SAVED_CARDS} cards. Delete one to add another.`;

export const paymentMethodSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  type: z.enum(['card']),
  providerCardId: z.string(),
  brand: z.string(),
  last4: z.string(),
  expMonth: z.int(),
  expYear: z.int(),
  isDefault: z.boolean(),
  expired: z.boolean(),
  saved: z.boolean().describe('False for a card entered for one payment.'),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const cardFormSchema = z.object({
  id: z.string(),
  url: z.string(),
  status: z.enum(['pending', 'completed', 'failed']),
  methodId: z.string().nullable(),
  method: paymentMethodSchema.nullable(),
  failureReason: z.string().nullable(),
});
export type CardForm = z.infer<typeof cardFormSchema>;

export const cardName = (card: {brand: string; last4: string}) =>
  `${card.brand} •••• ${card.last4}`;

type Expiry = Pick<PaymentMethod, 'expMonth' | 'expYear'>;

export const cardExpiry = (card: Expiry) =>
  `${String(card.expMonth).padStart(2, '0')}/${String(card.expYear).slice(-2)}`;

export const firstOfExpiryMonth = (card: Expiry): CalendarDate =>
  `${card.expYear}-${String(card.expMonth).padStart(2, '0')}-01`;

/** A card works through the last day of its month. */
export const isExpired = (card: Expiry, today: CalendarDate) =>
  today.slice(0, 7) > firstOfExpiryMonth(card).slice(0, 7);
