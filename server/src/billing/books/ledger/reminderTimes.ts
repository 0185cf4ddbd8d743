import {addDays, type CalendarDate} from '#common/dates';
import {morningOf} from '../../../account/notifications/daytime';

export const DAYS_BEFORE_DUE = [3, 0];

/** The morning of the first reminder day that is not before `from`. */
export function firstReminderAt(
  dueDate: CalendarDate | null,
  from: CalendarDate,
  timeZone: string,
): number | null {
  const day =
    dueDate && DAYS_BEFORE_DUE.map(days => addDays(dueDate, -days)).find(date => date >= from);
  return day ? morningOf(day, timeZone) : null;
}
