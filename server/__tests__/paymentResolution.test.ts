import {randomUUID} from 'node:crypto';
import {DAY, HOUR, MINUTE} from '#common/dates';
import {CARDS} from '../../testing/world';
import {paymentTools} from './support/payments';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const {chargesOf, later, pendingPayment, unsentPayment, cutOffProcessor, sendEvent} = paymentTools(
  stack,
  world,
);

describe('the operator', () => {
  const stuckIds = async () =>
    (await world.admin.get('/payments/stuck')).items.map(each => each.id);

  test.each([
    ['completed', 'completed', 0],
    ['completed', 'failed', 12000],
    ['failed', 'completed', 0],
    ['failed', 'failed', 12000],
  ])(
    'resolves a stuck payment as %s; the processor says %s and wins',
    async (said, truth, balance) => {
      const {person, payment, reread} = await pendingPayment();
      expect(await stuckIds()).not.toContain(payment.id);
      await later(HOUR + MINUTE);
      expect(await stuckIds()).toContain(payment.id);
      await times(2, () => world.admin.put(`/payments/${payment.id}/resolution`, {status: said}));
      expect(await person.balance()).toBe(said === 'completed' ? 0 : 12000);
      expect(await stuckIds()).not.toContain(payment.id);
      await world.settleCharges(truth);
      await later(HOUR);
      expect([(await reread()).status, await person.balance()]).toEqual([truth, balance]);
      const alerts = (await world.admin.get('/alerts')).items.filter(
        alert => alert.paymentId === payment.id,
      );
      expect(alerts).toHaveLength(said === truth ? 0 : 1);
    },
  );

  test('cannot overrule the processor', async () => {
    const {payment} = await pendingPayment();
    await world.settleCharges('completed');
    const reply = await world.admin.send('PUT', `/payments/${payment.id}/resolution`, {
      status: 'failed',
    });
    expect(reply.body).toMatchObject({status: 409, code: 'already_settled'});
  });
});

describe('a payment that the operator marked completed while the processor was cut off', () => {
  async function markCompleted(person, payment) {
    await later(HOUR + MINUTE);
    await world.admin.put(`/payments/${payment.id}/resolution`, {status: 'completed'});
    expect(await person.balance()).toBe(0);
    await stack.restart();
  }

  test('loses its credit if the charge never reached the processor', async () => {
    const {person, payment} = await unsentPayment();
    await cutOffProcessor();
    await markCompleted(person, payment);
    await later(HOUR);
    expect([await chargesOf(payment), await person.balance()]).toEqual([[], 12000]);
    expect((await world.admin.get('/alerts')).items[0]).toMatchObject({paymentId: payment.id});
  });

  test('loses its credit if the charge only ever waits for a bank check', async () => {
    const {person, payment} = await pendingPayment(CARDS.bankCheck);
    await cutOffProcessor();
    await markCompleted(person, payment);
    await later(HOUR);
    await later(HOUR);
    expect(await chargesOf(payment)).toMatchObject([{status: 'failed'}]);
    expect(await person.balance()).toBe(12000);
  });
});

test('the week of rechecks does not end on a check that got no answer', async () => {
  const {person, payment} = await pendingPayment();
  await world.admin.put(`/payments/${payment.id}/resolution`, {status: 'failed'});
  await cutOffProcessor();
  await world.settleCharges('completed');
  await later(8 * DAY);
  await stack.restart();
  await later(DAY);
  expect(await person.balance()).toBe(0);
});

describe('a credit that is withdrawn and then restored', () => {
  const refund = (person, payment, amountCents: number) =>
    world.admin.put(`${person.path}/reversals/${randomUUID()}`, {
      payment: payment.confirmationId,
      amountCents,
      reason: 'refund',
    });

  async function withdrawnCredit(refundedCents = 0) {
    const {person, payment} = await pendingPayment();
    await world.admin.put(`/payments/${payment.id}/resolution`, {status: 'completed'});
    if (refundedCents) {
      await refund(person, payment, refundedCents);
    }
    await world.settleCharges('failed');
    await later(HOUR);
    expect(await person.balance()).toBe(12000);
    async function restore() {
      const id = payment.providerPaymentId;
      await world.sandbox.post('/control/charges/settle', {outcome: 'completed', id});
      await sendEvent(id, 'succeeded');
    }
    return {person, payment, restore};
  }

  test('can be refunded only while it stands, and by no more than was paid', async () => {
    const {person, payment, restore} = await withdrawnCredit();
    await expect(refund(person, payment, 100)).rejects.toThrow('400');
    await restore();
    await refund(person, payment, 12000);
    await expect(refund(person, payment, 1)).rejects.toThrow('Only $0.00');
    expect(await person.balance()).toBe(12000);
  });

  test.each([2000, 12000])('still counts an earlier refund of %i cents', async cents => {
    const {person, restore} = await withdrawnCredit(cents);
    await restore();
    expect(await person.balance()).toBe(cents);
  });

  test('is announced again', async () => {
    const {person, restore} = await withdrawnCredit();
    await restore();
    expect((await person.notices())[0].body).toContain('went through after all');
  });
});
