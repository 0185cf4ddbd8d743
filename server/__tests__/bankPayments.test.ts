import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {DAY, MINUTE} from '#common/dates';
import {addBankAccount, BANK_ACCOUNTS, BANK_SETTINGS, bankAccountRequest} from '../../testing/bank';
import {CARDS} from '../../testing/world';
import {verifyAccounts} from '../src/provider/operation/verify';
import {bankTools, march} from './support/bank';
import {cli} from './support/cli';
import {everyRow} from './support/everyRow';
import {paymentTools} from './support/payments';
import {times, withStack} from './support/stack';

const {stack, world} = withStack({settings: {LOG_LEVEL: 'debug'}});
const {holder, validated, debited, trade, tradeOn, answer, outbox} = bankTools(stack, world);
const {setOutage, reconcile, later, alertsOf} = paymentTools(stack, world);

const NO_BANK = Object.fromEntries(Object.keys(BANK_SETTINGS).map(name => [name, '']));

beforeEach(() => stack.setTime(march(1)));

test('two bank accounts fit beside three cards, and the same numbers are saved once', async () => {
  const person = await world.subscriber();
  const ids = await times(3, () => addBankAccount(person, '7001 2345-6789'));
  expect(new Set(ids).size).toBe(1);
  await addBankAccount(person, '4321', {accountType: 'savings'});
  for (const card of [CARDS.visa, CARDS.mastercard, CARDS.amex]) {
    await person.addCard(card);
  }
  await expect(addBankAccount(person, '55556666')).rejects.toThrow('bank_account_limit');
  await expect(person.addCard(CARDS.discover)).rejects.toThrow('card_limit');
  expect((await person.cards()).filter(method => method.type === 'bank')).toMatchObject([
    {brand: 'Checking', last4: '6789', isDefault: true, expired: false, disabled: null},
    {brand: 'Savings', last4: '21'},
  ]);
});

test.each([
  [{routingNumber: '110000001'}, 'not a routing number'],
  [{routingNumber: '000000000'}, 'not a routing number'],
  [{routingNumber: '11000000'}, '9-digit'],
  [{accountNumber: '1'.repeat(18)}, '4 to 17'],
  [{accountNumber: '110000000'}, 'That is the routing number'],
  [{holderName: ' '}, 'holderName'],
  [{consent: false}, 'Agree to the authorization'],
])('%j is refused', async (changes, message) => {
  const person = await world.subscriber();
  const request = bankAccountRequest(undefined, changes);
  const {status, body} = await person.send('POST', '/v1/bank-accounts', request);
  expect([status, body.errors.length]).toEqual([400, 1]);
  expect(body.detail).toContain(message);
  expect(await person.cards()).toEqual([]);
});

test('an authorization is copied to the subscriber, and kept for two years after it ends', async () => {
  const person = await holder();
  const kept = async () => (await world.admin.get(`${person.path}/bank-authorizations`)).items;
  const [{methodId, wording, givenAt}] = await kept();
  expect(wording).toContain('to debit Checking •••• 6789');
  expect(givenAt).toContain('2027-03-01T10:0');
  expect(await person.told()).toContain(wording);
  await world.admin.delete(`${person.path}/bank-accounts/${methodId}`);
  await trade();
  expect(person.entries()).toEqual([]);
  await later(730 * DAY);
  expect(await kept()).toMatchObject([{wording, endedAt: expect.stringContaining('2027-03-01')}]);
  await later(2 * DAY);
  expect(await kept()).toEqual([]);
});

test('a first payment is credited at once, and debited on the third banking day after its prenote', async () => {
  const person = await holder();
  const payment = await person.pay(12000, person.methodId);
  expect(payment).toMatchObject({status: 'completed', methodType: 'bank', debitOn: '2027-03-08'});
  expect(await person.pay(12000, person.methodId, payment.idempotencyKey)).toEqual(payment);
  expect(await person.balance()).toBe(0);
  expect(await person.told()).toMatch(/on or soon after Mar 8, 2027\. Your bank may still return/);
  await person.delete(`/v1/payment-methods/${person.methodId}`);
  await stack.sweep();
  for (const day of [1, 2, 3, 4]) {
    await tradeOn(day);
  }
  expect(person.entries()).toMatchObject([{transactionCode: '28', effectiveOn: '2027-03-02'}]);
  await tradeOn(5);
  await tradeOn(8);
  expect(person.entries().slice(1)).toMatchObject([
    {transactionCode: '27', amountCents: 12000, effectiveOn: '2027-03-08'},
  ]);
});

