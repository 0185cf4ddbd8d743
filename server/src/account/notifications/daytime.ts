import {addDays, type CalendarDate} from '#common/dates';
import {dateAt, hourAt, instantOf} from '../../platform/time';

const MORNING_HOUR = 9;
const NIGHT_HOUR = 21;

export const morningOf = (date: CalendarDate, timeZone: string) =>
  instantOf(date, MORNING_HOUR, timeZone);

/** The next morning if it is night at the service address, so a late reminder can wait for it. */
export function morningAfterNight(now: number, timeZone: string): number | null {
  const hour = hourAt(now, timeZone);
  if (hour >= MORNING_HOUR && hour < NIGHT_HOUR) {
    return null;
  }
  return morningOf(addDays(dateAt(now, timeZone), hour < MORNING_HOUR ? 0 : 1), timeZone);
}
