import {methodName} from '#common/cards';
import {formatMoney} from '#common/money';
import {debitNote} from '#common/payments';
import {type Notice, notifyAll} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import {type Alert, alertOperator} from '../../platform/alerts';
import type {Work} from '../../platform/services';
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

const WORDING: Record<PaymentRow['origin'], {name: string; afterFailure: string}> = {
  manual: {name: 'payment', afterFailure: ''},
  autopay: {
    name: 'AutoPay payment',
    afterFailure: ' AutoPay will not try again for this date, so please pay it yourself.',
  },
  scheduled: {
    name: 'scheduled payment',
    afterFailure: ' It will not be tried again, so please pay it yourself.',
  },
};

function wordResult(payment: PaymentRow, result: Result) {
  const {name, afterFailure} = WORDING[payment.origin];
  const what = `Your ${formatMoney(payment.amountCents)} ${name} with ${methodName(payment)}`;
  if (result.status === 'completed') {
    const outcome = payment.debitOn
      ? `is credited to your account. ${debitNote(payment)}`
      : `went through${payment.status === 'failed' ? ' after all' : ''}.`;
    return {
      title: 'Payment received',
      body: `${what} ${outcome} Confirmation ID ${payment.confirmationId}.`,
    };
  }
  const reason = result.reason.replace(/\.?$/, '.');
  if (result.code === 'unconfirmed') {
    return {title: 'Payment not confirmed', body: `${what} is not confirmed: ${reason}`};
  }
  return {
    title: 'Payment failed',
    body: `${what} did not go through: ${reason}${afterFailure}`,
  };
}

export interface Settlement {
  locked: LockedAccount;
  /** As it stood under the lock, before this result. */
  payment: PaymentRow;
  result: Result;
}

const isOverruled = ({payment}: Settlement) => payment.status !== 'pending';

function noticeOf(settlement: Settlement): Notice {
  const {payment, result} = settlement;
  return {
    ...wordResult(payment, result),
    key: `payment:${payment.id}:${result.status}${isOverruled(settlement) ? ':overruled' : ''}`,
    type: 'billing',
    statesBalance: true,
    isUrgent: payment.origin === 'manual',
    link: {screen: 'Receipt', params: {paymentId: payment.id}},
  };
}

export async function announceResults(work: Work, settlements: Settlement[]): Promise<void> {
  await notifyAll(
    work,
    settlements.map(each => ({account: each.locked.account, notice: noticeOf(each)})),
  );
  for (const {locked, payment, result} of settlements.filter(isOverruled)) {
    await alertAboutPayment(locked, payment, {
      kind: 'payment_overruled',
      message: `This payment was marked ${payment.status}, but has proved ${result.status}. The ledger now follows that.`,
    });
  }
}
