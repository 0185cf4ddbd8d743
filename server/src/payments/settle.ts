import {cardName} from '../../../common/cards';
import {DAY, MINUTE} from '../../../common/dates';
import {formatBalance, formatMoney} from '../../../common/money';
import type {FailureCode} from '../../../common/payments';
import {statementMonth} from '../../../common/statements';
import type {LockedAccount} from '../accounts/lock';
import {alertOperator} from '../alerts/alertOperator';
import {type Due, duesOf} from '../ledger/dues';
import {findEntry, post} from '../ledger/post';
import {notify} from '../notifications/notify';
import type {PaymentRow} from './tables';

const RECHECK_PERIOD = 7 * DAY;

export type Result = (
  {status: 'completed'} | {status: 'failed'; code: FailureCode; reason: string}
) & {
  /** False unless the processor clearly said so; such a result is rechecked for a week. */
  certain: boolean;
};

const entryReference = (payment: PaymentRow) => `payment:${payment.confirmationId}`;
const keptCents = (payment: PaymentRow) => payment.amountCents - payment.reversedCents;

/** Names what a payment covers, such as `November and December statements`. */
async function describeCoverage({tx}: LockedAccount, dues: Due[], amountCents: number) {
  let left = amountCents;
  const covered = dues.filter(due => {
    const reached = left > 0;
    left -= due.cents;
    return reached;
  });
  const ids = covered.flatMap(due => due.statementId ?? []);
  const statements = await tx
    .selectFrom('statements')
    .select(['periodStart', 'periodEnd'])
    .where('id', 'in', ['', ...ids])
    .orderBy('periodStart')
    .execute();
  const months = new Intl.ListFormat('en-US').format(statements.map(each => statementMonth(each)));
  return [
    statements.length > 0 && `${months} statement${statements.length > 1 ? 's' : ''}`,
    covered.length > ids.length && 'Other charges',
    left > 0 && 'Account credit',
  ]
    .filter(Boolean)
    .join('; ');
}

async function credit(locked: LockedAccount, payment: PaymentRow) {
  const appliedTo = await describeCoverage(locked, duesOf(locked.account), keptCents(payment));
  const reference = entryReference(payment);
  const entry = await post(locked, {
    // An earlier credit, set by the operator, may have been withdrawn.
    reference: (await findEntry(locked, reference)) ? `${reference}:again` : reference,
    kind: 'payment',
    description: `${payment.origin === 'autopay' ? 'AutoPay' : 'Payment'} with ${cardName(payment)}`,
    amountCents: -keptCents(payment),
    paymentId: payment.id,
  });
  return {
    appliedTo,
    balanceAfterCents: entry.balanceCents,
    failureCode: null,
    failureReason: null,
    failedAt: null,
  };
}

/** Takes back the credit of a payment that an operator marked completed by mistake. */
async function withdrawCredit(locked: LockedAccount, payment: PaymentRow): Promise<void> {
  const reference = entryReference(payment);
  if (keptCents(payment) > 0 && (await findEntry(locked, reference))) {
    await post(locked, {
      reference: `void:${payment.confirmationId}`,
      kind: 'reversal',
      description: `Payment with ${cardName(payment)} did not go through`,
      amountCents: keptCents(payment),
      paymentId: payment.id,
    });
  }
}

async function announce(locked: LockedAccount, payment: PaymentRow, result: Result): Promise<void> {
  const {account} = locked;
  const overruled = payment.status !== 'pending';
  const what = `Your ${formatMoney(payment.amountCents)} ${payment.origin === 'autopay' ? 'AutoPay ' : ''}payment with ${cardName(payment)}`;
  const outcome =
    result.status === 'completed'
      ? `${what} went through${overruled ? ' after all' : ''}. Confirmation ID ${payment.confirmationId}.`
      : `${what} did not go through: ${result.reason.replace(/\.?$/, '.')}${payment.origin === 'autopay' ? ' AutoPay will not try again for this date, so please pay it yourself.' : ''}`;
  await notify(locked, {
    key: `payment:${payment.id}:${result.status}${overruled ? ':overruled' : ''}`,
    type: 'billing',
    title: result.status === 'completed' ? 'Payment received' : 'Payment failed',
    body: `${outcome} Your balance is ${formatBalance(account.balanceCents)}.`,
    link: {screen: 'Receipt', params: {paymentId: payment.id}},
  });
  if (overruled) {
    const message = `This payment was marked ${payment.status}, but the processor reports it ${result.status}. The ledger now follows the processor.`;
    await alertOperator(locked, {
      kind: 'payment_overruled',
      key: `${payment.id}:${result.status}`,
      message,
      accountNumber: account.accountNumber,
      paymentId: payment.id,
      confirmationId: payment.confirmationId,
    });
  }
}

/**
 * The one function that gives a payment its result. `payment` must have been read under
 * the lock. A certain result overrules a presumed one, and a certain success overrules even
 * a decline, since the money has then been taken.
 */
export async function settle(locked: LockedAccount, payment: PaymentRow, result: Result) {
  const {tx, now} = locked;
  const isOpenToDoubt =
    payment.recheckUntil !== null || (payment.status === 'failed' && result.status === 'completed');
  if (payment.status !== 'pending' && !(isOpenToDoubt && result.certain)) {
    return payment;
  }
  const changes: Partial<PaymentRow> = {
    pendingAccountId: null,
    recheckUntil: result.certain ? null : now + RECHECK_PERIOD,
    checkAt: result.certain ? null : now + MINUTE,
  };
  if (result.status !== payment.status) {
    if (result.status === 'completed') {
      Object.assign(changes, await credit(locked, payment));
    } else {
      await withdrawCredit(locked, payment);
      Object.assign(changes, {
        failureCode: result.code,
        failureReason: result.reason,
        failedAt: now,
        billDueDate: duesOf(locked.account).at(-1)?.dueDate ?? null,
        appliedTo: null,
        balanceAfterCents: null,
      });
    }
    Object.assign(changes, {status: result.status, settledAt: now, exportSequence: null});
    await announce(locked, payment, result);
  }
  await tx.updateTable('payments').set(changes).where('id', '=', payment.id).execute();
  return {...payment, ...changes};
}
