export const sumOf = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** Zero for no amounts. */
export function medianOf(amounts: number[]): number {
  const sorted = [...amounts].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

/** Whole days of use, summed up. */
export interface DaysSummary {
  count: number;
  sum: number;
  sumOfSquares: number;
}

export const summarizeDays = (amounts: number[]): DaysSummary => ({
  count: amounts.length,
  sum: sumOf(amounts),
  sumOfSquares: sumOf(amounts.map(amount => amount ** 2)),
});

export const meanOf = ({count, sum}: DaysSummary) => (count > 0 ? sum / count : 0);

export const varianceOf = ({count, sum, sumOfSquares}: DaysSummary) =>
  count > 1 ? Math.max(0, sumOfSquares - sum ** 2 / count) / (count - 1) : 0;

/** How uneven days are, whatever their size: their variance over the square of their mean. */
export const spreadOf = (days: DaysSummary) =>
  days.sum > 0 ? varianceOf(days) / meanOf(days) ** 2 : 0;
