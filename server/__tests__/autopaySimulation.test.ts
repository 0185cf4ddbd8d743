import {simulateAutopay} from '../../bench/autopay/simulation';

test('over a short simulated spring, AutoPay takes only what was owed and announced', async () => {
  const result = await simulateAutopay({
    database: globalThis.TEST_DATABASE,
    accounts: 30,
    days: 100,
    seed: 2,
  });
  expect(result.faults).toEqual([]);
  expect(result.charges).toBeGreaterThan(50);
}, 180_000);
