import {randomUUID} from 'node:crypto';
import {DAY, HOUR, MINUTE} from '#common/dates';
import {CARDS} from '../../testing/world';
import {customerIdOf} from '../src/billing/processor/customers';
import {autopayTools, DUE, MARCH, MARCH_FIRST, MORNING} from './support/autopay';
import {paymentTools} from './support/payments';
import {SCHEDULED, schedulingTools} from './support/scheduling';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const {sweepAt} = autopayTools(stack, world);
const {later, setOutage} = paymentTools(stack, world);
const {planner} = schedulingTools(stack, world);

beforeEach(() => stack.setTime(MARCH_FIRST));
afterEach(() => setOutage('none'));

test('it waits on Home, and is made once, at 9 AM on its day at the service address', async () => {
  const person = await planner();
  const {id, authorization} = await person.schedule({amountCents: 5000});
  expect(authorization.wording).toContain('$50.00 to Visa •••• 4242 once, on Mar 15, 2027');
  expect(await person.told()).toContain(authorization.wording);
  await sweepAt('2027-03-15T15:58:00Z');
  expect((await person.get('/v1/home')).scheduledPayments).toMatchObject([
    {id, date: DUE, amountCents: 5000, isDelayed: false},
  ]);
  await stack.setTime(MORNING);
  await times(3, () => stack.sweep());
  await later(DAY);
  expect([await person.paid(), await person.waiting()]).toEqual([['scheduled 5000'], []]);
});

test('a repeated key gets its first answer, even once it has run, and no other request may use it', async () => {
  const person = await planner();
  const idempotencyKey = randomUUID();
  const replies = await times(5, () => person.schedule({idempotencyKey}));
  expect(await person.waiting()).toEqual([replies[4]]);
  expect(await person.refusalOf({idempotencyKey, date: '2027-03-14'})).toBe(
    'idempotency_key_reused',
  );
  await sweepAt('2027-03-16T18:00:00Z');
  expect(await person.schedule({idempotencyKey})).toMatchObject({
    id: replies[0].id,
    status: 'started',
  });
});

test('its day is from today to 45 days ahead, by the date at the service address', async () => {
  const person = await planner();
  await stack.setTime('2027-03-01T23:30:00-08:00');
  const dates = ['2027-02-28', '2027-04-16', '2027-04-15', '2027-03-01'];
  expect(await Promise.all(dates.map(date => person.refusalOf({date})))).toEqual([
    'date_out_of_range',
    'date_out_of_range',
    undefined,
    undefined,
  ]);
});

test("it needs the account's own saved card, good on the day", async () => {
  const [person, stranger] = await times(2, () => planner());
  const unsaved = await person.addCard(CARDS.amex, {save: false});
  const expiring = await person.addCard(CARDS.amex, {expMonth: 3, expYear: 2027});
  expect([
    await person.refusalOf({methodId: stranger.methodId}),
    await person.refusalOf({methodId: unsaved}),
    await person.refusalOf({methodId: expiring, date: '2027-04-01'}),
    await person.refusalOf({methodId: expiring, date: '2027-03-31'}),
  ]).toEqual(['not_found', 'not_found', 'card_expired', undefined]);
});

test('three may wait, however many phones ask at once, and together they take only what is owed', async () => {
  const person = await planner();
  const refusals = await times(6, () => person.refusalOf({amountCents: 7000}));
  expect(refusals.filter(Boolean)).toEqual(Array(3).fill('scheduled_limit'));
  await sweepAt(MORNING);
  await later(MINUTE);
  await later(MINUTE);
  expect(await person.paid()).toEqual(['scheduled 7000', 'scheduled 5000']);
  expect(await person.told()).toContain('was not made, because nothing was owed');
});

test('it can be cancelled, twice over, until it is sent', async () => {
  const person = await planner();
  const [unwanted, kept] = [await person.schedule(), await person.schedule({amountCents: 900})];
  await times(2, () => person.cancel(unwanted));
  await world.chargesWill('pending');
  await sweepAt(MORNING);
  expect((await person.send('DELETE', `${SCHEDULED}/${kept.id}`)).body.code).toBe(
    'already_started',
  );
  await world.settleCharges('completed');
  await later(MINUTE);
  expect(await person.paid()).toEqual(['scheduled 900']);
  expect((await person.told()).match(/You cancelled it/g)).toHaveLength(1);
});

