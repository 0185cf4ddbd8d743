import {sql} from 'kysely';
import {methodName} from '#common/cards';
import {type CalendarDate, formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import {
  inRunningOrder,
  type ScheduledPayment,
  type WaitingPayment,
} from '#common/scheduledPayments';
import type {HomeSection} from '../../../account/records/declarations';
import type {AccountRow} from '../../../account/records/tables';
import type {Reader} from '../../../platform/db/database';
import {serviceTime} from '../../../platform/time';
import type {ScheduledRow} from './tables';

export const scheduledOf = (db: Reader, ...accountIds: string[]) =>
  db.selectFrom('scheduled_payments').selectAll().where('accountId', 'in', accountIds);

/** Those that can still be cancelled, in the order that they will run. */
export const waitingPayments = (db: Reader, ...accountIds: string[]) =>
  scheduledOf(db, ...accountIds)
    .where('runAt', '>', 0)
    .where('paymentId', 'is', null)
    .orderBy('dueDate')
    .orderBy('id')
    .execute();

/** `$50.00 payment for Mar 12 with Visa •••• 4242`. */
export const scheduledName = (row: ScheduledRow) =>
  `${formatMoney(row.amountCents)} payment for ${formatDay(row.dueDate)} with ${methodName(row)}`;

const presentWaiting = (row: ScheduledRow): WaitingPayment => ({
  id: row.id,
  amountCents: row.amountCents,
  date: row.dueDate,
  methodId: row.methodId,
  card: {brand: row.brand, last4: row.last4},
  isDelayed: row.waitingFor !== null,
});

export const presentScheduled = (row: ScheduledRow, {timeZone}: AccountRow): ScheduledPayment => ({
  ...presentWaiting(row),
  status: row.endedAs ?? (row.paymentId ? 'started' : 'waiting'),
  paymentId: row.paymentId,
  idempotencyKey: row.idempotencyKey,
  authorization: {wording: row.wording, givenAt: serviceTime(row.createdAt, timeZone)},
});

export const scheduledSection: HomeSection<WaitingPayment[]> = {
  column: sql`(select json_arrayagg(json_object('id', s.id, 'amountCents', s.amountCents,
      'dueDate', s.dueDate, 'methodId', s.methodId, 'brand', s.brand, 'last4', s.last4,
      'waitingFor', s.waitingFor))
    from scheduled_payments s
    where s.accountId = accounts.id and s.runAt > 0 and s.paymentId is null)`,
  present: json =>
    (JSON.parse(json ?? '[]') as ScheduledRow[]).map(presentWaiting).sort(inRunningOrder),
};

/** What a due-date reminder adds. */
export async function scheduledNote(db: Reader, account: AccountRow, dueDate: CalendarDate) {
  return (await waitingPayments(db, account.id))
    .map(
      row =>
        `You have scheduled a ${scheduledName(row)}${row.dueDate > dueDate ? ', which is after the due date' : ''}.`,
    )
    .join(' ');
}
