import {sumCents} from '../../../common/money';
import type {Statement} from '../../../common/statements';
import type {Reader} from '../db/database';
import type {LedgerRow} from '../ledger/tables';

/** How the balance moved from the statement before to this one. */
export interface AccountSummary {
  previousBalanceCents: number;
  /** Payments, credits and other entries posted between the two. */
  between: LedgerRow[];
  amountDueCents: number;
}

/** Null for a statement from before the opening balance, when the balance is not known. */
export async function summarizeAccount(
  db: Reader,
  statement: Statement,
): Promise<AccountSummary | null> {
  const entries = await db
    .selectFrom('ledger')
    .selectAll()
    .where('accountId', '=', statement.accountId)
    .orderBy('position')
    .execute();
  const own = entries.findIndex(entry => entry.statementId === statement.id);
  if (own < 0) {
    return null;
  }
  const earlier = entries.slice(0, own);
  const previous = earlier.findLastIndex(entry => ['statement', 'opening'].includes(entry.kind));
  const previousBalanceCents = earlier[previous]?.balanceCents ?? 0;
  const between = earlier.slice(previous + 1);
  const carriedCents = previousBalanceCents + sumCents(between, entry => entry.amountCents);
  return {previousBalanceCents, between, amountDueCents: carriedCents + statement.totalCents};
}
