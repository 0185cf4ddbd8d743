import {rmSync} from 'node:fs';
import path from 'node:path';
import {DAY} from '#common/dates';
import {addBankAccount, BANK_ACCOUNTS} from '../../testing/bank';
import {bankTools, march} from './support/bank';
import {cli} from './support/cli';
import {everyRow} from './support/everyRow';
import {paymentTools} from './support/payments';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const {
  holder,
  debited,
  trade,
  tradeOn,
  answer,
  answerFile,
  receive,
  saveFile,
  send,
  recordsOf,
  outbox,
} = bankTools(stack, world);
const {alertsOf} = paymentTools(stack, world);

const methodOf = async person => (await person.cards()).find(each => each.id === person.methodId);
const authorizeAgain = person =>
  person.put(`/v1/bank-accounts/${person.methodId}/authorization`, {consent: true});

test('a return is reversed once, however late, and says why', async () => {
  const {person, payment, debit} = await debited();
  await stack.advance(400 * DAY);
  const reports = await times(3, () => answer({...debit, code: 'R01'}));
  expect(reports.map(report => report.returns).sort()).toEqual([0, 0, 1]);
  expect(await person.balance()).toBe(12000);
  expect(await person.get(`/v1/payments/${payment.id}`)).toMatchObject({
    reversedCents: 12000,
    returnReason: expect.stringContaining('not enough money'),
  });
  expect((await person.told()).match(/.*returned.*/gi)).toEqual([
    'On Mar 8, 2027 you paid $120.00 with Checking •••• 6789. Your bank returned this payment, because there was not enough money in the account. It will not be tried again. Your balance is $120.00.',
  ]);
  expect(await methodOf(person)).toMatchObject({expired: false, disabled: null});
});

test.each(['before', 'after'])("the operator's reversal %s the return counts once", async order => {
  const {person, payment, debit} = await debited();
  await stack.setTime(march(10));
  const steps = [
    () =>
      world.admin.put(`${person.path}/reversals/NSF-1`, {
        payment: payment.confirmationId,
        amountCents: 12000,
        reason: 'returned',
      }),
    () => answer({...debit, code: 'R01'}),
  ];
  for (const step of order === 'before' ? steps : steps.reverse()) {
    await step();
  }
  expect(await person.balance()).toBe(12000);
});

test('a payment that has not been debited cannot be called returned', async () => {
  const {person, payment} = await debited();
  const reversal = {payment: payment.id, amountCents: 12000, reason: 'returned'};
  await expect(world.admin.put(`${person.path}/reversals/NSF-1`, reversal)).rejects.toThrow(
    'not been debited yet',
  );
  expect(await person.balance()).toBe(0);
});

test('the return of a payment that was partly refunded takes what is left, and is listed', async () => {
  const {person, payment, debit} = await debited();
  const refund = {payment: payment.id, amountCents: 2000, reason: 'refund'};
  await world.admin.put(`${person.path}/reversals/CHECK-1`, refund);
  const {problems} = await answer({...debit, code: 'R01'});
  expect(problems).toEqual([expect.stringContaining('more than was left')]);
  expect(await person.balance()).toBe(12000);
});

test('a closed account is disabled, with its AutoPay and the debits that have not gone', async () => {
  const {person, debit} = await debited(BANK_ACCOUNTS.closes);
  const cardId = await person.addCard();
  await person.put('/v1/autopay', {methodId: person.methodId, consent: true});
  await stack.setTime(march(11));
  await person.pay(500, person.methodId);
  await trade();
  expect([await person.balance(), person.debited()]).toEqual([12000, [debit.amountCents]]);
  expect(await person.cards()).toMatchObject([
    {id: cardId, isDefault: true},
    {
      expired: true,
      disabled: {reason: expect.stringContaining('closed'), mayAuthorizeAgain: false},
    },
  ]);
  expect((await person.get('/v1/autopay')).state).toBe('off');
  await expect(person.pay(500, person.methodId)).rejects.toThrow('method_disabled');
  await expect(authorizeAgain(person)).rejects.toThrow('method_disabled');
});

test('a disputed account works once authorized again, whatever is later said of older debits', async () => {
  const {person, debit} = await debited();
  await person.pay(500, person.methodId);
  await tradeOn(9);
  await answer({...debit, code: 'R10'});
  expect((await methodOf(person)).disabled.mayAuthorizeAgain).toBe(true);
  await times(2, () => authorizeAgain(person));
  await answer({...debit, code: 'R10'}, {...person.entries().at(-1), code: 'R10'});
  expect(await person.balance()).toBe(12000);
  expect(await methodOf(person)).toMatchObject({disabled: null, isDefault: true});
  expect((await world.admin.get(`${person.path}/bank-authorizations`)).items).toMatchObject([
    {endedAt: null},
    {endedAt: expect.any(String)},
  ]);
  await person.pay(900, person.methodId);
  await trade();
  expect(person.debited()).toEqual([12000, 500, 900]);
});

test('a returned prenote takes back the payment that waited for it', async () => {
  await stack.setTime(march(1));
  const person = await holder(BANK_ACCOUNTS.unknown);
  await person.pay(12000, person.methodId);
  for (const day of [1, 4, 5, 8]) {
    await tradeOn(day);
  }
  expect([await person.balance(), person.debited()]).toEqual([12000, []]);
  expect(await person.told()).toMatch(/will not be taken.*could not find the account/);
  expect(await person.told()).toContain('Check its numbers and add it again');
});

