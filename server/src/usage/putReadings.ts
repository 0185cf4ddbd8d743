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

export const readingsInputSchema = z.object({
  days: z
    .array(
      z.object({
        date: dateField,
        gb: z
          .number('Give the GB as a number.')
          .min(0, 'A reading cannot be negative.')
          .max(MAX_DAILY_GB, 'That is more than a line can carry in a day.'),
      }),
    )
    .max(MAX_DAYS, `Send at most ${MAX_DAYS} days at once.`),
  measuredThrough: instantField.optional(),
});
type ReadingsInput = z.infer<typeof readingsInputSchema>;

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

export async function putReadings(locked: LockedAccount, input: ReadingsInput): Promise<void> {
  const {tx, account, now} = locked;
  requireSound(locked, input);
  const dates = input.days.map(day => day.date).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (first && last) {
    // Shifting by the exponent keeps 1.005 from rounding down as a binary fraction.
    const rows = input.days.map(({date, gb}) => ({
      accountId: account.id,
      date,
      hundredths: Math.round(Number(`${gb.toFixed(6)}e2`)),
    }));
    await tx
      .deleteFrom('readings')
      .where('accountId', '=', account.id)
      .where('date', 'in', dates)
      .execute();
    await tx.insertInto('readings').values(rows).execute();
    await refreshTotals(locked, first, last);
  }
  if (input.measuredThrough) {
    await advanceMeter(locked, Date.parse(input.measuredThrough));
  } else if (last) {
    await advanceMeter(
      locked,
      Math.min(now, instantOf(addDays(last, 1), 0, account.timeZone) - MINUTE),
    );
  }
}
