import {centsField, dateField} from '#common/fields';
import {formatMoney} from '#common/money';
import {accountNumber} from '../../account/records/accountCells';
import {everyAccount} from '../../account/records/everyAccount';
import * as cells from '../../platform/csv/cells';
import {optional, required, type RowOf} from '../../platform/csv/columns';
import {date} from '../../platform/csv/dateCells';
import {readSoundRows} from '../../platform/csv/readRows';
import {type Group, openSpool} from '../../platform/csv/spool';
import type {Reader} from '../../platform/db/database';

const columns = {
  accountNumber,
  balance: required(cells.money, centsField),
  asOf: optional(date, dateField),
};
type Theirs = Group<RowOf<typeof columns>>;

async function balanceOn(db: Reader, accountId: string, asOf: string): Promise<number> {
  const {cents} = await db
    .selectFrom('ledger')
    .select(eb => eb.fn.sum<number | null>('amountCents').as('cents'))
    .where('accountId', '=', accountId)
    .where('date', '<=', asOf)
    .executeTakeFirstOrThrow();
  return cents ?? 0;
}

async function* differencesIn(db: Reader, groups: Theirs[]) {
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'accountNumber', 'balanceCents'])
    .where(
      'accountNumber',
      'in',
      groups.map(group => group.key),
    )
    .execute();
  const byNumber = new Map(accounts.map(account => [account.accountNumber, account]));
  for (const {key, rows} of groups) {
    const account = byNumber.get(key);
    for (const {balance, asOf} of rows) {
      const ours = account && (asOf ? await balanceOn(db, account.id, asOf) : account.balanceCents);
      if (ours === undefined) {
        yield `Account ${key}: ${formatMoney(balance)} in the file, but there is no such account here`;
      } else if (ours !== balance) {
        yield `Account ${key}: ${formatMoney(ours)} here, ${formatMoney(balance)} in the file, a difference of ${formatMoney(ours - balance)}`;
      }
    }
  }
}

/** Each way in which the provider's file of balances differs from ours. */
export async function* compareBalances(db: Reader, source: AsyncIterable<Buffer>) {
  const spool = openSpool();
  const part = {columns, groupBy: 'accountNumber', batchRows: 500};
  try {
    await readSoundRows(source, part, row => spool.add(part, row));
    for (const batch of spool.batches()) {
      yield* differencesIn(db, batch.get(part) as unknown as Theirs[]);
    }
    for await (const account of everyAccount(db)) {
      if (account.balanceCents !== 0 && !spool.has(account.accountNumber)) {
        yield `Account ${account.accountNumber}: ${formatMoney(account.balanceCents)} here, but it is not in the file`;
      }
    }
  } finally {
    spool.close();
  }
}
