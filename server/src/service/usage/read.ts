import {addDays, type CalendarDate, daysBetween} from '#common/dates';
import type {CycleDetail, Usage, UsageDay} from '#common/usage';
import type {Subscriber} from '../../account/records/subscriber';
import type {Reader} from '../../platform/db/database';
import {found} from '../../platform/http/problem';
import {serviceTime} from '../../platform/time';
import {estimateOverage, forecastCycle} from './outlook';
import {summarizeCycle} from './summary';
import type {CycleRow} from './tables';
import {readingsOf} from './totals';

const LISTED_CYCLES = 12;
/** A heavy day is this many times the cycle's middle day, and this far above it. */
const HEAVY = {times: 2.5, marginGb: 5, minDays: 5};

const cyclesBackFrom = (db: Reader, accountId: string, date: CalendarDate, count: number) =>
  db
    .selectFrom('cycles')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('cycleStart', '<=', date)
    .orderBy('cycleStart', 'desc')
    .limit(count)
    .execute();

/** Every day of the cycle so far. One without a reading is null, never zero. */
async function daysOf(db: Reader, cycle: CycleRow, today: CalendarDate): Promise<UsageDay[]> {
  const readings = new Map(
    (await readingsOf(db, cycle)).map(({date, hundredths}) => [date, hundredths / 100]),
  );
  const middle = [...readings.values()].sort((a, b) => a - b)[Math.floor(readings.size / 2)] ?? 0;
  const heavyGb =
    readings.size < HEAVY.minDays
      ? Infinity
      : Math.max(middle * HEAVY.times, middle + HEAVY.marginGb);
  const length = daysBetween(cycle.cycleStart, cycle.cycleEnd < today ? cycle.cycleEnd : today) + 1;
  return Array.from({length}, (_, index) => {
    const date = addDays(cycle.cycleStart, index);
    const gb = readings.get(date) ?? null;
    return {date, gb, heavy: (gb ?? 0) >= heavyGb};
  });
}

export async function readUsage(db: Reader, caller: Subscriber): Promise<Usage> {
  const {account, today} = caller;
  const rows = await cyclesBackFrom(db, account.id, today, LISTED_CYCLES + 1);
  const meter = await db
    .selectFrom('meters')
    .selectAll()
    .where('accountId', '=', account.id)
    .executeTakeFirst();
  const finished = rows.filter(row => row.cycleEnd < today).slice(0, LISTED_CYCLES);
  const history = {
    cycles: finished.map(summarizeCycle),
    measuredThrough: meter ? serviceTime(meter.measuredThrough, account.timeZone) : null,
  };
  const current = rows.find(row => row.cycleEnd >= today);
  if (!current) {
    return {
      plan: null,
      usedGb: 0,
      percent: null,
      level: 'normal',
      days: [],
      forecast: null,
      overage: null,
      ...history,
    };
  }
  const {name, downMbps, upMbps, allowanceGb, cycleStart, cycleEnd, usedGb, percent, level} =
    summarizeCycle(current);
  const days = await daysOf(db, current, today);
  const forecast = forecastCycle(caller, [current, ...finished], days, meter?.measuredThrough);
  return {
    plan: {name, downMbps, upMbps, allowanceGb, cycleStart, cycleEnd},
    usedGb,
    percent,
    level,
    days,
    forecast,
    overage: estimateOverage(current, forecast),
    ...history,
  };
}

export async function readCycle(
  db: Reader,
  {account, today}: Subscriber,
  cycleStart: CalendarDate,
): Promise<CycleDetail> {
  const [row, previous] = await cyclesBackFrom(db, account.id, cycleStart, 2);
  const cycle = found(row?.cycleStart === cycleStart ? row : null, 'cycle');
  return {
    ...summarizeCycle(cycle),
    days: await daysOf(db, cycle, today),
    previous: previous ? summarizeCycle(previous) : null,
  };
}
