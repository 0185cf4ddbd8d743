import type {ActivityEntry} from '#common/activity';
import type {Reader} from '../../../platform/db/database';
import {inDateOrder} from './books';
import type {LedgerRow} from './tables';

export function presentEntry(row: LedgerRow): ActivityEntry {
  const {kind, description, date, amountCents, balanceCents, statementId, paymentId} = row;
  const id = String(row.position);
  return {id, kind, description, date, amountCents, balanceCents, statementId, paymentId};
}

/** Newest first, each with the balance as it stood on its own date. */
function toActivity(entries: LedgerRow[]): ActivityEntry[] {
  let balanceCents = 0;
  return entries
    .map(entry => presentEntry({...entry, balanceCents: (balanceCents += entry.amountCents)}))
    .reverse();
}

export async function readActivity(db: Reader, accountId: string): Promise<ActivityEntry[]> {
  const ledger = await db
    .selectFrom('ledger')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('position')
    .execute();
  return toActivity(inDateOrder(ledger));
}
