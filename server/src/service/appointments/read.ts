import type {Appointment} from '#common/appointments';
import type {Subscriber} from '../../account/records/subscriber';
import type {Reader} from '../../platform/db/database';
import {serviceTime} from '../../platform/time';
import type {AppointmentRow} from './tables';

export function presentAppointment(
  {id, accountId, reason, status, windowStart, windowEnd}: AppointmentRow,
  timeZone: string,
): Appointment {
  return {
    id,
    accountId,
    reason,
    status,
    windowStart: serviceTime(windowStart, timeZone),
    windowEnd: serviceTime(windowEnd, timeZone),
  };
}

export const upcomingAppointments = (db: Reader, {account, now}: Subscriber) =>
  db
    .selectFrom('appointments')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('shownUntil', '>', now)
    .orderBy('windowStart')
    .limit(50)
    .execute();
