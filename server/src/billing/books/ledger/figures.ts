import {sumCents} from '#common/money';
import type {PeriodTotal} from '#common/statements';
import {differs, groupBy} from '../../../platform/collections';
import {allocate} from './allocate';
import {isBesideAnother, isRegular, newestFirst} from './bills';
import type {Books} from './books';
import {totalOf} from './entries';
import {compareWithBill} from './outOfStep';
import {firstReminderAt} from './reminderTimes';
import type {StatementRow} from './statementRow';

/** Marks each further invoice of a period, and returns the statements in force, newest first. */
export function rankStatements(books: Books): StatementRow[] {
  const inForce = [...books.statements.values()].filter(each => !each.withdrawn).sort(newestFirst);
  return inForce.map(each =>
    books.changeStatement(each, {isSupplement: isBesideAnother(each, inForce) ? 1 : null}),
  );
}

/** Works out all that is stored about what an account owes, and brings its statements up to date. */
export function deriveFigures(books: Books) {
  const inForce = rankStatements(books);
  const latestBill = inForce.find(isRegular) ?? inForce[0];
  const outOfStepCents = compareWithBill(books, latestBill) || null;
  const {dues} = allocate(books.entries, books.statements);
  const duesOfStatement = groupBy(dues, due => due.statementId);
  for (const statement of books.statements.values()) {
    const own = duesOfStatement.get(statement.id) ?? [];
    const remainingCents = Math.min(
      sumCents(own, due => due.cents),
      Math.max(statement.totalCents, 0),
    );
    const remainingDueDate = (remainingCents > 0 && own[0]?.dueDate) || null;
    if (differs(statement, {remainingCents, remainingDueDate})) {
      const coming = own.find(due => due.dueDate >= books.today)?.dueDate ?? null;
      const remindAt = firstReminderAt(coming, books.today, books.account.timeZone);
      books.changeStatement(statement, {remainingCents, remainingDueDate, remindAt});
    }
  }
  const recentTotals: PeriodTotal[] = inForce
    .filter(each => !each.isSupplement)
    .slice(0, 2)
    .map(({periodStart, periodEnd, totalCents}) => ({periodStart, periodEnd, totalCents}));
  const heldCredits = [...books.held.values()].filter(
    row => row.status === 'held' && row.lowersBalance,
  );
  const figures = {
    openedOn: books.ledger.find(entry => entry.kind === 'opening')?.date ?? null,
    balanceCents: totalOf(books.ledger),
    dues: JSON.stringify(dues),
    recentTotals: JSON.stringify(recentTotals),
    outOfStepCents,
    heldCredits: heldCredits.length || null,
  };
  return {figures, latestBill};
}
