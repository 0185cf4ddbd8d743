import {tzScan} from '@date-fns/tz';
import {DAY} from '#common/dates';
import {remembering} from '#common/remembering';
import {dateAt} from '../../platform/time';

const changesIn = remembering((timeZone: string) =>
  remembering((day: number) =>
    tzScan(timeZone, {start: new Date(day * DAY), end: new Date((day + 365) * DAY)}).map(
      ({date, offset}) => ({date: dateAt(date.getTime(), timeZone), utcOffsetMinutes: offset}),
    ),
  ),
);

export const comingClockChanges = (now: number, timeZone: string) =>
  changesIn(timeZone)(Math.floor(now / DAY));
