import {z} from 'zod';
import {type CalendarDate, MINUTE} from '#common/dates';
import {dateField, instantField} from '#common/fields';
import type {LockedAccount} from '../../account/records/lock';
import {invalidField, invalidFields} from '../../platform/http/problem';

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

export const readingsInputSchema = z.object({
  days: z.array(readingSchema).max(MAX_DAYS, `Send at most ${MAX_DAYS} days at once.`),
  measuredThrough: instantField.optional(),
});
export type Report = z.infer<typeof readingsInputSchema> & {locked: LockedAccount};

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
