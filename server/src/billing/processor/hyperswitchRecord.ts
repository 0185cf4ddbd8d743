import creditCardType from 'credit-card-type';
import {z} from 'zod';
import {
  chargeLabelSchema,
  type ProcessorCard,
  type ProcessorOutcome,
  type ProcessorRecord,
} from './cardProcessor';
import {readFailure} from './failures';
import {disputeSchema, instant, refundSchema} from './hyperswitchReversals';

const text = z.string().nullish();

/** The parts of Hyperswitch's v1 `PaymentsResponse` that are read here. */
export const paymentResponseSchema = z.object({
  payment_id: z.string(),
  status: z.string(),
  amount: z.int(),
  amount_received: z.int().nullish(),
  created: instant,
  customer_id: text,
  metadata: z.unknown().optional(),
  refunds: z.array(refundSchema).nullish(),
  disputes: z.array(disputeSchema).nullish(),
  cancellation_reason: text,
  error_code: text,
  error_message: text,
  payment_method_id: text,
  payment_method_data: z
    .object({
      card: z
        .object({
          last4: text,
          card_exp_month: text,
          card_exp_year: text,
          card_network: text,
          card_isin: text,
        })
        .nullish(),
    })
    .nullish(),
  payment_link: z.object({secure_link: text}).nullish(),
});
type PaymentResponse = z.infer<typeof paymentResponseSchema>;

const NETWORK_NAMES: Record<string, string> = {
  AmericanExpress: 'American Express',
  DinersClub: 'Diners Club',
};

function brandOf(network?: string | null, firstDigits?: string | null): string {
  if (network) {
    return NETWORK_NAMES[network] ?? network;
  }
  return (firstDigits && creditCardType(firstDigits)[0]?.niceType) || 'Card';
}

function cardOf(response: PaymentResponse): ProcessorCard | null {
  const card = response.payment_method_data?.card;
  if (!response.payment_method_id || !card?.last4 || !card.card_exp_month || !card.card_exp_year) {
    return null;
  }
  const year = Number(card.card_exp_year);
  return {
    providerCardId: response.payment_method_id,
    brand: brandOf(card.card_network, card.card_isin),
    last4: card.last4,
    expMonth: Number(card.card_exp_month),
    expYear: year < 100 ? 2000 + year : year,
  };
}

function outcomeOf(response: PaymentResponse): ProcessorOutcome {
  switch (response.status) {
    case 'succeeded':
      return {
        state: 'succeeded',
        amountCents: response.amount_received || response.amount,
        card: cardOf(response),
      };
    case 'failed':
      return readFailure(`${response.error_code} ${response.error_message}`);
    case 'cancelled':
      return response.cancellation_reason === 'untried'
        ? {state: 'refused', cause: 'It tried no connector'}
        : {state: 'cancelled'};
    case 'cancelled_post_capture':
    case 'expired':
      return {state: 'cancelled'};
    case 'requires_payment_method':
      return {state: 'untried'};
    case 'requires_confirmation':
    case 'requires_customer_action':
      return {state: 'waiting'};
    default:
      return {state: 'processing'};
  }
}

export const toRecord = (response: PaymentResponse): ProcessorRecord => ({
  ...outcomeOf(response),
  charge: {
    providerPaymentId: response.payment_id,
    amountCents: response.amount,
    customerId: response.customer_id ?? '',
    providerCardId: response.payment_method_id ?? '',
    label: chargeLabelSchema.safeParse(response.metadata).data ?? null,
    createdAt: response.created,
    reversals: [...(response.refunds ?? []), ...(response.disputes ?? [])].sort(
      (a, b) => a.createdAt - b.createdAt,
    ),
  },
});
