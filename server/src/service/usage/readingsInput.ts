import {z} from 'zod';
import {type CalendarDate, MINUTE} from '#common/dates';
import {dateField, instantField} from '#common/fields';
import type {LockedAccount} from '../../account/records/lock';
import {invalidField, invalidFields} from '../../platform/http/problem';
import type {Holder} from './holders';

const MAX_DAYS = 1200;
/** More than a 10 Gbps line can carry in a day. */
const MAX_DAILY_GB = 150_000;
const CLOCK_SKEW = 5 * MINUTE;

const gbField = z
  .number('Give the GB as a number.')
  .min(0, 'A reading cannot be negative.')
  .max(MAX_DAILY_GB, 'That is more than a line can carry in a day.');

export const readingSchema = z.object({
  date: dateField,
  gb: gbField,
  uploadGb: gbField.nullish().describe('The part of `gb` that was upload.'),
});

export const readingsInputSchema = z.object({
  days: z.array(readingSchema).max(MAX_DAYS, `Send at most ${MAX_DAYS} days at once.`),
  measuredThrough: instantField.optional(),
});
export type Report = z.infer<typeof readingsInputSchema> & {locked: Holder};

/** Rounding to millionths first keeps 1.005 from rounding down as a binary fraction. */
export const toHundredths = (gb: number) => Math.round(Math.round(gb * 1e6) / 1e4);

export function readingFault({date, gb, uploadGb}: Report['days'][number], today: CalendarDate) {
  if (date > today) {
    return {field: 'date', message: `${date} is in the future.`};
  }
  if (uploadGb && toHundredths(uploadGb) > toHundredths(gb)) {
    return {
      field: 'uploadGb',
      message: `Upload is part of the day's ${gb} GB, so it cannot be more.`,
    };
  }
  return null;
}

export function requireSound(report: Report & {locked: LockedAccount}): Report {
  const {locked, days, measuredThrough} = report;
  const seen = new Set<string>();
  const faults = days.flatMap((day, index) => {
    const fault = seen.has(day.date)
      ? {field: 'date', message: `${day.date} is given twice.`}
      : readingFault(day, locked.today);
    seen.add(day.date);
    return fault ? {...fault, field: `days.${index}.${fault.field}`} : [];
  });
  if (faults.length > 0) {
    throw invalidFields(faults);
  }
  if (measuredThrough && Date.parse(measuredThrough) > locked.now + CLOCK_SKEW) {
    throw invalidField('measuredThrough', 'This time is in the future.');
  }
  return report;
}
