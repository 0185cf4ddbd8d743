import fc from 'fast-check';
import {formatDate, formatDateTime} from '../dates';
import {formatBalance, formatMoney, parseDollars, suggestedPaymentCents} from '../money';
import {typedPaymentField} from '../payments';

test.each([
  ['$1,200.00', 120000],
  ['19.99', 1999],
  ['8.2', 820],
  [' 45 ', 4500],
  ['45.', 4500],
  ['5,000', 500000],
])('typed "%s" is %d cents', (typed, cents) => {
  expect(typedPaymentField.parse(typed)).toBe(cents);
});

test.each([
  ['12,34', 'period before the cents'],
  ['0,500', 'period before the cents'],
  ['1.005', 'two digits'],
  ['1e3', 'digits only'],
  ['.', 'digits only'],
  ['-5', 'negative'],
  ['0.99', 'smallest payment is $1.00'],
  ['5000.01', 'largest payment is $5,000.00'],
  ['', 'Enter an amount'],
])('typed "%s" is refused, with the cause', (typed, cause) => {
  expect(typedPaymentField.safeParse(typed).error.issues[0].message).toContain(cause);
});

test('any amount reads back as it was written', () => {
  const roundTrip = fc.property(fc.nat(1e12), cents => {
    expect(parseDollars(formatMoney(cents))).toEqual({cents});
  });
  fc.assert(roundTrip, {seed: 1});
});

test('a negative balance reads as a credit', () => {
  expect([-3000, 0, 5].map(formatBalance)).toEqual(['$30.00 credit', '$0.00', '$0.05']);
});

test('the suggested payment is the balance within the limits', () => {
  expect([-1, 0, 40, 12000, 700000].map(suggestedPaymentCents)).toEqual([
    null,
    null,
    100,
    12000,
    500000,
  ]);
});

test('dates and times show as written, not in the zone of the phone', () => {
  expect(formatDate('2027-03-15')).toBe('Mar 15, 2027');
  expect(formatDateTime('2027-03-15T23:05:00-07:00')).toBe('Mar 15, 2027, 11:05 PM');
  expect(formatDateTime('2027-03-15T00:05:00+10:00')).toBe('Mar 15, 2027, 12:05 AM');
});
