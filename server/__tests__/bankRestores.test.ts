// Restores that the bank's folder cannot make up for.
import {randomUUID} from 'node:crypto';
import {cpSync, rmSync} from 'node:fs';
import {MINUTE} from '#common/dates';
import {addBankAccount} from '../../testing/bank';
import {autopayTools, MORNING} from './support/autopay';
import {backUp} from './support/backUp';
import {bankTools} from './support/bank';
import {paymentTools} from './support/payments';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const {validated, send, trade, tradeOn, answer, outbox} = bankTools(stack, world);
const {sweepAt} = autopayTools(stack, world);
const {later, setOutage, alertsOf} = paymentTools(stack, world);

afterEach(async () => {
  await setOutage('none');
  // The next test turns the clock back to before the lost file, so a newer one takes its place.
  await validated();
  await stack.services.db.write(tx =>
    tx.updateTable('bank_state').set({lostFileAt: null}).execute(),
  );
});

test.each([
  ['is lost', false],
  ['is put back to the same day', true],
])('when the folder %s too, no bill is collected twice', async (_, isPutBack) => {
  const people = [await validated(), await validated(), await validated()];
  const [waiting, automatic, byCard] = people;
  await waiting.pay(12000, waiting.methodId);
  await automatic.put('/v1/autopay', {methodId: automatic.methodId, consent: true});
  await byCard.put('/v1/autopay', {methodId: await byCard.addCard(), consent: true});
  const restore = await backUp(stack);
  const copy = `${outbox}-${randomUUID()}`;
  cpSync(outbox, copy, {recursive: true});
  await byCard.pay(12000, byCard.methodId);
  await sweepAt(MORNING);
  await trade();
  const charges = await world.charges();

  await restore();
  rmSync(outbox, {recursive: true});
  if (isPutBack) {
    cpSync(copy, outbox, {recursive: true});
  }
  await trade();
  await later(MINUTE);
  await tradeOn(16);
  expect(await world.charges()).toEqual(charges);
  for (const person of people) {
    expect([await person.balance(), person.debited()]).toEqual([0, [12000]]);
  }
  expect((await alertsOf('bank_files_lost'))[0].message).toContain('up to 2027-03-15');

  // The bank rejects a trace number that it has seen.
  await automatic.pay(700, automatic.methodId);
  await trade();
  expect(automatic.debited()).toEqual([12000, 700]);
  expect(await answer({...waiting.entries().at(-1), code: 'R01'})).toMatchObject({returns: 1});
  expect(await waiting.balance()).toBe(12000);
});

test('a return finds a debit whose file is lost, even before `bank send` has run', async () => {
  const person = await validated();
  await person.pay(12000, person.methodId);
  const restore = await backUp(stack);
  await trade();
  await restore();
  rmSync(outbox, {recursive: true});
  expect(await answer({...person.entries().at(-1), code: 'R01'})).toMatchObject({returns: 1});
  await trade();
  expect([await person.balance(), person.debited()]).toEqual([12000, [12000]]);
});

test('a file goes while the processor is down, and the server notes it afterwards', async () => {
  const person = await validated();
  await person.pay(12000, person.methodId);
  const restore = await backUp(stack);
  await setOutage('down');
  await trade();
  await setOutage('none');
  await later(MINUTE);

  await restore();
  rmSync(outbox, {recursive: true});
  await setOutage('down');
  await expect(send()).rejects.toThrow('No file was written');
  await setOutage('none');
  expect([(await send()).files, person.debited()]).toEqual([[], [12000]]);
});

test('a payment that had not been sent comes back before a stale screen can repeat it, and goes once', async () => {
  const person = await validated();
  const restore = await backUp(stack);
  const receipt = await person.pay(12000, person.methodId);
  await restore();
  const repeat = await person.send('POST', '/v1/payments', {
    amountCents: 12000,
    methodId: person.methodId,
    idempotencyKey: randomUUID(),
    seenBalanceCents: 12000,
  });
  expect(repeat.body).toMatchObject({code: 'balance_changed', balanceCents: 0});
  expect(await person.get(`/v1/payments/${receipt.id}`)).toEqual(receipt);
  // Only the processor can say that no lost file had it.
  await setOutage('down');
  await expect(send()).rejects.toThrow('No file was written');
  await setOutage('none');
  await trade();
  expect(person.debited()).toEqual([12000]);
});

test('one that is made again while the processor is down is debited once', async () => {
  const person = await validated();
  const restore = await backUp(stack);
  await person.pay(12000, person.methodId);
  await setOutage('down');
  await restore();
  await person.pay(12000, person.methodId);
  await setOutage('none');
  await later(2 * MINUTE);
  await trade();
  expect([await person.balance(), person.debited()]).toEqual([0, [12000]]);
  expect(await person.told()).toContain('had already covered it');
});

test('one whose bank account is lost too is cancelled, and the subscriber hears of both', async () => {
  const person = await validated();
  const restore = await backUp(stack);
  await person.pay(
    12000,
    await addBankAccount(person, '24682468', {holderName: person.holderName}),
  );
  await restore();
  await later(MINUTE);
  await tradeOn(16);
  expect([await person.balance(), person.debited()]).toEqual([12000, []]);
  expect(await person.told()).toMatch(/will not be taken from your bank account[^]*lost .*2468/);
  expect(JSON.stringify(await stack.services.processor.listNotes(0))).not.toMatch(
    /24682468|110000000/,
  );
});
