// Brings a payment in line with the processor, whether a reply, a webhook or the sweep asks.
import {HOUR, MINUTE, SECOND} from '../../../common/dates';
import type {FailureCode} from '../../../common/payments';
import {withAccount} from '../accounts/lock';
import type {ProcessorRecord} from '../processor/cardProcessor';
import type {Services} from '../services';
import {backOff, sweepDueRows} from '../sweeps/sweep';
import {readPayment} from './read';
import {type Result, settle} from './settle';
import type {PaymentRow} from './tables';

const RESEND_PERIOD = 15 * MINUTE;
/** How long after the last try a request might still be on its way to the processor. */
const LAST_TRY_WAIT = 5 * MINUTE;
const STUCK_LIMIT = 5 * MINUTE;

/** No money was taken. That is only presumed, unless it must overrule an operator's "completed". */
const notCharged = (payment: PaymentRow, code: FailureCode, reason: string): Result => ({
  status: 'failed',
  code,
  reason,
  certain: payment.status === 'completed',
});

function resultOf(payment: PaymentRow, record: ProcessorRecord, askedAt: number): Result | null {
  switch (record.state) {
    case 'succeeded':
      return record.amountCents === payment.amountCents
        ? {status: 'completed', certain: true}
        : null;
    case 'declined':
      return {status: 'failed', code: 'declined', reason: record.reason, certain: true};
    case 'cancelled':
      return notCharged(
        payment,
        'declined',
        'Your bank asked for a check that could not be completed. Try another card.',
      );
    case 'unknown':
      return askedAt >= payment.createdAt + RESEND_PERIOD &&
        askedAt >= payment.lastSentAt + LAST_TRY_WAIT
        ? notCharged(
            payment,
            'processor_unavailable',
            'The payment did not reach the card processor.',
          )
        : null;
    default:
      return null;
  }
}

async function apply(
  services: Services,
  payment: PaymentRow,
  record: ProcessorRecord,
  askedAt: number,
) {
  if (!resultOf(payment, record, askedAt)) {
    return payment;
  }
  return withAccount(services, payment.accountId, async locked => {
    // Judged again under the lock, since another process may just have sent or settled it.
    const current = await readPayment(locked.tx, payment.id);
    const result = resultOf(current, record, askedAt);
    return result ? settle(locked, current, result) : current;
  });
}

export async function retrievePayment(services: Services, payment: PaymentRow) {
  const askedAt = services.clock();
  const record = await services.processor.retrieve(payment.providerPaymentId);
  return {record, payment: await apply(services, payment, record, askedAt)};
}

/** Sends the charge. An error or a timeout settles nothing, and leaves the payment pending. */
export async function sendPayment(services: Services, payment: PaymentRow): Promise<PaymentRow> {
  const {processor, log, clock} = services;
  try {
    const record = await processor.charge(payment).catch(err => {
      log.warn({err, paymentId: payment.id}, 'a charge had no clear reply');
      return null;
    });
    return record
      ? await apply(services, payment, record, clock())
      : (await retrievePayment(services, payment)).payment;
  } catch (err) {
    log.warn({err, paymentId: payment.id}, 'a payment stays pending');
    return payment;
  }
}

/** Changes a payment only if no one has settled it, and says whether it did. */
async function updateUnlessSettled(
  {db}: Services,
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

async function pressOn(services: Services, payment: PaymentRow, record: ProcessorRecord) {
  const now = services.clock();
  const maySend = payment.status === 'pending' && now < payment.createdAt + RESEND_PERIOD;
  if (record.state === 'unknown' && maySend) {
    // Written first, so that no process gives up on a charge that is on its way.
    if (await updateUnlessSettled(services, payment, {lastSentAt: now})) {
      await sendPayment(services, payment);
    }
  } else if (record.state === 'waiting' && payment.stuckSince === null) {
    await updateUnlessSettled(services, payment, {stuckSince: now});
  } else if (record.state === 'waiting' && now >= Number(payment.stuckSince) + STUCK_LIMIT) {
    await services.processor.cancel(payment.providerPaymentId);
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

export const unsettledPayments = sweepDueRows({
  table: 'payments',
  dueAt: 'checkAt',
  concurrency: 16,
  async work(services, due) {
    let payment: PaymentRow = due;
    let wasAnswered = false;
    try {
      const retrieved = await retrievePayment(services, due);
      payment = retrieved.payment;
      wasAnswered = true;
      await pressOn(services, payment, retrieved.record);
    } catch (err) {
      // Someone may be watching this payment, so it is not left to wait out its lease.
      services.log.warn({err, paymentId: due.id}, 'a payment could not be checked');
    }
    const checkAt = nextCheck(payment, services.clock(), wasAnswered);
    await updateUnlessSettled(services, payment, {checkAt});
  },
});
