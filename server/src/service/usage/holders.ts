import type {CalendarDate} from '#common/dates';
import {takeLock} from '../../account/records/lock';
import type {AccountRow} from '../../account/records/tables';
import type {Findings} from '../../platform/csv/kind';
import type {Group} from '../../platform/csv/spool';
import type {Reader} from '../../platform/db/database';
import type {Work} from '../../platform/services';
import {dateAt} from '../../platform/time';

/** All that most rows need of an account. Reading whole accounts would slow a nightly file. */
export interface Holder {
  account: Pick<AccountRow, 'id' | 'accountNumber' | 'timeZone'>;
  today: CalendarDate;
}

export const numbersOf = (groups: {key: string}[]) => groups.map(group => group.key);

export async function readHolders(db: Reader, now: number, numbers: string[]): Promise<Holder[]> {
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'accountNumber', 'timeZone'])
    .where('accountNumber', 'in', numbers)
    .execute();
  return accounts.map(account => ({account, today: dateAt(now, account.timeZone)}));
}

export async function lockHolders({tx, now}: Work, numbers: string[]): Promise<Holder[]> {
  await takeLock(tx).where('accountNumber', 'in', numbers).execute();
  return readHolders(tx, now, numbers);
}

/** Gives each group its account. A group with none is a fault. */
export function pairUp<Known extends Holder, Row extends {line: number}>(
  holders: Known[],
  groups: Group<Row>[],
  findings: Findings,
) {
  const byNumber = new Map(holders.map(holder => [holder.account.accountNumber, holder]));
  const pairs: {holder: Known; rows: Row[]}[] = [];
  for (const group of groups) {
    const holder = byNumber.get(group.key);
    if (holder) {
      pairs.push({holder, rows: group.rows});
    } else {
      findings.unknownAccount(group);
    }
  }
  return pairs;
}
