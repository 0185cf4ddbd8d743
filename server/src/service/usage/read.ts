import {addDays, type CalendarDate, daysBetween} from '#common/dates';
import {
  type CycleDetail,
  lengthOfCycle,
  type Usage,
  type UsageDay,
  wholeDaysOf,
} from '#common/usage';
import type {Subscriber} from '../../account/records/subscriber';
import type {Reader} from '../../platform/db/database';
import {found} from '../../platform/http/problem';
import {serviceTime} from '../../platform/time';
import {covers, daysOf, type Meter, presentDay} from './days';
import {findInsights} from './insights';
import {estimateOverage, forecastCycle} from './outlook';
import {readingsWithin, spanOf} from './spans';
import {meanOf, summarizeDays} from './statistics';
import {storedDaysOf, summarizeCycle} from './summary';
import type {CycleRow} from './tables';

const LISTED_CYCLES = 12;
/** Yesterday's reading may be in tonight's file. Two days without one is silence. */
const SILENT_AFTER_DAYS = 2;

const cyclesBackFrom = (db: Reader, accountId: string, date: CalendarDate, count: number) =>
  db
    .selectFrom('cycles')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('cycleStart', '<=', date)
    .orderBy('cycleStart', 'desc')
    .limit(count)
    .execute();

async function readMeter(db: Reader, {account, today}: Subscriber): Promise<Meter> {
  const meter = await db
    .selectFrom('meters')
    .select('measuredThrough')
    .where('accountId', '=', account.id)
    .executeTakeFirst();
  return {today, timeZone: account.timeZone, ...meter};
}

async function readSilence(db: Reader, {account, today}: Subscriber) {
  const last = await db
    .selectFrom('readings')
    .select('date')
    .where('accountId', '=', account.id)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last && daysBetween(last.date, today) > SILENT_AFTER_DAYS ? last.date : null;
}

/** The cycle that held this one's middle day, a year earlier. */
async function cycleAYearBefore(db: Reader, cycle: CycleRow) {
  const date = addDays(cycle.cycleStart, Math.floor(lengthOfCycle(cycle) / 2) - 365);
  const rows = await cyclesBackFrom(db, cycle.accountId, date, 1);
  return rows.find(row => covers(row, date));
}

function wholeDaysAverage(days: UsageDay[]): number | null {
  const whole = summarizeDays(wholeDaysOf(days).map(day => day.gb));
  return whole.count > 0 ? Math.round(meanOf(whole) * 100) / 100 : null;
}

/** A cycle's days, how it compares and what stands out in it. `earlier` is newest first. */
async function examineCycle(db: Reader, cycle: CycleRow, earlier: CycleRow[], meter: Meter) {
  const {accountId, allowanceGb} = cycle;
  const [previous] = earlier;
  const yearAgo = await cycleAYearBefore(db, cycle);
  const spans = [cycle, previous ?? cycle, yearAgo ?? cycle].map(each =>
    spanOf(accountId, [each.cycleStart, each.cycleEnd]),
  );
  const readings = (await readingsWithin(db, spans)).get(accountId) ?? [];
  const days = daysOf(cycle, readings, meter);
  const daysBefore = previous ? daysOf(previous, readings, meter) : [];
  return {
    days,
    missingDays: days.filter(({date, gb}) => gb === null && date < meter.today).length,
    dailyAverageGb: wholeDaysAverage(days),
    previous: previous
      ? {...summarizeCycle(previous), dailyAverageGb: wholeDaysAverage(daysBefore)}
      : null,
    yearAgo: yearAgo
      ? {
          ...summarizeCycle(yearAgo),
          dailyAverageGb: wholeDaysAverage(daysOf(yearAgo, readings, meter)),
        }
      : null,
    insights: findInsights({
      allowanceGb,
      days,
      daysBefore: previous?.cycleEnd === addDays(cycle.cycleStart, -1) ? daysBefore : [],
      earlier: earlier.map(row => ({...summarizeCycle(row), ...storedDaysOf(row)})),
    }),
  };
}

const NO_CYCLE = {
  plan: null,
  usedGb: 0,
  percent: null,
  level: 'normal',
  days: [],
  missingDays: 0,
  dailyAverageGb: null,
  previous: null,
  yearAgo: null,
  insights: [],
  forecast: null,
  overage: null,
} satisfies Partial<Usage>;

export async function readUsage(db: Reader, caller: Subscriber): Promise<Usage> {
  const {account, today} = caller;
  const rows = await cyclesBackFrom(db, account.id, today, LISTED_CYCLES + 1);
  const meter = await readMeter(db, caller);
  const finished = rows.filter(row => row.cycleEnd < today).slice(0, LISTED_CYCLES);
  const history = {
    cycles: finished.map(summarizeCycle),
    measuredThrough: meter.measuredThrough
      ? serviceTime(meter.measuredThrough, account.timeZone)
      : null,
    silentSince: await readSilence(db, caller),
  };
  const current = rows.find(row => row.cycleEnd >= today);
  if (!current) {
    return {...NO_CYCLE, ...history};
  }
  const {name, downMbps, upMbps, allowanceGb, cycleStart, cycleEnd, usedGb, percent, level} =
    summarizeCycle(current);
  const findings = await examineCycle(db, current, finished, meter);
  const forecast = forecastCycle([current, ...finished], findings.days, meter);
  return {
    plan: {name, downMbps, upMbps, allowanceGb, cycleStart, cycleEnd},
    usedGb,
    percent,
    level,
    forecast,
    overage: estimateOverage(current, forecast),
    ...findings,
    days: findings.days.map(presentDay),
    ...history,
  };
}

export async function readCycle(
  db: Reader,
  caller: Subscriber,
  cycleStart: CalendarDate,
): Promise<CycleDetail> {
  const [row, ...earlier] = await cyclesBackFrom(
    db,
    caller.account.id,
    cycleStart,
    LISTED_CYCLES + 1,
  );
  const cycle = found(row?.cycleStart === cycleStart ? row : null, 'cycle');
  const meter = await readMeter(db, caller);
  const findings = await examineCycle(db, cycle, earlier, meter);
  return {
    ...summarizeCycle(cycle),
    finished: cycle.cycleEnd < caller.today,
    ...findings,
    days: findings.days.map(presentDay),
  };
}
