import type {AccountRow} from '../../../account/records/tables';
import {groupBy} from '../../../platform/collections';
import type {Reader} from '../../../platform/db/database';
import {Books} from './books';

/** The books of many accounts, in four queries. */
export async function readAllBooks(db: Reader, accounts: AccountRow[], now: number) {
  const ids = ['', ...accounts.map(account => account.id)];
  const ofAccounts = async <Row extends {accountId: string}>(query: {execute(): Promise<Row[]>}) =>
    groupBy(await query.execute(), row => row.accountId);
  const ledger = await ofAccounts(
    db
      .selectFrom('ledger')
      .selectAll()
      .where('accountId', 'in', ids)
      .orderBy('accountId')
      .orderBy('position'),
  );
  const statements = await ofAccounts(
    db.selectFrom('statements').selectAll().where('accountId', 'in', ids),
  );
  const counted = await ofAccounts(
    db.selectFrom('counted_records').selectAll().where('accountId', 'in', ids),
  );
  const held = await ofAccounts(
    db.selectFrom('held_records').selectAll().where('accountId', 'in', ids),
  );
  return accounts.map(
    account =>
      new Books(account, now, {
        ledger: ledger.get(account.id) ?? [],
        statements: statements.get(account.id) ?? [],
        counted: counted.get(account.id) ?? [],
        held: held.get(account.id) ?? [],
      }),
  );
}

export const readBooks = async (db: Reader, {account, now}: {account: AccountRow; now: number}) =>
  (await readAllBooks(db, [account], now))[0]!;
