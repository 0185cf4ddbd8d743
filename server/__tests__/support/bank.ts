import {randomUUID} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {addBankAccount, BANK_SETTINGS} from '../../../testing/bank';
import type {Stack} from '../../../testing/stack';
import type {World} from '../../../testing/world';
import {receiveFromBank} from '../../src/billing/bank/receiving/receive';
import {sendToBank} from '../../src/billing/bank/sending/send';
import {writeAnswerFile} from '../../src/sandbox/bank/answerFile';
import {tradeWithBank} from '../../src/sandbox/bank/courier';
import {MARCH} from './autopay';

/** Mid-morning in Los Angeles on a day of March 2027, which begins on a Monday. */
export const march = (day: number) => `2027-03-${String(day).padStart(2, '0')}T18:00:00Z`;

let holders = 0;

export function bankTools(stack: Stack, world: World) {
  const root = mkdtempSync(path.join(tmpdir(), 'bank-'));
  const outbox = path.join(root, 'out');
  afterAll(() => rmSync(root, {recursive: true}));

  const trade = () => tradeWithBank(stack.services, stack.sandbox.bank, root);

  async function tradeOn(day: number) {
    await stack.setTime(march(day));
    return trade();
  }

  function saveFile(text: string | Buffer) {
    const file = path.join(root, `${randomUUID()}.ach`);
    writeFileSync(file, text);
    return file;
  }

  /** Owes $120.00 on March 15, and has just saved a bank account. */
  async function holder(accountNumber?: string, changes = {}) {
    const person = await world.subscriber();
    await person.bill(12000, MARCH);
    const holderName = `HOLDER ${++holders}`;
    const entries = () => stack.sandbox.bank.items().filter(item => item.holderName === holderName);
    return {
      ...person,
      holderName,
      methodId: await addBankAccount(person, accountNumber, {holderName, ...changes}),
      /** As the bank has them. */
      entries,
      debited: () => entries().flatMap(item => item.amountCents || []),
      told: async () => (await person.notices()).map(notice => notice.body).join('\n'),
    };
  }

  /** The same, on March 8, with its prenote behind it. */
  async function validated(accountNumber?: string) {
    await stack.setTime(march(1));
    const person = await holder(accountNumber);
    await trade();
    await stack.setTime(march(8));
    return person;
  }

  /** The same, having paid its bill, with the debit at the bank. */
  async function debited(accountNumber?: string) {
    const person = await validated(accountNumber);
    const payment = await person.pay(12000, person.methodId);
    await trade();
    return {person, payment, debit: person.entries().at(-1)!};
  }

  const answerFile = (...items: any[]) => writeAnswerFile(items, Date.parse(march(11)));
  const receive = (text: string | Buffer) =>
    receiveFromBank(stack.services, BANK_SETTINGS, saveFile(text));

  return {
    outbox,
    trade,
    tradeOn,
    saveFile,
    holder,
    validated,
    debited,
    answerFile,
    receive,
    answer: (...items: any[]) => receive(answerFile(...items)),
    send: (storage = stack.services) => sendToBank(storage, BANK_SETTINGS, outbox),
    recordsOf: (name: string) =>
      readFileSync(path.join(outbox, name), 'latin1').split('\n').slice(0, -1),
  };
}
