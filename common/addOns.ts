import {z} from 'zod';

export const addOnOrderSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  addOnId: z.string(),
  status: z.enum(['requested', 'active', 'failed']),
  monthlyCents: z.int(),
  createdAt: z.string(),
});
export type AddOnOrder = z.infer<typeof addOnOrderSchema>;

export const addOnSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  monthlyCents: z.int(),
  terms: z.string(),
  order: addOnOrderSchema.nullable().describe("This account's latest order of it."),
});
export type AddOn = z.infer<typeof addOnSchema>;
