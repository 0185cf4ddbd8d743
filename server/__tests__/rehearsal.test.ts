import {rehearse} from '../../bench/rehearsal/rehearse';

test("after a spring of a billing system's files, every balance is its own, and AutoPay took only what was owed and announced", async () => {
  const plan = {database: globalThis.TEST_DATABASE, accounts: 30, days: 100, seed: 2};
  const {cases, faults} = await rehearse(plan);
  expect(faults).toEqual([]);
  expect(cases['AutoPay charge completed']).toBeGreaterThan(25);
  expect(Object.keys(cases)).toEqual(
    expect.arrayContaining([
      'file late',
      'file repeated',
      'bill re-issued',
      'held payment: doubtful_payment',
      'day with the processor down',
      'refund at the processor',
      'backup restored',
      'bank debit',
      'scheduled payment completed',
      'three ways of paying on one day',
    ]),
  );
}, 600_000);
