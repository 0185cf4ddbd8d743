import type {LockedAccount} from '../../account/records/lock';
import type {Reader} from '../../platform/db/database';
import {newId} from '../../platform/ids';
import {lockBank} from './state';
import type {EntryRow} from './tables';

/** Newest first. */
export const entriesOf = (db: Reader, accountId: string) =>
  db
    .selectFrom('bank_entries')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('createdAt', 'desc')
    .execute();

export const findEntryByTrace = (db: Reader, traceNumber: string) =>
  db
    .selectFrom('bank_entries')
    .selectAll()
    .where('traceNumber', '=', traceNumber)
    .executeTakeFirst();

export const newEntry = (
  {account, now}: LockedAccount,
  entry: Pick<EntryRow, 'bankAccountId' | 'paymentId' | 'reference' | 'amountCents'>,
  createdAt = now,
) => ({...entry, id: newId(), accountId: account.id, state: 'waiting' as const, createdAt});

export async function queueEntry(...facts: Parameters<typeof newEntry>) {
  const row = newEntry(...facts);
  await facts[0].tx.insertInto('bank_entries').values(row).execute();
  return row;
}

export const updateEntry = ({tx}: LockedAccount, {id}: EntryRow, changes: Partial<EntryRow>) =>
  tx.updateTable('bank_entries').set(changes).where('id', '=', id).execute();

/** The account's entries that are in no file. None goes into one until this transaction ends. */
export async function holdWaitingEntries({tx, account}: LockedAccount) {
  await lockBank(tx);
  return (await entriesOf(tx, account.id)).filter(entry => entry.state === 'waiting');
}
