// Brings a card payment in line with the processor, whether a reply, a webhook or the sweep asks.
import pLimit from 'p-limit';
import {HOUR, MINUTE, SECOND} from '#common/dates';
import type {Reader} from '../../platform/db/database';
import {newId, randomCode} from '../../platform/ids';
import {perServer, type Services} from '../../platform/services';
import {backOff, sweepDueRows} from '../../platform/sweeps/sweep';
import {
  type ChargeLabel,
  chargeLabelSchema,
  type ProcessorRecord,
  type ProcessorServices,
} from '../processor/cardProcessor';
import {processorIdFor} from '../processor/hyperswitch';
import {CALLS_AT_ONCE, describeTrouble} from '../processor/hyperswitchCalls';
import {markProcessorDown} from '../processor/state';
import {applyRecord, applyRecordInTurn} from './applyRecord';
import {asConfirmationId, CONFIRMATION_LENGTH} from './begin';
import {type Collector, mayCollect} from './collectors';
import {catchUpWithProcessor} from './readBack';
import {FAILURE_REASONS, isOnSameTerms} from './result';
import type {PaymentRow} from './tables';

const STUCK_LIMIT = 5 * MINUTE;

export async function retrievePayment(services: ProcessorServices, payment: PaymentRow) {
  const {processor, clock} = services;
  const askedAt = clock();
  let record = await processor.retrieve(payment.providerPaymentId);
  if (record.state === 'untried') {
    await processor.cancel(payment.providerPaymentId, 'untried');
    record = await processor.retrieve(payment.providerPaymentId);
  }
  return {record, payment: await applyRecord(services, payment, record, askedAt)};
}

async function labelOf(db: Reader, payment: PaymentRow): Promise<ChargeLabel> {
  const owner = await db
    .selectFrom(['accounts', 'processor_state'])
    .select(['accountNumber', 'installationId'])
    .where('accounts.id', '=', payment.accountId)
    .executeTakeFirstOrThrow();
  return chargeLabelSchema.parse({...payment, ...owner, paymentId: payment.id});
}

/** One call's place stays free, so that reading back and paying by hand never queue behind a crowd. */
export const AUTOMATIC_CALLS = CALLS_AT_ONCE - 1;

const automaticCalls = perServer(() => pLimit(AUTOMATIC_CALLS));

/** Sends the charge. An error or a timeout settles nothing, and leaves the payment pending. */
export async function sendCharge(services: Services, payment: PaymentRow): Promise<PaymentRow> {
  const {processor, db, log, clock} = services;
  const label = await labelOf(db.read, payment);
  const isAutomatic = payment.origin !== 'manual';
  const charge = () => processor.charge({...payment, label});
  try {
    const record = await (isAutomatic ? automaticCalls(services)(charge) : charge()).catch(err => {
      log.warn({err, paymentId: payment.id}, 'a charge had no clear reply');
      return null;
    });
    if (!record) {
      return (await retrievePayment(services, payment)).payment;
    }
    if (record.state === 'unsent') {
      await markProcessorDown(services, record.cause);
    }
    return await (isAutomatic
      ? applyRecordInTurn(services, {...payment, record, askedAt: clock()})
      : applyRecord(services, payment, record, clock()));
  } catch (err) {
    log.warn({err, paymentId: payment.id}, 'a payment stays pending');
    await markProcessorDown(services, describeTrouble(err));
    return payment;
  }
}

/** Changes a payment only if no one has settled it, and says whether it did. */
async function updateUnlessSettled(
  {db}: ProcessorServices,
  payment: PaymentRow,
  changes: Partial<PaymentRow>,
) {
  const result = await db.write(tx =>
    tx
      .updateTable('payments')
      .set(changes)
      .where('id', '=', payment.id)
      .where('status', '=', payment.status)
      .where('checkAt', 'is not', null)
      .executeTakeFirst(),
  );
  return result.numUpdatedRows > 0;
}

async function isStillWanted(services: Services, payment: PaymentRow): Promise<boolean> {
  const {db, clock} = services;
  if (!(await mayCollect(services, 'card'))) {
    return false;
  }
  const account = await db.read
    .selectFrom('accounts')
    .select(['balanceCents', 'autopayId'])
    .where('id', '=', payment.accountId)
    .executeTakeFirstOrThrow();
  return isOnSameTerms(payment, account, clock());
}

async function resendOrCancel(services: Services, payment: PaymentRow, record: ProcessorRecord) {
  const now = services.clock();
  if (record.state === 'unknown' && (await isStillWanted(services, payment))) {
    // Written first, so that no process gives up on a charge that is on its way.
    if (await updateUnlessSettled(services, payment, {lastSentAt: now})) {
      await sendCharge(services, payment);
    }
  } else if (record.state === 'waiting' && payment.stuckSince === null) {
    await updateUnlessSettled(services, payment, {stuckSince: now});
  } else if (record.state === 'waiting' && now >= Number(payment.stuckSince) + STUCK_LIMIT) {
    await services.processor.cancel(payment.providerPaymentId, 'abandoned');
    await retrievePayment(services, payment);
  }
}

/** Rechecks end only on an answer, so an outage cannot run the week out. */
function nextCheck(payment: PaymentRow, now: number, wasAnswered: boolean): number | null {
  if (payment.status === 'pending') {
    return backOff(now, payment.createdAt, 2 * SECOND, MINUTE);
  }
  return payment.recheckUntil && (now < payment.recheckUntil || !wasAnswered)
    ? backOff(now, payment.settledAt ?? now, MINUTE, 6 * HOUR)
    : null;
}

async function followCharge(services: Services, due: PaymentRow): Promise<void> {
  let payment: PaymentRow = due;
  let wasAnswered = false;
  try {
    const retrieved = await retrievePayment(services, due);
    payment = retrieved.payment;
    wasAnswered = true;
    await resendOrCancel(services, payment, retrieved.record);
  } catch (err) {
    // Someone may be watching this payment, so it is not left to wait out its lease.
    services.log.warn({err, paymentId: due.id}, 'a payment could not be checked');
  }
  const checkAt = nextCheck(payment, services.clock(), wasAnswered);
  await updateUnlessSettled(services, payment, {checkAt});
}

export const cardCollector: Collector = {
  catchUp: catchUpWithProcessor,
  unavailableReason: FAILURE_REASONS.processor_unavailable,
  identify: (account, idempotencyKey) => ({
    id: newId(),
    confirmationId: asConfirmationId(randomCode(CONFIRMATION_LENGTH)),
    providerPaymentId: processorIdFor(`${account.id} ${idempotencyKey}`),
  }),
};

export const unsettledPayments = sweepDueRows({
  table: 'payments',
  dueAt: 'checkAt',
  concurrency: 16,
  work: followCharge,
});
