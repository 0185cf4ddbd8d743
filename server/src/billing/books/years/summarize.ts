import {sumCents} from '#common/money';
import type {Tax} from '#common/statements';
import type {BillingYear, YearItem, YearTotals} from '#common/years';
import {compareText, groupBy} from '../../../platform/collections';
import {inIssueOrder, titleOf} from '../ledger/bills';
import type {Books} from '../ledger/books';
import {ACTIVITY_KINDS, isMoveToBill, totalOf} from '../ledger/entries';
import {type StatementRow, taxesOf} from '../ledger/statementRow';
import type {LedgerRow} from '../ledger/tables';
import {identityOf} from '../statements/changes';

const NOTHING = {billedCents: 0, taxCents: 0, paidCents: 0, statementId: null, invoiceNumber: null};

const dated = ({date, description}: LedgerRow): YearItem => ({...NOTHING, date, description});

/** A bill counts once, at its total in force and on its own date, whenever it was corrected. */
const billed = (statement: StatementRow): YearItem => ({
  date: statement.postedOn,
  description: titleOf(statement),
  statementId: statement.id,
  invoiceNumber: statement.invoiceNumber,
  billedCents: statement.totalCents,
  taxCents: statement.taxCents,
  paidCents: 0,
});

/** An adjustment that a bill has taken over as a line comes to nothing here. */
function adjustmentsIn(entries: LedgerRow[]): YearItem[] {
  const withMoves = groupBy(
    entries.filter(entry => entry.kind === 'adjustment'),
    entry => (isMoveToBill(entry) ? entry.reverses : entry.reference),
  );
  return [...withMoves.values()]
    .map(some => ({...dated(some[0]), billedCents: totalOf(some)}))
    .filter(item => item.billedCents !== 0);
}

/** All that was ever billed and paid, by date. */
const itemsOf = ({statements, entries}: Books) =>
  [
    ...[...statements.values()]
      .filter(each => !each.withdrawn)
      .sort(inIssueOrder)
      .map(billed),
    ...adjustmentsIn(entries),
    ...entries
      .filter(entry => ACTIVITY_KINDS[entry.kind] === 'payments')
      .map(entry => ({...dated(entry), paidCents: 0 - entry.amountCents})),
  ].sort((a, b) => compareText(a.date, b.date));

const totalsOf = (items: YearItem[]): YearTotals => ({
  billedCents: sumCents(items, item => item.billedCents),
  taxCents: sumCents(items, item => item.taxCents),
  paidCents: sumCents(items, item => item.paidCents),
});

/** Each tax over these bills, under its latest name, largest first. */
function sumTaxes(statements: StatementRow[]): Tax[] {
  const all = statements.flatMap(row =>
    row.taxes ? taxesOf(row) : {label: 'Taxes not itemized', amountCents: row.taxCents},
  );
  return [...groupBy(all, tax => identityOf(tax.label)).values()]
    .map(alike => ({label: alike.at(-1)!.label, amountCents: totalOf(alike)}))
    .filter(tax => tax.amountCents !== 0)
    .sort((a, b) => b.amountCents - a.amountCents);
}

/** The years that have any bill or entry, newest first. */
export function yearsOf(books: Books): number[] {
  const dates = [...itemsOf(books), ...books.entries].map(each => each.date);
  return [...new Set(dates.map(date => Number(date.slice(0, 4))))].sort((a, b) => b - a);
}

export function summarizeYear(books: Books, year: string): BillingYear {
  const {openedOn} = books.account;
  const items = itemsOf(books).filter(item => item.date.startsWith(year));
  return {
    year: Number(year),
    ...totalsOf(items),
    months: Array.from({length: 12}, (_, index) => {
      const month = `${year}-${String(index + 1).padStart(2, '0')}`;
      const own = items.filter(item => item.date.startsWith(month));
      return {month, ...totalsOf(own), items: own};
    }),
    taxes: sumTaxes(items.flatMap(item => books.statements.get(item.statementId ?? '') ?? [])),
    recordsBeginAfter: openedOn && openedOn >= year ? openedOn : null,
  };
}
