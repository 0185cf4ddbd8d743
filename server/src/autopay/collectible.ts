import type {CalendarDate} from '../../../common/dates';
import {sumCents} from '../../../common/money';
import type {AccountRow} from '../accounts/tables';
import type {Reader} from '../db/database';
import {duesOf} from '../ledger/dues';

/**
 * How much of the balance is money that was paid and then returned. A credit settles it first.
 * A payment settles it last, so that paying by hand always lowers what AutoPay takes.
 */
async function returnedCents(db: Reader, accountId: string): Promise<number> {
  const entries = await db
    .selectFrom('ledger')
    .select(['kind', 'amountCents', 'balanceCents'])
    .where('accountId', '=', accountId)
    .orderBy('position')
    .execute();
  return entries.reduce((cents, {kind, amountCents, balanceCents}) => {
    const isCredit = amountCents < 0 && (kind === 'adjustment' || kind === 'correction');
    const change = kind === 'reversal' || isCredit ? amountCents : 0;
    return Math.max(0, Math.min(cents + change, balanceCents));
  }, 0);
}

export const statementDues = (account: AccountRow) =>
  duesOf(account).filter(due => due.statementId);

/** The most that AutoPay may take, in all, for the statements that are due by a date. */
export async function readCollectible(db: Reader, account: AccountRow) {
  const underWay = await db
    .selectFrom('payments')
    .select('amountCents')
    .where('pendingAccountId', '=', account.id)
    .where('isAutopay', '=', 1)
    .executeTakeFirst();
  const leftOutCents = (await returnedCents(db, account.id)) + (underWay?.amountCents ?? 0);
  const dues = statementDues(account);
  return (date: CalendarDate) =>
    Math.max(0, sumCents(dues, due => (due.dueDate <= date ? due.cents : 0)) - leftOutCents);
}
