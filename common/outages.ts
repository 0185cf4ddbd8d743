import {z} from 'zod';
import {serviceSchema} from './accounts';

export const outageSchema = z.object({
  id: z.string(),
  zip: z.string(),
  service: serviceSchema,
  status: z.enum(['investigating', 'repairing', 'resolved']),
  description: z.string(),
  startedAt: z.string(),
  etaAt: z.string().nullable(),
  overdue: z.boolean().describe('It has outlasted `etaAt`.'),
  resolvedAt: z.string().nullable(),
});
export type Outage = z.infer<typeof outageSchema>;