test('a cancellation that races the charge is either refused or takes nothing', async () => {
  const people = await times(6, () => planner());
  const payments = await Promise.all(people.map(person => person.schedule()));
  await stack.setTime(MORNING);
  await Promise.all(people.map(person => person.waiting()));
  const [, ...replies] = await Promise.all([
    stack.sweep('scheduledCharges'),
    ...people.map((person, at) => person.send('DELETE', `${SCHEDULED}/${payments[at].id}`)),
  ]);
  await later(MINUTE);
  expect(await Promise.all(people.map(person => person.balance()))).toEqual(
    replies.map(reply => (reply.status === 409 ? 0 : 12000)),
  );
});

test('deleting its card cancels it, and leaves those on other cards', async () => {
  const person = await planner();
  await person.schedule();
  await person.schedule({amountCents: 3000, methodId: await person.addCard(CARDS.amex)});
  await person.delete(`/v1/payment-methods/${person.methodId}`);
  expect(await person.told()).toContain('will not be made. Visa •••• 4242 was deleted.');
  await sweepAt(MORNING);
  expect(await person.paid()).toEqual(['scheduled 3000']);
});

test.each([
  ['the login is removed', person => world.admin.delete(`${person.path}/login`)],
  ['the account is suspended', person => person.update({status: 'suspended'})],
])('nothing is taken once %s', async (_, change) => {
  const person = await planner();
  await person.schedule();
  await change(person);
  await sweepAt(MORNING);
  expect(await person.balance()).toBe(12000);
});

test('it leaves out what the billing system does not count as owed', async () => {
  const person = await planner();
  await person.bill(5000, {
    periodStart: '2027-01-01',
    dueDate: '2027-02-15',
    issuedOn: '2027-02-01',
  });
  await person.schedule({amountCents: 17000});
  await person.bill(12000, {...MARCH, issuedOn: '2027-03-01', amountDueCents: 12000});
  await sweepAt(MORNING);
  expect(await person.paid()).toEqual(['scheduled 12000']);
});

test('a decline is told, and is not tried again', async () => {
  const person = await planner(each => each.addCard(CARDS.declined));
  await person.schedule();
  await sweepAt(MORNING);
  await later(DAY);
  expect((await person.get('/v1/payments')).items).toHaveLength(1);
  expect(await person.get('/v1/home')).toMatchObject({
    failedPayment: {origin: 'scheduled'},
    scheduledPayments: [],
  });
});

test.each([
  ['an outage', () => setOutage('down')],
  ['a lost request', () => world.chargesWill('lost_request')],
  ['a missing connector', () => world.chargesWill('no_connector')],
])('it waits out %s, and then takes what is still owed', async (_, begin) => {
  const person = await planner();
  await person.schedule();
  await begin();
  await sweepAt(MORNING);
  await later(HOUR);
  await world.admin.put(`${person.path}/outside-payments/A`, {amountCents: 5000, paidOn: DUE});
  expect(await person.waiting()).toMatchObject([{isDelayed: true}]);
  await Promise.all([setOutage('none'), world.chargesWill('by_card')]);
  await later(HOUR);
  expect(await person.paid()).toEqual(['scheduled 7000']);
  expect(await person.told()).not.toMatch(/did not|was not/);
});

test('a late one takes no more than was owed on its own day', async () => {
  const person = await planner();
  await person.schedule();
  await person.pay(9000, person.methodId);
  await stack.setTime('2027-03-17T17:00:00Z');
  await person.bill(8000, {
    periodStart: '2027-04-01',
    issuedOn: '2027-03-17',
    dueDate: '2027-04-15',
  });
  await sweepAt('2027-03-17T18:00:00Z');
  expect(await person.paid()).toEqual(['manual 9000', 'scheduled 3000']);
});

test('after 7 days it is given up, and the subscriber is told', async () => {
  const person = await planner();
  await person.schedule();
  await sweepAt('2027-03-23T18:00:00Z');
  expect(await person.paid()).toEqual([]);
  expect(await person.told()).toContain('because it could not be made in time');
});

test('the due-date reminder names it, and says if it comes too late', async () => {
  const person = await planner();
  await person.schedule({date: '2027-03-19'});
  await sweepAt(MORNING);
  expect(await person.told()).toMatch(/is due Mar 15.* for Mar 19 .*after the due date/);
});

test("scheduling stops short of more cancellations than the processor's note can hold", async () => {
  const person = await planner();
  const first = await person.schedule();
  await person.cancel(first);
  for (let count = 1; count < 50; count += 1) {
    await person.cancel(await person.schedule());
  }
  expect(await person.refusalOf()).toBe('scheduled_too_often');
  const {scheduledEnded} = await stack.services.processor.readNotes(customerIdOf(person.id));
  expect(scheduledEnded).toContain(first.id.slice(-8));
  expect(String(scheduledEnded).length).toBeLessThanOrEqual(500);
});
