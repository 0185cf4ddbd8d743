import {addDays, MINUTE} from '#common/dates';
import type {LockedAccount} from '../../account/records/lock';
import {replaceRows} from '../../platform/db/bulkWrites';
import type {Tx} from '../../platform/db/database';
import {instantOf} from '../../platform/time';
import type {Report} from './readingsInput';
import type {CycleRow} from './tables';
import {saveCycles, tally} from './totals';

/** Rounding to millionths first keeps 1.005 from rounding down as a binary fraction. */
const toHundredths = (gb: number) => Math.round(Math.round(gb * 1e6) / 1e4);

/** A report, with what is already stored for its account from its first day to its last. */
interface Work extends Report {
  readings: Map<string, number>;
  cycles: CycleRow[];
  meter: number;
}

/** Accounts whose reports span the same dates share three queries. */
async function withStored(tx: Tx, reports: Report[], from: string, to: string): Promise<Work[]> {
  const byId = new Map<string, Work>(
    reports.map(report => [
      report.locked.account.id,
      {...report, readings: new Map(), cycles: [], meter: 0},
    ]),
  );
  const ids = [...byId.keys()];
  const readings = await tx
    .selectFrom('readings')
    .selectAll()
    .where('accountId', 'in', ids)
    .where(eb => eb.between('date', from, to))
    .execute();
  const cycles = await tx
    .selectFrom('cycles')
    .selectAll()
    .where('accountId', 'in', ids)
    .where('cycleStart', '<=', to)
    .where('cycleEnd', '>=', from)
    .execute();
  const meters = await tx.selectFrom('meters').selectAll().where('accountId', 'in', ids).execute();
  readings.forEach(row => byId.get(row.accountId)!.readings.set(row.date, row.hundredths));
  cycles.forEach(row => byId.get(row.accountId)!.cycles.push(row));
  meters.forEach(row => (byId.get(row.accountId)!.meter = row.measuredThrough));
  return [...byId.values()];
}

/** When a report's readings reach to. Zero when they tell nothing new. */
function meterTime({locked, days, measuredThrough, readings}: Work, lastDate: string): number {
  if (measuredThrough || days.length === 0) {
    return measuredThrough ? Date.parse(measuredThrough) : 0;
  }
  if (lastDate < locked.today) {
    return instantOf(addDays(lastDate, 1), 0, locked.account.timeZone) - MINUTE;
  }
  const today = days.find(day => day.date === lastDate)!;
  return readings.get(lastDate) === toHundredths(today.gb) ? 0 : locked.now;
}

async function putSpan(tx: Tx, reports: Report[], from: string, to: string): Promise<void> {
  const newReadings = [];
  const newMeters = [];
  const changedCycles: [LockedAccount, CycleRow][] = [];
  for (const work of await withStored(tx, reports, from, to)) {
    const {locked, cycles} = work;
    for (const {date, gb} of work.days) {
      const [before, hundredths] = [work.readings.get(date), toHundredths(gb)];
      if (hundredths !== before) {
        newReadings.push(locked.account.id, date, hundredths);
        const cycle = cycles.find(each => each.cycleStart <= date && date <= each.cycleEnd);
        if (cycle) {
          tally(cycle, before ?? 0, before === undefined ? 0 : -1);
          tally(cycle, hundredths);
        }
      }
    }
    cycles.forEach(cycle => changedCycles.push([locked, cycle]));
    // A meter never moves back, since an old day may be sent again long after newer ones.
    const reached = meterTime(work, to);
    if (reached > work.meter) {
      newMeters.push(locked.account.id, reached);
    }
  }
  await replaceRows(tx, 'readings', ['accountId', 'date', 'hundredths'], newReadings);
  await replaceRows(tx, 'meters', ['accountId', 'measuredThrough'], newMeters);
  await saveCycles(tx, changedCycles);
}

/** Stores sound readings, for any number of accounts that this transaction has locked. */
export async function putReadings(tx: Tx, reports: Report[]): Promise<void> {
  const spans = new Map<string, {from: string; to: string; reports: Report[]}>();
  for (const report of reports) {
    let [from, to] = ['9999', ''];
    for (const {date} of report.days) {
      from = date < from ? date : from;
      to = date > to ? date : to;
    }
    const span = spans.get(from + to) ?? {from, to, reports: []};
    spans.set(from + to, span);
    span.reports.push(report);
  }
  for (const span of spans.values()) {
    await putSpan(tx, span.reports, span.from, span.to);
  }
}
