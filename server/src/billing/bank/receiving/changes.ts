import {type BankNumbers, isRoutingNumber, shownOf} from '#common/bank';
import {methodName} from '#common/cards';
import {notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import {findMethod} from '../../methods/wallet';
import {bankAccountsBehind} from '../accounts/records';
import {sealNumber, unsealNumber} from '../accounts/sealing';
import {entriesOf, updateEntry} from '../entries';
import {accountTypeOf} from '../nacha/layout';
import type {BankSettings} from '../settings';
import type {Handler} from './outcome';

type Field = keyof BankNumbers;

/** What each code corrects, in the order that its data gives them. */
const CORRECTED_FIELDS: Record<string, Field[]> = {
  C01: ['accountNumber'],
  C02: ['routingNumber'],
  C03: ['routingNumber', 'accountNumber'],
  C05: ['accountType'],
  C06: ['accountNumber', 'accountType'],
  C07: ['routingNumber', 'accountNumber', 'accountType'],
};

// Banks space the fields in different ways, so they are told apart by shape and not by position.
const SHAPES: Record<Field, string> = {
  routingNumber: '(\\d{9})',
  accountNumber: '([\\dA-Za-z][\\dA-Za-z-]{0,16}?)',
  accountType: '([23]\\d)',
};

function readCorrections(fields: Field[], data: string): [Field, string][] | undefined {
  const values = new RegExp(`^${fields.map(field => SHAPES[field]).join(' *')}$`).exec(data);
  if (!values || (fields[0] === 'routingNumber' && !isRoutingNumber(values[1]!))) {
    return undefined;
  }
  return fields.map((field, at) => {
    const value = values[at + 1]!;
    return [field, field === 'accountType' ? accountTypeOf(value)! : value];
  });
}

async function saveNumbers(
  locked: LockedAccount,
  bank: BankSettings,
  id: string,
  numbers: BankNumbers,
  noticeKey: string,
) {
  const {tx, account} = locked;
  const {routingNumber, accountType, accountNumber} = numbers;
  await tx
    .updateTable('bank_accounts')
    .set({routingNumber, accountType, sealedNumber: sealNumber(bank, id, accountNumber)})
    .where('id', '=', id)
    .execute();
  const method = await findMethod(tx, account.id, id);
  if (method) {
    const shown = shownOf(numbers);
    await tx.updateTable('payment_methods').set(shown).where('id', '=', id).execute();
    const [before, after] = [methodName(method), methodName(shown)];
    await notify(locked, {
      key: noticeKey,
      type: 'billing',
      title: 'Your bank corrected your account details',
      body: `Your bank sent us new details for ${before}${before === after ? '' : `, which is now shown as ${after}`}. There is nothing that you need to do.`,
      link: {screen: 'PaymentMethods'},
    });
  }
}

export const applyChange: Handler = async (locked, bank, entry, {answer}) => {
  const {code, correctedData, originalTrace} = answer;
  const fields = CORRECTED_FIELDS[code];
  if (!fields) {
    return {problem: 'has an unknown code. Nothing was changed.'};
  }
  if (entry.changeCodes?.includes(code)) {
    return {counted: 'repeats'};
  }
  const corrections = readCorrections(fields, correctedData);
  if (!corrections) {
    return {problem: 'has corrected data that is not valid. Nothing was changed.'};
  }
  // Files may be read out of order, and what was said of a later entry stands.
  const settled = (await entriesOf(locked.tx, entry.accountId))
    .filter(each => each.bankAccountId === entry.bankAccountId && each.createdAt > entry.createdAt)
    .flatMap(each => each.changeCodes?.split(' ') ?? [])
    .flatMap(later => CORRECTED_FIELDS[later]);
  const news = corrections.filter(([field]) => !settled.includes(field));
  for (const row of news.length > 0 ? await bankAccountsBehind(locked, bank, entry) : []) {
    const accountNumber = unsealNumber(bank, row);
    if (!accountNumber) {
      return {problem: 'is for a number that BANK_DATA_KEY cannot read. Nothing was changed.'};
    }
    const numbers = {...row, accountNumber, ...Object.fromEntries(news)};
    await saveNumbers(locked, bank, row.id, numbers, `bank-change:${originalTrace}:${code}`);
  }
  await updateEntry(locked, entry, {changeCodes: `${entry.changeCodes ?? ''} ${code}`.trim()});
  return {counted: 'changes'};
};
