import {z} from 'zod';
import {groupThousands} from './money';

const planSchema = z.object({
  name: z.string(),
  downMbps: z.int(),
  upMbps: z.int(),
  allowanceGb: z.int().describe('0 is unlimited.'),
  cycleStart: z.string(),
  cycleEnd: z.string(),
});

/** A cycle's total, judged against its own allowance. */
export const usageSummarySchema = planSchema.extend({
  usedGb: z.number(),
  percent: z.int().nullable(),
  level: z.enum(['normal', 'amber', 'red']),
  reportedDays: z.int(),
});
export type CycleSummary = z.infer<typeof usageSummarySchema>;

const daySchema = z.object({
  date: z.string(),
  gb: z.number().nullable().describe('Null when the day was not reported.'),
  heavy: z.boolean(),
});
export type UsageDay = z.infer<typeof daySchema>;

const forecastSchema = z.object({
  lowGb: z.number(),
  likelyGb: z.number(),
  highGb: z.number(),
  runsOutOn: z.string().nullable(),
  dailyBudgetGb: z
    .number()
    .nullable()
    .describe('The daily amount that stays inside the allowance.'),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const usageSchema = z.object({
  plan: planSchema.nullable().describe('Null when no cycle covers today.'),
  usedGb: z.number(),
  percent: z.int().nullable(),
  level: usageSummarySchema.shape.level,
  days: z.array(daySchema),
  cycles: z.array(usageSummarySchema).describe('Up to 12 finished cycles, newest first.'),
  forecast: forecastSchema.nullable(),
  measuredThrough: z.string().nullable(),
  overage: z
    .object({
      soFarCents: z.int(),
      likelyCents: z.int(),
      blockGb: z.int(),
      blockCents: z.int(),
      capCents: z.int(),
    })
    .nullable(),
});
export type Usage = z.infer<typeof usageSchema>;

export const cycleDetailSchema = usageSummarySchema.extend({
  days: z.array(daySchema),
  previous: usageSummarySchema.nullable(),
});
export type CycleDetail = z.infer<typeof cycleDetailSchema>;

/** The one rounded number behind the text, the colour and the alerts. Halves go up. */
export const percentUsed = (usedHundredths: number, allowanceGb: number): number | null =>
  allowanceGb === 0 ? null : Math.floor((2 * usedHundredths + allowanceGb) / (2 * allowanceGb));

export function levelOf(percent: number | null): CycleSummary['level'] {
  if (percent === null || percent < 75) {
    return 'normal';
  }
  return percent < 90 ? 'amber' : 'red';
}

/** `1,024` or `744.99`, without the unit. */
export function formatGb(gb: number, decimals = 2): string {
  const [whole = '0', fraction] = String(Number(gb.toFixed(decimals))).split('.');
  return groupThousands(whole) + (fraction ? `.${fraction}` : '');
}
