import {execFile} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {addBankAccount, BANK_ACCOUNTS} from '../testing/bank';
import {entries as keychain} from './support/native/keychain';
import {phone, withServer} from './support/phone';

const {stack, world} = withServer();

const runBank = (...args: string[]) =>
  promisify(execFile)(
    process.execPath,
    ['-r', 'tsx/cjs', 'server/src/cli/main.ts', 'bank', ...args],
    {env: {PATH: process.env.PATH, ...stack.environment}},
  );

test('a bank account is checked as it is typed, pays the bill, and is not stored on the phone', async () => {
  const person = await world.debtor();
  await phone.signIn(person);
  await phone.tap('Pay');
  await phone.tap('Use a bank account');
  await phone.type('Name on the account', 'Pat Example');
  await phone.type('Routing number', '110000001');
  await phone.type('Account number', BANK_ACCOUNTS.pays);
  await phone.type('Account number again', '700123456798');
  await phone.cannotTap('Save bank account');
  await phone.sees(/to debit Checking •••• 6789/);
  await phone.tap('I agree', 'checkbox');
  await phone.tap('Save bank account');
  await phone.sees(/not a routing number/);
  await phone.sees(/do not match/);
  await phone.tap('Back');
  await phone.tap('Cancel');

  await phone.type('Routing number', '110 000 000');
  await phone.type('Account number again', '7001 2345 6789');
  await phone.tap('Save bank account');
  await phone.tap('Review payment');
  await phone.tap('Pay $120.00');
  await phone.sees(/The money should leave your bank account on.*may still return/);
  expect((await person.get('/v1/payments')).items).toMatchObject([{methodType: 'bank'}]);
  await phone.settle(1500);
  const stored = (await phone.stored()) + JSON.stringify([...keychain]);
  expect(stored).toContain('Checking');
  expect(stored).not.toMatch(/7001 ?2345/);
});

test('an account that its bank refused says why, as does its payment, and can be deleted', async () => {
  const person = await world.subscriber();
  await person.bill(12000);
  await person.pay(12000, await addBankAccount(person, BANK_ACCOUNTS.unknown));
  await addBankAccount(person, '55512345', {accountType: 'savings'});
  const folder = mkdtempSync(path.join(tmpdir(), 'bank-'));
  await runBank('send', folder);
  const [name] = readdirSync(folder);
  await world.sandbox.post('/bank/files', {
    name,
    text: readFileSync(path.join(folder, name), 'utf8'),
  });
  const {text} = await world.sandbox.post('/bank/answers', {isHurried: true});
  writeFileSync(path.join(folder, 'answers.ach'), text);
  await runBank('receive', path.join(folder, 'answers.ach'));
  rmSync(folder, {recursive: true});

  await phone.signIn(person);
  await phone.menu('Notifications');
  await phone.tap(/Your bank payment was cancelled/);
  await phone.sees('Payment reversed');
  await phone.lacks(/should leave/);
  await phone.menu('Payment Methods');
  await phone.sees('Your bank refused a debit, because it could not find the account.');
  await phone.cannotTap('Add a bank account');
  await phone.tap('Delete Checking ending in 0003');
  await phone.tap('Delete account');
  await phone.tap('Add a bank account');
  await phone.sees('Your authorization');
});
