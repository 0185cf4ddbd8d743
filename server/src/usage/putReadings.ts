import {z} from 'zod';

import {addDays, type CalendarDate, MINUTE} from '../../../common/dates';
import {dateField, instantField} from '../../../common/fields';
import type {LockedAccount} from '../accounts/lock';
import type {Tx} from '../db/database';
import {replaceRows} from '../db/replaceRows';
import {invalidField, invalidFields} from '../http/problem';
import {instantOf} from '../time';
import {refreshTotals} from './totals';

const MAX_DAYS = 1200;
/** More than a 10 Gbps line can carry in a day. */
const MAX_DAILY_GB = 150_000;
const CLOCK_SKEW = 5 * MINUTE;

export const readingSchema = z.object({
  date: dateField,
  gb: z
    .number('Give the GB as a number.')
    .min(0, 'A reading cannot be negative.')
    .max(MAX_DAILY_GB, 'That is more than a line can carry in a day.'),
});
type Reading = z.infer<typeof readingSchema>;

export const readingsInputSchema = z.object({
  days: z.array(readingSchema).max(MAX_DAYS, `Send at most ${MAX_DAYS} days at once.`),
  measuredThrough: instantField.optional(),
});
type Report = z.infer<typeof readingsInputSchema> & {locked: LockedAccount};

/** Rounding to millionths first keeps 1.005 from rounding down as a binary fraction. */
const toHundredths = (gb: number) => Math.round(Math.round(gb * 1e6) / 1e4);

export const futureDateFault = (date: CalendarDate, today: CalendarDate) =>
  date > today && `${date} is in the future.`;

export function requireSound(report: Report): Report {
  const {locked, days, measuredThrough} = report;
  const seen = new Set<string>();
  const faults = days.flatMap(({date}, index) => {
    const message =
      futureDateFault(date, locked.today) || (seen.has(date) && `${date} is given twice.`);
    seen.add(date);
    return message ? {field: `days.${index}.date`, message} : [];
  });
  if (faults.length > 0) {
    throw invalidFields(faults);
  }
  if (measuredThrough && Date.parse(measuredThrough) > locked.now + CLOCK_SKEW) {
    throw invalidField('measuredThrough', 'This time is in the future.');
  }
  return report;
}

const latestOf = (days: Reading[]) =>
  days.reduce((latest, day) => (day.date > latest.date ? day : latest));

/** When the readings reach to, if their sender does not say. Zero when they tell nothing new. */
async function impliedMeterTime({tx, account, now, today}: LockedAccount, last: Reading) {
  if (last.date < today) {
    return instantOf(addDays(last.date, 1), 0, account.timeZone) - MINUTE;
  }
  const stored = await tx
    .selectFrom('readings')
    .select('hundredths')
    .where('accountId', '=', account.id)
    .where('date', '=', today)
    .executeTakeFirst();
  return stored?.hundredths === toHundredths(last.gb) ? 0 : now;
}

/** A meter never moves back, since an old day may be sent again long after newer ones. */
async function advanceMeters(tx: Tx, reports: Report[]): Promise<void> {
  const meters = await tx
    .selectFrom('meters')
    .selectAll()
    .where(
      'accountId',
      'in',
      reports.map(report => report.locked.account.id),
    )
    .execute();
  const before = new Map(meters.map(meter => [meter.accountId, meter.measuredThrough]));
  const values = [];
  for (const {locked, days, measuredThrough} of reports) {
    const reached = measuredThrough
      ? Date.parse(measuredThrough)
      : days.length && (await impliedMeterTime(locked, latestOf(days)));
    if (reached > (before.get(locked.account.id) ?? 0)) {
      values.push(locked.account.id, reached);
    }
  }
  await replaceRows(tx, 'meters', ['accountId', 'measuredThrough'], values);
}

/** Stores sound readings, for any number of accounts that this transaction has locked. */
export async function putReadings(tx: Tx, reports: Report[]): Promise<void> {
  await advanceMeters(tx, reports);
  const values = [];
  let [from, to] = ['9999', ''];
  for (const {locked, days} of reports) {
    for (const {date, gb} of days) {
      values.push(locked.account.id, date, toHundredths(gb));
      from = date < from ? date : from;
      to = date > to ? date : to;
    }
  }
  await replaceRows(tx, 'readings', ['accountId', 'date', 'hundredths'], values);
  await refreshTotals(
    tx,
    reports.map(report => report.locked),
    from,
    to,
  );
}
