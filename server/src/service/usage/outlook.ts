import {addDays, daysBetween} from '#common/dates';
import {type Forecast, type Usage, wholeDaysOf} from '#common/usage';
import type {OverageTerms} from './cycleInput';
import type {MeasuredDay, Meter} from './days';
import {forecastRest} from './forecast';
import {sumOf} from './statistics';
import {storedDaysOf} from './summary';
import type {CycleRow} from './tables';

/** Down to tenths, or to two figures below 1 GB, so that a little never becomes none. */
function roundBudget(gb: number): number {
  const scale = 10 ** Math.max(1, 1 - Math.floor(Math.log10(gb)));
  return Math.floor(gb * scale + 1e-6) / scale;
}

export function forecastCycle(
  [cycle, ...earlier]: [CycleRow, ...CycleRow[]],
  days: MeasuredDay[],
  {today}: Meter,
): Forecast | null {
  const unmeasured = days.map(day => day.unmeasured);
  const daysBehind = sumOf(unmeasured.slice(0, -1));
  const restOfToday = unmeasured.at(-1)!;
  const daysAhead = restOfToday + daysBetween(today, cycle.cycleEnd);
  const rest = forecastRest(
    wholeDaysOf(days).map(day => day.gb),
    earlier.map(storedDaysOf),
    daysBehind + daysAhead,
  );
  if (!rest) {
    return null;
  }
  const total = (gb: number) => Math.round(cycle.usedHundredths + gb * 100) / 100;
  const [lowGb, likelyGb, highGb] = [total(rest.low), total(rest.likely), total(rest.high)];
  const rate = rest.likely && rest.likely / (daysBehind + daysAhead);
  // The missing days have had their share of the allowance, though no reading shows it.
  const leftGb = cycle.allowanceGb - total(rate * daysBehind);
  const runsOut = total(0) < cycle.allowanceGb && cycle.allowanceGb < likelyGb;
  return {
    lowGb,
    likelyGb,
    highGb,
    tooEarly: highGb > 2 * lowGb,
    runsOutOn: runsOut ? addDays(today, Math.max(0, Math.ceil(leftGb / rate - restOfToday))) : null,
    dailyBudgetGb:
      leftGb > 0 && daysAhead > 0 ? roundBudget(leftGb / Math.max(daysAhead, 1)) : null,
  };
}

export function estimateOverage(cycle: CycleRow, forecast: Forecast | null): Usage['overage'] {
  const terms: OverageTerms | null = JSON.parse(cycle.overage ?? 'null');
  if (!terms || cycle.allowanceGb === 0) {
    return null;
  }
  const usedGb = cycle.usedHundredths / 100;
  const costOf = (gb: number) =>
    Math.min(
      terms.capCents,
      Math.ceil(Math.max(0, gb - cycle.allowanceGb) / terms.blockGb) * terms.blockCents,
    );
  return {...terms, soFarCents: costOf(usedGb), likelyCents: costOf(forecast?.likelyGb ?? usedGb)};
}
