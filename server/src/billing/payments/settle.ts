import {methodName} from '#common/cards';
import {type CalendarDate, DAY, MINUTE} from '#common/dates';
import {describePayment, type FailureCode} from '#common/payments';
import {statementMonth} from '#common/statements';
import {duesOf} from '../../account/records/dues';
import type {LockedAccount} from '../../account/records/lock';
import type {AccountRow} from '../../account/records/tables';
import {compareText} from '../../platform/collections';
import {dateAt} from '../../platform/time';
import type {Books} from '../books/ledger/books';
import {changeBooks, findEntry, post} from '../books/ledger/post';
import {findMethod, retireMethod} from '../methods/wallet';
import {announceResult} from './announce';
import type {Result} from './result';
import type {PaymentRow} from './tables';

const RECHECK_PERIOD = 7 * DAY;

const entryReference = (payment: PaymentRow) => `payment:${payment.confirmationId}`;
const keptCents = (payment: PaymentRow) => payment.amountCents - payment.reversedCents;

function duesCoveredBy(account: AccountRow, amountCents: number) {
  let left = amountCents;
  const covered = duesOf(account).filter(due => {
    const reached = left > 0;
    left -= due.cents;
    return reached;
  });
  return {covered, left};
}

/** Names what a payment covers, such as `November and December statements`. */
function describeCoverage(books: Books, amountCents: number) {
  const {covered, left} = duesCoveredBy(books.account, amountCents);
  const ids = covered.flatMap(due => due.statementId ?? []);
  const statements = [...new Set(ids)]
    .flatMap(id => books.statements.get(id) ?? [])
    .sort((a, b) => compareText(a.periodStart, b.periodStart));
  const months = new Intl.ListFormat('en-US').format(statements.map(each => statementMonth(each)));
  return [
    statements.length > 0 && `${months} statement${statements.length > 1 ? 's' : ''}`,
    covered.length > ids.length && 'Other charges',
    left > 0 && 'Account credit',
  ]
    .filter(Boolean)
    .join('; ');
}

async function credit(locked: LockedAccount, payment: PaymentRow, date: CalendarDate) {
  const {tx, account} = locked;
  const reference = entryReference(payment);
  const {appliedTo, entry} = await changeBooks(locked, books => ({
    appliedTo: describeCoverage(books, keptCents(payment)),
    entry: books.post({
      // An earlier credit, set by the operator, may have been withdrawn.
      reference: books.find(reference) ? `${reference}:again` : reference,
      kind: 'payment',
      description: describePayment(payment.origin, payment),
      amountCents: -keptCents(payment),
      date,
      paymentId: payment.id,
    }),
  }));
  // Home forgets the failures whose bills are now paid, even if one is later reopened.
  await tx
    .updateTable('payments')
    .set({failedAt: null})
    .where('accountId', '=', account.id)
    .where('failedAt', '>', 0)
    .where('billDueDate', '<', duesOf(account)[0]?.dueDate ?? '9999')
    .execute();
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
      description: `Payment with ${methodName(payment)} did not go through`,
      amountCents: keptCents(payment),
      paymentId: payment.id,
    });
  }
}

/** Such a charge is made again later, so the subscriber hears nothing of it. */
export const isPostponed = (payment: Pick<PaymentRow, 'origin' | 'failureCode'>) =>
  payment.origin !== 'manual' && payment.failureCode === 'processor_unavailable';

async function markFailed(
  locked: LockedAccount,
  payment: PaymentRow,
  failureCode: FailureCode,
  failureReason: string,
) {
  const {tx, account, now} = locked;
  await withdrawCredit(locked, payment);
  const card = failureCode === 'card_gone' && (await findMethod(tx, account.id, payment.methodId));
  if (card) {
    await retireMethod(locked, card, 'is no longer on file');
  }
  const isUntold = payment.status === 'pending' && isPostponed({...payment, failureCode});
  return {
    failureCode,
    failureReason,
    failedAt: isUntold ? null : now,
    billDueDate: duesCoveredBy(account, payment.amountCents).covered.at(-1)?.dueDate ?? null,
    appliedTo: null,
    balanceAfterCents: null,
  };
}

/**
 * The one function that gives a payment its result. `payment` must have been read under
 * the lock. A certain result overrules a presumed one, and a certain success overrules even
 * a decline, since the money has then been taken.
 */
export async function settle(
  locked: LockedAccount,
  payment: PaymentRow,
  result: Result,
  {isRecovered = false} = {},
): Promise<PaymentRow> {
  const {tx, account, now, today} = locked;
  const canBeOverruled =
    payment.recheckUntil !== null || (payment.status === 'failed' && result.status === 'completed');
  if (payment.status !== 'pending' && !(canBeOverruled && result.certain)) {
    return payment;
  }
  const update = tx.updateTable('payments').where('id', '=', payment.id);
  const outcome = {
    status: result.status,
    pendingAccountId: null,
    recheckUntil: result.certain ? null : now + RECHECK_PERIOD,
    checkAt: result.certain ? null : now + MINUTE,
  };
  // Written before the ledger changes, so that nothing counts it as both pending and paid.
  await update.set(outcome).execute();
  if (result.status === payment.status) {
    return {...payment, ...outcome};
  }
  const effects =
    result.status === 'completed'
      ? await credit(
          locked,
          payment,
          isRecovered ? dateAt(payment.createdAt, account.timeZone) : today,
        )
      : await markFailed(locked, payment, result.code, result.reason);
  const changes = {...effects, settledAt: now, exportSequence: null};
  await update.set(changes).execute();
  if (!isRecovered && (result.status === 'completed' || effects.failedAt)) {
    await announceResult(locked, payment, result);
  }
  return {...payment, ...outcome, ...changes};
}
