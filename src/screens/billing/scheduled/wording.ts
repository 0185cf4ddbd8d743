import {type CalendarDate, formatDate, formatDay} from '#common/dates';
import type {Home} from '#common/home';
import {formatMoney} from '#common/money';
import type {WaitingPayment} from '#common/scheduledPayments';
import {firstShortfall} from './coverage';

export const formatWeekday = (date: CalendarDate) => formatDate(date, 'EEEE, MMM d');

/** `$50.00 on Jan 12 and $70.00 on Jan 19`. */
export function listAmounts(payments: WaitingPayment[]): string {
  const all = payments.map(each => `${formatMoney(each.amountCents)} on ${formatDay(each.date)}`);
  return [all.slice(0, -1).join(', '), all.at(-1)].filter(Boolean).join(' and ');
}

export const describeScheduled = ({scheduledPayments}: Home) =>
  `Scheduled: ${listAmounts(scheduledPayments)}`;

/** What there is to say once a payment's time has come and it has not been made. */
export function describeHoldUp({isDelayed, date}: WaitingPayment, {today}: Home) {
  if (isDelayed) {
    return `The payment for ${formatDay(date)} is delayed. We will make it as soon as we can.`;
  }
  return date < today && 'We will show the result here as soon as we have it.';
}

/** The warning for a payment on this day, if a bill would be late by then. */
export function lateness(date: CalendarDate, home: Home) {
  const due = firstShortfall(home);
  if (!due || due.date >= date) {
    return null;
  }
  const amount = formatMoney(due.amountCents);
  return {
    title: `${formatDay(date)} is after your ${formatDay(due.date)} due date`,
    message:
      due.date < home.today
        ? `${amount} is already overdue.`
        : `Unless ${amount} is paid by ${formatDay(due.date)}, it will be late.`,
  };
}
