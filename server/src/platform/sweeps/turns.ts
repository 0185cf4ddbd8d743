import {setImmediate, setTimeout as sleep} from 'node:timers/promises';
import pLimit from 'p-limit';
import {perServer, type Services} from '../services';

/** Past this, a request is waiting on something other than us. */
const LONGEST_PAUSE_MS = 60;

const lineOf = perServer(() => ({
  databaseTurns: pLimit(1),
  pause: Promise.resolve() as Promise<unknown>,
}));

/** For a request that someone is waiting on. Sweeps start nothing new while it runs. */
export function aheadOfSweeps<Result>(services: Services, running: Promise<Result>) {
  lineOf(services).pause = Promise.race([
    Promise.allSettled([running]),
    sleep(LONGEST_PAUSE_MS, null, {ref: false}),
  ]);
  return running;
}

export const requestsAhead = (services: Services) => lineOf(services).pause;

/** SQLite answers without yielding, so a long sweep must let requests in. */
export async function afterRequests(services: Services): Promise<void> {
  await setImmediate();
  await requestsAhead(services);
}

/** Many rows may wait on the network, but one job at a time uses the database, which leaves it to requests. */
export const inDatabaseTurn = <Result>(services: Services, job: () => Promise<Result>) =>
  lineOf(services).databaseTurns(() => afterRequests(services).then(job));
