import {z} from 'zod';
import {addDays, MINUTE} from '../../../common/dates';
import {dateField, instantField} from '../../../common/fields';
import type {LockedAccount} from '../accounts/lock';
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
type ReadingsInput = z.infer<typeof readingsInputSchema>;

/** Shifting by the exponent keeps 1.005 from rounding down as a binary fraction. */
const toHundredths = (gb: number) => Math.round(Number(`${gb.toFixed(6)}e2`));

function requireSound({now, today}: LockedAccount, {days, measuredThrough}: ReadingsInput): void {
  const seen = new Set<string>();
  const faults = days.flatMap(({date}, index) => {
    const message =
      (date > today && `${date} is in the future.`) ||
      (seen.has(date) && `${date} is given twice.`);
    seen.add(date);
    return message ? {field: `days.${index}.date`, message} : [];
  });
  if (faults.length > 0) {
    throw invalidFields(faults);
  }
  if (measuredThrough && Date.parse(measuredThrough) > now + CLOCK_SKEW) {
    throw invalidField('measuredThrough', 'This time is in the future.');
  }
}

/** Never moves back, since an old day may be sent again long after newer ones. */
async function advanceMeter({tx, account}: LockedAccount, measuredThrough: number): Promise<void> {
  const accountId = account.id;
  const meter = await tx
    .selectFrom('meters')
    .selectAll()
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  if (!meter) {
    await tx.insertInto('meters').values({accountId, measuredThrough}).execute();
  } else if (measuredThrough > meter.measuredThrough) {
    await tx
      .updateTable('meters')
      .set({measuredThrough})
      .where('accountId', '=', accountId)
      .execute();
  }
}

/** When the readings reach to, if their sender does not say. Null when they tell nothing new. */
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
  return stored?.hundredths === toHundredths(last.gb) ? null : now;
}

/** Checks and stores readings, and returns the dates that `refreshTotals` must then cover. */
export async function writeReadings(locked: LockedAccount, input: ReadingsInput) {
  const {tx, account} = locked;
  requireSound(locked, input);
  const days = input.days.toSorted((a, b) => (a.date < b.date ? -1 : 1));
  const [first, last] = [days[0], days.at(-1)];
  const measuredThrough = input.measuredThrough
    ? Date.parse(input.measuredThrough)
    : last && (await impliedMeterTime(locked, last));
  if (measuredThrough) {
    await advanceMeter(locked, measuredThrough);
  }
  if (!first || !last) {
    return null;
  }
  const dates = days.map(day => day.date);
  await tx
    .deleteFrom('readings')
    .where('accountId', '=', account.id)
    .where('date', 'in', dates)
    .execute();
  await tx
    .insertInto('readings')
    .values(days.map(({date, gb}) => ({accountId: account.id, date, hundredths: toHundredths(gb)})))
    .execute();
  return {from: first.date, to: last.date};
}

export async function putReadings(locked: LockedAccount, input: ReadingsInput): Promise<void> {
  const written = await writeReadings(locked, input);
  if (written) {
    await refreshTotals(locked, written.from, written.to);
  }
}
