import {createHmac} from 'node:crypto';
import {SECRETS} from '../../../testing/secrets';
import type {Stack} from '../../../testing/stack';
import type {World} from '../../../testing/world';

export function paymentTools(stack: Stack, world: World) {
  const chargesOf = async payment =>
    (await world.charges()).filter(charge => charge.id === payment.providerPaymentId);

  async function later(milliseconds: number) {
    await stack.advance(milliseconds);
    await stack.sweep();
  }

  async function pendingPayment(card?: string) {
    const person = await world.debtor(card);
    await world.chargesWill(card ? 'by_card' : 'pending');
    const payment = await person.pay(12000, person.methodId);
    await world.chargesWill('by_card');
    expect(payment.status).toBe('pending');
    return {person, payment, reread: () => person.get(`/v1/payments/${payment.id}`)};
  }

  // A wrong key makes the sandbox refuse every call, as an outage would.
  const cutOffProcessor = () => stack.restart({PAYMENTS_API_KEY: 'revoked'});

  function sendEvent(paymentId: string, status: string, key = SECRETS.PAYMENTS_WEBHOOK_KEY) {
    const body = JSON.stringify({content: {object: {payment_id: paymentId, status}}});
    const headers = {
      'X-Webhook-Signature-512': createHmac('sha512', key).update(body).digest('hex'),
    };
    return fetch(`${stack.url}/webhooks/payments`, {method: 'POST', headers, body});
  }

  return {chargesOf, later, pendingPayment, cutOffProcessor, sendEvent};
}
