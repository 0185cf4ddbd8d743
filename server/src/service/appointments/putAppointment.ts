import {z} from 'zod';
import {appointmentSchema} from '#common/appointments';
import {HOUR} from '#common/dates';
import {instantField, line} from '#common/fields';
import {notify} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import {invalidField} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import {presentAppointment} from './read';
import {appointmentNotice, dayBeforeAt} from './reminders';
import type {AppointmentRow} from './tables';

/** A technician who is running late is still coming. */
const LATE_GRACE = 4 * HOUR;

export const appointmentInputSchema = z.object({
  windowStart: instantField,
  windowEnd: instantField,
  reason: line(200),
  status: appointmentSchema.shape.status,
});

export async function putAppointment(
  locked: LockedAccount,
  reference: string,
  input: z.infer<typeof appointmentInputSchema>,
) {
  const {tx, account, now} = locked;
  const windowStart = Date.parse(input.windowStart);
  const windowEnd = Date.parse(input.windowEnd);
  if (windowEnd <= windowStart) {
    throw invalidField('windowEnd', 'The window must end after it starts.');
  }
  const before = await tx
    .selectFrom('appointments')
    .select('id')
    .where('accountId', '=', account.id)
    .where('reference', '=', reference)
    .executeTakeFirst();
  const shownUntil = {
    scheduled: windowEnd,
    en_route: windowEnd + LATE_GRACE,
    completed: null,
    cancelled: null,
  }[input.status];
  const remindAt =
    input.status === 'scheduled' && windowStart > now
      ? dayBeforeAt(windowStart, account.timeZone)
      : null;
  const row: AppointmentRow = {
    ...input,
    id: before?.id ?? newId(),
    accountId: account.id,
    reference,
    windowStart,
    windowEnd,
    shownUntil,
    remindAt,
  };
  await (before
    ? tx.updateTable('appointments').set(row).where('id', '=', row.id).execute()
    : tx.insertInto('appointments').values(row).execute());
  if (row.status === 'en_route' && Number(shownUntil) > now) {
    await notify(locked, appointmentNotice(row, account.timeZone));
  }
  return presentAppointment(row, account.timeZone);
}
