/** Whole days of use, summed up. Any unit will do, so long as it is the same throughout. */
interface DaysSummary {
  count: number;
  sum: number;
  sumOfSquares: number;
}

const MIN_DAYS_KNOWN = 5;
const EARLIER_CYCLES = 6;
/** How far habits may move between cycles, as a share of the rate. The household's past decides. */
const DRIFTS = [0.05, 0.1, 0.2, 0.4, 0.8];
/** A few quiet days say little about bursts, so some days of an ordinary spread are assumed. */
const ASSUMED = {days: 4, spread: 1};
/** Keeps a cycle of zeros comparable by ratio: this share of the usual day is added to each side. */
const FLOOR_SHARE = 0.05;
const Z_FOR_80_PERCENT = 1.2816;

const sumOf = <Item>(items: Item[], amountOf: (item: Item) => number) =>
  items.reduce((total, item) => total + amountOf(item), 0);

export const summarizeDays = (amounts: number[]): DaysSummary => ({
  count: amounts.length,
  sum: sumOf(amounts, amount => amount),
  sumOfSquares: sumOf(amounts, amount => amount ** 2),
});

/** The variance of days within their own cycles, over the square of the rate. */
function spreadOfDays(cycles: DaysSummary[]) {
  const used = cycles.filter(cycle => cycle.sum > 0);
  const days = sumOf(used, ({count}) => count - 1);
  const seen = sumOf(used, ({count, sum, sumOfSquares}) =>
    Math.max(0, count * ((count * sumOfSquares) / sum ** 2 - 1)),
  );
  return {
    seen: seen / Math.max(days, 1),
    cautious: (seen + ASSUMED.spread * ASSUMED.days) / (days + ASSUMED.days),
  };
}

/**
 * A Kalman filter of the daily rate over cycles, oldest first. `uncertainty` is the rate's relative
 * variance, and `fit` is how well this drift foretold each cycle.
 */
function followRate(cycles: DaysSummary[], drift: number, spread: number, floor: number) {
  let [rate, uncertainty, fit] = [0, Infinity, 1];
  for (const cycle of cycles) {
    const {count, sum} = cycle;
    uncertainty += drift ** 2;
    if (count > 0) {
      const mean = sum / count;
      // A mean that rests on one burst says less than the same mean from even days.
      const noise = Math.max(spread, spreadOfDays([cycle]).seen) / count;
      if (uncertainty < Infinity) {
        const variance = Math.log1p(uncertainty) + Math.log1p(noise);
        const surprise = Math.log((mean + floor) / (rate + floor)) ** 2 / variance;
        // Student's t with four degrees of freedom, so that one odd month does not decide.
        fit *= (1 + surprise / 4) ** -2.5 / Math.sqrt(variance);
      }
      const gain = 1 / (1 + noise / uncertainty);
      rate += gain * (mean - rate);
      uncertainty = gain * noise;
    }
  }
  // Habits go on moving during the rest of the cycle.
  return {rate, uncertainty: uncertainty + drift ** 2 / 3, fit};
}

/**
 * The daily rate, and a range that holds the rest of the cycle's use about 80% of the time.
 * `earlier` is newest first.
 */
export function forecastRest(current: DaysSummary, earlier: DaysSummary[], daysLeft: number) {
  const cycles = [current, ...earlier.slice(0, EARLIER_CYCLES)].reverse();
  const daysKnown = sumOf(cycles, cycle => cycle.count);
  if (daysKnown < MIN_DAYS_KNOWN) {
    return null;
  }
  const usualDay = sumOf(cycles, cycle => cycle.sum) / daysKnown;
  if (usualDay === 0 || daysLeft === 0) {
    return {rate: usualDay, low: 0, likely: 0, high: 0};
  }
  const spread = spreadOfDays(cycles);
  const views = DRIFTS.map(drift =>
    followRate(cycles, drift, spread.cautious, usualDay * FLOOR_SHARE),
  );
  const blend = (valueOf: (view: (typeof views)[number]) => number) =>
    sumOf(views, view => view.fit * valueOf(view)) / sumOf(views, view => view.fit);
  const meanRate = blend(view => view.rate);
  const uncertainty = blend(view => view.uncertainty + (view.rate / meanRate - 1) ** 2);
  // Use is skewed and never negative, so it is taken as log-normal, and its median is the likely figure.
  const rate = meanRate / Math.sqrt(1 + spread.seen / Math.max(daysLeft, 1));
  const sigma = Math.sqrt(Math.log1p(uncertainty + spread.cautious / daysLeft));
  const reach = Math.exp(Z_FOR_80_PERCENT * sigma);
  const likely = rate * daysLeft;
  return {rate, low: likely / reach, likely, high: likely * reach};
}
