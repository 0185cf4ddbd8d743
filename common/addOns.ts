import {z} from 'zod';

export const addOnOrderSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  addOnId: z.string(),
  status: z.enum(['requested', 'active', 'failed']),
  monthlyCents: z.int().describe('As agreed, whatever the add-on costs now.'),
  terms: z.string().describe('As agreed.'),
  createdAt: z.string(),
  endRequestedAt: z.string().nullable(),
});
export type AddOnOrder = z.infer<typeof addOnOrderSchema>;

export const addOnSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  monthlyCents: z.int(),
  terms: z.string(),
  order: addOnOrderSchema
    .nullable()
    .describe("This account's latest order of it, until that ends."),
});
export type AddOn = z.infer<typeof addOnSchema>;
