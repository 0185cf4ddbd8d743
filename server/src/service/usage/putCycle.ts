import {z} from 'zod';
import {addDays, type CalendarDate, daysBetween, formatDate} from '#common/dates';
import {centsField, dateField, line} from '#common/fields';
import {isNews, notify} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import {invalidField} from '../../platform/http/problem';
import {instantOf} from '../../platform/time';
import type {CycleRow} from './tables';
import {cyclesTouching, readingsOf, saveCycles, tally} from './totals';

const MAX_CYCLE_DAYS = 92;

const wholeNumber = z
  .int('Give a whole number.')
  .min(0, 'This cannot be negative.')
  .max(1_000_000, 'Give at most 1,000,000.');

export const overageSchema = z.object({
  blockGb: wholeNumber.min(1),
  blockCents: centsField.positive(),
  capCents: centsField.positive(),
});
export type OverageTerms = z.infer<typeof overageSchema>;

export const cycleInputSchema = z.object({
  cycleEnd: dateField,
  name: line(80),
  downMbps: wholeNumber,
  upMbps: wholeNumber,
  allowanceGb: wholeNumber,
  overage: overageSchema.nullish(),
});

const describePlan = (plan: Pick<CycleRow, 'name' | 'downMbps' | 'upMbps' | 'allowanceGb'>) =>
  `${plan.name}, ${plan.downMbps} Mbps down and ${plan.upMbps} up, with ${plan.allowanceGb ? `${plan.allowanceGb} GB of` : 'unlimited'} data`;

export async function putCycle(
  locked: LockedAccount,
  cycleStart: CalendarDate,
  input: z.infer<typeof cycleInputSchema>,
) {
  const {tx, account} = locked;
  const length = daysBetween(cycleStart, input.cycleEnd) + 1;
  if (length < 1 || length > MAX_CYCLE_DAYS) {
    throw invalidField('cycleEnd', `A cycle lasts from 1 to ${MAX_CYCLE_DAYS} days.`);
  }
  const near = await cyclesTouching(locked, addDays(cycleStart, -1), input.cycleEnd);
  const touching = near.filter(each => each.cycleEnd >= cycleStart);
  const other = touching.find(each => each.cycleStart !== cycleStart);
  if (other) {
    throw invalidField(
      other.cycleStart < cycleStart ? 'cycleStart' : 'cycleEnd',
      `This overlaps the cycle from ${other.cycleStart} to ${other.cycleEnd}, so a day would count twice.`,
    );
  }
  const before = touching[0] ?? near[0];
  const cycle: CycleRow = {
    ...input,
    accountId: account.id,
    cycleStart,
    overage: input.overage ? JSON.stringify(input.overage) : null,
    startsAt: instantOf(cycleStart, 0, account.timeZone),
    usedHundredths: 0,
    reportedDays: 0,
    sumOfSquares: 0,
    alertedPercent: touching[0]?.alertedPercent ?? 0,
  };
  (await readingsOf(tx, cycle)).forEach(reading => tally(cycle, reading.hundredths));
  await saveCycles(tx, [[locked, cycle]]);
  const isCurrent = touching[0] ? input.cycleEnd >= locked.today : isNews(cycleStart, locked.today);
  if (before && isCurrent && describePlan(before) !== describePlan(input)) {
    await notify(locked, {
      key: `plan:${account.lockCount}`,
      type: 'account',
      title: 'Your Internet plan has changed',
      body: `From ${formatDate(cycleStart)}: ${describePlan(input)}.`,
      link: {screen: 'Usage'},
    });
  }
}
