import {formatWindow} from '#common/appointments';
import {addDays} from '#common/dates';
import {morningAfterNight, morningOf} from '../../account/notifications/daytime';
import {type Notice, notify} from '../../account/notifications/notify';
import {withAccount} from '../../account/records/lock';
import type {Subscriber} from '../../account/records/subscriber';
import type {Reader} from '../../platform/db/database';
import {sweepDueRows} from '../../platform/sweeps/sweep';
import {dateAt} from '../../platform/time';
import {presentAppointment, upcomingAppointments} from './read';
import type {AppointmentRow} from './tables';

export const dayBeforeAt = (windowStart: number, timeZone: string) =>
  morningOf(addDays(dateAt(windowStart, timeZone), -1), timeZone);

export function appointmentNotice(row: AppointmentRow, timeZone: string): Notice {
  return {
    key: `appointment:${row.id}:${row.windowStart}:${row.status}`,
    type: 'appointment',
    title:
      row.status === 'en_route'
        ? 'Your technician is on the way'
        : 'A technician visit is coming up',
    body: `${row.reason}: ${formatWindow(presentAppointment(row, timeZone))}.`,
    link: {screen: 'Appointments'},
  };
}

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
        await notify(locked, appointmentNotice(row, account.timeZone));
      }
    }),
});

export async function comingAppointmentNotices(db: Reader, caller: Subscriber) {
  const {timeZone} = caller.account;
  return (await upcomingAppointments(db, caller))
    .filter(row => row.status === 'scheduled')
    .map(row => ({
      ...appointmentNotice(row, timeZone),
      at: dayBeforeAt(row.windowStart, timeZone),
    }));
}
