// An account whose money rows were left out may have paid, so AutoPay waits for them to be mended.
import {DAY} from '#common/dates';
import type {AccountRow} from '../../../account/records/tables';
import {groupBy} from '../../../platform/collections';
import {replaceRows} from '../../../platform/db/bulkWrites';
import type {Reader, Tx} from '../../../platform/db/database';
import type {Tables} from '../../../platform/db/tables';
import type {Work} from '../../../platform/services';
import type {Books} from './books';
import {readAllBooks} from './readBooks';

/** A row may be dropped, or sent again by another way, so the wait has to end by itself. */
const WAIT = 3 * DAY;
/** For a payment or credit that is known to be missing: past the charge for the bill in hand. */
const WAIT_FOR_CREDIT = 35 * DAY;

export interface LeftOutMoney {
  accountNumber: string;
  /** What the ledger will call a payment or credit. Empty for any other row. */
  reference: string;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    left_out_money: LeftOutMoney & {leftOutAt: number};
  }
}

const marksSince = (db: Reader, numbers: string[], since: number) =>
  db
    .selectFrom('left_out_money')
    .selectAll()
    .where('accountNumber', 'in', numbers)
    .where('leftOutAt', '>', since)
    .execute();

export const withMoneyLeftOut = async (db: Reader, numbers: string[], now: number) =>
  new Set((await marksSince(db, numbers, now - WAIT)).map(mark => mark.accountNumber));

/** Those of the accounts whose automatic payments must wait for a row. */
export async function awaitingMoney(db: Reader, accounts: AccountRow[], now: number) {
  const numbers = accounts.map(account => account.accountNumber);
  const marks = groupBy(
    await marksSince(db, numbers, now - WAIT_FOR_CREDIT),
    mark => mark.accountNumber,
  );
  const marked = accounts.filter(account => marks.has(account.accountNumber));
  const isAwaited = (books: Books, {reference, leftOutAt}: Tables['left_out_money']) =>
    now - leftOutAt < WAIT ||
    (reference !== '' && !books.find(reference) && !books.counted.has(reference));
  return (marked.length > 0 ? await readAllBooks(db, marked, now) : [])
    .filter(books => marks.get(books.account.accountNumber)!.some(mark => isAwaited(books, mark)))
    .map(books => books.account);
}

export const markMoneyLeftOut = ({tx, now}: Work, marks: LeftOutMoney[]) =>
  replaceRows(
    tx,
    'left_out_money',
    ['accountNumber', 'reference', 'leftOutAt'],
    marks.flatMap(({accountNumber, reference}) => [accountNumber, reference, now]),
  );

export const markMoneyMended = (tx: Tx, numbers: string[]) =>
  tx.deleteFrom('left_out_money').where('accountNumber', 'in', numbers).execute();