test('a return reaches an account that was deleted and saved again', async () => {
  const {person, debit} = await debited();
  await person.delete(`/v1/payment-methods/${person.methodId}`);
  await stack.sweep();
  await addBankAccount(person);
  await answer({...debit, code: 'R02'});
  expect(await person.cards()).toMatchObject([{expired: true}]);
});

/** Its code and numbers. The file is kept from the sandbox's bank, which never sent the change. */
async function nextDebitOf(person) {
  const {providerPaymentId} = await person.pay(500, person.methodId);
  const [{name}] = (await send()).files;
  const entry = recordsOf(name).find(record => record.includes(providerPaymentId))!;
  rmSync(path.join(outbox, name));
  return entry.slice(1, 29).trim();
}

describe('notices of change', () => {
  test.each([
    ['C01', '744-5678-99', '27110000000744-5678-99', 'Checking 7899'],
    ['C02', '220000000', '27220000000700123456789', 'Checking 6789'],
    ['C03', '220000000   55512345', '2722000000055512345', 'Checking 2345'],
    ['C05', '37', '37110000000700123456789', 'Savings 6789'],
    ['C06', '55512327            37', '3711000000055512327', 'Savings 2327'],
    ['C07', '2200000001234567890123456738', '3722000000012345678901234567', 'Savings 4567'],
  ])('%s corrects the next debit', async (code, correctedData, entry, name) => {
    const {person, debit} = await debited();
    expect(await answer({...debit, code, correctedData})).toMatchObject({changes: 1, problems: []});
    const {brand, last4} = await methodOf(person);
    expect([await nextDebitOf(person), `${brand} ${last4}`]).toEqual([entry, name]);
  });

  test('an older one, late or repeated, does not undo a newer', async () => {
    const {person, debit} = await debited();
    const older = {...person.entries()[0], code: 'C03', correctedData: '220000000   11111111'};
    await answer({...debit, code: 'C01', correctedData: '22222222'}, older);
    expect(await answer(older)).toMatchObject({changes: 0, repeats: 1});
    expect(await nextDebitOf(person)).toBe('2722000000022222222');
  });
});

test('what is unknown is listed, and the rest goes in', async () => {
  const [known, odd, short] = [await debited(), await debited(), await debited()];
  const file = saveFile(
    answerFile(
      {...known.debit, code: 'R01', traceNumber: '091400600000001'},
      {...odd.debit, code: 'R97'},
      {...odd.debit, code: 'C13'},
      {...odd.debit, code: 'C02', correctedData: '220000001'},
      {...short.debit, code: 'R01', amountCents: 1},
      {...short.debit, code: 'R02', reference: odd.debit.reference},
      {...known.debit, code: 'R01'},
    ),
  );
  const {status, stdout} = cli(['bank', 'receive', file], stack.environment);
  const lines = stdout.trim().split('\n');
  expect(lines).toEqual(
    [
      '091400600000001, matches no entry',
      'unknown code. The payment was reversed',
      'unknown code. Nothing was changed',
      'not valid',
      'that entry was for $120.00',
      'matches no entry',
      'Took in 2 returns and 0 changes',
    ].map(part => expect.stringContaining(part)),
  );
  expect((await alertsOf('bank_unmatched')).map(alert => alert.message)).toEqual(
    expect.arrayContaining(lines.slice(0, -1)),
  );
  const balances = await Promise.all([known, odd, short].map(({person}) => person.balance()));
  expect([status, balances]).toEqual([0, [12000, 12000, 0]]);
});

test('a damaged file changes nothing, and a whole one is read however it was saved', async () => {
  const {person, debit} = await debited();
  const whole = answerFile({...debit, code: 'R01'}, {...debit, code: 'C05', correctedData: '37'});
  const records = whole.split('\r\n');
  const before = await everyRow(stack);
  for (const damaged of [
    '',
    whole.slice(0, 96 * 5),
    whole.slice(0, 96 * 9 + 40),
    whole.replace('0000012000', '0000012001'),
    whole.replace('799R01', '799R1'),
    `${whole}stray`,
    ...records.slice(0, 10).map((_, at) => records.toSpliced(at, 1).join('\n')),
  ]) {
    const refusal = await receive(damaged).catch(error => error.message);
    expect(refusal).toMatch(/is damaged.*Nothing in it was used/);
    expect(refusal).not.toContain(BANK_ACCOUNTS.pays);
  }
  expect(await everyRow(stack)).toEqual(before);

  expect(await receive(whole + whole)).toMatchObject({returns: 1, changes: 1, repeats: 2});
  const accented = whole.replaceAll('HOLDER', 'HÖLDER');
  for (const variant of [
    records.join('\n'),
    records.join('\r'),
    records.join(''),
    records.map(record => record.trimEnd()).join(''),
    records.map(record => record.trimEnd()).join('') + '9'.repeat(940),
    records.map(record => record.trimEnd()).join('\n'),
    `\uFEFF${whole}\r\n\x1a`,
    accented,
    Buffer.from(accented, 'latin1'),
  ]) {
    expect(await receive(variant)).toMatchObject({repeats: 2, problems: []});
  }
  expect(await person.balance()).toBe(12000);
});
