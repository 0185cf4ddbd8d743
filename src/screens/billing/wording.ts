import {type CalendarDate, daysBetween, formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import type {BillingSummary} from '#common/statements';

/** `Jan 20, in 14 days`, for a date that has not passed. */
export function countDownTo(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, date);
  return `${formatDay(date)}, ${['today', 'tomorrow'][days] ?? `in ${days} days`}`;
}

/** One amount owed, with its own date. */
export function describeDue(
  {date, amountCents}: BillingSummary['due'][number],
  today: CalendarDate,
) {
  const when =
    date < today ? `overdue since ${formatDay(date)}` : `due ${countDownTo(date, today)}`;
  return `${formatMoney(amountCents)} ${when}`;
}
