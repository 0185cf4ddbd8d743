import {z} from 'zod';

export const entryKindSchema = z.enum([
  'opening',
  'statement',
  'correction',
  'payment',
  'outside_payment',
  'adjustment',
  'reversal',
]);
export type EntryKind = z.infer<typeof entryKindSchema>;

/** What Activity can be filtered by. */
export const activityKindSchema = z.enum(['bills', 'payments', 'adjustments']);
export type ActivityKind = z.infer<typeof activityKindSchema>;

export const activityEntrySchema = z.object({
  id: z.string(),
  kind: entryKindSchema,
  description: z.string(),
  date: z.string(),
  amountCents: z.int().describe('Positive raises the balance; negative lowers it.'),
  balanceCents: z.int().describe('The balance after this entry.'),
  statementId: z.string().nullable(),
  paymentId: z.string().nullable(),
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;
