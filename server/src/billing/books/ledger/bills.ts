// How statements stand to each other, and to the entries around them.
import {daysBetween, formatPeriod} from '#common/dates';
import {formatMoney} from '#common/money';
import {statementMonth} from '#common/statements';
import {compareText} from '../../../platform/collections';
import {dateAt} from '../../../platform/time';
import type {Books} from './books';
import {isMoveToBill} from './entries';
import type {StatementRow} from './statementRow';
import type {LedgerRow} from './tables';

/** Anything shorter is a one-off or a part month. */
const MIN_REGULAR_DAYS = 20;

type Period = Pick<StatementRow, 'periodStart' | 'periodEnd'>;
type Dated = Pick<LedgerRow, 'date' | 'position'>;

const lengthOf = (period: Period) => daysBetween(period.periodStart, period.periodEnd);
const holds = (a: Period, b: Period) =>
  a.periodStart <= b.periodStart && b.periodEnd <= a.periodEnd;

/** Some billing systems start a period on the day that the last one ends, which is no overlap. */
export const overlap = (a: Period, b: Period) =>
  a.periodStart <= b.periodEnd &&
  b.periodStart <= a.periodEnd &&
  ((a.periodStart !== b.periodEnd && b.periodStart !== a.periodEnd) || holds(a, b) || holds(b, a));

const isMonthLong = (period: Period) => lengthOf(period) >= MIN_REGULAR_DAYS;

const mainFirst = (a: StatementRow, b: StatementRow) =>
  Number(isMonthLong(b)) - Number(isMonthLong(a)) ||
  b.totalCents - a.totalCents ||
  lengthOf(b) - lengthOf(a) ||
  compareText(a.invoiceNumber ?? '', b.invoiceNumber ?? '');

export const newestFirst = (a: StatementRow, b: StatementRow) =>
  compareText(b.periodStart, a.periodStart) || mainFirst(a, b);

export const inIssueOrder = (a: StatementRow, b: StatementRow) =>
  compareText(a.postedOn, b.postedOn) ||
  Number(!a.withdrawn) - Number(!b.withdrawn) ||
  compareText(a.periodStart, b.periodStart) ||
  mainFirst(a, b);

/** Of invoices for one stretch of time, the main one is the largest that covers about a month. */
export const isBesideAnother = (statement: StatementRow, others: StatementRow[]) =>
  others.some(
    other => other !== statement && overlap(other, statement) && mainFirst(other, statement) < 0,
  );

export const isRegular = (statement: StatementRow) =>
  !statement.withdrawn && !statement.isSupplement && isMonthLong(statement);

export const titleOf = (statement: Period) => `${statementMonth(statement, 'MMMM yyyy')} statement`;

export const describeStatement = ({
  invoiceNumber,
  periodStart,
  periodEnd,
  totalCents,
}: StatementRow) =>
  `${invoiceNumber ? `invoice ${invoiceNumber}` : 'the statement'} for ${formatPeriod(periodStart, periodEnd)} (${formatMoney(totalCents)})`;

const arrivalOf = ({ledger}: Books, bill: StatementRow) =>
  bill.inOpening
    ? 0
    : (ledger.find(entry => entry.statementId === bill.id)?.position ?? ledger.length + 1);

/** The last day on which a bill can have been issued. */
export function issuedBy({ledger, account, now}: Books, bill: StatementRow): string {
  if (bill.issuedOn || bill.inOpening) {
    return bill.postedOn;
  }
  const own = ledger.find(entry => entry.statementId === bill.id);
  return dateAt(own?.postedAt ?? now, account.timeZone);
}

export function arrivedBefore(books: Books, bill: StatementRow): (entry: Dated) => boolean {
  const arrival = arrivalOf(books, bill);
  return ({date, position}) => position < arrival && date <= bill.dueDate;
}

/** A bill with no issue date is taken to follow all that arrived, or is dated, before it came. */
export function madeBefore(books: Books, bill: StatementRow): (entry: Dated) => boolean {
  const arrival = bill.issuedOn ? 0 : arrivalOf(books, bill);
  const lastDay = issuedBy(books, bill);
  return ({date, position}) =>
    date < bill.postedOn || ((position < arrival || date < lastDay) && date <= bill.dueDate);
}

/** The entries that make up the balance which this bill starts from. */
export function carriedInto(books: Books, bill: StatementRow): LedgerRow[] {
  const isEarlier = madeBefore(books, bill);
  const arrival = arrivalOf(books, bill);
  const wasKnownThatDay = (entry: LedgerRow) =>
    entry.position < arrival ||
    isMoveToBill(entry) ||
    (bill.issuedOn && !entry.paymentId && !entry.isUndated);
  return books.entries.filter(entry => {
    const statement = books.statements.get(entry.statementId ?? '');
    if (statement && inIssueOrder(statement, bill) >= 0) {
      return false;
    }
    return (
      entry.kind === 'statement' ||
      isEarlier(entry) ||
      (entry.date === bill.postedOn && wasKnownThatDay(entry))
    );
  });
}