test('the card processor has no say in a bank payment', async () => {
  const person = await validated();
  await setOutage('down');
  await later(10 * MINUTE);
  const payment = await person.pay(12000, person.methodId).finally(() => setOutage('none'));
  expect(payment.status).toBe('completed');
  await stack.setTime();
  await person.pay(500, person.methodId);
  expect(await reconcile()).toMatchObject({code: 0});
  await expect(
    world.admin.put(`/payments/${payment.id}/resolution`, {status: 'failed'}),
  ).rejects.toThrow('not_a_card_payment');
  expect(await person.balance()).toBe(-500);
});

test('a payment that is cut off leaves nothing behind, and its repeat is debited once', async () => {
  const person = await validated();
  // Signing in and reading back write too.
  await Promise.all([person.cards(), stack.sweep()]);
  const {db} = stack.services;
  const {write} = db;
  const die = () => Promise.reject(new Error('killed'));
  jest.spyOn(db, 'write').mockImplementationOnce(work => write(tx => work(tx).then(die)));
  const key = randomUUID();
  await expect(person.pay(12000, person.methodId, key)).rejects.toThrow('500');
  expect((await person.get('/v1/payments')).items).toEqual([]);
  await person.pay(12000, person.methodId, key);
  await trade();
  expect(person.debited()).toEqual([12000]);
});

test('the operator hears when no file is being written', async () => {
  const person = await validated();
  await person.pay(12000, person.methodId);
  const before = (await alertsOf('bank_file_overdue')).length;
  await later(2 * DAY);
  expect(await alertsOf('bank_file_overdue')).toHaveLength(before);
  await later(DAY);
  expect(await alertsOf('bank_file_overdue')).toHaveLength(before + 1);
});

test('exports and look-up have the payment, and nothing has its account number', async () => {
  const {person, payment, debit} = await debited();
  const corrected = '98765432109';
  await answer({...debit, code: 'C01', correctedData: corrected}, {...debit, code: 'R97'});
  await addBankAccount(person, undefined, {consent: false}).catch(() => {});
  const exported = cli(['export', 'payments'], stack.environment).stdout;
  expect(exported).toContain(`Checking,6789,${debit.reference},bank,manual`);
  const lookedUp = cli(['account', debit.reference], stack.environment).stdout;
  for (const fact of [payment.confirmationId, debit.traceNumber, 'R97', 'Checking •••• 6789']) {
    expect(lookedUp).toContain(fact);
  }
  const places = [exported, lookedUp, JSON.stringify(await everyRow(stack)), stack.logs.join()];
  if (globalThis.TEST_DATABASE === 'sqlite') {
    cli(['backup', `${outbox}.db`], stack.environment);
    places.push(readFileSync(`${outbox}.db`, 'latin1'));
  }
  expect(
    places.filter(text => text.includes(BANK_ACCOUNTS.pays) || text.includes(corrected)),
  ).toEqual([]);
});

test('verify finds a credit that has no debit', async () => {
  const {payment} = await debited();
  const relink = (from: string, to: string) =>
    stack.services.db.write(tx =>
      tx.updateTable('bank_entries').set({paymentId: to}).where('paymentId', '=', from).execute(),
    );
  await relink(payment.id, 'lost');
  const faults: string[] = [];
  await verifyAccounts(stack.services, fault => faults.push(fault));
  await relink('lost', payment.id);
  expect(faults).toEqual([expect.stringContaining('is credited without a debit')]);
});

test('with no settings it is hidden, and with some `serve` names the rest', async () => {
  const person = await holder();
  await stack.restart(NO_BANK);
  expect(await person.get('/v1/bank-terms')).toEqual({offered: false});
  expect(await person.cards()).toEqual([]);
  await expect(addBankAccount(person)).rejects.toThrow('bank_unavailable');
  expect(await person.pay(12000, person.methodId)).toMatchObject({
    status: 'failed',
    failureReason: expect.stringContaining('could not take bank payments'),
  });
  await stack.restart();
  const {status, stderr} = cli(['serve'], {...stack.environment, BANK_NAME: '', BANK_DATA_KEY: ''});
  expect([status, stderr.match(/BANK_\w+(?= is missing)/g)]).toEqual([
    1,
    ['BANK_NAME', 'BANK_DATA_KEY'],
  ]);
});
