import {cardName} from '#common/cards';
import {formatMoney} from '#common/money';
import {notify} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import {type Alert, alertOperator} from '../../platform/alerts';
import type {Result} from './result';
import type {PaymentRow} from './tables';

export const alertAboutPayment = (
  locked: LockedAccount,
  payment: PaymentRow,
  alert: Pick<Alert, 'kind' | 'message'>,
) =>
  alertOperator(locked, {
    ...alert,
    key: `${payment.id}:${payment.status}`,
    accountNumber: locked.account.accountNumber,
    paymentId: payment.id,
    confirmationId: payment.confirmationId,
  });

function wordResult(payment: PaymentRow, result: Result) {
  const isAutopay = payment.origin === 'autopay';
  const what = `Your ${formatMoney(payment.amountCents)} ${isAutopay ? 'AutoPay ' : ''}payment with ${cardName(payment)}`;
  if (result.status === 'completed') {
    return {
      title: 'Payment received',
      body: `${what} went through${payment.status === 'failed' ? ' after all' : ''}. Confirmation ID ${payment.confirmationId}.`,
    };
  }
  const reason = result.reason.replace(/\.?$/, '.');
  if (result.code === 'unconfirmed') {
    return {title: 'Payment not confirmed', body: `${what} is not confirmed: ${reason}`};
  }
  return {
    title: 'Payment failed',
    body: `${what} did not go through: ${reason}${isAutopay ? ' AutoPay will not try again for this date, so please pay it yourself.' : ''}`,
  };
}

/** `payment` is as it stood before this result. */
export async function announceResult(
  locked: LockedAccount,
  payment: PaymentRow,
  result: Result,
): Promise<void> {
  const isOverruled = payment.status !== 'pending';
  await notify(locked, {
    ...wordResult(payment, result),
    key: `payment:${payment.id}:${result.status}${isOverruled ? ':overruled' : ''}`,
    type: 'billing',
    statesBalance: true,
    isUrgent: payment.origin === 'manual',
    link: {screen: 'Receipt', params: {paymentId: payment.id}},
  });
  if (isOverruled) {
    await alertAboutPayment(locked, payment, {
      kind: 'payment_overruled',
      message: `This payment was marked ${payment.status}, but has proved ${result.status}. The ledger now follows that.`,
    });
  }
}
