// How a bulk job shares the database with subscribers.
import {setTimeout as sleep} from 'node:timers/promises';
import type {Database} from './database';

/**
 * Works through batches that share no account, several at once where the database allows it.
 * A failure or a `stop` ends it, once those under way are done.
 */
export async function forEachBatch<Batch>(
  {bulk}: Database,
  batches: Generator<Batch>,
  work: (batch: Batch) => Promise<'stop' | void>,
): Promise<void> {
  const lanes = Array.from({length: bulk.lanes}, async () => {
    // Leaving this loop closes the generator for every lane.
    for (const batch of batches) {
      if ((await work(batch)) === 'stop') {
        break;
      }
    }
  });
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
}

/** `db.write`, with a gap between transactions for other writers. */
export function pacedWriter(db: Database): Database['write'] {
  const {pauseMs} = db.bulk;
  let pause: Promise<void> | undefined;
  return async work => {
    await pause;
    return db.write(work).finally(() => {
      pause = pauseMs ? sleep(pauseMs) : undefined;
    });
  };
}
