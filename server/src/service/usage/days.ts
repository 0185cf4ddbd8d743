import {addDays, type CalendarDate, daysBetween, MINUTE} from '#common/dates';
import {type UsageDay, wholeDaysOf} from '#common/usage';
import {instantOf} from '../../platform/time';
import {medianOf} from './statistics';
import type {CycleRow, ReadingRow} from './tables';

/** A heavy day is this many times the cycle's middle day, and this far above it. */
const HEAVY = {times: 2.5, marginGb: 5, minDays: 5};

/** How far an account's readings reach. */
export interface Meter {
  today: CalendarDate;
  timeZone: string;
  measuredThrough?: number;
}

export const covers = (cycle: CycleRow, date: CalendarDate) =>
  cycle.cycleStart <= date && date <= cycle.cycleEnd;

export const lastMinuteOf = (date: CalendarDate, timeZone: string) =>
  instantOf(date, 24, timeZone) - MINUTE;

/** The share of a day that its reading leaves out. Half of today, when the meter does not say. */
function unmeasuredShare(meter: Meter, {date, cutOffAt}: Pick<ReadingRow, 'date' | 'cutOffAt'>) {
  const {today, timeZone} = meter;
  const lastMinute = lastMinuteOf(date, timeZone);
  const reach = meter.measuredThrough ?? 0;
  // Once the meter has moved on, a part-day stays one until its day is sent again.
  const measuredThrough = reach > lastMinute + MINUTE ? (cutOffAt ?? reach) : reach;
  const start = instantOf(date, 0, timeZone);
  if (measuredThrough <= start) {
    return date === today ? 0.5 : 0;
  }
  return Math.max(0, (lastMinute - measuredThrough) / (lastMinute - start));
}

export type MeasuredDay = UsageDay & {unmeasured: number};

export const presentDay = ({unmeasured: _, ...day}: MeasuredDay): UsageDay => day;

/** Every day of the cycle so far. One without a reading is null, never zero. */
export function daysOf(
  cycle: Pick<CycleRow, 'cycleStart' | 'cycleEnd'>,
  readings: Omit<ReadingRow, 'accountId'>[],
  meter: Meter,
): MeasuredDay[] {
  const {today} = meter;
  const byDate = new Map(readings.map(reading => [reading.date, reading]));
  const length = daysBetween(cycle.cycleStart, cycle.cycleEnd < today ? cycle.cycleEnd : today) + 1;
  const days = Array.from({length}, (_, index) => {
    const date = addDays(cycle.cycleStart, index);
    const {hundredths = null, uploadHundredths = null, cutOffAt = null} = byDate.get(date) ?? {};
    const unmeasured = hundredths === null ? 1 : unmeasuredShare(meter, {date, cutOffAt});
    return {
      date,
      gb: hundredths === null ? null : hundredths / 100,
      uploadGb: uploadHundredths === null ? null : uploadHundredths / 100,
      partial: hundredths !== null && (date === today || unmeasured > 0),
      heavy: false,
      unmeasured,
    };
  });
  const amounts = wholeDaysOf(days).map(day => day.gb);
  if (amounts.length < HEAVY.minDays) {
    return days;
  }
  const middle = medianOf(amounts);
  const heavyGb = Math.max(middle * HEAVY.times, middle + HEAVY.marginGb);
  return days.map(day => ({...day, heavy: day.gb !== null && day.gb >= heavyGb}));
}
