import {HOUR} from '#common/dates';
import {replaceRows} from '../../platform/db/bulkWrites';
import type {Work} from '../../platform/services';
import {instantOf} from '../../platform/time';
import {covers, lastMinuteOf} from './days';
import type {Holder} from './holders';
import {type Report, toHundredths} from './readingsInput';
import {cyclesTouching, readingsWithin, spanOf} from './spans';
import type {CycleRow, ReadingRow} from './tables';
import {saveCycles, tally} from './totals';

/** When a report's readings reach to. Zero when they tell nothing new. */
function meterTime(
  {locked, days, measuredThrough}: Report,
  now: number,
  stored: ReadingRow[] = [],
): number {
  if (measuredThrough || days.length === 0) {
    return measuredThrough ? Date.parse(measuredThrough) : 0;
  }
  const last = days.reduce((latest, day) => (day.date > latest.date ? day : latest));
  if (last.date < locked.today) {
    return lastMinuteOf(last.date, locked.account.timeZone);
  }
  const before = stored.find(reading => reading.date === last.date);
  return before?.hundredths === toHundredths(last.gb) ? 0 : now;
}

/** A meter never moves back, since an old day may be sent again long after newer ones. */
async function advanceMeters(
  {tx, now}: Work,
  reports: Report[],
  stored: Map<string, ReadingRow[]>,
) {
  const ids = reports.map(({locked}) => locked.account.id);
  const meters = await tx.selectFrom('meters').selectAll().where('accountId', 'in', ids).execute();
  const before = new Map(meters.map(meter => [meter.accountId, meter.measuredThrough]));
  const values = [];
  for (const report of reports) {
    const {id} = report.locked.account;
    const reached = meterTime(report, now, stored.get(id));
    if (reached > (before.get(id) ?? 0)) {
      values.push(id, reached);
    }
  }
  await replaceRows(tx, 'meters', ['accountId', 'measuredThrough'], values);
}

/** The same total sent again without its upload keeps the upload that is known. */
function uploadOf({gb, uploadGb}: Report['days'][number], before?: ReadingRow): number | null {
  if (uploadGb === undefined) {
    return before?.hundredths === toHundredths(gb) ? before.uploadHundredths : null;
  }
  return uploadGb === null ? null : toHundredths(uploadGb);
}

/** Null for a whole day. With no time given, today's figure is as of its first arrival. */
function cutOffOf({locked, measuredThrough}: Report, date: string, arrivedAt: number) {
  if (!measuredThrough && date < locked.today) {
    return null;
  }
  const {timeZone} = locked.account;
  const reached = measuredThrough ? Date.parse(measuredThrough) : arrivedAt;
  const isCutOff =
    reached > instantOf(date, 0, timeZone) && reached < instantOf(date, 24, timeZone) - HOUR;
  return isCutOff ? reached : null;
}

/** Stores sound readings, for any number of accounts that this transaction has locked. */
export async function putReadings(work: Work, reports: Report[]): Promise<void> {
  const {tx, now} = work;
  if (reports.length === 0) {
    return;
  }
  const spans = reports
    .filter(({days}) => days.length > 0)
    .map(({locked, days}) =>
      spanOf(
        locked.account.id,
        days.map(day => day.date),
      ),
    );
  const readings = await readingsWithin(tx, spans);
  const cycles = await cyclesTouching(tx, spans);
  const values = [];
  const recounted = new Map<CycleRow, Holder>();
  for (const report of reports) {
    const {locked, days} = report;
    const {id} = locked.account;
    const stored = new Map(readings.get(id)?.map(reading => [reading.date, reading]));
    for (const day of days) {
      const before = stored.get(day.date);
      const [hundredths, upload] = [toHundredths(day.gb), uploadOf(day, before)];
      const same = hundredths === before?.hundredths ? before : undefined;
      const cutOffAt = cutOffOf(report, day.date, same?.cutOffAt ?? now);
      if (upload === same?.uploadHundredths && cutOffAt === same.cutOffAt) {
        continue;
      }
      values.push(id, day.date, hundredths, upload, cutOffAt);
      const cycle = cycles.get(id)?.find(each => covers(each, day.date));
      if (cycle) {
        if (before) {
          tally(cycle, before.hundredths, -1);
        }
        tally(cycle, hundredths);
        recounted.set(cycle, locked);
      }
    }
  }
  await replaceRows(
    tx,
    'readings',
    ['accountId', 'date', 'hundredths', 'uploadHundredths', 'cutOffAt'],
    values,
  );
  await advanceMeters(work, reports, readings);
  await saveCycles(work, recounted);
}
