import {faultRun} from '../../bench/faults/faultRun';

test('with messages lost and the server killed, charges equal the ledger one for one', async () => {
  const plan = {database: globalThis.TEST_DATABASE, accounts: 20, payments: 90, kills: 2, seed: 7};
  expect(await faultRun(plan)).toMatchObject({
    kills: 2,
    payments: 90,
    processorRecords: 90,
    pending: 0,
    ledgerMatches: true,
    verified: true,
  });
}, 400_000);
