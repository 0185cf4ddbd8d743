import {z} from 'zod';
import {periodMonth} from './dates';
import {centsField, dateField, line, referenceField} from './fields';
import {formatMoney} from './money';

export const lineItemSchema = z
  .object({
    label: line(200),
    amountCents: centsField,
    group: line(60).optional(),
    explanation: line(400).optional(),
    reference: referenceField.optional().describe('Of the adjustment that this line bills.'),
    promotionEnds: dateField.optional(),
    afterPromotionCents: centsField
      .optional()
      .describe('What this line becomes when its promotion ends. A discount becomes 0.'),
    tvProgramming: z
      .boolean('Give true or false.')
      .optional()
      .describe("It is part of TV programming's all-in price."),
  })
  .refine(
    item => !item.promotionEnds || item.amountCents < 0 || item.afterPromotionCents !== undefined,
    {path: ['afterPromotionCents'], error: 'Say what a promotional price becomes when it ends.'},
  );
export type LineItem = z.infer<typeof lineItemSchema>;

export const taxSchema = z.object({label: line(200), amountCents: centsField});
export type Tax = z.infer<typeof taxSchema>;

const changeSchema = z.object({
  kind: z.enum(['new', 'ended', 'changed']),
  label: z.string(),
  deltaCents: z.int(),
  explanation: z.string().optional(),
});
export type StatementChange = z.infer<typeof changeSchema>;

const endingPromotionSchema = z.object({
  label: z.string(),
  endsOn: z.string(),
  amountCents: z.int(),
  afterPromotionCents: z.int(),
  totalAfterCents: z.int().describe('This total once this and any sooner promotion has ended.'),
});
export type EndingPromotion = z.infer<typeof endingPromotionSchema>;

const periodTotalSchema = z.object({
  periodStart: z.string(),
  periodEnd: z.string(),
  totalCents: z.int(),
});
export type PeriodTotal = z.infer<typeof periodTotalSchema>;

export const statementSchema = periodTotalSchema.extend({
  id: z.string(),
  accountId: z.string(),
  invoiceNumber: z.string().nullable(),
  issuedOn: z.string().nullable(),
  revision: z.int().describe('How many times it has been corrected.'),
  withdrawn: z
    .enum(['void', 'replaced'])
    .nullable()
    .describe('Nothing is owed on it, and it is not listed.'),
  lineItems: z.array(lineItemSchema),
  taxCents: z.int(),
  taxes: z.array(taxSchema).describe('They add up to taxCents, unless the provider named none.'),
  tvAllInCents: z.int().nullable(),
  contractEnds: z.string().nullable(),
  franchiseAuthority: z.string().nullable(),
  dueDate: z.string(),
  status: z.enum(['open', 'paid', 'overdue']),
  pdfUrl: z.string(),
  remainingCents: z.int(),
  remainingDueDate: z.string().nullable().describe('Later than dueDate after a correction.'),
  earlierUnpaidCents: z.int().describe('Still owed on earlier statements; not in the total.'),
  previous: periodTotalSchema.nullable(),
  changes: z.array(changeSchema),
  endingPromotions: z.array(endingPromotionSchema),
});
export type Statement = z.infer<typeof statementSchema>;

export const billingSummarySchema = z.object({
  pastDueCents: z.int(),
  due: z
    .array(z.object({date: z.string(), amountCents: z.int()}))
    .describe('Each amount owed with its own date, oldest first.'),
  balanceCheck: z
    .object({
      unconfirmedCents: z.int().describe('The part of the balance that it does not bear out.'),
    })
    .nullable()
    .describe("Set while the balance disagrees with the billing system's latest bill."),
  latest: periodTotalSchema.nullable(),
  previous: periodTotalSchema.nullable(),
});
export type BillingSummary = z.infer<typeof billingSummarySchema>;

export const statementMonth = (period: Omit<PeriodTotal, 'totalCents'>, pattern?: string) =>
  periodMonth(period.periodStart, period.periodEnd, pattern);

/** `$20.00 more than November`. */
export function compareTotals(current: PeriodTotal, previous: PeriodTotal): string {
  const delta = current.totalCents - previous.totalCents;
  const month = statementMonth(previous);
  return delta === 0
    ? `Same total as ${month}`
    : `${formatMoney(Math.abs(delta))} ${delta > 0 ? 'more' : 'less'} than ${month}`;
}

export const describeNewPrice = ({amountCents, afterPromotionCents}: EndingPromotion) =>
  amountCents < 0
    ? `Your bill goes up by ${formatMoney(afterPromotionCents - amountCents)}.`
    : `Its price goes from ${formatMoney(amountCents)} to ${formatMoney(afterPromotionCents)}.`;

export const describeNewTotal = ({totalAfterCents}: EndingPromotion) =>
  `A bill like this one becomes ${formatMoney(totalAfterCents)}, before any change in taxes.`;

/** With a dash for each character that some file system or address would refuse. */
export const inFileName = (text: string) => text.replace(/[^A-Za-z\d]/gu, '-');

/** Two invoices can share a period, so the number is part of a statement's file name. */
export const statementFileStem = ({periodStart, invoiceNumber}: Statement) =>
  inFileName([periodStart, invoiceNumber].filter(Boolean).join('-'));
