// The ledger entries of bills follow from all the records together, so their order cannot matter.
import type {CalendarDate} from '#common/dates';
import {soonestDueDate} from '../../../account/records/dues';
import {compareText, groupBy} from '../../../platform/collections';
import {inIssueOrder, titleOf} from '../ledger/bills';
import type {Books, Posting} from '../ledger/books';
import {isMoveToBill, totalOf} from '../ledger/entries';
import {retryHeld} from '../ledger/held';
import {type Revision, type StatementRow, versionsOf} from '../ledger/statementRow';
import type {LedgerRow} from '../ledger/tables';
import {adjustmentRecords} from './adjustments';
import {type Adjustment, matchAdjustments} from './billedAdjustments';
import {billNotices} from './billNotices';
import {schedulePromotionNotices} from './promotionNotices';
import {statementRecords, voidRecords} from './putStatement';

type Wanted = Omit<Posting, 'reference' | 'description'> & {date: CalendarDate; describe(): string};

const latest = (a: CalendarDate, b: CalendarDate) => (a > b ? a : b);

/** When it was voided or re-issued, whichever came first. */
function withdrawalOf({statements}: Books, statement: StatementRow) {
  const reissues =
    statement.withdrawn === 'replaced'
      ? [...statements.values()].filter(each => each.replaces === statement.invoiceNumber)
      : [];
  const voids: Revision[] = statement.voided ? [JSON.parse(statement.voided)] : [];
  return [
    ...reissues.map(reissue => ({
      date: reissue.inOpening ? '' : reissue.postedOn,
      isUndated: reissue.issuedOn ? null : 1,
    })),
    ...voids.map(({date, revisedAt}) => ({date, isUndated: revisedAt ? null : 1})),
  ].sort((a, b) => compareText(a.date, b.date))[0];
}

/** Its issue, each change of its total, and its withdrawal. History starts before any date. */
function stepsOf(books: Books, statement: StatementRow): Wanted[] {
  const [original, ...revisions] = versionsOf(statement);
  const withdrawal = withdrawalOf(books, statement);
  let date = statement.inOpening ? '' : statement.postedOn;
  let {totalCents} = original!;
  const steps: Wanted[] = [
    {
      kind: 'statement',
      statementId: statement.id,
      amountCents: totalCents,
      date,
      describe: () => titleOf(statement),
    },
  ];
  function change(
    to: number,
    on: {date: CalendarDate; isUndated: number | null},
    describe: () => string,
  ) {
    const amountCents = to - totalCents;
    if (amountCents !== 0) {
      [totalCents, date] = [to, latest(date, on.date)];
      const dueDate = amountCents > 0 && date ? soonestDueDate(date) : null;
      steps.push({
        ...on,
        kind: 'correction',
        statementId: statement.id,
        amountCents,
        date,
        dueDate,
        describe,
      });
    }
  }
  for (const revision of revisions) {
    // With no date of its own, a change to history may as well be in the opening balance.
    const on = {
      date: statement.inOpening && !revision.revisedAt ? '' : revision.date,
      isUndated: revision.revisedAt ? null : 1,
    };
    change(revision.totalCents, on, () => `Correction to the ${titleOf(statement)}`);
  }
  if (withdrawal) {
    change(0, withdrawal, () => `${titleOf(statement)} cancelled`);
  }
  return steps;
}

/** Takes an adjustment off while a bill has it as a line. */
function movesOf(books: Books, adjustment: Adjustment, bills: StatementRow[]): Wanted[] {
  const {dueDate} = bills.find(bill => !bill.withdrawn) ?? bills[0]!;
  const moves = bills.flatMap(bill => {
    const date = latest(adjustment.date, bill.inOpening ? '' : bill.postedOn);
    const move = {kind: 'adjustment' as const, reverses: adjustment.reference, dueDate};
    const onto = {
      ...move,
      amountCents: -adjustment.amountCents,
      date,
      describe: () => `${adjustment.description}, moved onto the ${titleOf(bill)}`,
    };
    const back = {
      ...move,
      amountCents: adjustment.amountCents,
      date: latest(date, stepsOf(books, bill).at(-1)!.date),
      isUndated: withdrawalOf(books, bill)?.isUndated,
      describe: () => `${adjustment.description}, from the cancelled ${titleOf(bill)}`,
    };
    return bill.withdrawn ? [onto, back] : [onto];
  });
  // Going from a bill to its re-issue on one day is no move at all.
  return [...groupBy(moves, move => move.date).values()].flatMap(sameDay => {
    const amountCents = totalOf(sameDay);
    const move = sameDay.findLast(each => Math.sign(each.amountCents) === Math.sign(amountCents));
    return move ? {...move, amountCents} : [];
  });
}

const signatureOf = (entry: Wanted | LedgerRow) =>
  `${entry.kind} ${entry.statementId ?? `${entry.reverses} ${entry.dueDate}`} ${entry.date} ${entry.amountCents}`;

function bringLedgerInLine(books: Books): void {
  // A statement in force has entries that follow from its own row alone.
  const unchanged = new Set(books.stored.statements);
  const revisited = [...books.statements.values()].filter(
    each => each.withdrawn || !unchanged.has(each),
  );
  const ids = new Set(revisited.map(each => each.id));
  const wanted = [
    ...[...matchAdjustments(books).billsOf].flatMap(([adjustment, bills]) =>
      movesOf(books, adjustment, bills),
    ),
    ...revisited.sort(inIssueOrder).flatMap(statement => stepsOf(books, statement)),
  ].filter(({kind, date}) => date > (kind === 'statement' ? '' : (books.account.openedOn ?? '')));
  const posted = groupBy(
    books.entries.filter(entry =>
      entry.statementId ? ids.has(entry.statementId) : isMoveToBill(entry),
    ),
    signatureOf,
  );
  const missing = wanted.filter(entry => !posted.get(signatureOf(entry))?.shift());
  [...posted.values()].flat().forEach(entry => books.strike(entry));
  for (const {describe, ...entry} of missing.sort((a, b) => compareText(a.date, b.date))) {
    books.post({...entry, reference: `bill:${books.ledger.length + 1}`, description: describe()});
  }
}

/** Ends a change to statements or adjustments, however many records it had. */
export function postBills(books: Books): void {
  retryHeld(books, [statementRecords, voidRecords, adjustmentRecords]);
  bringLedgerInLine(books);
  schedulePromotionNotices(books);
  books.notices.push(...billNotices(books));
}
