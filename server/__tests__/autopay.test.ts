import {randomUUID} from 'node:crypto';
import {CARDS} from '../../testing/world';
import {startServer} from '../src/server';
import {APRIL, autopayTools, DUE, MARCH, MARCH_FIRST, MORNING} from './support/autopay';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const {enrolled, sweepAt} = autopayTools(stack, world);

beforeEach(() => stack.setTime(MARCH_FIRST));

test('it is announced, reminded of, and charged once on the morning of the due date', async () => {
  const person = await enrolled();
  const promise = 'AutoPay will charge $120.00 to Visa •••• 4242 on Mar 15.';
  expect(person.autopay).toMatchObject({
    state: 'on',
    message: promise,
    authorization: {givenAt: expect.stringContaining('2027-03-01T10:00')},
  });
  expect(await person.told()).toContain(
    `On Mar 1, 2027, 10:00 AM you agreed: "${person.autopay.authorization.wording}"`,
  );
  expect((await person.get('/v1/home')).autopay).toMatchObject({
    message: promise,
    next: {date: DUE, amountCents: 12000, willCharge: true},
  });
  expect((await person.get('/v1/reminders')).items[0].body).toContain(promise);
  await sweepAt('2027-03-12T18:00:00Z');
  expect((await person.notices())[0]).toMatchObject({
    type: 'due_date',
    body: expect.stringContaining(promise),
  });

  await sweepAt('2027-03-15T15:58:00Z');
  expect(await person.taken()).toEqual([]);
  await sweepAt(MORNING);
  await sweepAt('2027-03-16T16:00:00Z');
  expect([await person.taken(), await person.balance()]).toEqual([[12000], 0]);

  await person.bill(13000, APRIL);
  expect(await person.told()).toContain('AutoPay will charge $130.00 to Visa •••• 4242 on Apr 15.');
});

test('three servers that sweep together, a day late, charge each account once', async () => {
  const people = await times(4, () => enrolled());
  const options = {timers: false, clock: stack.services.clock};
  const others = await times(2, () =>
    startServer({...stack.environment, PORT: '0', LOG_LEVEL: 'silent'}, options),
  );
  await stack.setTime('2027-03-16T20:00:00Z');
  await Promise.all([stack, ...others].map(server => server.sweep()));
  await Promise.all(others.map(server => server.stop()));
  for (const person of people) {
    expect([await person.taken(), await person.attempts()]).toEqual([[12000], 1]);
  }
});

test('turned on on the due date, it starts with the next one, and says what that takes', async () => {
  await stack.setTime('2027-03-15T14:00:00Z');
  const person = await enrolled();
  expect(person.autopay).toMatchObject({
    next: null,
    message: expect.stringContaining('no charge planned'),
  });
  await sweepAt(MORNING);
  await person.bill(5000, APRIL);
  expect([await person.taken(), (await person.get('/v1/autopay')).next]).toMatchObject([
    [],
    {amountCents: 17000},
  ]);
});

test('earlier payments reduce or cancel it, and a correction never raises it', async () => {
  const [partly, fully, corrected] = await times(3, () => enrolled());
  await partly.pay(2000, partly.methodId);
  await world.admin.put(`${partly.path}/outside-payments/A`, {
    amountCents: 3000,
    paidOn: '2027-03-01',
  });
  await fully.pay(12000, fully.methodId);
  await corrected.bill(15000, MARCH);
  await sweepAt(MORNING);
  expect([await partly.taken(), await fully.taken(), await corrected.taken()]).toEqual([
    [7000],
    [],
    [12000],
  ]);
});

test('a reversed payment is never collected again, this month or later', async () => {
  const [early, charged] = await times(2, () => enrolled());
  const reverse = (person, payment) =>
    world.admin.put(`${person.path}/reversals/R`, {
      payment,
      amountCents: 12000,
      reason: 'chargeback',
    });
  await reverse(early, (await early.pay(12000, early.methodId)).confirmationId);
  await sweepAt(MORNING);
  await reverse(charged, (await charged.get('/v1/payments?withinDays=1')).items[0].confirmationId);
  await Promise.all([early, charged].map(person => person.bill(5000, APRIL)));
  await sweepAt('2027-04-15T16:00:00Z');
  expect([await early.taken(), await charged.taken()]).toEqual([[5000], [12000, 5000]]);

  await charged.pay(12000, charged.methodId);
  await stack.setTime('2027-05-01T18:00:00Z');
  await charged.bill(6000, {periodStart: '2027-04-01', dueDate: '2027-05-15'});
  await sweepAt('2027-05-15T16:00:00Z');
  expect([await charged.taken(), await charged.balance()]).toEqual([[12000, 5000, 6000], 0]);
});

test.each([
  ["April's bill is corrected down", person => person.bill(3000, APRIL), 3000],
  ["March's bill is corrected down", person => person.bill(2000, MARCH), 5000],
  [
    'a credit cancels the returned debt',
    person =>
      world.admin.put(`${person.path}/adjustments/C`, {amountCents: -12000, description: 'Credit'}),
    5000,
  ],
])("when March's payment is returned and %s, it takes just April's bill", async (_, act, cents) => {
  const person = await enrolled();
  await sweepAt(MORNING);
  const [{confirmationId}] = (await person.get('/v1/payments?withinDays=1')).items;
  await person.bill(5000, APRIL);
  const reversal = {payment: confirmationId, amountCents: 12000, reason: 'refund'};
  await world.admin.put(`${person.path}/reversals/R`, reversal);
  await act(person);
  await sweepAt('2027-04-15T16:00:00Z');
  expect(await person.taken()).toEqual([12000, cents]);
});

