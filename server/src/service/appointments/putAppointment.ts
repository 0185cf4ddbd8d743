import {z} from 'zod';
import {appointmentSchema} from '#common/appointments';
import {instantField, line} from '#common/fields';
import {notify} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import {invalidField} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import {newsOfVisit} from './notices';
import {presentAppointment} from './read';
import {dayBeforeAt} from './reminders';
import type {AppointmentRow} from './tables';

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
    .selectAll()
    .where('accountId', '=', account.id)
    .where('reference', '=', reference)
    .executeTakeFirst();
  const isOpen = input.status === 'scheduled' || input.status === 'en_route';
  const shownUntil = isOpen ? windowEnd : null;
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
  const news = newsOfVisit(before, row, locked);
  if (news) {
    await notify(locked, news);
  }
  return presentAppointment(row, locked);
}
