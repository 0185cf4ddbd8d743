import {addDays} from '#common/dates';
import {morningAfterNight, morningOf} from '../../account/notifications/daytime';
import {notify} from '../../account/notifications/notify';
import {withAccount} from '../../account/records/lock';
import type {Subscriber} from '../../account/records/subscriber';
import type {Reader} from '../../platform/db/database';
import {sweepDueRows} from '../../platform/sweeps/sweep';
import {dateAt} from '../../platform/time';
import {reminderOf} from './notices';
import {upcomingAppointments} from './read';

export const dayBeforeAt = (windowStart: number, timeZone: string) =>
  morningOf(addDays(dateAt(windowStart, timeZone), -1), timeZone);

export const appointmentReminders = sweepDueRows({
  table: 'appointments',
  dueAt: 'remindAt',
  work: (services, due) =>
    withAccount(services, due.accountId, async locked => {
      const {tx, account, now} = locked;
      const row = await tx
        .selectFrom('appointments')
        .selectAll()
        .where('id', '=', due.id)
        .executeTakeFirstOrThrow();
      // A visit that has just been moved has its own turn.
      if (row.windowStart !== due.windowStart) {
        return;
      }
      const isAhead = row.status === 'scheduled' && now < row.windowStart;
      const remindAt = isAhead ? morningAfterNight(now, account.timeZone) : null;
      await tx.updateTable('appointments').set({remindAt}).where('id', '=', row.id).execute();
      if (isAhead && !remindAt) {
        await notify(locked, reminderOf(row, account.timeZone));
      }
    }),
});

export async function comingAppointmentNotices(db: Reader, caller: Subscriber) {
  const {timeZone} = caller.account;
  return (await upcomingAppointments(db, caller))
    .filter(row => row.status === 'scheduled')
    .map(row => ({
      ...reminderOf(row, timeZone),
      at: dayBeforeAt(row.windowStart, timeZone),
    }));
}
