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

export async function summarizeAccount(db: Reader, statement: Statement): Promise<AccountSummary> {
  const entries = await db
    .selectFrom('ledger')
    .selectAll()
    .where('accountId', '=', statement.accountId)
    .orderBy('position')
    .execute();
  const own = entries.findIndex(entry => entry.statementId === statement.id);
  const earlier = entries.slice(0, Math.max(own, 0));
  const previous = earlier.findLastIndex(entry => entry.kind === 'statement');
  const previousBalanceCents = earlier[previous]?.balanceCents ?? 0;
  const between = earlier.slice(previous + 1);
  const carriedCents = previousBalanceCents + sumCents(between, entry => entry.amountCents);
  return {previousBalanceCents, between, amountDueCents: carriedCents + statement.totalCents};
}
