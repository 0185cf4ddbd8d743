import {addDays, DAY, daysBetween} from '../../../common/dates';
import type {Forecast, Usage, UsageDay} from '../../../common/usage';
import type {Subscriber} from '../auth/subscriber';
import {instantOf} from '../time';
import {forecastRest, summarizeDays} from './forecast';
import type {OverageTerms} from './putCycle';
import type {CycleRow} from './tables';

/** How much of today its reading leaves out. Half, when the meter does not say. */
function restOfToday({account, today}: Subscriber, measuredThrough = 0): number {
  const measured = (measuredThrough - instantOf(today, 0, account.timeZone)) / DAY;
  return measured > 0 ? Math.max(0, 1 - measured) : 0.5;
}

export function forecastCycle(
  caller: Subscriber,
  [cycle, ...earlier]: [CycleRow, ...CycleRow[]],
  days: UsageDay[],
  measuredThrough?: number,
): Forecast | null {
  const {today} = caller;
  const lastReported = days.findLast(day => day.gb !== null)?.date ?? addDays(cycle.cycleStart, -1);
  const todayLeft = lastReported === today ? restOfToday(caller, measuredThrough) : 0;
  const daysLeft = daysBetween(lastReported, cycle.cycleEnd) + todayLeft;
  const rest = forecastRest(
    summarizeDays(days.flatMap(({date, gb}) => (date < today && gb !== null ? gb : []))),
    earlier.map(each => ({
      count: each.reportedDays,
      sum: each.usedHundredths / 100,
      sumOfSquares: each.sumOfSquares / 100 ** 2,
    })),
    daysLeft,
  );
  if (!rest) {
    return null;
  }
  const total = (gb: number) => Math.round(cycle.usedHundredths + gb * 100) / 100;
  const leftGb = cycle.allowanceGb - total(0);
  const hasRoom = cycle.allowanceGb > 0 && leftGb > 0 && daysLeft > 0;
  const runsOutOn =
    hasRoom &&
    rest.likely >= leftGb &&
    addDays(lastReported, Math.ceil(leftGb / rest.rate - todayLeft));
  return {
    lowGb: total(rest.low),
    likelyGb: total(rest.likely),
    highGb: total(rest.high),
    runsOutOn: runsOutOn ? (runsOutOn < today ? today : runsOutOn) : null,
    dailyBudgetGb: hasRoom ? Math.floor((leftGb / Math.max(daysLeft, 1)) * 10) / 10 : null,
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
