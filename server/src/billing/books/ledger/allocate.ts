import type {CalendarDate} from '#common/dates';
import {sumCents} from '#common/money';
import {BEFORE_ANY_PERIOD, type Due, soonestDueDate} from '../../../account/records/dues';
import {compareText, groupBy} from '../../../platform/collections';
import {newestFirst} from './bills';
import {Debts} from './debts';
import {ACTIVITY_KINDS, isAutopayCharge, isMoveToBill, totalOf} from './entries';
import type {StatementRow} from './statementRow';
import type {LedgerRow} from './tables';

type Statements = Map<string, StatementRow>;

/** A fixed order within a day, so that the order of arrival changes nothing. */
function placeInDay({kind, amountCents}: LedgerRow): number {
  switch (kind) {
    case 'opening':
    case 'statement':
      return 0;
    case 'payment':
    case 'outside_payment':
      return 1;
    case 'reversal':
      return 2;
    default:
      return amountCents > 0 ? 3 : 4;
  }
}

/**
 * A charge that a bill has taken over is owed with that bill, so it and its move are left out.
 * A credit may have been spent by then, so it stays, and its line's worth is owed with the bill.
 */
function withMovesApplied(entries: LedgerRow[], statements: Statements): LedgerRow[] {
  const moves = groupBy(entries.filter(isMoveToBill), entry => entry.reverses);
  const others = entries.filter(entry => {
    const isOnBill = totalOf(moves.get(entry.reference) ?? []) < 0 && moves.delete(entry.reference);
    return !isOnBill && !isMoveToBill(entry);
  });
  const unpaired = [...moves.values()].map((some): LedgerRow => {
    const [move, amountCents] = [some[0], totalOf(some)];
    const bill = [...statements.values()]
      .sort(newestFirst)
      .find(each => !each.withdrawn && each.dueDate === move.dueDate);
    return {...move, kind: 'statement', amountCents, statementId: bill?.id ?? null};
  });
  return [...others, ...unpaired];
}

function inReplayOrder(entries: LedgerRow[], statements: Statements): LedgerRow[] {
  const nameOf = ({statementId}: LedgerRow) => {
    const statement = statements.get(statementId ?? '');
    return `${statement?.periodStart}${statement?.invoiceNumber}`;
  };
  return withMovesApplied(entries, statements).sort(
    (a, b) =>
      compareText(a.date, b.date) ||
      placeInDay(a) - placeInDay(b) ||
      compareText(a.dueDate ?? '', b.dueDate ?? '') ||
      b.amountCents - a.amountCents ||
      compareText(nameOf(a), nameOf(b)),
  );
}

const dueOn = (dueDate: CalendarDate, cents: number, statement?: StatementRow): Due => ({
  cents,
  dueDate: statement && statement.dueDate > dueDate ? statement.dueDate : dueDate,
  statementId: statement?.id ?? null,
  periodStart: statement?.periodStart ?? null,
});

/** An opening balance is what was unpaid of the statements before it, which is the newest. */
function openingDues(opening: LedgerRow, entries: LedgerRow[], statements: Statements): Due[] {
  const history = [...statements.values()].filter(each => each.inOpening).sort(newestFirst);
  const since = groupBy(entries, entry => entry.statementId);
  const dues: Due[] = [];
  let left = opening.amountCents;
  let oldest = opening.dueDate ?? opening.date;
  for (const statement of history) {
    const billedCents =
      (statement.withdrawn ? 0 : statement.totalCents) - totalOf(since.get(statement.id) ?? []);
    const cents = Math.min(left, billedCents);
    if (cents > 0) {
      left -= cents;
      dues.unshift(dueOn(statement.dueDate, cents, statement));
      oldest = statement.dueDate < oldest ? statement.dueDate : oldest;
    }
  }
  return [{...dueOn(oldest, left), periodStart: BEFORE_ANY_PERIOD}, ...dues];
}

/** What a statement owes beyond the returned money, which is the oldest part of all dues. */
function neverPaidCents(dues: Due[], statementId: string | null, returnedCents: number): number {
  let returnedLeft = returnedCents;
  return sumCents(dues, due => {
    const returnedHere = Math.min(due.cents, returnedLeft);
    returnedLeft -= returnedHere;
    return due.statementId === statementId ? due.cents - returnedHere : 0;
  });
}

/**
 * A credit settles returned money first, and so does the subscriber's own payment of just that
 * amount. Any other payment settles it last, and so lowers what AutoPay takes. A correction lowers
 * its own statement, and the rest is a credit.
 */
function changeInReturned(entry: LedgerRow, debts: Debts, returnedCents: number): number {
  const {kind, amountCents, statementId, reason} = entry;
  if (kind === 'reversal') {
    return reason === 'misapplied' ? 0 : amountCents;
  }
  if (kind === 'correction' && returnedCents > 0) {
    return Math.min(0, amountCents + neverPaidCents(debts.unpaid(), statementId, returnedCents));
  }
  const makesItGood =
    ACTIVITY_KINDS[kind] === 'payments' &&
    amountCents === -returnedCents &&
    !isAutopayCharge(entry);
  return kind === 'adjustment' || makesItGood ? Math.min(0, amountCents) : 0;
}

/** Replays entries by their dates into what is unpaid, soonest first, and how much of it was returned. */
export function allocate(entries: LedgerRow[], statements: Statements) {
  const debts = new Debts();
  let balanceCents = 0;
  let returnedCents = 0;
  for (const entry of inReplayOrder(entries, statements)) {
    const {kind, amountCents, statementId} = entry;
    balanceCents += amountCents;
    returnedCents += changeInReturned(entry, debts, returnedCents);
    returnedCents = Math.max(0, Math.min(returnedCents, balanceCents));
    if (kind === 'correction' && amountCents < 0) {
      debts.lower(statementId, -amountCents);
    } else if (amountCents <= 0) {
      debts.creditCents -= amountCents;
    } else if (kind === 'opening') {
      openingDues(entry, entries, statements).forEach(due => debts.owe(due));
    } else if (kind === 'reversal') {
      // A payment within the opening balance covered bills that are not here to reopen.
      const cents = debts.takeBack(amountCents);
      debts.owe({...dueOn(soonestDueDate(entry.date), cents), periodStart: BEFORE_ANY_PERIOD});
    } else {
      const due = dueOn(entry.dueDate ?? '', amountCents, statements.get(statementId ?? ''));
      debts.owe(due, {isOldestFirst: kind === 'statement'});
    }
    debts.spendCredit();
  }
  return {dues: debts.unpaid(), returnedCents};
}
