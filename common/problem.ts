import {z} from 'zod';

/** An RFC 9457 problem. Some codes add members of their own. */
export const problemSchema = z.looseObject({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({field: z.string(), message: z.string()})).optional(),
});
export type ProblemBody = z.infer<typeof problemSchema>;
