import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {remembering} from './remembering';

/** `2027-01-20`. Kept as text, since a Date would shift it by the phone's time zone. */
export type CalendarDate = string;

/** `2027-01-20T09:41:00-08:00`: an instant, written in the service address's time. */
export type ServiceTime = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const dayNumberOf = remembering((date: CalendarDate) => Date.parse(date) / DAY);

/** The date that is this many whole days after January 1, 1970. */
export const dateOfDay = remembering((day: number): CalendarDate =>
  new Date(day * DAY).toISOString().slice(0, 10),
);

export const addDays = (date: CalendarDate, days: number) =>
  dateOfDay(Math.floor(dayNumberOf(date) + days));

export const daysBetween = (from: CalendarDate, to: CalendarDate) =>
  dayNumberOf(to) - dayNumberOf(from);

const formatterOf = remembering((pattern: string) =>
  remembering((date: CalendarDate) => format(parseISO(date), pattern)),
);

/** Formats the date part of a calendar date or service time with a date-fns pattern. */
export const formatDate = (date: CalendarDate | ServiceTime, pattern = 'MMM d, yyyy') =>
  formatterOf(pattern)(date.slice(0, 10));

export const formatDay = (date: CalendarDate | ServiceTime) => formatDate(date, 'MMM d');

/** The wall clock at the service address, whatever zone the phone is in. */
export function formatTime(time: ServiceTime): string {
  const hour = Number(time.slice(11, 13));
  return `${hour % 12 || 12}:${time.slice(14, 16)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const formatDateTime = (time: ServiceTime) => `${formatDate(time)}, ${formatTime(time)}`;

export function formatPeriod(start: CalendarDate, end: CalendarDate): string {
  const sameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${sameYear ? formatDay(start) : formatDate(start)} to ${formatDate(end)}`;
}

/** The month that holds most of a period, which is what people call it by. */
export function periodMonth(start: CalendarDate, end: CalendarDate, pattern = 'MMMM'): string {
  return formatDate(addDays(start, Math.floor(daysBetween(start, end) / 2)), pattern);
}
