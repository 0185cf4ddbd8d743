import {addDays, type CalendarDate, daysBetween, MINUTE} from '#common/dates';
import type {Forecast, Usage, UsageDay} from '#common/usage';
import type {Subscriber} from '../../account/records/subscriber';
import {instantOf} from '../../platform/time';
import {forecastRest, summarizeDays} from './forecast';
import type {OverageTerms} from './putCycle';
import type {CycleRow} from './tables';

/** The share of a day that its reading leaves out. Half of today, when the meter does not say. */
function unmeasuredShare({account, today}: Subscriber, date: CalendarDate, measuredThrough = 0) {
  const start = instantOf(date, 0, account.timeZone);
  const lastMinute = instantOf(addDays(date, 1), 0, account.timeZone) - MINUTE;
  if (measuredThrough <= start) {
    return date === today ? 0.5 : 0;
  }
  return Math.max(0, (lastMinute - measuredThrough) / (lastMinute - start));
}

export function forecastCycle(
  caller: Subscriber,
  [cycle, ...earlier]: [CycleRow, ...CycleRow[]],
  days: UsageDay[],
  measuredThrough?: number,
): Forecast | null {
  const {today} = caller;
  const lastReported = days.findLast(day => day.gb !== null)?.date ?? addDays(cycle.cycleStart, -1);
  const lastDayLeft = unmeasuredShare(caller, lastReported, measuredThrough);
  const daysLeft = daysBetween(lastReported, cycle.cycleEnd) + lastDayLeft;
  const wholeDays = days.filter(({date}) => date !== lastReported || lastDayLeft === 0);
  const gaps = days.filter(({date, gb}) => gb === null && date < lastReported).length;
  const rest = forecastRest(
    summarizeDays(wholeDays.flatMap(({gb}) => gb ?? [])),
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
    addDays(lastReported, Math.ceil(leftGb / rest.rate - lastDayLeft));
  return {
    lowGb: total(rest.low),
    likelyGb: total(rest.likely),
    // A gap may yet be filled in, or may never be counted.
    highGb: total(rest.high + gaps * rest.rate),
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
