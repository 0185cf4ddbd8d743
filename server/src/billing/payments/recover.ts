// Rebuilds payments that a restored backup lacks, from the labels on their charges.
import type {LockedAccount} from '../../account/records/lock';
import {alertOperator} from '../../platform/alerts';
import {dateAt} from '../../platform/time';
import {noteRestore} from '../books/ledger/nightlyLoad';
import type {ChargeLabel, ProcessorRecord, StoredCharge} from '../processor/cardProcessor';
import {newPaymentRow} from './begin';
import {absorbEchoes} from './outside/outsidePayments';
import {findPaymentBy} from './read';
import {failedAs, resultOf} from './result';
import {settle} from './settle';
import type {PaymentRow} from './tables';

/** A key that is sent again after a restore meets the charge that it first made. These are its facts. */
export function originalFacts(payment: PaymentRow, {charge}: ProcessorRecord) {
  return charge?.label &&
    charge.label.confirmationId !== payment.confirmationId &&
    payment.status !== 'completed'
    ? {
        confirmationId: charge.label.confirmationId,
        brand: charge.label.brand,
        last4: charge.label.last4,
        amountCents: charge.amountCents,
      }
    : null;
}

export async function adoptOriginal(
  locked: LockedAccount,
  payment: PaymentRow,
  record: ProcessorRecord,
): Promise<PaymentRow> {
  const original = originalFacts(payment, record);
  if (original) {
    await locked.tx.updateTable('payments').set(original).where('id', '=', payment.id).execute();
  }
  return {...payment, ...original};
}

/** The subscriber heard of this payment when it was made, and is not told twice. */
export async function recoverPayment(
  locked: LockedAccount,
  record: ProcessorRecord,
  charge: StoredCharge,
  label: ChargeLabel,
): Promise<PaymentRow> {
  const {tx, account, now} = locked;
  const raced = await findPaymentBy(tx, 'providerPaymentId', charge.providerPaymentId);
  if (raced) {
    return raced;
  }
  const payment = newPaymentRow({
    id: label.paymentId,
    accountId: account.id,
    idempotencyKey: label.idempotencyKey,
    confirmationId: label.confirmationId,
    origin: label.origin,
    methodId: label.methodId,
    methodType: 'card',
    brand: label.brand,
    last4: label.last4,
    providerPaymentId: charge.providerPaymentId,
    amountCents: charge.amountCents,
    customerId: charge.customerId,
    providerCardId: charge.providerCardId,
    createdAt: charge.createdAt,
    balanceBeforeCents: null,
  });
  // Only one payment can be pending. A second is left in doubt, and so is still followed.
  const result =
    resultOf(payment, record, now) ??
    ((await findPaymentBy(tx, 'pendingAccountId', account.id)) && failedAs('unconfirmed', false));
  await tx
    .insertInto('payments')
    .values({...payment, pendingAccountId: result ? null : account.id})
    .execute();
  await noteRestore(locked);
  await alertOperator(locked, {
    kind: 'payments_recovered',
    key: dateAt(now, 'UTC'),
    message:
      'The processor has payments that this database lacked, as after a restore. They are back in the ledger. Load every file since the backup again.',
  });
  if (result?.status === 'completed') {
    await absorbEchoes(locked, payment);
  }
  return result ? settle(locked, payment, result, {isRecovered: true}) : payment;
}
