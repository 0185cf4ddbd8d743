import {addDays, type CalendarDate} from '#common/dates';
import type {AccountRow} from './tables';

/** An unpaid part of the balance. One without a statement is an adjustment or an opening balance. */
export interface Due {
  cents: number;
  dueDate: CalendarDate;
  statementId: string | null;
  periodStart: CalendarDate | null;
}

export const duesOf = (account: AccountRow): Due[] => JSON.parse(account.dues);

/** What we count beyond the billing system's own figure. Nobody is asked to pay it meanwhile. */
export const unconfirmedCents = ({outOfStepCents, balanceCents}: AccountRow) =>
  Math.max(0, Math.min(outOfStepCents ?? 0, balanceCents));

/** One amount for each due date, oldest first. */
export function duesByDate(dues: Due[]): {date: CalendarDate; amountCents: number}[] {
  const amounts = new Map<CalendarDate, number>();
  dues.forEach(due => amounts.set(due.dueDate, (amounts.get(due.dueDate) ?? 0) + due.cents));
  return [...amounts].map(([date, amountCents]) => ({date, amountCents}));
}

/** The `periodStart` of what is owed on bills from before any that we hold. */
export const BEFORE_ANY_PERIOD = '0000';

/** The soonest that an increase or a debit adjustment of this date can be due. */
export const soonestDueDate = (date: CalendarDate) => addDays(date, 10);
