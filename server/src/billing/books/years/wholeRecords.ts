// What was billed and what was paid are always counted over the same days.
import {addDays, type CalendarDate} from '#common/dates';
import {sumCents} from '#common/money';
import type {YearItem} from '#common/years';
import {compareText, groupBy} from '../../../platform/collections';
import {inIssueOrder, titleOf} from '../ledger/bills';
import type {Books} from '../ledger/books';
import {ACTIVITY_KINDS, isMoveToBill, totalOf} from '../ledger/entries';
import {recordsInOpening} from '../ledger/providerRecords';
import type {StatementRow} from '../ledger/statementRow';
import type {LedgerRow} from '../ledger/tables';
import {matchAdjustments} from '../statements/billedAdjustments';

type Money = Pick<LedgerRow, 'date' | 'description' | 'amountCents'>;

/** A record within the opening balance as it now stands, and the entries that changed it since. */
interface History {
  item: YearItem;
  since: LedgerRow[];
}

const NOTHING = {billedCents: 0, taxCents: 0, paidCents: 0, statementId: null, invoiceNumber: null};

const dated = ({date, description}: Money): YearItem => ({...NOTHING, date, description});
const charged = (money: Money) => ({...dated(money), billedCents: money.amountCents});
const paid = (money: Money) => ({...dated(money), paidCents: 0 - money.amountCents});

/** A bill counts once, at its total in force and on its own date, whenever it was corrected. */
const billed = (statement: StatementRow): YearItem => ({
  ...NOTHING,
  date: statement.postedOn,
  description: titleOf(statement),
  ...(!statement.withdrawn && {
    statementId: statement.id,
    invoiceNumber: statement.invoiceNumber,
    billedCents: statement.totalCents,
    taxCents: statement.taxCents,
  }),
});

/** An adjustment that a bill has taken over as a line comes to nothing here. */
const adjustmentsSinceOpening = ({entries}: Books) =>
  entries
    .filter(entry => entry.kind === 'adjustment' && !isMoveToBill(entry))
    .map(entry => ({
      ...dated(entry),
      billedCents: totalOf([entry, ...entries.filter(move => move.reverses === entry.reference)]),
    }));

function historyOf(books: Books, statements: StatementRow[]): History[] {
  const onBills = new Set(
    [...matchAdjustments(books).billsOf]
      .filter(([, bills]) => bills.some(bill => !bill.withdrawn))
      .map(([adjustment]) => adjustment.reference),
  );
  const payments = (prefix: string, description: string) =>
    recordsInOpening(books, prefix).map(each => ({item: paid({...each, description}), since: []}));
  return [
    ...statements.map(statement => ({
      item: billed(statement),
      since: books.entries.filter(entry => entry.statementId === statement.id),
    })),
    ...recordsInOpening(books, 'adjustment:').map(record => ({
      item: onBills.has(record.reference) ? dated(record) : charged(record),
      since: books.entries.filter(entry => entry.reverses === record.reference),
    })),
    ...payments('outside:', 'Payment'),
    ...payments('reversal:', 'Payment reversed'),
  ];
}

/** The earliest day from which history adds up to the opening balance, so that none is missing. */
function wholeFrom(history: History[], openingCents: number): CalendarDate | undefined {
  const days = [...groupBy(history, ({item}) => item.date)].sort(([a], [b]) => compareText(b, a));
  let owedBefore = openingCents;
  let earliest: CalendarDate | undefined;
  for (const [day, records] of days) {
    owedBefore -= sumCents(
      records,
      ({item, since}) => item.billedCents - item.paidCents - totalOf(since),
    );
    earliest = owedBefore === 0 ? day : earliest;
  }
  return earliest;
}

/** All that was billed and paid, by date, from as far back as the records of both are whole. */
export function wholeRecords(books: Books): {beginAfter: CalendarDate | null; items: YearItem[]} {
  const {openedOn} = books.account;
  const statements = [...books.statements.values()].sort(inIssueOrder);
  const history = historyOf(
    books,
    statements.filter(each => each.inOpening),
  );
  const from = wholeFrom(history, books.find('opening')?.amountCents ?? 0);
  const items = [
    ...history.flatMap(({item, since}) => (from && item.date >= from ? item : since.map(charged))),
    ...statements.filter(each => !each.inOpening).map(billed),
    ...adjustmentsSinceOpening(books),
    ...books.entries.filter(entry => ACTIVITY_KINDS[entry.kind] === 'payments').map(paid),
  ];
  return {
    beginAfter: from && openedOn && from <= openedOn ? addDays(from, -1) : openedOn,
    items: items
      .filter(item => item.statementId || item.billedCents || item.paidCents)
      .sort((a, b) => compareText(a.date, b.date)),
  };
}
