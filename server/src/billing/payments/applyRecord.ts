import {type LockedAccount, withAccount} from '../../account/records/lock';
import {found} from '../../platform/http/problem';
import type {WorkWithEvents} from '../../platform/services';
import type {ProcessorRecord, ProcessorServices} from '../processor/cardProcessor';
import {alertRefusal} from '../processor/state';
import {alertAboutPayment, type Settlement} from './announce';
import {inSets, type WithLock} from './inSets';
import {findPaymentsBy} from './read';
import {adoptOriginal, originalFacts} from './recover';
import {resultOf} from './result';
import {settleAll} from './settle';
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

interface Answer {
  id: string;
  accountId: string;
  record: ProcessorRecord;
  askedAt: number;
}

async function applyRecords(work: WorkWithEvents, answers: WithLock<Answer>[]) {
  const ids = answers.map(answer => answer.id);
  // Read again under the lock, since another process may just have sent or settled one.
  const payments = new Map<string, PaymentRow>(
    (await findPaymentsBy(work.tx, 'id', ids)).map(row => [row.id, row]),
  );
  const settlements: Settlement[] = [];
  for (const {id, locked, record, askedAt} of answers) {
    const payment = await adoptOriginal(locked, found(payments.get(id), 'payment'), record);
    const result = resultOf(payment, record, askedAt);
    payments.set(id, payment);
    if (result) {
      settlements.push({locked, payment, result});
      await (payment.status === 'pending' && alertIfOperatorMustAct(locked, payment, record));
    }
  }
  (await settleAll(work, settlements)).forEach(payment => payments.set(payment.id, payment));
  return ids.map(id => payments.get(id)!);
}

/** As `applyRecord`, for the many replies that a morning's automatic charges get. */
export const applyRecordInTurn = inSets(applyRecords);

/** Settles a payment if the processor's record, asked for at `askedAt`, gives it a result. */
export async function applyRecord(
  services: ProcessorServices,
  payment: PaymentRow,
  record: ProcessorRecord,
  askedAt: number,
): Promise<PaymentRow> {
  if (!originalFacts(payment, record) && !resultOf(payment, record, askedAt)) {
    return payment;
  }
  const {id, accountId} = payment;
  const [applied] = await withAccount(services, accountId, locked =>
    applyRecords(locked, [{id, accountId, record, askedAt, locked}]),
  );
  return applied!;
}
