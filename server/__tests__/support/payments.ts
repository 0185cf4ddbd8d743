import {execFile} from 'node:child_process';
import {createHmac} from 'node:crypto';
import {promisify} from 'node:util';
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

  /** A payment whose request was lost on the way, so that nobody can be sure of it. */
  async function unsentPayment() {
    const person = await world.debtor();
    await world.chargesWill('lost_request');
    const payment = await person.pay(12000, person.methodId);
    await world.chargesWill('by_card');
    expect(payment.status).toBe('pending');
    return {person, payment, reread: () => person.get(`/v1/payments/${payment.id}`)};
  }

  const setOutage = (kind: string) => world.sandbox.put('/control/outage', {kind});
  const refund = (payment, amountCents: number) =>
    world.sandbox.post(`/control/charges/${payment.providerPaymentId}/refunds`, {amountCents});
  const dispute = (payment, status: string) =>
    world.sandbox.put(`/control/charges/${payment.providerPaymentId}/dispute`, {status});

  // Not the blocking `cli`, since the sandbox answers from this process.
  const reconcile = () =>
    promisify(execFile)(
      process.execPath,
      ['-r', 'tsx/cjs', 'server/src/cli/main.ts', 'reconcile'],
      {env: {PATH: process.env.PATH, ...stack.environment}},
    ).then(
      output => ({code: 0, ...output}),
      ({code, stdout, stderr}) => ({code, stdout, stderr}),
    );

  const alertsOf = async (kind: string) => (await world.admin.get(`/alerts?kind=${kind}`)).items;

  function sendEvent(paymentId: string, status: string, key = SECRETS.PAYMENTS_WEBHOOK_KEY) {
    const body = JSON.stringify({content: {object: {payment_id: paymentId, status}}});
    const headers = {
      'X-Webhook-Signature-512': createHmac('sha512', key).update(body).digest('hex'),
    };
    return fetch(`${stack.url}/webhooks/payments`, {method: 'POST', headers, body});
  }

  return {
    chargesOf,
    later,
    unsentPayment,
    setOutage,
    refund,
    dispute,
    reconcile,
    alertsOf,
    pendingPayment,
    cutOffProcessor,
    sendEvent,
  };
}
