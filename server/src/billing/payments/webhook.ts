import {z} from 'zod';
import {Problem} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {checkForm, findForm} from '../methods/forms';
import {retrievePayment} from './follow';
import {findPaymentBy} from './read';
import {reconcileCharge} from './reconcileCharge';

/** Events repeat and arrive out of order, so one is only a reason to ask the processor. */
export const webhookRoute = route({
  method: 'post',
  path: '/webhooks/payments',
  summary: "The processor's events, signed in X-Webhook-Signature-512",
  access: 'public',
  rawBody: true,
  reply: z.object({received: z.boolean()}),
  async handle({req}, services) {
    const {processor, db} = services;
    const event = processor.readWebhook(
      req.body ?? Buffer.alloc(0),
      req.get('X-Webhook-Signature-512') ?? '',
    );
    if (!event) {
      throw new Problem(401, 'bad_signature', 'The signature does not match.');
    }
    if (event.id) {
      const payment = await findPaymentBy(db.read, 'providerPaymentId', event.id);
      const form = payment ? undefined : await findForm(db.read, event.id);
      if (form) {
        await checkForm(services, form);
      } else if (!payment || event.isReversal) {
        await reconcileCharge(services, event.id);
      } else if (payment.status !== 'completed' || payment.recheckUntil) {
        await retrievePayment(services, payment);
      }
    }
    return {received: true};
  },
});
