import {z} from 'zod';

export const MAX_SAVED_CARDS = 3;
export const CARD_LIMIT_MESSAGE = `You can keep up to ${MAX_SAVED_CARDS} cards. Delete one to add another.`;

export const paymentMethodSchema = z.object({
  id: z.string(),
  accountId: z.string(),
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

export const cardExpiry = (card: {expMonth: number; expYear: number}) =>
  `${String(card.expMonth).padStart(2, '0')}/${String(card.expYear).slice(-2)}`;