test.each([
  ['completed', 7000],
  ['failed', 12000],
])('it waits for a pending payment, which then has %s', async (outcome, cents) => {
  const person = await enrolled();
  await stack.setTime('2027-03-15T15:59:00Z');
  await world.chargesWill('pending');
  await person.pay(5000, person.methodId);
  await world.chargesWill('by_card');
  await sweepAt(MORNING);
  expect(await person.attempts()).toBe(1);
  await world.settleCharges(outcome);
  await sweepAt('2027-03-15T16:03:00Z');
  expect(await person.taken()).toEqual([cents]);
});

test('a payment confirmed against a balance that AutoPay has since paid is refused', async () => {
  const person = await enrolled();
  await sweepAt(MORNING);
  const request = {amountCents: 12000, methodId: person.methodId, idempotencyKey: randomUUID()};
  const reply = await person.send('POST', '/v1/payments', {...request, seenBalanceCents: 12000});
  expect([reply.body.code, await person.balance()]).toEqual(['balance_changed', 0]);
});

test.each([
  [{maxCents: 11999}, 'it is over your $119.99 limit'],
  [{cents: 500001}, 'the largest payment is $5,000.00'],
  [{cents: 99}, 'the smallest payment is $1.00'],
])('with %j it charges nothing, and says so before and on the day', async (terms, reason) => {
  const person = await enrolled(terms);
  expect(person.autopay).toMatchObject({
    next: {willCharge: false},
    message: expect.stringContaining(reason),
  });
  await sweepAt(MORNING);
  expect([await person.attempts(), await person.told()]).toEqual([
    0,
    expect.stringContaining(`${reason}. It will not try again`),
  ]);
});

test('a decline and an expired card are told at once, and not retried', async () => {
  const declined = await enrolled({card: CARDS.declined});
  const expiring = await enrolled({expiry: {expMonth: 3, expYear: 2027}});
  await sweepAt(MORNING);
  expect(await declined.told()).toContain('AutoPay will not try again');
  await expiring.bill(5000, APRIL);
  expect(await expiring.told()).toContain('will not pay the $50.00 due Apr 15');
  await sweepAt('2027-04-15T16:00:00Z');
  expect(await expiring.told()).toContain(
    'did not pay the $50.00 due Apr 15, because Visa •••• 4242 is only good through 03/27',
  );
  expect([await declined.attempts(), await expiring.attempts()]).toEqual([1, 1]);
});

const stops = {
  'it is turned off': person => person.delete('/v1/autopay'),
  'its card is deleted': person => person.delete(`/v1/payment-methods/${person.methodId}`),
  'the account is suspended': person => person.update({status: 'suspended'}),
  'the account is closed': person => person.update({status: 'closed'}),
  'the account pays another way': person => person.update({autopayElsewhere: true}),
  'the account is freed': person => world.admin.delete(`${person.path}/login`),
  async 'the login is deleted'(person) {
    await person.post('/v1/deletion-requests');
    const {id} = (await world.admin.get('/exports/deletion-requests')).items.at(-1);
    await world.admin.put(`/deletion-requests/${id}`, {status: 'completed'});
  },
};

test.each(Object.keys(stops))('nothing is charged after %s', async way => {
  const person = await enrolled();
  await stops[way](person);
  await sweepAt(MORNING);
  await person.update({status: 'active'});
  await sweepAt('2027-03-16T16:00:00Z');
  expect(await person.attempts()).toBe(0);
});

test('it needs consent, a saved card, and an account that does not already pay another way', async () => {
  const person = await world.debtor();
  const codeOf = async changes =>
    (
      await person.send('PUT', '/v1/autopay', {
        methodId: person.methodId,
        consent: true,
        ...changes,
      })
    ).body.code;
  expect(await codeOf({consent: false})).toBe('invalid_request');
  expect(await codeOf({methodId: await person.addCard(CARDS.amex, {save: false})})).toBe(
    'not_found',
  );
  await person.update({autopayElsewhere: true});
  await person.update({autopayElsewhere: undefined});
  expect(await codeOf({})).toBe('autopay_elsewhere');
});

test('without the setting it is hidden and charges nothing; "off" also ends it for everyone', async () => {
  const person = await enrolled();
  await stack.restart({AUTOPAY: ''});
  expect((await person.get('/v1/home')).autopay).toBeNull();
  expect(
    (await person.send('PUT', '/v1/autopay', {methodId: person.methodId, consent: true})).status,
  ).toBe(404);
  await sweepAt(MORNING);
  expect([await person.attempts(), await person.told()]).toEqual([
    0,
    expect.stringContaining('because it is unavailable'),
  ]);
  await stack.restart({AUTOPAY: 'off'});
  await stack.sweep();
  await stack.restart();
  expect([(await person.get('/v1/autopay')).state, await person.told()]).toEqual([
    'off',
    expect.stringContaining('no longer offer'),
  ]);
});

test('two bills that are open together are each collected in full', async () => {
  const person = await enrolled({cents: 750});
  await person.bill(17371, {periodStart: '2027-03-01', dueDate: '2027-03-19'});
  await sweepAt(MORNING);
  expect(await person.next()).toMatchObject({amountCents: 17371});
  await sweepAt('2027-03-19T16:00:00Z');
  expect(await person.taken()).toEqual([750, 17371]);
});

test('when the processor has lost its card, it turns off and asks for the card again', async () => {
  const person = await enrolled();
  await world.sandbox.delete(`/control/cards/${(await person.cards())[0].providerCardId}`);
  await sweepAt(MORNING);
  expect(await person.get('/v1/home')).toMatchObject({
    autopay: {state: 'off'},
    failedPayment: {failureCode: 'card_gone'},
  });
  expect(await person.told()).toContain('enter it again');
});
