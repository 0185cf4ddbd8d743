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
  })
  .refine(
    item => !item.promotionEnds || item.amountCents < 0 || item.afterPromotionCents !== undefined,
    {path: ['afterPromotionCents'], error: 'Say what a promotional price becomes when it ends.'},
  );
export type LineItem = z.infer<typeof lineItemSchema>;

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
  withdrawn: z
    .enum(['void', 'replaced'])
    .nullable()
    .describe('Nothing is owed on it, and it is not listed.'),
  lineItems: z.array(lineItemSchema),
  taxCents: z.int(),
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

/** Lines under their groups, in order of first appearance. Ungrouped lines have no name. */
export function groupLineItems(items: LineItem[]): {name?: string; items: LineItem[]}[] {
  const groups = new Map<string | undefined, LineItem[]>();
  for (const item of items) {
    const group = groups.get(item.group) ?? [];
    group.push(item);
    groups.set(item.group, group);
  }
  const ungroupedName = groups.size > 1 ? 'Other charges' : undefined;
  return [...groups].map(([name, grouped]) => ({name: name ?? ungroupedName, items: grouped}));
}
