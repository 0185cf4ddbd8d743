import type {AutopayCharge} from '#common/autopay';
import type {CalendarDate} from '#common/dates';
import {sumCents} from '#common/money';
import {duesOf, unconfirmedCents} from '../../../account/records/dues';
import type {AccountRow} from '../../../account/records/tables';
import type {Reader} from '../../../platform/db/database';
import type {Books} from '../../books/ledger/books';
import {findPaymentBy} from '../../payments/read';
import type {Collectible} from './schedule';

export const statementDues = (account: AccountRow) =>
  duesOf(account).filter(due => due.statementId);

/** The amount of the AutoPay charge that is waiting for its result, or 0. */
export async function underWayCents(db: Reader, account: AccountRow): Promise<number> {
  const pending = await findPaymentBy(db, 'pendingAccountId', account.id);
  return pending?.origin === 'autopay' ? pending.amountCents : 0;
}

export const collectibleOf = (books: Books, chargingCents: number): Collectible => ({
  dues: statementDues(books.account),
  leftOutCents: books.returnedCents() + unconfirmedCents(books.account) + chargingCents,
});

export const readCollectible = async (db: Reader, account: AccountRow, books: Books) =>
  collectibleOf(books, await underWayCents(db, account));

/** What turning AutoPay on today would start with. */
export function firstCharge(
  {dues, leftOutCents}: Collectible,
  today: CalendarDate,
): AutopayCharge | null {
  const date = dues.find(due => due.dueDate > today)?.dueDate ?? '';
  const amountCents = sumCents(dues, due => (due.dueDate <= date ? due.cents : 0)) - leftOutCents;
  return amountCents > 0 ? {date, amountCents} : null;
}
