// A billing system posts an adjustment when it happens, and then repeats it as a line of the next bill.
import {formatMoney} from '#common/money';
import type {LineItem} from '#common/statements';
import {compareText, groupBy} from '../../../platform/collections';
import {
  arrivedBefore,
  describeStatement,
  inIssueOrder,
  isRegular,
  madeBefore,
} from '../ledger/bills';
import type {Books} from '../ledger/books';
import {isMoveToBill} from '../ledger/entries';
import {rankStatements} from '../ledger/figures';
import {mayBeCounted} from '../ledger/held';
import {providerReference, recordsInOpening} from '../ledger/providerRecords';
import {linesOf, type StatementRow} from '../ledger/statementRow';
import type {LedgerRow} from '../ledger/tables';
import {identityOf} from './changes';
import {withOriginals} from './identify';

export type Adjustment = Pick<
  LedgerRow,
  'reference' | 'description' | 'amountCents' | 'date' | 'position' | 'predatesMatching'
> &
  Partial<Pick<LedgerRow, 'isUndated'>>;

interface BillLine {
  statement: StatementRow;
  item: LineItem;
  /** Whether an adjustment's date puts it on this bill. */
  covers(adjustment: Adjustment): boolean;
}

/** A pair that was stored before matching stays as it was: the operator may have mended it by hand. */
const mayPair = (adjustment: Adjustment, {statement}: BillLine) =>
  !(adjustment.predatesMatching && statement.predatesMatching);

const fits = (adjustment: Adjustment, billLine: BillLine) =>
  adjustment.amountCents === billLine.item.amountCents &&
  !billLine.item.reference &&
  mayPair(adjustment, billLine) &&
  billLine.covers(adjustment);

/** A bill covers the time since the last regular one. A re-issue covers what its original did. */
function billLinesOf(books: Books): BillLine[] {
  rankStatements(books);
  const bills = [...books.statements.values()]
    .map(statement => ({statement, original: withOriginals(books, statement).at(-1)!}))
    .sort(
      (a, b) =>
        compareText(a.original.postedOn, b.original.postedOn) ||
        inIssueOrder(a.statement, b.statement),
    );
  let isOnEarlierBill: BillLine['covers'] = () => false;
  return bills.flatMap(({statement, original}) => {
    const [isBefore, isTooOld] = [madeBefore(books, original), isOnEarlierBill];
    const cameFirst = arrivedBefore(books, original);
    const covers = (adjustment: Adjustment) =>
      (isBefore(adjustment) ||
        adjustment.date === original.issuedOn ||
        (adjustment.isUndated === 1 && cameFirst(adjustment))) &&
      !isTooOld(adjustment);
    isOnEarlierBill = isRegular(statement) ? isBefore : isTooOld;
    return linesOf(statement).map(item => ({statement, item, covers}));
  });
}

function adjustmentsOf(books: Books): Adjustment[] {
  return [
    ...recordsInOpening(books, 'adjustment:').map(record => ({
      ...record,
      position: Infinity,
      predatesMatching: 1,
    })),
    ...books.ledger.filter(entry => entry.kind === 'adjustment' && !isMoveToBill(entry)),
  ];
}

/** Pairs each adjustment with at most one line in force, and finds those that match by amount alone. */
export function matchAdjustments(books: Books, arriving: Adjustment[] = []) {
  const adjustments = [...adjustmentsOf(books), ...arriving].sort(
    (a, b) => compareText(a.date, b.date) || compareText(a.reference, b.reference),
  );
  const billLines = adjustments.length > 0 ? billLinesOf(books) : [];
  const byAmount = groupBy(adjustments, adjustment => adjustment.amountCents);
  const byReference = groupBy(adjustments, adjustment => adjustment.reference);
  const billsOf = new Map<Adjustment, StatementRow[]>();
  const isFree = (adjustment: Adjustment, {statement}: BillLine) =>
    !billsOf
      .get(adjustment)
      ?.some(bill => bill === statement || !(bill.withdrawn || statement.withdrawn));

  /** Pairs what it can, and returns the lines that are left. */
  const pair = (some: BillLine[], choose: (billLine: BillLine) => Adjustment | undefined) =>
    some.filter(billLine => {
      const adjustment = choose(billLine);
      return (
        !adjustment ||
        !billsOf.set(adjustment, [...(billsOf.get(adjustment) ?? []), billLine.statement])
      );
    });
  const fitting = (billLine: BillLine) =>
    byAmount
      .get(billLine.item.amountCents)
      ?.filter(each => isFree(each, billLine) && fits(each, billLine)) ?? [];

  const unnamed = pair(billLines, billLine =>
    byReference
      .get(`adjustment:${billLine.item.reference ?? ''}`)
      ?.find(each => isFree(each, billLine) && mayPair(each, billLine)),
  );
  const open = pair(unnamed, billLine =>
    fitting(billLine).find(
      each => identityOf(each.description) === identityOf(billLine.item.label),
    ),
  ).filter(({statement}) => isRegular(statement) && !statement.inOpening);
  const byAmountAlone = open.flatMap(billLine =>
    fitting(billLine).map(adjustment => ({adjustment, ...billLine})),
  );
  return {billsOf, open, byAmountAlone};
}

function unclearLine(
  {adjustment, statement, item}: BillLine & {adjustment: Adjustment},
  other: string,
  cents: number,
) {
  const name = providerReference(adjustment);
  return mayBeCounted(
    'doubtful_adjustment',
    `Adjustment ${name} ("${adjustment.description}") and the line "${item.label}" on ${describeStatement(statement)} are both ${formatMoney(item.amountCents)}, and may be the same money. Send the statement with a reference on that line: ${name} if they are, or any other if they are not.`,
    {other, field: 'reference', lowersBalance: cents < 0},
  );
}

export function requireLinesCertain(books: Books, statementId: string): void {
  const unclear = matchAdjustments(books).byAmountAlone.find(
    each => each.statement.id === statementId,
  );
  if (unclear) {
    const before = books.stored.statements.find(
      each => each.id === statementId || (each.invoiceNumber ?? '') === unclear.statement.replaces,
    );
    throw unclearLine(
      unclear,
      providerReference(unclear.adjustment),
      unclear.statement.totalCents - (before?.totalCents ?? 0),
    );
  }
}

/** Kept while the statements stand, so that a file of many adjustments is not matched once for each. */
const openLines = new WeakMap<Books, {statements: StatementRow[]; open: BillLine[]}>();

export function requireAdjustmentCertain(books: Books, adjustment: Adjustment): void {
  const statements = [...books.statements.values()];
  const kept = openLines.get(books);
  if (
    kept &&
    statements.every((each, at) => each === kept.statements[at]) &&
    !kept.open.some(billLine => fits(adjustment, billLine))
  ) {
    return;
  }
  const {billsOf, open, byAmountAlone} = matchAdjustments(books, [adjustment]);
  // It may take the line of an equal one, which is then left with a match by amount alone.
  const unclear = byAmountAlone.find(
    ({adjustment: other}) =>
      other === adjustment ||
      (billsOf.has(adjustment) && other.amountCents === adjustment.amountCents),
  );
  if (unclear) {
    throw unclearLine(
      unclear,
      unclear.statement.invoiceNumber ?? unclear.statement.periodStart,
      adjustment.amountCents,
    );
  }
  openLines.set(books, {statements: [...books.statements.values()], open});
}
