import {daysBetween, formatDate} from '#common/dates';
import {formatMoney} from '#common/money';
import type {AccountRow} from '../../../account/records/tables';
import type {Alert} from '../../../platform/alerts';
import {carriedInto, describeStatement, inIssueOrder, issuedBy} from './bills';
import type {Books} from './books';
import {isMoveToBill, totalOf} from './entries';
import type {StatementRow} from './statementRow';
import type {LedgerRow} from './tables';

/** How long a payment made here may take to reach the billing system by export. */
const TRANSIT_DAYS = 3;
const MAX_UNCERTAIN_ENTRIES = 10;

/** Our balance on the latest regular bill's date, less what that bill says is owed. */
export function compareWithBill(books: Books, bill: StatementRow | undefined): number {
  if (!bill || bill.amountDueCents === null || bill.inOpening) {
    return 0;
  }
  const carried = new Set(carriedInto(books, bill));
  const difference = totalOf([...carried]) + bill.totalCents - bill.amountDueCents;
  if (difference === 0) {
    return 0;
  }

  /** How our figure would move if the billing system had this entry on the other side of its bill. */
  function leewayOf(entry: LedgerRow): number {
    const statement = books.statements.get(entry.statementId ?? '');
    if (statement === bill) {
      return entry.kind === 'correction' ? -entry.amountCents : 0;
    }
    if (carried.has(entry)) {
      const isClose =
        daysBetween(entry.date, bill!.postedOn) <= (entry.paymentId ? TRANSIT_DAYS : 0);
      return isClose && entry.kind !== 'opening' && !isMoveToBill(entry) ? -entry.amountCents : 0;
    }
    const mayBeEarlier =
      (entry.isUndated && (!statement || inIssueOrder(statement, bill!) < 0)) ||
      (!entry.paymentId && entry.date <= issuedBy(books, bill!));
    return mayBeEarlier ? entry.amountCents : 0;
  }

  let possible = [difference];
  for (const cents of books.entries.map(leewayOf).filter(Boolean).slice(0, MAX_UNCERTAIN_ENTRIES)) {
    possible = possible.flatMap(each => [each, each + cents]);
  }
  return possible.includes(0) ? 0 : difference;
}

export const outOfStepAlert = (account: AccountRow, bill: StatementRow, cents: number): Alert => ({
  kind: 'out_of_step',
  key: `${bill.id}:${cents}`,
  accountNumber: account.accountNumber,
  message: `On ${formatDate(bill.postedOn)} we count ${formatMoney(Math.abs(cents))} ${cents > 0 ? 'more' : 'less'} than the ${formatMoney(bill.amountDueCents ?? 0)} due by ${describeStatement(bill)}. A record is missing, or counted twice.`,
});
