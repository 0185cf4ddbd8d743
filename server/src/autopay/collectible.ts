import type {CalendarDate} from '../../../common/dates';
import {sumCents} from '../../../common/money';
import type {AccountRow} from '../accounts/tables';
import type {Reader} from '../db/database';
import type {Books} from '../ledger/books';
import {duesOf} from '../ledger/dues';
import {returnedCents} from './returnedMoney';

export const statementDues = (account: AccountRow) =>
  duesOf(account).filter(due => due.statementId);

/** The most that AutoPay may take, in all, for the statements that are due by a date. */
export async function readCollectible(db: Reader, account: AccountRow, books: Books) {
  const underWay = await db
    .selectFrom('payments')
    .select('amountCents')
    .where('pendingAccountId', '=', account.id)
    .where('origin', '=', 'autopay')
    .executeTakeFirst();
  const leftOutCents = returnedCents(books) + (underWay?.amountCents ?? 0);
  const dues = statementDues(account);
  return (date: CalendarDate) =>
    Math.max(0, sumCents(dues, due => (due.dueDate <= date ? due.cents : 0)) - leftOutCents);
}
