import {setTimeout as sleep} from 'node:timers/promises';
import {newId} from '../../../platform/ids';
import type {Storage} from '../../../platform/services';
import {OperatorError} from '../../../platform/settings';

const LEASE_MS = 15_000;
const RENEWAL_MS = 3000;
const RETRY_MS = 250;

/** Runs `work` as the only load. It waits long enough for a killed load's lease to lapse. */
export async function asOnlyLoad<Result>(
  {db, clock}: Storage,
  work: () => Promise<Result>,
  patienceMs = LEASE_MS + RENEWAL_MS,
): Promise<Result> {
  const runId = newId();
  const take = () =>
    db.write(tx =>
      tx
        .updateTable('nightly_load')
        .set({runId, leasedUntil: clock() + LEASE_MS})
        .where(eb => eb('leasedUntil', 'is', null).or('leasedUntil', '<=', clock()))
        .executeTakeFirstOrThrow(),
    );
  const hold = (isRunning: boolean) =>
    db.write(tx =>
      tx
        .updateTable('nightly_load')
        .set({leasedUntil: isRunning ? clock() + LEASE_MS : null})
        .where('runId', '=', runId)
        .execute(),
    );

  const deadline = performance.now() + patienceMs;
  while (!(await take()).numUpdatedRows) {
    if (performance.now() >= deadline) {
      throw new OperatorError('Another load is running, so this one changed nothing.');
    }
    await sleep(RETRY_MS);
  }
  let renewal: Promise<unknown> = Promise.resolve();
  // A database that fails a renewal fails the load's own next write too.
  const renew = () => (renewal = renewal.then(() => hold(true)).catch(() => {}));
  const renewing = setInterval(renew, RENEWAL_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewing);
    await renewal;
    await hold(false);
  }
}
