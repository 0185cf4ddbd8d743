import {formatWindow} from '#common/appointments';
import {HOUR} from '#common/dates';
import type {Notice} from '../../account/notifications/notify';
import type {AccountAt} from '../../account/records/lock';
import {newId} from '../../platform/ids';
import {dateAt, serviceTime} from '../../platform/time';
import {LATE_SHOWN} from './read';
import type {AppointmentRow} from './tables';

/** After this, and the end of its day, "on the way" is an old record and not news. */
const LATE_START = 4 * HOUR;

function noticeOf(row: AppointmentRow, timeZone: string, title: string): Notice {
  const window = formatWindow({
    windowStart: serviceTime(row.windowStart, timeZone),
    windowEnd: serviceTime(row.windowEnd, timeZone),
  });
  return {
    key: `appointment:${row.id}:${row.windowStart}:${row.status}`,
    type: 'appointment',
    title,
    body: `${row.reason}: ${window}.`,
    link: {screen: 'Appointments'},
  };
}

export const reminderOf = (row: AppointmentRow, timeZone: string) =>
  noticeOf(row, timeZone, 'A technician visit is coming up');

function titleOfChange(before: AppointmentRow, row: AppointmentRow, now: number): string | false {
  if (row.status === 'cancelled') {
    return (before.shownUntil ?? 0) > now - LATE_SHOWN && 'Your technician visit is cancelled';
  }
  if (row.status === 'completed' || row.windowEnd <= now) {
    return false;
  }
  if (before.status === 'cancelled') {
    return 'Your technician visit is booked again';
  }
  const hasMoved = row.windowStart !== before.windowStart || row.windowEnd !== before.windowEnd;
  return hasMoved && 'Your technician visit has moved';
}

/** What the subscriber must hear, even with the app closed, now that the visit stands as `row`. */
export function newsOfVisit(
  before: AppointmentRow | undefined,
  row: AppointmentRow,
  {account: {timeZone}, now, today}: AccountAt,
): Notice | undefined {
  const emailed = (title: string) => ({
    ...noticeOf(row, timeZone, title),
    isEmailed: true,
    isUrgent: true,
  });
  if (row.status === 'en_route' && before?.status !== 'en_route') {
    const isFresh = now < row.windowEnd + LATE_START || dateAt(row.windowEnd, timeZone) === today;
    return isFresh ? emailed('Your technician is on the way') : undefined;
  }
  const title = before && titleOfChange(before, row, now);
  // A visit can move back to an earlier window, so each change has a key of its own.
  return title ? {...emailed(title), key: `appointment:${row.id}:${newId()}`} : undefined;
}
