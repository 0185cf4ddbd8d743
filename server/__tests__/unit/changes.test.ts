import fc from 'fast-check';
import {sumCents} from '#common/money';
import {changesBetween} from '../../src/billing/books/statements/changes';

const bill = (...lines: [string, number][]) => ({
  lineItems: lines.map(([label, amountCents]) => ({label, amountCents})),
  taxCents: 0,
});

test.each([
  ['Internet 500', 'INTERNET   500'],
  ['Wi-Fi Plus', 'WiFi plus'],
  ['Internet 11/01 - 11/30', 'Internet 12/01-12/31'],
  ['Internet (Nov 1 to Nov 30, 2026)', 'Internet (Dec 1, 2026 – Jan 1, 2027)'],
  ['TV Nov 1-30', 'TV Dec. 1st through 31st'],
  ['Phone 2026-11-01', 'Phone 2026-12-01'],
  ['November 2026 service', 'December 2026 service'],
  ['Internet 500 Nov 2026', 'Internet 500 Dec 2026'],
  ['Internet 25 Nov 1', 'Internet 25 Dec 1'],
  ['Rental 11/2026', 'Rental 12/1/26'],
  ['Service 1 Nov 2026', 'Service'],
])('"%s" and "%s" are the same line', (before, after) => {
  expect(changesBetween(bill([before, 500]), bill([after, 700]))).toMatchObject([
    {kind: 'changed', label: after, deltaCents: 200},
  ]);
});

test.each([
  ['Internet 300', 'Internet 500'],
  ['Internet 300/20', 'Internet 500/20'],
  ['Internet 25 Nov 1', 'Internet 30 Dec 1'],
  ['Marketplace fee', 'Mayplace fee'],
  ['Sports', 'Sports+'],
])('"%s" and "%s" are different lines', (before, after) => {
  const kinds = changesBetween(bill([before, 500]), bill([after, 700])).map(change => change.kind);
  expect(kinds).toEqual(['new', 'ended']);
});

test('repeated labels cancel by amount before the rest pair up', () => {
  const before = bill(['Movie', 399], ['Movie', 599], ['Box', 800], ['Box', 800]);
  const after = bill(['Movie', 599], ['Movie', 499], ['Movie', 199], ['Box', 800]);
  expect(
    changesBetween(before, after).map(({kind, label, deltaCents}) => [kind, label, deltaCents]),
  ).toEqual([
    ['ended', 'Box', -800],
    ['new', 'Movie', 199],
    ['changed', 'Movie', 100],
  ]);
});

test('the changes add up to the difference, for any two statements', () => {
  const label = fc.oneof(
    fc.constantFrom('TV', 'tv ', 'TV 1/2', 'Box', 'Dec 1'),
    fc.string({unit: 'grapheme'}),
  );
  const cents = fc.oneof(fc.constantFrom(0, 500, -500), fc.integer({min: -9999, max: 99999}));
  const charges = fc.record({
    lineItems: fc.array(fc.record({label, amountCents: cents})),
    taxCents: cents,
  });
  const total = each => sumCents(each.lineItems, (item: any) => item.amountCents) + each.taxCents;
  const addsUp = fc.property(charges, charges, (before, after) => {
    expect(sumCents(changesBetween(before, after), change => change.deltaCents)).toBe(
      total(after) - total(before),
    );
    expect(changesBetween(after, after)).toEqual([]);
  });
  fc.assert(addsUp, {seed: 7, numRuns: 300});
});
