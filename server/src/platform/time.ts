import {TZDate, tzOffset} from '@date-fns/tz';
import {type CalendarDate, dateOfDay, DAY, MINUTE, type ServiceTime} from '#common/dates';
import {remembering} from '#common/remembering';

/** Milliseconds since the epoch. The server's only source of time. */
export type Clock = () => number;

// Offsets change only on a quarter hour, and looking one up is slow enough to show on Home.
const QUARTER_HOUR = 15 * MINUTE;
const offsetsIn = remembering((timeZone: string) =>
  remembering((quarter: number) => tzOffset(timeZone, new Date(quarter * QUARTER_HOUR))),
);

export const offsetMinutes = (instant: number, timeZone: string) =>
  offsetsIn(timeZone)(Math.floor(instant / QUARTER_HOUR));

const wallClock = (instant: number, timeZone: string) =>
  new Date(instant + offsetMinutes(instant, timeZone) * MINUTE);

export function dateAt(instant: number, timeZone: string): CalendarDate {
  return dateOfDay(Math.floor(wallClock(instant, timeZone).getTime() / DAY));
}

export function hourAt(instant: number, timeZone: string): number {
  return wallClock(instant, timeZone).getUTCHours();
}

export function serviceTime(instant: number, timeZone: string): ServiceTime {
  const offset = offsetMinutes(instant, timeZone);
  const hoursAndMinutes = new Date(Math.abs(offset) * MINUTE).toISOString().slice(11, 16);
  const wall = wallClock(instant, timeZone).toISOString().slice(0, 19);
  return `${wall}${offset < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

const instantsIn = remembering((timeZone: string) =>
  remembering((hour: number) =>
    remembering((date: CalendarDate) => {
      const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
      return new TZDate(year, month - 1, day, hour, timeZone).getTime();
    }),
  ),
);

export const instantOf = (date: CalendarDate, hour: number, timeZone: string) =>
  instantsIn(timeZone)(hour)(date);

/** An ISO time that has no offset is the wall clock in this zone. */
export function withOffset(time: string, timeZone: string): ServiceTime {
  const offset = serviceTime(
    instantOf(time.slice(0, 10), Number(time.slice(11, 13)), timeZone),
    timeZone,
  ).slice(19);
  return time.length === 19 ? time + offset : time;
}
