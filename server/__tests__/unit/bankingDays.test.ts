import {firstDebitDay, settlementDay} from '../../src/billing/bank/bankingDays';
import {readReference, referenceFor} from '../../src/billing/bank/reference';

test.each([
  ['an ordinary day', '2027-01-12', '2027-01-13'],
  ['a Saturday', '2027-01-09', '2027-01-11'],
  ['the Friday before a Monday holiday', '2027-01-15', '2027-01-19'],
  ['the eve of Thanksgiving', '2027-11-24', '2027-11-26'],
  ['the Friday before a Sunday holiday, which moves', '2027-07-02', '2027-07-06'],
  ['the Thursday before a Saturday holiday, which does not', '2027-12-23', '2027-12-24'],
  ['the Thursday before a Saturday New Year', '2027-12-30', '2027-12-31'],
  ['the eve of Juneteenth', '2029-06-18', '2029-06-20'],
  ['the Friday before a Sunday New Year', '2033-12-30', '2034-01-03'],
])('a file written on %s, %s, settles on %s', (_, writtenOn, settlesOn) => {
  expect(settlementDay(writtenOn)).toBe(settlesOn);
});

test("a prenote's three days leave out weekends and holidays", () => {
  expect(firstDebitDay('2027-01-14')).toBe('2027-01-20');
});

test.each(['000000000', '000000000001', '999999999999'])(
  'a reference gives back the account number %s',
  accountNumber => {
    expect(readReference(referenceFor(accountNumber, 'key'))).toMatchObject({accountNumber});
  },
);
