import {TZDate, tzOffset} from '@date-fns/tz';
import {type CalendarDate, MINUTE, type ServiceTime} from '#common/dates';

/** Milliseconds since the epoch. The server's only source of time. */
export type Clock = () => number;

// Offsets change only on a quarter hour, and looking one up is slow enough to show on Home.
const QUARTER_HOUR = 15 * MINUTE;
const lastOffsets = new Map<string, {quarter: number; minutes: number}>();

export function offsetMinutes(instant: number, timeZone: string): number {
  const quarter = Math.floor(instant / QUARTER_HOUR);
  let known = lastOffsets.get(timeZone);
  if (known?.quarter !== quarter) {
    known = {quarter, minutes: tzOffset(timeZone, new Date(instant))};
    lastOffsets.set(timeZone, known);
  }
  return known.minutes;
}

const wallClock = (instant: number, timeZone: string) =>
  new Date(instant + offsetMinutes(instant, timeZone) * MINUTE);

export function dateAt(instant: number, timeZone: string): CalendarDate {
  return wallClock(instant, timeZone).toISOString().slice(0, 10);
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

const KEPT_INSTANTS = 5000;
const instants = new Map<string, number>();

/** Remembered, since a batch of accounts asks for the same few and each is slow to find. */
export function instantOf(date: CalendarDate, hour: number, timeZone: string): number {
  const key = `${date} ${hour} ${timeZone}`;
  let instant = instants.get(key);
  if (instant === undefined) {
    const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
    instant = new TZDate(year, month - 1, day, hour, timeZone).getTime();
    if (instants.size === KEPT_INSTANTS) {
      instants.clear();
    }
    instants.set(key, instant);
  }
  return instant;
}

/** An ISO time that has no offset is the wall clock in this zone. */
export function withOffset(time: string, timeZone: string): ServiceTime {
  const offset = serviceTime(
    instantOf(time.slice(0, 10), Number(time.slice(11, 13)), timeZone),
    timeZone,
  ).slice(19);
  return time.length === 19 ? time + offset : time;
}
