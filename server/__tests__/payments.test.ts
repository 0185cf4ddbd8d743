import {randomUUID} from 'node:crypto';
import {DAY, MINUTE} from '#common/dates';
import {CARDS} from '../../testing/world';
import {paymentTools} from './support/payments';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const {chargesOf, later, pendingPayment, unsentPayment, cutOffProcessor, sendEvent} = paymentTools(
  stack,
  world,
);

test('acceptance check 4: paying $120.00 gives a confirmation ID and a $0.00 balance', async () => {
  const person = await world.debtor();
  const payment = await person.pay(12000, person.methodId);
  expect(payment).toMatchObject({
    status: 'completed',
    confirmationId: expect.stringMatching(/^\w{4}-\w{4}-\w{2}$/),
    appliedTo: expect.stringMatching(/^\w+ statement$/),
    balanceAfterCents: 0,
  });
  expect((await person.get('/v1/home')).account).toMatchObject({balanceCents: 0, dueDate: null});
  expect(await chargesOf(payment)).toMatchObject([{amountCents: 12000, status: 'completed'}]);
  expect((await world.mailTo(person.email)).map(mail => mail.text).join()).toContain(
    payment.confirmationId,
  );
});

test('acceptance check 5: a decline gives the reason and leaves the balance; another card succeeds', async () => {
  const person = await world.debtor(CARDS.declined);
  expect(await person.pay(12000, person.methodId)).toMatchObject({
    status: 'failed',
    failureReason: 'Your card was declined.',
  });
  expect(await person.balance()).toBe(12000);
  expect((await person.pay(12000, await person.addCard())).status).toBe('completed');
});

test.each([99, 500001, 10.5, -100, '1200'])(
  'an amount of %p is refused by name',
  async amountCents => {
    const person = await world.debtor();
    await expect(person.pay(amountCents as number, person.methodId)).rejects.toThrow(
      /400.*amountCents/,
    );
  },
);

test('one key sent 50 times at once is one charge, and the same payment in every reply', async () => {
  const person = await world.debtor();
  const before = (await world.charges()).length;
  const key = randomUUID();
  const replies = await times(50, () => person.pay(12000, person.methodId, key));
  expect(new Set(replies.map(payment => payment.id)).size).toBe(1);
  expect(await world.charges()).toHaveLength(before + 1);
  expect(await person.balance()).toBe(0);
  expect((await person.get(`/v1/payments?idempotencyKey=${key}`)).items).toMatchObject([
    {id: replies[0].id},
  ]);
  expect((await person.get(`/v1/payments?idempotencyKey=${randomUUID()}`)).items).toEqual([]);
});

test('the same key for another amount is a 409 and no charge', async () => {
  const person = await world.debtor();
  const {idempotencyKey} = await person.pay(12000, person.methodId);
  const charges = await world.charges();
  await expect(person.pay(5000, person.methodId, idempotencyKey)).rejects.toThrow('409');
  expect(await world.charges()).toEqual(charges);
});

test('a known key is answered even after its card is deleted and the account suspended', async () => {
  const person = await world.debtor();
  const payment = await person.pay(12000, person.methodId);
  await person.delete(`/v1/payment-methods/${person.methodId}`);
  await person.update({status: 'suspended'});
  expect(await person.pay(12000, person.methodId, payment.idempotencyKey)).toEqual(payment);
});

test('a second phone paying while one is pending gets a 409 that shows it', async () => {
  const {person, payment} = await pendingPayment();
  const request = {amountCents: 500, methodId: person.methodId, idempotencyKey: randomUUID()};
  expect((await person.send('POST', '/v1/payments', request)).body).toMatchObject({
    status: 409,
    code: 'payment_pending',
    payment: {id: payment.id},
  });
  expect((await person.get('/v1/home')).pendingPayment).toEqual({
    id: payment.id,
    amountCents: 12000,
    origin: 'manual',
  });
});

test('ten keys at once leave one pending payment', async () => {
  const person = await world.debtor();
  await world.chargesWill('pending');
  const results = await times(10, () =>
    person.pay(500, person.methodId).then(
      () => 'made',
      () => 'refused',
    ),
  );
  expect(results.filter(result => result === 'made')).toHaveLength(1);
});

test('a lost reply is settled by asking the processor', async () => {
  const person = await world.debtor();
  await world.chargesWill('lost_reply');
  const payment = await person.pay(12000, person.methodId);
  expect([payment.status, await person.balance()]).toEqual(['completed', 0]);
});

test('a payment settles though its card is deleted and the account suspended meanwhile', async () => {
  const {person, reread} = await pendingPayment();
  const [{providerCardId}] = await person.cards();
  await person.delete(`/v1/payment-methods/${person.methodId}`);
  await person.update({status: 'suspended'});
  await later(MINUTE);
  expect(JSON.stringify(await world.sandbox.get('/control/cards'))).toContain(providerCardId);
  await world.settleCharges('completed');
  await later(MINUTE);
  await later(MINUTE);
  expect(await person.balance()).toBe(0);
  expect(JSON.stringify(await world.sandbox.get('/control/cards'))).not.toContain(providerCardId);
  await person.update({status: 'active'});
  expect(await reread()).toMatchObject({status: 'completed', card: {brand: 'Visa', last4: '4242'}});
  expect(
    (await person.notices()).filter(notice => notice.title === 'Payment received'),
  ).toHaveLength(1);
});

