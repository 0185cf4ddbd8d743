import {z} from 'zod';

export const usageSummarySchema = z.object({});
