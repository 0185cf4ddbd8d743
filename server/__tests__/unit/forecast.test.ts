import fc from 'fast-check';
import {addDays} from '#common/dates';
import {HOUSEHOLD_KINDS, simulateHistories} from '../../../bench/usage/households';
import {countInsights, scoreForecast} from '../../../bench/usage/scores';
import {daysOf} from '../../src/service/usage/days';
import {forecastRest} from '../../src/service/usage/forecast';
import {forecastCycle} from '../../src/service/usage/outlook';
import {summarizeDays, sumOf} from '../../src/service/usage/statistics';

const flat = (gb: number, days = 30) => Array(days).fill(gb);
const cyclesAt = (...rates: number[]) => rates.map(gb => summarizeDays(flat(gb)));
const width = ({low, likely, high}) => (high - low) / likely;

test('the range is wider for a household whose cycles have differed', () => {
  const after = (...rates: number[]) => forecastRest([], cyclesAt(...rates), 30);
  expect(width(after(10, 20, 5, 14))).toBeGreaterThan(2 * width(after(10, 10, 10, 10)));
});

test('the range is wider when the evidence is thin', () => {
  expect(width(forecastRest(flat(10, 5), [], 25))).toBeGreaterThan(
    2 * width(forecastRest(flat(10, 5), cyclesAt(10, 10, 10), 25)),
  );
});

test('a lasting change of habit is followed within ten days', () => {
  expect(forecastRest(flat(30, 10), cyclesAt(10, 10, 10), 20).likely).toBeGreaterThan(27 * 20);
});

test('any readings give an ordered, finite range, or none before five days', () => {
  const gb = fc.oneof(
    fc.constant(0),
    fc.nat(15_000_000).map(hundredths => hundredths / 100),
  );
  const days = fc.array(gb, {maxLength: 31});
  const cycles = fc.array(days.map(summarizeDays), {maxLength: 12});
  const daysLeft = fc.nat(900).map(tenths => tenths / 10);
  fc.assert(
    fc.property(days, cycles, daysLeft, (current, earlier, left) => {
      const rest = forecastRest(current, earlier, left);
      expect(rest === null).toBe(current.length + sumOf(earlier.map(each => each.count)) < 5);
      const {low, likely, high} = rest ?? {low: 0, likely: 0, high: 0};
      expect(low >= 0 && low <= likely && likely <= high && high < Infinity).toBe(true);
    }),
    {seed: 4, numRuns: 500},
  );
});

function likelyTotal(amounts: (number | null)[], earlier) {
  const cycleStart = '2027-04-01';
  const readings = amounts.flatMap((hundredths, day) =>
    hundredths === null ? [] : {date: addDays(cycleStart, day), hundredths},
  );
  const usedHundredths = sumOf(readings.map(reading => reading.hundredths));
  const cycle = {cycleStart, cycleEnd: '2027-04-30', allowanceGb: 1000, usedHundredths};
  const meter = {today: addDays(cycleStart, amounts.length), timeZone: 'America/Chicago'};
  return forecastCycle([cycle, ...earlier], daysOf(cycle, readings, meter), meter).likelyGb;
}

test.each([
  ['start', 0],
  ['middle', 0.5],
  ['end', 1],
])('taking days out of the %s of a steady month moves the forecast by under 3%%', (_, place) => {
  const month = fc.array(fc.integer({min: 3900, max: 4100}), {minLength: 12, maxLength: 29});
  const usual = {reportedDays: 30, usedHundredths: 30 * 4000, sumOfSquares: 30 * 4000 ** 2};
  const history = fc.array(fc.constant(usual), {maxLength: 3});
  fc.assert(
    fc.property(month, fc.integer({min: 1, max: 7}), history, (amounts, count, earlier) => {
      const first = Math.floor((amounts.length - count) * place);
      const gappy = [...amounts].fill(null, first, first + count);
      const moved = likelyTotal(gappy, earlier) / likelyTotal(amounts, earlier) - 1;
      expect(Math.abs(moved)).toBeLessThan(0.03);
    }),
    {seed: 20, numRuns: 200},
  );
});

test('on simulated households in streaks, it beats a straight line and its range holds', () => {
  const {error, straightError, held} = scoreForecast(
    simulateHistories('streaky', 0.08, 200),
    3,
    10,
  );
  expect(error / straightError).toBeLessThan(0.75);
  expect(held).toBeGreaterThan(0.75);
  expect(held).toBeLessThan(0.9);
});

test('something stands out in under 5% of ordinary simulated months', () => {
  const {months, remarked} = countInsights(
    HOUSEHOLD_KINDS.flatMap(kind => simulateHistories(kind, 0.08, 100)),
  );
  expect(remarked / months).toBeLessThan(0.05);
});