describe('webhooks', () => {
  test('a decline that the processor later turns into a success is credited once', async () => {
    const person = await world.debtor(CARDS.declined);
    const {providerPaymentId: id} = await person.pay(12000, person.methodId);
    await world.sandbox.post('/control/charges/settle', {outcome: 'completed', id});
    await times(3, () => sendEvent(id, 'succeeded'));
    expect(await person.balance()).toBe(0);
    expect((await person.notices())[0].body).toContain('went through after all');
  });

  test('an event is only a reason to retrieve, however it repeats or lies', async () => {
    const {person, payment, reread} = await pendingPayment();
    await sendEvent(payment.providerPaymentId, 'succeeded');
    expect((await reread()).status).toBe('pending');
    await world.settleCharges('completed');
    expect((await sendEvent(payment.providerPaymentId, 'succeeded', 'wrong key')).status).toBe(401);
    expect((await reread()).status).toBe('pending');
    await times(10, n => sendEvent(payment.providerPaymentId, n % 2 ? 'failed' : 'processing'));
    expect([(await reread()).status, await person.balance()]).toEqual(['completed', 0]);
  });
});

describe('a charge that never reached the processor', () => {
  test('is sent again, once', async () => {
    const {payment, reread} = await unsentPayment();
    await stack.advance(MINUTE);
    await times(3, () => stack.sweep());
    expect((await reread()).status).toBe('completed');
    expect(await chargesOf(payment)).toHaveLength(1);
  });

  test('is not sent again once the bill has been paid elsewhere', async () => {
    const {person, payment, reread} = await unsentPayment();
    await world.admin.put(`${person.path}/outside-payments/A`, {
      amountCents: 12000,
      paidOn: await world.today(),
      channel: 'mail',
    });
    await later(MINUTE);
    await later(15 * MINUTE);
    expect([(await reread()).status, await chargesOf(payment), await person.balance()]).toEqual([
      'failed',
      [],
      0,
    ]);
  });

  test('stays pending while the processor refuses, and fails unsent after 15 minutes', async () => {
    const {person, payment, reread} = await unsentPayment();
    await cutOffProcessor();
    await later(30 * MINUTE);
    expect((await reread()).status).toBe('pending');
    await stack.restart();
    await later(MINUTE);
    expect((await reread()).status).toBe('failed');
    expect([await chargesOf(payment), await person.balance()]).toEqual([[], 12000]);
  });

  test('is credited once if it turns up late, and both sides are told', async () => {
    const {person, payment, reread} = await unsentPayment();
    await later(16 * MINUTE);
    expect((await reread()).status).toBe('failed');
    const row = await stack.services.db.read
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', payment.id)
      .executeTakeFirst();
    await stack.services.processor.charge(row);
    await later(6 * DAY);
    await later(DAY);
    expect([(await reread()).status, await person.balance()]).toEqual(['completed', 0]);
    expect((await person.notices())[0].body).toContain('went through after all');
    expect((await world.admin.get('/alerts')).items[0]).toMatchObject({paymentId: payment.id});
  });
});

test('a charge stuck on a bank check is cancelled after 5 minutes, then fails', async () => {
  const {payment, reread} = await pendingPayment(CARDS.bankCheck);
  await later(MINUTE / 2);
  await later(4 * MINUTE);
  expect((await reread()).status).toBe('pending');
  await later(2 * MINUTE);
  expect((await reread()).status).toBe('failed');
  expect(await chargesOf(payment)).toMatchObject([{status: 'failed'}]);
});

test.each([
  ['another phone pays', person => person.pay(12000, person.methodId), 0],
  [
    'a credit is posted',
    person =>
      world.admin.put(`${person.path}/adjustments/C`, {amountCents: -1, description: 'Credit'}),
    11999,
  ],
])(
  'after %s, a payment against the old balance is told the new one',
  async (_, act, balanceCents) => {
    const person = await world.debtor();
    await act(person);
    const request = {amountCents: 12000, methodId: person.methodId, idempotencyKey: randomUUID()};
    const reply = await person.send('POST', '/v1/payments', {...request, seenBalanceCents: 12000});
    expect(reply.body).toMatchObject({status: 409, code: 'balance_changed', balanceCents});
    expect(await person.balance()).toBe(balanceCents);
  },
);

test('Home keeps a failed attempt until its bill is paid, and the list keeps it for good', async () => {
  const person = await world.debtor(CARDS.declined);
  const onHome = async () => (await person.get('/v1/home')).failedPayment;
  const {id} = await person.pay(12000, person.methodId);
  const good = await person.addCard();
  await person.pay(2000, good);
  expect(await onHome()).toMatchObject({id, origin: 'manual', failureCode: 'declined'});
  const {confirmationId} = await person.pay(10000, good);
  expect(await onHome()).toBeNull();
  await world.admin.put(`${person.path}/reversals/R`, {
    payment: confirmationId,
    amountCents: 500,
    reason: 'refund',
  });
  expect(await onHome()).toBeNull();
  expect((await person.get('/v1/payments?status=failed')).items).toMatchObject([{id}]);
});
