import type {Home} from '../../../common/home';
import {formatMoney} from '../../../common/money';

/** AutoPay waits for the next due date, which is no help to a bill that is late already. */
export const overdueAdvice = (pastDueCents: number) =>
  pastDueCents > 0 && `${formatMoney(pastDueCents)} is overdue, so please pay that part now.`;

/** What is left for the subscriber to do while AutoPay is on. */
export function adviceOn({autopay, account, billing, pendingPayment}: Home): {
  mustPay: boolean;
  advice?: string;
} {
  const next = autopay?.next;
  if (pendingPayment || account.balanceCents <= 0) {
    return {mustPay: false};
  }
  if (!next?.willCharge) {
    return {mustPay: true, advice: 'Please pay this bill yourself.'};
  }
  const overdue = overdueAdvice(billing.pastDueCents);
  if (overdue) {
    return {mustPay: true, advice: overdue};
  }
  const restCents = account.balanceCents - next.amountCents;
  const advice =
    restCents > 0
      ? `That leaves ${formatMoney(restCents)} of your balance.`
      : 'There is no need to pay it yourself.';
  return {mustPay: false, advice};
}
