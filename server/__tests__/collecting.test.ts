// What AutoPay and scheduled payments share.
import {randomUUID} from 'node:crypto';
import {MINUTE} from '#common/dates';
import {addBankAccount} from '../../testing/bank';
import {autopayTools, DUE, MARCH_FIRST, MORNING} from './support/autopay';
import {backUp} from './support/backUp';
import {paymentTools} from './support/payments';
import {schedulingTools} from './support/scheduling';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const {sweepAt} = autopayTools(stack, world);
const {later, setOutage} = paymentTools(stack, world);
const {planner} = schedulingTools(stack, world);

beforeEach(() => sweepAt(MARCH_FIRST));
afterEach(async () => {
  jest.restoreAllMocks();
  await setOutage('none');
});

describe.each([
  ['a card', undefined],
  ['a bank account', addBankAccount],
])('three ways of paying on one day, with %s', (_, method) => {
  async function withBoth() {
    const person = await planner(method);
    await person.schedule({amountCents: 5000});
    expect((await person.enrol()).next).toMatchObject({date: DUE, amountCents: 12000});
    return person;
  }

  test.each([
    [3000, ['manual 3000', 'scheduled 5000', 'autopay 4000']],
    [9000, ['manual 9000', 'scheduled 3000']],
    [12000, ['manual 12000']],
  ])('after %i cents by hand, the scheduled one goes before AutoPay', async (cents, paid) => {
    const person = await withBoth();
    await stack.setTime(MORNING);
    await person.pay(cents, person.methodId);
    await stack.sweep('autopayCharges');
    await later(MINUTE);
    expect(await person.paid()).toEqual(paid);
  });

  test('all at once, they take exactly what is owed', async () => {
    const people = await times(8, withBoth);
    await stack.setTime(MORNING);
    await Promise.all(people.map(person => person.waiting()));
    await Promise.all([
      stack.sweep('autopayCharges'),
      stack.sweep('scheduledCharges').then(() => later(MINUTE)),
      ...people.map(async (person, at) => {
        await new Promise(resolve => setTimeout(resolve, at * at * 5));
        await person.send('POST', '/v1/payments', {
          amountCents: 10000,
          methodId: person.methodId,
          idempotencyKey: randomUUID(),
          seenBalanceCents: 12000,
        });
      }),
    ]);
    await later(MINUTE);
    expect(await Promise.all(people.map(person => person.balance()))).toEqual(Array(8).fill(0));
  });
});

test.each([
  ['with a restart', true],
  ['under a server that keeps running', false],
])('a backup restored %s revives no scheduled payment that had ended', async (_, restart) => {
  const people = await times(5, () => planner());
  const [made, cancelled, cardDeleted, skipped, both] = people;
  const payments = await Promise.all(people.map(each => each.schedule({amountCents: 5000})));
  await both.enrol();
  await cancelled.schedule({amountCents: 700, date: '2027-03-20'});
  const restore = await backUp(stack);
  await cancelled.cancel(payments[1]);
  await cardDeleted.delete(`/v1/payment-methods/${cardDeleted.methodId}`);
  await world.admin.put(`${skipped.path}/outside-payments/A`, {
    amountCents: 12000,
    paidOn: '2027-03-01',
  });
  await Promise.all([both.cancel(payments[4]), both.delete('/v1/autopay')]);
  await sweepAt(MORNING);
  const charges = await world.charges();

  await restore({restart});
  await later(MINUTE);
  await later(MINUTE);
  expect(await world.charges()).toEqual(charges);
  expect(await made.paid()).toEqual(['scheduled 5000']);
  expect((await Promise.all(people.map(each => each.waiting()))).flat()).toMatchObject([
    {amountCents: 700},
  ]);
  await sweepAt('2027-03-20T18:00:00Z');
  expect(await cancelled.paid()).toEqual(['scheduled 700']);
});

test('a restored mandate is checked before its charge, even if no sweep has reached it', async () => {
  const person = await planner();
  const payment = await person.schedule();
  const restore = await backUp(stack);
  await person.cancel(payment);
  await restore({restart: false});
  await stack.setTime(MORNING);
  await stack.sweep('scheduledCharges');
  expect([await person.paid(), await person.waiting()]).toEqual([[], []]);
});

test('debits go on while the card processor is down', async () => {
  const person = await planner(addBankAccount);
  await Promise.all([person.schedule({amountCents: 5000}), person.enrol()]);
  await setOutage('down');
  await sweepAt(MORNING);
  expect(await person.paid()).toEqual(['scheduled 5000', 'autopay 7000']);
});

test('but after a restore they wait for it, since it knows of lost payments and cancellations', async () => {
  const people = await times(4, () => planner(addBankAccount));
  const [cancelled, turnedOff, paidByCard, unchanged] = people;
  const payment = await cancelled.schedule();
  await Promise.all([turnedOff.enrol(), paidByCard.schedule(), unchanged.schedule()]);
  const restore = await backUp(stack);
  await Promise.all([cancelled.cancel(payment), turnedOff.delete('/v1/autopay')]);
  await paidByCard.pay(12000, await paidByCard.addCard());
  await setOutage('down');
  await restore();
  await sweepAt(MORNING);
  await setOutage('none');
  await later(2 * MINUTE);
  expect(await Promise.all(people.map(person => person.paid()))).toEqual([
    [],
    [],
    ['manual 12000'],
    ['scheduled 12000'],
  ]);
});

test('a slow processor has 63 calls in flight, across both kinds, and one for each charge', async () => {
  const people = await times(80, async at => {
    const person = await planner();
    await (at % 2 ? person.enrol() : person.schedule());
    return person;
  });
  await stack.restart();
  await stack.sweep();

  const {processor} = stack.services;
  const {charge} = processor;
  const calls = {inFlight: 0, most: 0};
  let release;
  const released = new Promise(resolve => (release = resolve));
  const charges = jest.spyOn(processor, 'charge').mockImplementation(async request => {
    calls.most = Math.max(calls.most, ++calls.inFlight);
    if (calls.inFlight === 63) {
      setTimeout(release, 300);
    }
    await released;
    return charge(request).finally(() => (calls.inFlight -= 1));
  });
  const others = [jest.spyOn(processor, 'readNotes'), jest.spyOn(processor, 'retrieve')];
  await stack.setTime(MORNING);
  await stack.sweep('processorReadBack');
  others.forEach(spy => spy.mockClear());
  await Promise.all([stack.sweep('scheduledCharges'), stack.sweep('autopayCharges')]);
  expect([calls.most, ...[charges, ...others].map(spy => spy.mock.calls.length)]).toEqual([
    63, 80, 0, 0,
  ]);
  expect(await Promise.all(people.map(person => person.balance()))).toEqual(Array(80).fill(0));
}, 300_000);

test("one account's fault holds up no other that is collected with it", async () => {
  const people = await times(4, () => planner());
  await Promise.all(people.map(person => person.enrol()));
  const setBills = (bills: string) =>
    stack.services.db.write(tx =>
      tx.updateTable('autopay_runs').set({bills}).where('accountId', '=', people[1].id).execute(),
    );
  await setBills('damaged');
  await sweepAt(MORNING);
  await setBills('[]');
  expect(await Promise.all(people.map(person => person.balance()))).toEqual([0, 12000, 0, 0]);
});
