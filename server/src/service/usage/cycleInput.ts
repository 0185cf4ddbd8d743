import {z} from 'zod';
import {centsField, dateField, line} from '#common/fields';

export const MAX_CYCLE_DAYS = 92;

const wholeNumber = z
  .int('Give a whole number.')
  .min(0, 'This cannot be negative.')
  .max(1_000_000, 'Give at most 1,000,000.');

export const overageSchema = z.object({
  blockGb: wholeNumber.min(1),
  blockCents: centsField.positive(),
  capCents: centsField.positive(),
});
export type OverageTerms = z.infer<typeof overageSchema>;

export const cycleInputSchema = z.object({
  cycleEnd: dateField,
  name: line(80),
  downMbps: wholeNumber,
  upMbps: wholeNumber,
  allowanceGb: wholeNumber,
  overage: overageSchema.nullish(),
});
export type CycleInput = z.infer<typeof cycleInputSchema>;
