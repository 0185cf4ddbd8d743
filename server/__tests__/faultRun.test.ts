import {faultRun} from '../../bench/faults/faultRun';

test('across lost messages, kills, an outage and a restore, charges equal the ledger one for one', async () => {
  const plan = {database: globalThis.TEST_DATABASE, accounts: 20, payments: 90, kills: 2, seed: 7};
  const result = await faultRun(plan);
  expect(result).toMatchObject({
    kills: 2,
    outages: 1,
    restores: 1,
    charged: result.receipts,
    pending: 0,
    ledgerMatches: true,
    reconciled: true,
    verified: true,
  });
  expect(result.charged).toBeGreaterThan(45);
}, 400_000);
