import type {Appointment} from '#common/appointments';
import {DAY} from '#common/dates';
import type {AccountAt} from '../../account/records/lock';
import type {Subscriber} from '../../account/records/subscriber';
import type {Reader} from '../../platform/db/database';
import {serviceTime} from '../../platform/time';
import type {AppointmentRow} from './tables';

/** A visit that is never completed or cancelled shows as late for this long. */
export const LATE_SHOWN = 7 * DAY;

export function presentAppointment(
  {id, accountId, reason, status, windowStart, windowEnd, shownUntil}: AppointmentRow,
  {account: {timeZone}, now}: AccountAt,
): Appointment {
  return {
    id,
    accountId,
    reason,
    status,
    late: shownUntil !== null && windowEnd < now,
    windowStart: serviceTime(windowStart, timeZone),
    windowEnd: serviceTime(windowEnd, timeZone),
  };
}

export const upcomingAppointments = (db: Reader, {account, now}: Subscriber) =>
  db
    .selectFrom('appointments')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('shownUntil', '>', now - LATE_SHOWN)
    .orderBy('windowStart')
    .limit(50)
    .execute();
