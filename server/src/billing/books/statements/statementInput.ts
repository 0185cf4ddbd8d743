import {z} from 'zod';
import type {CalendarDate} from '#common/dates';
import {centsField, dateField, instantField, line} from '#common/fields';
import {lineItemSchema, taxSchema} from '#common/statements';
import {totalOf} from '../ledger/entries';
import {amountDueIn, requireNoInstallment, summaryRoleOf} from './summaryRows';

export const MAX_LINE_ITEMS = 500;
export const TOO_MANY_LINES = `Use at most ${MAX_LINE_ITEMS} lines.`;

export const invoiceNumberField = line(64);
export const franchiseAuthorityField = line(400);

export const statementInputSchema = z.object({
  periodEnd: dateField,
  lineItems: z.array(lineItemSchema).max(MAX_LINE_ITEMS, TOO_MANY_LINES),
  taxCents: centsField,
  taxes: z
    .array(taxSchema)
    .max(MAX_LINE_ITEMS, TOO_MANY_LINES)
    .optional()
    .describe('Each tax and fee by name. They must add up to taxCents.'),
  dueDate: dateField,
  contractEnds: dateField.nullish().describe('Left out, it stays as it was. Null clears it.'),
  franchiseAuthority: franchiseAuthorityField
    .nullish()
    .describe("The name, address and phone number of this area's, for the PDF."),
  issuedOn: dateField.optional().describe('Needed near the date of the opening balance.'),
  invoiceNumber: invoiceNumberField.optional(),
  replaces: invoiceNumberField
    .optional()
    .describe('The number of the invoice that this one cancels.'),
  revisedAt: z
    .union([instantField, dateField], 'Give a date, or a time with its offset.')
    .nullish()
    .describe('When these figures were set. The latest stand, in whatever order they come.'),
  amountDueCents: centsField
    .optional()
    .describe('All that the billing system says is owed on the issue date.'),
});
type StatementInput = z.infer<typeof statementInputSchema>;

/** A statement whose lines are all charges. */
export type StatementRecord = StatementInput & {periodStart: CalendarDate};

export function withoutSummaryRows(input: StatementRecord): StatementRecord {
  const rows = input.lineItems.map(({label, amountCents}) => ({
    role: summaryRoleOf(label),
    label,
    amountCents,
  }));
  requireNoInstallment(rows);
  const lineItems = input.lineItems.filter((_, at) => !rows[at]!.role);
  const amountDueCents = amountDueIn(
    rows,
    totalOf(lineItems) + input.taxCents,
    input.amountDueCents,
  );
  return {...input, lineItems, amountDueCents};
}
