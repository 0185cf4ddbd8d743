import {type LockedAccount, withAccount} from '../../account/records/lock';
import type {ProcessorRecord, ProcessorServices} from '../processor/cardProcessor';
import {alertRefusal} from '../processor/state';
import {alertAboutPayment} from './announce';
import {readPayment} from './read';
import {adoptOriginal, originalFacts} from './recover';
import {resultOf} from './result';
import {settle} from './settle';
import type {PaymentRow} from './tables';

async function alertIfOperatorMustAct(
  locked: LockedAccount,
  payment: PaymentRow,
  record: ProcessorRecord,
) {
  if (record.state === 'refused') {
    await alertRefusal(locked, record.cause);
  } else if (record.state === 'timed_out') {
    await alertAboutPayment(locked, payment, {
      kind: 'payment_unconfirmed',
      message: `The processor's connector timed out on ${payment.providerPaymentId}. Look for the charge at the connector, and resolve the payment as completed if it is there.`,
    });
  }
}

/** Settles a payment if the processor's record, asked for at `askedAt`, gives it a result. */
export async function applyRecord(
  services: ProcessorServices,
  payment: PaymentRow,
  record: ProcessorRecord,
  askedAt: number,
) {
  const original = originalFacts(payment, record);
  if (!original && !resultOf(payment, record, askedAt)) {
    return payment;
  }
  return withAccount(services, payment.accountId, async locked => {
    // Judged again under the lock, since another process may just have sent or settled it.
    const current = await adoptOriginal(locked, await readPayment(locked.tx, payment.id), record);
    const result = resultOf(current, record, askedAt);
    if (result && current.status === 'pending') {
      await alertIfOperatorMustAct(locked, current, record);
    }
    return result ? settle(locked, current, result) : current;
  });
}
