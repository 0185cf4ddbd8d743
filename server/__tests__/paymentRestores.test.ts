import {MINUTE} from '#common/dates';
import {CARDS} from '../../testing/world';
import {customerIdOf} from '../src/billing/processor/customers';
import {newProcessorId} from '../src/billing/processor/hyperswitch';
import {autopayTools, MARCH, MARCH_FIRST, MORNING} from './support/autopay';
import {backUp} from './support/backUp';
import {paymentTools} from './support/payments';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const {enrolled, sweepAt} = autopayTools(stack, world);
const {later, refund, setOutage} = paymentTools(stack, world);

beforeEach(() => sweepAt(MARCH_FIRST));

test.each([
  ['at once', '2027-03-15T16:01:00Z', true],
  ['under a server that keeps running', '2027-03-15T16:01:00Z', false],
  ['three days later', '2027-03-18T20:00:00Z', true],
  ['a year later', '2028-03-18T20:00:00Z', true],
])(
  'a backup restored %s charges nothing, and its ledger equals the processor',
  async (_, time, restart) => {
    const [byHand, automatic, turnedOff, cardDeleted] = await times(4, () => enrolled());
    const declined = await enrolled({card: CARDS.declined});
    const restore = await backUp(stack);
    const receipt = await byHand.pay(12000, await byHand.addCard(CARDS.amex, {save: false}));
    await refund(receipt, 500);
    await turnedOff.delete('/v1/autopay');
    await cardDeleted.delete(`/v1/payment-methods/${cardDeleted.methodId}`);
    await sweepAt(MORNING);
    const charges = await world.charges();

    await restore({restart});
    await sweepAt(time);
    await later(MINUTE);
    expect(await world.charges()).toEqual(charges);
    const people = [byHand, automatic, turnedOff, cardDeleted, declined];
    expect(await Promise.all(people.map(person => person.balance()))).toEqual([
      500, 0, 12000, 12000, 12000,
    ]);
    expect(await byHand.get(`/v1/payments/${receipt.id}`)).toMatchObject({
      confirmationId: receipt.confirmationId,
      idempotencyKey: receipt.idempotencyKey,
      card: receipt.card,
      reversedCents: 500,
    });
    expect((await turnedOff.get('/v1/autopay')).state).toBe('off');
    expect(await automatic.told()).not.toMatch(/did not pay|went through/);
  },
);

test('before any sweep, a stale screen is refused and a repeated key gets its first payment', async () => {
  const person = await world.debtor();
  const restore = await backUp(stack);
  const first = await person.pay(12000, person.methodId);
  await restore();
  const request = {amountCents: 12000, methodId: person.methodId, seenBalanceCents: 12000};
  expect(
    await person.post('/v1/payments', {...request, idempotencyKey: first.idempotencyKey}),
  ).toMatchObject({id: first.id, status: 'completed'});
  await restore();
  const reply = await person.send('POST', '/v1/payments', {
    ...request,
    idempotencyKey: crypto.randomUUID(),
  });
  expect(reply.body).toMatchObject({code: 'balance_changed', balanceCents: 0});
});

test('a key repeated while the processor is down still ends as the one payment that it first made', async () => {
  const person = await world.debtor();
  const restore = await backUp(stack);
  const {idempotencyKey, confirmationId} = await person.pay(12000, person.methodId);
  await restore();
  await setOutage('down');
  const request = {amountCents: 12000, methodId: person.methodId, idempotencyKey};
  expect((await person.send('POST', '/v1/payments', {...request, isRepeat: true})).status).toBe(
    503,
  );
  // The released app does not mark its repeats.
  await person.pay(12000, person.methodId, idempotencyKey);
  await setOutage('none');
  await later(MINUTE);
  expect((await person.get('/v1/payments')).items).toMatchObject([
    {confirmationId, status: 'completed'},
  ]);
  expect(await person.balance()).toBe(0);
});

test('an automatic charge is not made twice even if the processor leaves it out of its list', async () => {
  const person = await enrolled();
  const restore = await backUp(stack);
  await sweepAt(MORNING);
  const charges = await world.charges();
  await restore();
  jest.spyOn(stack.services.processor, 'listCharges').mockImplementation(async function* () {});
  await later(MINUTE);
  await stack.restart();
  expect([await world.charges(), await person.balance()]).toEqual([charges, 0]);
});

test('more lost payments than fill a page come back, and one already loaded from a file counts once', async () => {
  const person = await world.debtor();
  const restore = await backUp(stack);
  const {confirmationId} = await person.pay(1000, person.methodId);
  for (let count = 0; count < 110; count += 1) {
    await person.pay(100, person.methodId);
  }
  await restore();
  await world.admin.put(`${person.path}/outside-payments/${confirmationId}`, {
    amountCents: 1000,
    paidOn: '2027-03-01',
  });
  await later(MINUTE);
  expect(await person.balance()).toBe(0);
});

test('a payment whose account is newer than the backup waits for the account to be loaded again', async () => {
  const restore = await backUp(stack);
  const person = await world.debtor();
  await person.pay(12000, person.methodId);
  await restore();
  await later(MINUTE);
  const listed = async () => JSON.stringify(await world.admin.get('/payments/unreconciled'));
  expect(await listed()).toContain(person.accountNumber);
  await (await world.account({accountNumber: person.accountNumber})).bill(12000, MARCH);
  await later(MINUTE);
  expect([await person.balance(), await listed()]).toEqual([
    0,
    expect.not.stringContaining(person.accountNumber),
  ]);
});

test("an earlier release's lost charge has no label: it is listed, and AutoPay waits until it is recorded", async () => {
  const person = await enrolled();
  const [{providerCardId}] = await person.cards();
  const providerPaymentId = newProcessorId();
  await stack.services.processor.charge({
    providerPaymentId,
    providerCardId,
    amountCents: 5000,
    customerId: customerIdOf(person.id),
    label: null,
  });
  await sweepAt(MORNING);
  expect(await person.taken()).toEqual([]);
  await world.admin.put(`${person.path}/outside-payments/${providerPaymentId}`, {
    amountCents: 5000,
    paidOn: '2027-03-01',
  });
  await later(MINUTE);
  expect(await person.taken()).toEqual([7000]);
});

test('reading back finds a charge that the processor dates almost 5 minutes behind our clock', async () => {
  const person = await world.debtor();
  await sweepAt('2027-06-01T18:00:00Z');
  await later(MINUTE);
  await stack.advance(-4.9 * MINUTE);
  // Nothing is read back between the copy and its return, so nothing shows that it was restored.
  const restore = await backUp(stack);
  await person.pay(12000, person.methodId);
  await restore({restart: false});
  await later(5.9 * MINUTE);
  expect(await person.balance()).toBe(0);
});
