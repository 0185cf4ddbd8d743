import type {CalendarDate} from '#common/dates';
import {duesByDate} from '../../../account/records/dues';
import {compareText, groupBy} from '../../../platform/collections';
import {dateAt} from '../../../platform/time';
import {allocate} from '../ledger/allocate';
import {carriedInto, inIssueOrder} from '../ledger/bills';
import type {Books} from '../ledger/books';
import {isMoveToBill, totalOf} from '../ledger/entries';
import type {LedgerRow} from '../ledger/tables';

/** How the balance moved from the statement before to this one. */
export interface AccountSummary {
  previousBalanceCents: number;
  /** Payments, credits and other entries posted between the two. */
  between: LedgerRow[];
  amountDueCents: number;
  /** The parts of the amount due that have a date of their own, before this statement's. */
  earlier: {date: CalendarDate; amountCents: number; isPastDue: boolean}[];
}

/** Null for a statement that is withdrawn, or from before the opening balance. */
export function summarizeAccount(books: Books, statementId: string): AccountSummary | null {
  const bill = books.statements.get(statementId);
  const own = books.entries.find(entry => entry.statementId === statementId);
  if (!bill || !own || bill.inOpening || bill.withdrawn) {
    return null;
  }
  const carried = carriedInto(books, bill);
  const last = carried
    .flatMap(
      entry => (entry.kind === 'statement' && books.statements.get(entry.statementId!)) || [],
    )
    .sort(inIssueOrder)
    .at(-1);
  const onLast = new Set(last && carriedInto(books, last));
  const since = carried.filter(
    entry => !onLast.has(entry) && entry.kind !== 'statement' && entry.kind !== 'opening',
  );
  // An adjustment that this bill has as a line is shown there, and not here as well.
  const ofAdjustment = groupBy(since, entry =>
    isMoveToBill(entry) ? entry.reverses : entry.reference,
  );
  const between = [...ofAdjustment.values()]
    .flatMap(entries => (totalOf(entries) ? entries : []))
    .sort((a, b) => compareText(a.date, b.date) || a.amountCents - b.amountCents);
  const issuedOn = bill.issuedOn ?? dateAt(own.postedAt, books.account.timeZone);
  const {dues} = allocate([...carried, {...own, amountCents: bill.totalCents}], books.statements);
  return {
    previousBalanceCents: totalOf(carried) - totalOf(between),
    between,
    amountDueCents: totalOf(carried) + bill.totalCents,
    earlier: duesByDate(dues)
      .filter(due => due.date < bill.dueDate)
      .map(due => ({...due, isPastDue: due.date < issuedOn})),
  };
}
