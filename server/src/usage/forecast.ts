/** Whole days of use, summed up. Any unit will do, so long as it is the same throughout. */
export interface DaysSummary {
  count: number;
  sum: number;
  sumOfSquares: number;
}

const MIN_DAYS_KNOWN = 5;
/** What a day counts for, against one of this cycle's, in each earlier cycle from the newest. */
const EARLIER_WEIGHTS = [0.6, 0.35, 0.2];
/** How far a household's habits move between cycles, as a share of its rate. */
const DRIFT = 0.1;
/** A few quiet days say little about bursts, so some days of an ordinary spread are assumed. */
const ASSUMED = {days: 4, spread: 1};
const Z_FOR_80_PERCENT = 1.2816;

export const summarizeDays = (amounts: number[]): DaysSummary => ({
  count: amounts.length,
  sum: amounts.reduce((total, amount) => total + amount, 0),
  sumOfSquares: amounts.reduce((total, amount) => total + amount ** 2, 0),
});

/** The daily rate, and a range that holds the rest of the cycle's use about 80% of the time. */
export function forecastRest(current: DaysSummary, earlier: DaysSummary[], daysLeft: number) {
  const parts = [current, ...earlier.slice(0, EARLIER_WEIGHTS.length)];
  const weights = [1, ...EARLIER_WEIGHTS];
  const weighted = (key: keyof DaysSummary, power = 1) =>
    parts.reduce((total, part, index) => total + part[key] * (weights[index] ?? 0) ** power, 0);
  if (weighted('count', 0) < MIN_DAYS_KNOWN) {
    return null;
  }
  const rate = weighted('sum') / weighted('count');
  const likely = rate * daysLeft;
  if (likely === 0) {
    return {rate, low: 0, likely, high: 0};
  }
  const evidence = weighted('count') ** 2 / weighted('count', 2);
  const seenSpread = Math.max(0, weighted('sumOfSquares') / weighted('count') / rate ** 2 - 1);
  const spread =
    (seenSpread * evidence + ASSUMED.spread * ASSUMED.days) / (evidence + ASSUMED.days);
  // Use is skewed and never negative, so the range is a log-normal one.
  const sigma = Math.sqrt(Math.log1p(spread / daysLeft + spread / evidence + DRIFT ** 2));
  const reach = Math.exp(Z_FOR_80_PERCENT * sigma);
  return {rate, low: likely / reach, likely, high: likely * reach};
}
