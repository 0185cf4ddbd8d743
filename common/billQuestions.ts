import {z} from 'zod';
import {centsField, idField, line, paragraphs} from './fields';
import {idempotencyKeyField} from './payments';

export const MAX_QUESTION = 500;

export const questionRequestSchema = z.object({
  statementId: idField,
  label: line(200).nullish().describe('Of the line or tax in doubt. Without it, the whole bill.'),
  amountCents: centsField.optional().describe('Tells apart lines that share the label.'),
  text: paragraphs(MAX_QUESTION).min(1, 'Say in a few words what looks wrong.'),
  idempotencyKey: idempotencyKeyField,
});
export type QuestionRequest = z.infer<typeof questionRequestSchema>;

export const billQuestionSchema = z.object({
  id: z.string(),
  idempotencyKey: z.string(),
  statementId: z.string(),
  label: z.string().nullable(),
  amountCents: z.int().describe('Of the line, or of the whole bill, when it was asked.'),
  text: z.string(),
  createdAt: z.string(),
  answer: z.string().nullable(),
  answeredAt: z.string().nullable(),
});
export type BillQuestion = z.infer<typeof billQuestionSchema>;
