import type {LockedAccount} from '../../../account/records/lock';
import {compareText} from '../../../platform/collections';
import {insertRows} from '../../../platform/db/bulkWrites';
import type {Reader} from '../../../platform/db/database';
import {newId} from '../../../platform/ids';

/** Never deleted: notes that name a change which is not here are how a restore shows. */
export interface ChangeRow {
  id: string;
  accountId: string;
  /** A noted kind's name, or `TAKEN_IN`. */
  kind: string;
  subjectId: string;
  isEnding: number;
  createdAt: number;
  /** Set until the processor's notes say so too. */
  reportAt: number | null;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    noted_changes: ChangeRow;
  }
}

/** Marks that lost notes were taken in. Its subject is the change that they were written for. */
export const TAKEN_IN = 'notes';

/** Storing it has the account's notes written again. */
export const newChange = (
  {account, now}: LockedAccount,
  kind: string,
  subjectId: string,
): ChangeRow => ({
  id: newId(),
  accountId: account.id,
  kind,
  subjectId,
  isEnding: 0,
  createdAt: now,
  reportAt: now,
});

export const recordChange = (locked: LockedAccount, kind: string, subjectId: string) =>
  insertRows(locked.tx, 'noted_changes', [newChange(locked, kind, subjectId)]);

export const recordEnding = (locked: LockedAccount, kind: string, subjectId: string) =>
  insertRows(locked.tx, 'noted_changes', [{...newChange(locked, kind, subjectId), isEnding: 1}]);

/** Oldest first. */
export async function changesOf(db: Reader, accountId: string): Promise<ChangeRow[]> {
  const query = db.selectFrom('noted_changes').selectAll().where('accountId', '=', accountId);
  return (await query.execute()).sort((a, b) => compareText(a.id, b.id));
}

export const isUnreported = (change: ChangeRow) => change.reportAt !== null;

/** Those of these changes that the database has, by ID. */
export async function findChanges(db: Reader, ids: string[]) {
  const query = db
    .selectFrom('noted_changes')
    .selectAll()
    .where('id', 'in', ['', ...ids]);
  return new Map((await query.execute()).map(change => [change.id, change]));
}
