import {z} from 'zod';
import {daysBetween} from './dates';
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
  uploadGb: z.number().nullable().describe('The part of `gb` that was upload, where it is known.'),
  partial: z.boolean().describe('The reading covers only part of the day.'),
  heavy: z.boolean(),
});
export type UsageDay = z.infer<typeof daySchema>;

const insightSchema = z.object({
  kind: z.enum(['upload_jump', 'rise', 'heavy_days', 'outgrown_plan']),
  text: z.string(),
  guideId: z.string(),
});
export type Insight = z.infer<typeof insightSchema>;

const dailyAverageGb = z.number().nullable().describe('Over whole days that have a reading.');
const comparedCycleSchema = usageSummarySchema.extend({dailyAverageGb});
export type ComparedCycle = z.infer<typeof comparedCycleSchema>;

const cycleFindingsSchema = z.object({
  days: z.array(daySchema),
  missingDays: z.int().describe("The cycle's days before today that have no reading."),
  dailyAverageGb,
  previous: comparedCycleSchema.nullable(),
  yearAgo: comparedCycleSchema.nullable(),
  insights: z.array(insightSchema).describe('At most three things that stand out.'),
});
export type CycleFindings = z.infer<typeof cycleFindingsSchema>;

const forecastSchema = z.object({
  lowGb: z.number(),
  likelyGb: z.number(),
  highGb: z.number(),
  tooEarly: z.boolean().describe('The range is too wide to help: its top is over twice its foot.'),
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
  ...cycleFindingsSchema.shape,
  cycles: z.array(usageSummarySchema).describe('Up to 12 finished cycles, newest first.'),
  forecast: forecastSchema.nullable(),
  measuredThrough: z.string().nullable(),
  silentSince: z.string().nullable().describe("The last reading's date, once the meter is silent."),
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
  ...cycleFindingsSchema.shape,
  finished: z.boolean(),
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

export const lengthOfCycle = (cycle: Pick<CycleSummary, 'cycleStart' | 'cycleEnd'>) =>
  daysBetween(cycle.cycleStart, cycle.cycleEnd) + 1;

/** From the amounts, since 100% may be a little short of the allowance or a little past it. */
export function describeRoom(
  {usedGb, allowanceGb}: Pick<CycleSummary, 'usedGb' | 'allowanceGb'>,
  spare = 'left',
) {
  return usedGb === allowanceGb
    ? `Nothing ${spare}`
    : `${formatGb(Math.abs(allowanceGb - usedGb))} GB ${usedGb < allowanceGb ? spare : 'over'}`;
}

type WholeDay = UsageDay & {gb: number};

/** The only days that an average, a comparison or a pattern may rest on. */
export const wholeDaysOf = (days: UsageDay[]) =>
  days.filter((day): day is WholeDay => day.gb !== null && !day.partial);
