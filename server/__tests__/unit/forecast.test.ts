import fc from 'fast-check';
import {forecastRest, summarizeDays} from '../../src/service/usage/forecast';

const flat = (gb: number, days = 30) => summarizeDays(Array(days).fill(gb));
const width = ({low, likely, high}) => (high - low) / likely;

test('the range is wider for a household whose cycles have differed', () => {
  const after = (rates: number[]) =>
    forecastRest(
      flat(10, 5),
      rates.map(gb => flat(gb)),
      25,
    );
  expect(width(after([10, 20, 5, 14]))).toBeGreaterThan(2 * width(after([10, 10, 10, 10])));
});

test('the range is wider when the evidence is thin', () => {
  expect(width(forecastRest(flat(10, 5), [], 25))).toBeGreaterThan(
    2 * width(forecastRest(flat(10, 5), [flat(10), flat(10), flat(10)], 25)),
  );
});

test('a lasting change of habit is followed within ten days', () => {
  expect(forecastRest(flat(30, 10), [flat(10), flat(10), flat(10)], 20).rate).toBeGreaterThan(27);
});

test('any readings give an ordered, finite range, or none before five days', () => {
  const gb = fc.oneof(
    fc.constant(0),
    fc.nat(15_000_000).map(hundredths => hundredths / 100),
  );
  const cycle = fc.array(gb, {maxLength: 31}).map(summarizeDays);
  const daysLeft = fc.nat(900).map(tenths => tenths / 10);
  fc.assert(
    fc.property(cycle, fc.array(cycle, {maxLength: 6}), daysLeft, (current, earlier, left) => {
      const rest = forecastRest(current, earlier, left);
      const known = earlier.reduce((days, each) => days + each.count, current.count);
      expect(rest === null).toBe(known < 5);
      const {low, likely, high} = rest ?? {low: 0, likely: 0, high: 0};
      expect(low >= 0 && low <= likely && likely <= high && high < Infinity).toBe(true);
    }),
    {seed: 4, numRuns: 500},
  );
});
