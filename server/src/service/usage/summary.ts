import {type CycleSummary, levelOf, percentUsed} from '#common/usage';
import type {DaysSummary} from './statistics';
import type {CycleRow} from './tables';

export function summarizeCycle(row: CycleRow): CycleSummary {
  const {name, downMbps, upMbps, allowanceGb, cycleStart, cycleEnd, reportedDays} = row;
  const percent = percentUsed(row.usedHundredths, allowanceGb);
  return {
    name,
    downMbps,
    upMbps,
    allowanceGb,
    cycleStart,
    cycleEnd,
    reportedDays,
    usedGb: row.usedHundredths / 100,
    percent,
    level: levelOf(percent),
  };
}

export const storedDaysOf = (row: CycleRow): DaysSummary => ({
  count: row.reportedDays,
  sum: row.usedHundredths / 100,
  sumOfSquares: row.sumOfSquares / 100 ** 2,
});
