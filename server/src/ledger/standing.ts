import {sumCents} from '../../../common/money';
import type {PeriodTotal} from '../../../common/statements';
import type {LockedAccount} from '../accounts/lock';
import {planAutopay} from '../autopay/plan';
import {firstReminderAt} from '../statements/reminderTimes';
import {allocate} from './allocate';
import {type Books, readBooks} from './books';

/** Works out from the ledger everything that is stored about what an account owes. */
export function deriveStanding({entries, statements}: Books) {
  const stored = [...statements.values()];
  const dues = allocate(entries, statements);
  const recentTotals: PeriodTotal[] = stored
    .slice(0, 2)
    .map(({periodStart, periodEnd, totalCents}) => ({periodStart, periodEnd, totalCents}));

  const outdatedStatements = stored.flatMap(statement => {
    const own = dues.filter(due => due.statementId === statement.id);
    const owed = sumCents(own, due => due.cents);
    const remainingCents = Math.min(owed, Math.max(statement.totalCents, 0));
    const remainingDueDate = (remainingCents > 0 && own[0]?.dueDate) || null;
    return remainingCents === statement.remainingCents &&
      remainingDueDate === statement.remainingDueDate
      ? []
      : {id: statement.id, remainingCents, remainingDueDate};
  });
  return {
    account: {
      balanceCents: sumCents(entries, entry => entry.amountCents),
      dues: JSON.stringify(dues),
      recentTotals: JSON.stringify(recentTotals),
    },
    outdatedStatements,
  };
}

/** Rewrites the stored figures, in the transaction that changed the ledger or a statement. */
export async function refreshStanding(locked: LockedAccount): Promise<void> {
  const {tx, account, today} = locked;
  const books = await readBooks(tx, account.id);
  const standing = deriveStanding(books);
  for (const {id, ...remaining} of standing.outdatedStatements) {
    const remindAt = firstReminderAt(remaining.remainingDueDate, today, account.timeZone);
    await tx
      .updateTable('statements')
      .set({...remaining, remindAt})
      .where('id', '=', id)
      .execute();
  }
  await tx.updateTable('accounts').set(standing.account).where('id', '=', account.id).execute();
  Object.assign(account, standing.account);
  await planAutopay(locked, books);
}
