import {formatDay} from '#common/dates';
import type {Home} from '#common/home';
import {formatMoney} from '#common/money';
import {overdueCents, owedCents} from '../owed';
import {isUnconfirmed} from '../payments/wording';
import {firstShortfall, scheduledCentsBy} from '../scheduled/coverage';

/** AutoPay waits for the next due date, which is no help to a bill that is late already. */
export function overdueAdvice(home: Home) {
  const cents = overdueCents(home);
  return cents > 0 && `${formatMoney(cents)} is overdue, so please pay that part now.`;
}

/** What is left for the subscriber to do while AutoPay is on. */
export function adviceOn(home: Home): {mustPay: boolean; advice?: string} {
  const next = home.autopay?.next;
  if (home.pendingPayment || isUnconfirmed(home.failedPayment) || owedCents(home) === 0) {
    return {mustPay: false};
  }
  if (!next?.willCharge) {
    const what = home.scheduledPayments.length > 0 ? 'what is not scheduled in time' : 'this bill';
    return firstShortfall(home)
      ? {mustPay: true, advice: `Please pay ${what} yourself.`}
      : {mustPay: false};
  }
  if (next.date < home.today) {
    return {mustPay: false, advice: 'We will show the result here as soon as we have it.'};
  }
  // A bill that came late is charged after its due date, once its notice has run.
  const covered = home.billing.due.filter(({date}) => date <= next.date);
  const dueDate = covered.at(-1)?.date ?? next.date;
  const overdue = covered.length > 1 && overdueAdvice(home);
  if (overdue) {
    return {mustPay: true, advice: overdue};
  }
  if (scheduledCentsBy(home, next.date) > 0) {
    return {mustPay: false, advice: 'It will take only what is left after what you scheduled.'};
  }
  if (dueDate < next.date) {
    const advice = `That is after the due date, ${formatDay(dueDate)}. You can pay it sooner yourself.`;
    return {mustPay: false, advice};
  }
  const restCents = owedCents(home) - next.amountCents;
  const advice =
    restCents > 0
      ? `That leaves ${formatMoney(restCents)} of your balance.`
      : 'There is no need to pay it yourself.';
  return {mustPay: false, advice};
}
