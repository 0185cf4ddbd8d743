import {createHash, createHmac} from 'node:crypto';
import {z} from 'zod';
import {secretsMatch} from '../../platform/http/access';
import {randomCode} from '../../platform/ids';
import type {CardProcessor, Charge, ProcessorRecord} from './cardProcessor';
import {declineReason} from './failures';
import {
  describeTrouble,
  hyperswitchCalls,
  isFinalRefusal,
  isMissing,
  type ProcessorSettings,
  wasNeverTaken,
} from './hyperswitchCalls';
import {customerNotesSchema, listCharges, listNotes, listReversedCharges} from './hyperswitchLists';
import {paymentResponseSchema, toRecord} from './hyperswitchRecord';

/** Hyperswitch takes a caller's own ID of exactly 30 characters. */
export const newProcessorId = () => `pay_${randomCode(26)}`;

/** One name always gives one ID, which the processor charges once even if we forget having sent it. */
export const processorIdFor = (name: string) =>
  `pay_${createHash('sha256').update(name).digest('hex').slice(0, 26).toUpperCase()}`;

/** The card's data is invalid, or it has expired. */
const CARD_FAULTS = ['CE_04', 'CE_05'];

const eventSchema = z.object({
  event_type: z.string().default(''),
  content: z.object({object: z.object({payment_id: z.string()})}),
});

export function createHyperswitch(settings: ProcessorSettings): CardProcessor {
  const {call, read} = hyperswitchCalls(settings);

  const callForPayment = async (...request: Parameters<typeof call>) =>
    paymentResponseSchema.parse(await call(...request));

  const retrieve: CardProcessor['retrieve'] = id =>
    read('GET', `/payments/${encodeURIComponent(id)}?force_sync=true`).then(
      reply => toRecord(paymentResponseSchema.parse(reply)),
      error => (isMissing(error, 'Payment') ? {state: 'unknown'} : Promise.reject(error)),
    );

  const cancel: CardProcessor['cancel'] = async (id, reason) => {
    await call('POST', `/payments/${id}/cancel`, {cancellation_reason: reason});
  };

  const readNotes: CardProcessor['readNotes'] = async customerId =>
    customerNotesSchema.parse(await read('GET', `/customers/${customerId}`));

  /** Says what a refused charge came to, where that is certain. */
  async function explainRefusal(charge: Charge, error: unknown): Promise<ProcessorRecord> {
    const cause = describeTrouble(error);
    if (wasNeverTaken(error)) {
      return {state: 'unsent', cause};
    }
    if (!isFinalRefusal(error) || error.code === 'HE_01') {
      throw error;
    }
    const refused = {state: 'refused', cause} as const;
    if (isMissing(error, 'Payment method')) {
      // Under another merchant's key every card is missing, and so is its customer.
      return readNotes(charge.customerId).then(
        () => ({state: 'card_gone'}),
        () => refused,
      );
    }
    if (error.code === 'HE_02') {
      return refused;
    }
    const record = await retrieve(charge.providerPaymentId);
    if (record.state === 'untried') {
      await cancel(charge.providerPaymentId, 'untried');
    } else if (record.state !== 'unknown') {
      return record;
    }
    return CARD_FAULTS.includes(error.code)
      ? {state: 'declined', reason: declineReason(error.detail)}
      : refused;
  }

  return {
    async createCardForm({id, customerId, returnUrl, lifetimeSeconds}) {
      const response = await callForPayment('POST', '/payments', {
        payment_id: id,
        profile_id: settings.PAYMENTS_PROFILE_ID,
        amount: 0,
        currency: 'USD',
        customer_id: customerId,
        setup_future_usage: 'off_session',
        payment_link: true,
        // Otherwise the form ends on "Paid successfully", though nothing was paid.
        payment_link_config: {skip_status_screen: true, display_sdk_only: true},
        allowed_payment_method_types: ['credit', 'debit'],
        return_url: returnUrl,
        session_expiry: lifetimeSeconds,
      });
      const link = response.payment_link?.secure_link;
      if (!link) {
        throw new Error('The processor gave no secure link. Set allowed_domains on its profile.');
      }
      return link;
    },
    charge: charge =>
      callForPayment('POST', '/payments', {
        payment_id: charge.providerPaymentId,
        profile_id: settings.PAYMENTS_PROFILE_ID,
        amount: charge.amountCents,
        currency: 'USD',
        customer_id: charge.customerId,
        metadata: charge.label ?? undefined,
        confirm: true,
        off_session: true,
        capture_method: 'automatic',
        // The default is a 3-D Secure challenge, which no one is there to answer.
        authentication_type: 'no_three_ds',
        recurring_details: {type: 'payment_method_id', data: charge.providerCardId},
      }).then(toRecord, error => explainRefusal(charge, error)),
    retrieve,
    cancel,
    listCharges: since => listCharges(read, since),
    listReversedCharges: since => listReversedCharges(read, since),
    removeCard: providerCardId =>
      call('DELETE', `/payment_methods/${encodeURIComponent(providerCardId)}`).then(
        () => null,
        error => {
          if (isMissing(error, 'Payment method')) {
            return null;
          }
          // A missing merchant is a wrong setting, and the card can go once that is mended.
          return isFinalRefusal(error) && error.code !== 'HE_02'
            ? error.message
            : Promise.reject(error);
        },
      ),
    readNotes,
    async writeNotes(customerId, metadata) {
      const update = () => call('POST', `/customers/${customerId}`, {metadata});
      await update().catch(error =>
        isMissing(error, 'Customer')
          ? call('POST', '/customers', {customer_id: customerId}).then(update)
          : Promise.reject(error),
      );
    },
    listNotes: offset => listNotes(read, offset),
    readWebhook(body, signature) {
      const expected = createHmac('sha512', settings.PAYMENTS_WEBHOOK_KEY)
        .update(body)
        .digest('hex');
      if (!secretsMatch(signature.toLowerCase(), expected)) {
        return null;
      }
      try {
        const event = eventSchema.parse(JSON.parse(body.toString()));
        return {
          id: event.content.object.payment_id,
          isReversal: /^(refund|dispute)_/.test(event.event_type),
        };
      } catch {
        return {id: null, isReversal: false};
      }
    },
  };
}
