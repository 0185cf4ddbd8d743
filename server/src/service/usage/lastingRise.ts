import type {CalendarDate} from '#common/dates';
import {meanOf, medianOf, summarizeDays, varianceOf} from './statistics';

/** Longer than a long weekend, on each side of the rise. */
const MIN_DAYS = 5;
/** A typical day must grow this many times, by this much, and by this many standard errors. */
const RISE = {times: 1.75, marginGb: 3, standardErrors: 5};

/** How much of the days' unevenness is explained by cutting them in two here, as a t statistic. */
function clearnessOfCut(amounts: number[], at: number): number {
  const [before, after] = [summarizeDays(amounts.slice(0, at)), summarizeDays(amounts.slice(at))];
  const variance =
    (varianceOf(before) * (before.count - 1) + varianceOf(after) * (after.count - 1)) /
    (amounts.length - 2);
  const error = Math.sqrt(variance * (1 / before.count + 1 / after.count));
  return (meanOf(after) - meanOf(before)) / (error + 1e-6);
}

/** The day from which use is clearly higher and still is, with a typical day before and since. */
export function findLastingRise(days: {date: CalendarDate; gb: number}[]) {
  const amounts = days.map(day => day.gb);
  // On a log scale, one burst cannot pass for a new level.
  const logs = amounts.map(Math.log1p);
  let best = {at: 0, clearness: RISE.standardErrors};
  for (let at = 1; at < days.length; at += 1) {
    const clearness = clearnessOfCut(logs, at);
    best = clearness > best.clearness ? {at, clearness} : best;
  }
  const [before, after] = [amounts.slice(0, best.at), amounts.slice(best.at)];
  if (Math.min(before.length, after.length) < MIN_DAYS) {
    return null;
  }
  const [fromGb, toGb] = [medianOf(before), medianOf(after)];
  const isLarge = toGb >= Math.max(fromGb * RISE.times, fromGb + RISE.marginGb);
  const isStillUp = medianOf(after.slice(-3)) > (fromGb + toGb) / 2;
  return isLarge && isStillUp ? {since: days[best.at]!.date, fromGb, toGb} : null;
}

export type Rise = NonNullable<ReturnType<typeof findLastingRise>>;
