import {createHmac} from 'node:crypto';
import {z} from 'zod';
import {secretsMatch} from '../http/access';
import {randomCode} from '../ids';
import type {Settings} from '../settings';
import type {CardProcessor} from './cardProcessor';
import {paymentResponseSchema, toRecord} from './hyperswitchRecord';

// Two calls in a row still fit inside the app's own 20-second wait for a payment.
const TIMEOUT_MS = 8000;
const NOT_FOUND = 'HE_02';

/** Hyperswitch takes a caller's own ID of exactly 30 characters. */
export const newProcessorId = () => `pay_${randomCode(26)}`;

const errorSchema = z.object({error: z.object({code: z.string()})});
const eventSchema = z.object({content: z.object({object: z.object({payment_id: z.string()})})});

class ProcessorRefusal extends Error {
  constructor(
    readonly httpStatus: number,
    readonly code: string | undefined,
  ) {
    super(`The card processor answered ${httpStatus} ${code ?? ''}`);
  }
}

/** Only the processor's own "not found" counts; a proxy's 404 proves nothing. */
function whenNotFound<Value>(value: Value) {
  return (error: unknown): Value => {
    if (error instanceof ProcessorRefusal && error.httpStatus === 404 && error.code === NOT_FOUND) {
      return value;
    }
    throw error;
  };
}

export function createHyperswitch(settings: Settings): CardProcessor {
  async function call(method: string, path: string, body?: object): Promise<unknown> {
    const response = await fetch(settings.PAYMENTS_URL + path, {
      method,
      headers: {'api-key': settings.PAYMENTS_API_KEY, 'content-type': 'application/json'},
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const reply: unknown = await response.json().catch(() => null);
    if (!response.ok) {
      throw new ProcessorRefusal(response.status, errorSchema.safeParse(reply).data?.error.code);
    }
    return reply;
  }

  const callForPayment = async (...request: Parameters<typeof call>) =>
    paymentResponseSchema.parse(await call(...request));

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
    charge: ({providerPaymentId, amountCents, customerId, providerCardId}) =>
      callForPayment('POST', '/payments', {
        payment_id: providerPaymentId,
        profile_id: settings.PAYMENTS_PROFILE_ID,
        amount: amountCents,
        currency: 'USD',
        customer_id: customerId,
        confirm: true,
        off_session: true,
        capture_method: 'automatic',
        // The default is a 3-D Secure challenge, which no one is there to answer.
        authentication_type: 'no_three_ds',
        recurring_details: {type: 'payment_method_id', data: providerCardId},
      }).then(toRecord),
    retrieve: id =>
      callForPayment('GET', `/payments/${id}?force_sync=true`).then(
        toRecord,
        whenNotFound({state: 'unknown' as const}),
      ),
    async cancel(id) {
      await call('POST', `/payments/${id}/cancel`, {cancellation_reason: 'abandoned'});
    },
    async removeCard(providerCardId) {
      await call('DELETE', `/payment_methods/${encodeURIComponent(providerCardId)}`).catch(
        whenNotFound(null),
      );
    },
    readWebhook(body, signature) {
      const expected = createHmac('sha512', settings.PAYMENTS_WEBHOOK_KEY)
        .update(body)
        .digest('hex');
      if (!secretsMatch(signature.toLowerCase(), expected)) {
        return null;
      }
      try {
        return {id: eventSchema.parse(JSON.parse(body.toString())).content.object.payment_id};
      } catch {
        return {id: null};
      }
    },
  };
}
