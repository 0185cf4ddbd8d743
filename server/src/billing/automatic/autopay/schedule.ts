// Which bill is collected on which day, and for how much. Nothing here reads or writes.
import {addDays, type CalendarDate} from '#common/dates';
import {sumCents} from '#common/money';
import {morningOf} from '../../../account/notifications/daytime';
import type {Due} from '../../../account/records/dues';
import type {AccountRow} from '../../../account/records/tables';
import {newId} from '../../../platform/ids';
import type {RunRow} from './tables';

const NOTICE_DAYS = 10;

export interface Collectible {
  /** What is unpaid of statements, soonest first. */
  dues: Due[];
  /** The part of that which AutoPay must leave alone. */
  leftOutCents: number;
}

interface Circumstances extends Collectible {
  account: AccountRow;
  today: CalendarDate;
  /** Whether the subscriber already knows this amount, from the form or from the last charge. */
  needsNoNotice(dueDate: CalendarDate, amountCents: number): boolean;
}

export const billName = (due: Due) => `${due.statementId} ${due.dueDate}`;
export const billsOf = (run: RunRow): string[] => JSON.parse(run.bills);
export const dueDateOf = (bill: string) => bill.split(' ')[1]!;
const statementOf = (bill: string) => bill.split(' ')[0]!;

const latest = (...dates: CalendarDate[]) => dates.sort().at(-1)!;

/** Each run takes what is due by its day, up to what it announced. A later run's bills wait for it. */
export function priceRuns(runs: RunRow[], {dues, leftOutCents}: Collectible) {
  const inOrder = [...runs].sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  let takenCents = leftOutCents;
  return inOrder.map((run, index) => {
    const laterBills = inOrder.slice(index + 1).flatMap(billsOf);
    const own = dues.filter(
      due => due.dueDate <= run.dueDate && !laterBills.includes(billName(due)),
    );
    const owedCents = Math.max(0, sumCents(own, due => due.cents) - takenCents);
    const amountCents = Math.min(owedCents, run.announcedCents);
    takenCents += amountCents;
    return {run: {...run, amountCents}, owedCents};
  });
}

/** The names that a run has for this statement under due dates that it no longer has. */
export const formerNames = (run: RunRow, due: Due, dues: Due[]) =>
  billsOf(run).filter(
    bill => statementOf(bill) === due.statementId && !dues.some(each => billName(each) === bill),
  );

const blankRun = ({account}: Circumstances, dueDate: CalendarDate): RunRow => ({
  id: newId(),
  accountId: account.id,
  dueDate,
  announcedCents: 0,
  amountCents: 0,
  noticeEndsOn: '',
  bills: '[]',
  lateFrom: null,
  reconsiderAt: null,
  waitingFor: null,
  paymentId: null,
  runAt: morningOf(dueDate, account.timeZone),
});

/** The runs as they would be with these bills announced for this day, and for no other. */
function moveBills(runs: RunRow[], bills: Due[], day: CalendarDate, given: Circumstances) {
  const names = bills.map(billName);
  const remaining = runs.flatMap(run => {
    const leaving = [...names, ...bills.flatMap(due => formerNames(run, due, given.dues))];
    const kept = billsOf(run).filter(bill => !leaving.includes(bill));
    return kept.length > 0 ? {...run, bills: JSON.stringify(kept)} : [];
  });
  const others = remaining.filter(run => run.dueDate !== day);
  const before = remaining.find(run => run.dueDate === day) ?? blankRun(given, day);
  const all = [...billsOf(before), ...names];
  const lateFrom =
    all
      .map(dueDateOf)
      .sort()
      .find(date => date < day) ?? null;
  const run = {...before, bills: JSON.stringify(all), lateFrom};
  const {owedCents} = priceRuns([...others, run], given).find(each => each.run.id === run.id)!;
  return {others, run: {...run, announcedCents: owedCents}};
}

/** Gives bills that share a due date the first day on which the subscriber has had notice. */
export function scheduleBills(runs: RunRow[], bills: Due[], given: Circumstances) {
  const {today, dues} = given;
  const {dueDate} = bills[0]!;
  const withNoticeTo = (noticeEndsOn: CalendarDate) => {
    const day = latest(dueDate, noticeEndsOn, addDays(today, 1));
    const {others, run} = moveBills(runs, bills, day, given);
    return {others, run: {...run, noticeEndsOn: latest(run.noticeEndsOn, noticeEndsOn)}};
  };

  const onTime = withNoticeTo(today);
  if (dueDate > today && given.needsNoNotice(dueDate, onTime.run.announcedCents)) {
    return onTime;
  }
  const promised = runs.filter(run => !run.reconsiderAt);
  const told =
    promised.find(run => bills.some(due => formerNames(run, due, dues).length > 0)) ??
    promised.find(run => run.dueDate === dueDate || run.lateFrom === dueDate);
  const covered = told && withNoticeTo(told.noticeEndsOn);
  return covered && covered.run.announcedCents <= told.announcedCents
    ? covered
    : withNoticeTo(addDays(today, NOTICE_DAYS));
}
