import {z} from 'zod';
import {formatDate} from './dates';
import {taxSchema} from './statements';

const YEAR_MESSAGE = 'Give a year between 1990 and 2099.';
export const yearField = z.string(YEAR_MESSAGE).regex(/^(199|20\d)\d$/, YEAR_MESSAGE);

const totalsSchema = z.object({
  billedCents: z.int().describe('Statements as they now stand, with credits and fees beside them.'),
  taxCents: z.int().describe('The part of what was billed that is taxes and fees.'),
  paidCents: z.int().describe('Payments, less what was refunded or returned.'),
});
export type YearTotals = z.infer<typeof totalsSchema>;

const yearItemSchema = totalsSchema.extend({
  date: z.string(),
  description: z.string(),
  statementId: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
});
export type YearItem = z.infer<typeof yearItemSchema>;

const yearMonthSchema = totalsSchema.extend({
  month: z.string().describe('As YYYY-MM.'),
  items: z.array(yearItemSchema),
});
export type YearMonth = z.infer<typeof yearMonthSchema>;

export const billingYearSchema = totalsSchema.extend({
  year: z.int(),
  months: z.array(yearMonthSchema).describe('All twelve, from January.'),
  taxes: z.array(taxSchema.extend({amountCents: z.int()})),
  recordsBeginAfter: z
    .string()
    .nullable()
    .describe('The last day that is left out for want of whole records, if any of this year is.'),
});
export type BillingYear = z.infer<typeof billingYearSchema>;

export const nameOfMonth = ({month}: YearMonth, pattern = 'MMMM') =>
  formatDate(`${month}-01`, pattern);

export const describeMissingRecords = ({recordsBeginAfter}: BillingYear) =>
  recordsBeginAfter &&
  `This counts bills and payments after ${formatDate(recordsBeginAfter)}. For earlier ones, contact us.`;
