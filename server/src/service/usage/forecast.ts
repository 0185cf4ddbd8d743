import {type DaysSummary, meanOf, medianOf, spreadOf, summarizeDays, sumOf} from './statistics';

const MIN_DAYS_KNOWN = 5;
/** Use comes in streaks, such as a weekend or a visit, so this many days are one piece of evidence. */
const STREAK_DAYS = 3;
/** What a cycle counts for, beside the one after it. */
const FADE = 0.75;
/** Stands in for what a short history cannot show yet. */
const ASSUMED = {drift: 0.15 ** 2, spread: 0.5, days: 4};
/** This share of an average day is added to both sides of a ratio, so that zeros have one. */
const FLOOR_SHARE = 0.05;
const Z_FOR_80_PERCENT = 1.2816;

/** An average over cycles, newest first, in which recent and well-measured ones count most. */
function fadingAverage(
  cycles: DaysSummary[],
  valueOf: (cycle: DaysSummary, age: number) => number,
) {
  const weights = cycles.map(({count}, age) => count * FADE ** age);
  return sumOf(cycles.map((cycle, age) => weights[age]! * valueOf(cycle, age))) / sumOf(weights);
}

/**
 * A daily rate between the household's usual one and this cycle's. `spread`, `noise`, `drift` and
 * `doubt` are variances, relative to the rate.
 */
function blendRates(current: DaysSummary, past: DaysSummary[], spread: number, shareKnown: number) {
  // An average that rests on one burst says less than the same average from even days.
  const noiseOf = (cycle: DaysSummary) =>
    (Math.max(spread, spreadOf(cycle)) * STREAK_DAYS) / cycle.count;
  if (past.length === 0) {
    return {rate: meanOf(current), doubt: noiseOf(current)};
  }
  const floor = FLOOR_SHARE * fadingAverage([current, ...past], meanOf);
  const surpriseOf = (cycle: DaysSummary, before: DaysSummary[]) =>
    Math.log((meanOf(cycle) + floor) / (fadingAverage(before, meanOf) + floor));
  const usual = fadingAverage(past, meanOf);
  const usualDrift = fadingAverage(past, (cycle, age) =>
    age + 1 < past.length
      ? surpriseOf(cycle, past.slice(age + 1)) ** 2
      : ASSUMED.drift + noiseOf(cycle),
  );
  if (current.count === 0) {
    return {rate: usual, doubt: usualDrift};
  }
  const [surprise, noise] = [surpriseOf(current, past), noiseOf(current)];
  // What lies beyond two standard errors is a change of habit, however regular the past was.
  const drift = Math.max(usualDrift, surprise ** 2 - 4 * noise);
  const trust = Math.max(shareKnown, drift / (drift + noise));
  return {rate: (usual + floor) * Math.exp(trust * surprise) - floor, doubt: trust * noise};
}

/**
 * The use on a cycle's unknown days, whether missing or still to come, with a range meant to hold
 * it 80% of the time. `wholeDays` is oldest first, and `earlier` newest first.
 */
export function forecastRest(wholeDays: number[], earlier: DaysSummary[], unknownDays: number) {
  const current = summarizeDays(wholeDays);
  const past = earlier.filter(cycle => cycle.count > 0);
  const cycles = [current, ...past];
  const daysKnown = sumOf(cycles.map(cycle => cycle.count));
  if (daysKnown < MIN_DAYS_KNOWN) {
    return null;
  }
  if (unknownDays === 0 || cycles.every(cycle => cycle.sum === 0)) {
    return {low: 0, likely: 0, high: 0};
  }
  const spread =
    (fadingAverage(cycles, spreadOf) * daysKnown + ASSUMED.spread * ASSUMED.days) /
    (daysKnown + ASSUMED.days);
  const shareKnown = current.count / (current.count + unknownDays);
  const {rate, doubt} = blendRates(current, past, spread, shareKnown);
  // The streak under way lasts about a day more. Medians leave out a burst, which does not.
  const streak = medianOf(wholeDays.slice(-STREAK_DAYS)) - medianOf(wholeDays);
  const likely = Math.max(0, rate * unknownDays + streak * (1 - 0.5 ** unknownDays));
  // Use is skewed and never negative, so the range is log-normal.
  const variance = doubt + spread * Math.min(1, STREAK_DAYS / unknownDays);
  const reach = Math.exp(Z_FOR_80_PERCENT * Math.sqrt(Math.log1p(variance)));
  return {low: likely / reach, likely, high: likely * reach};
}
