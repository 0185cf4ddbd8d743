import type {CalendarDate} from '#common/dates';
import type {Reader, Tx} from '../../platform/db/database';
import {found} from '../../platform/http/problem';
import type {Storage, WorkWithEvents} from '../../platform/services';
import {dateAt} from '../../platform/time';
import type {AccountRow} from './tables';

/** A transaction that holds one account's lock. Whatever changes an account takes one. */
export interface LockedAccount extends WorkWithEvents {
  /** The row as it stands in this transaction. */
  account: AccountRow;
  /** The date at the service address. */
  today: CalendarDate;
}

/** Updating the account's row is its lock, on either database. */
export const takeLock = (tx: Tx) =>
  tx.updateTable('accounts').set(eb => ({lockCount: eb('lockCount', '+', 1)}));

const asLocked = (
  {tx, now, isNightlyLoad, features}: WorkWithEvents,
  account: AccountRow,
): LockedAccount => ({
  tx,
  now,
  isNightlyLoad,
  features,
  account,
  today: dateAt(now, account.timeZone),
});

export async function lockAccount(work: WorkWithEvents, accountId: string): Promise<LockedAccount> {
  await takeLock(work.tx).where('id', '=', accountId).execute();
  return asLocked(work, await readAccount(work.tx, accountId));
}

/** Locks many accounts at once. A number that names none is left out. */
export async function lockAccounts(work: WorkWithEvents, numbers: string[]) {
  await takeLock(work.tx).where('accountNumber', 'in', numbers).execute();
  return (await findAccountsByNumber(work.tx, numbers)).map(account => asLocked(work, account));
}

export const findAccountsByNumber = (db: Reader, numbers: string[]) =>
  db.selectFrom('accounts').selectAll().where('accountNumber', 'in', numbers).execute();

export function withAccount<Result>(
  {db, clock, features}: Storage,
  accountId: string,
  work: (locked: LockedAccount) => Promise<Result>,
): Promise<Result> {
  return db.write(async tx => work(await lockAccount({tx, now: clock(), features}, accountId)));
}

const readAccount = (db: Reader, accountId: string) =>
  db.selectFrom('accounts').selectAll().where('id', '=', accountId).executeTakeFirstOrThrow();

export const findAccountByNumber = (db: Reader, accountNumber: string) =>
  db
    .selectFrom('accounts')
    .selectAll()
    .where('accountNumber', '=', accountNumber)
    .executeTakeFirst();

/** For the admin routes, which name an account by its number. */
export async function withAccountNumber<Result>(
  storage: Storage,
  accountNumber: string,
  work: (locked: LockedAccount) => Promise<Result>,
): Promise<Result> {
  const account = found(await findAccountByNumber(storage.db.read, accountNumber), 'account');
  return withAccount(storage, account.id, work);
}

/** An account, with the moment at which it is read. */
export type AccountAt = Pick<LockedAccount, 'account' | 'now' | 'today'>;
