import {cardExpiry, isExpired, methodName} from '#common/cards';
import {addDays, DAY, formatDateTime, formatDay} from '#common/dates';
import {
  MAX_DAYS_AHEAD,
  MAX_WAITING,
  type ScheduleRequest,
  schedulingWording,
  WAITING_LIMIT_MESSAGE,
} from '#common/scheduledPayments';
import {morningOf} from '../../../account/notifications/daytime';
import {notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import {requireActive} from '../../../account/records/subscriber';
import {Problem} from '../../../platform/http/problem';
import {newId} from '../../../platform/ids';
import {serviceTime} from '../../../platform/time';
import type {MethodRow} from '../../methods/tables';
import {requireSavedMethod, requireUsable} from '../../methods/wallet';
import {recordChange} from '../../processor/notes/changes';
import {ENDINGS_NOTED} from '../../processor/notes/kind';
import {GRACE_DAYS} from '../collecting/collect';
import {scheduledName, scheduledOf} from './read';
import type {ScheduledRow} from './tables';

/** From the day that a payment is scheduled through the last day that it could run. */
const LONGEST_LIFE = (MAX_DAYS_AHEAD + GRACE_DAYS + 1) * DAY;
/** The notes must have room for each cancellation that still matters, with those of earlier payments. */
const MOST_LATELY = ENDINGS_NOTED - MAX_WAITING;

function requireSameRequest(earlier: ScheduledRow, request: ScheduleRequest): ScheduledRow {
  if (
    earlier.amountCents !== request.amountCents ||
    earlier.methodId !== request.methodId ||
    earlier.dueDate !== request.date
  ) {
    throw new Problem(
      409,
      'idempotency_key_reused',
      'That payment was scheduled with another amount, method or date. Nothing more was scheduled.',
    );
  }
  return earlier;
}

async function requireRoom({tx, account, now}: LockedAccount): Promise<void> {
  const recent = await scheduledOf(tx, account.id)
    .where(eb => eb('createdAt', '>', now - LONGEST_LIFE).or('runAt', '>', 0))
    .execute();
  if (recent.filter(row => row.runAt).length >= MAX_WAITING) {
    throw new Problem(409, 'scheduled_limit', WAITING_LIMIT_MESSAGE);
  }
  if (recent.length >= MOST_LATELY) {
    throw new Problem(
      409,
      'scheduled_too_often',
      `You have scheduled ${MOST_LATELY} payments lately, which is the most that we allow. You can still pay today.`,
    );
  }
}

export type ScheduledFacts = Pick<
  ScheduledRow,
  'id' | 'createdAt' | 'idempotencyKey' | 'amountCents' | 'dueDate'
>;

export async function storeScheduled(
  locked: LockedAccount,
  method: MethodRow,
  {id, createdAt, idempotencyKey, amountCents, dueDate}: ScheduledFacts,
): Promise<ScheduledRow> {
  const {tx, account} = locked;
  const row: ScheduledRow = {
    id,
    accountId: account.id,
    idempotencyKey,
    amountCents,
    dueDate,
    methodId: method.id,
    brand: method.brand,
    last4: method.last4,
    wording: schedulingWording(method, amountCents, dueDate),
    createdAt,
    endedAs: null,
    waitingFor: null,
    paymentId: null,
    runAt: morningOf(dueDate, account.timeZone),
  };
  await tx.insertInto('scheduled_payments').values(row).execute();
  await recordChange(locked, 'scheduled', id);
  return row;
}

/** A known key is answered before any other check, so a retry always learns its result. */
export async function schedulePayment(
  locked: LockedAccount,
  request: ScheduleRequest,
): Promise<ScheduledRow> {
  const {tx, account, now, today} = locked;
  const {date} = request;
  const earlier = await scheduledOf(tx, account.id)
    .where('idempotencyKey', '=', request.idempotencyKey)
    .executeTakeFirst();
  if (earlier) {
    return requireSameRequest(earlier, request);
  }
  requireActive(locked);
  const lastDay = addDays(today, MAX_DAYS_AHEAD);
  if (date < today || date > lastDay) {
    const message = `Choose a day from ${formatDay(today)} to ${formatDay(lastDay)}.`;
    throw new Problem(422, 'date_out_of_range', message);
  }
  const method = requireUsable(await requireSavedMethod(locked, request.methodId), locked);
  if (isExpired(method, date)) {
    const message = `${methodName(method)} is only good through ${cardExpiry(method)}. Choose another card.`;
    throw new Problem(422, 'card_expired', message);
  }
  await requireRoom(locked);
  const row = await storeScheduled(locked, method, {
    ...request,
    id: newId(),
    createdAt: now,
    dueDate: date,
  });
  await notify(locked, {
    key: `scheduled:${row.id}`,
    type: 'billing',
    title: 'Payment scheduled',
    body: `You scheduled a ${scheduledName(row)}. On ${formatDateTime(serviceTime(now, account.timeZone))} you agreed: "${row.wording}"`,
    link: {screen: 'Billing'},
  });
  return row;
}
