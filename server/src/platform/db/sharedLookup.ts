import DataLoader from 'dataloader';
import type {Compilable, RawBuilder} from 'kysely';
import type {Storage} from '../services';
import {slot} from './slot';

/** Few sizes, since MySQL holds each prepared statement once for every connection. */
const BATCH_SIZES = [1, 8, 32];

/**
 * Reads a row by its key. Requests that arrive together share one prepared query, which is
 * sent after the last of them, so nothing is cached and no reply is older than its request.
 */
export function sharedLookup<Row extends {lookupKey: string}>(
  {db, clock}: Storage,
  queryFor: (keys: RawBuilder<string>[]) => Compilable<Row>,
): (key: string) => Promise<Row | undefined> {
  const batches = BATCH_SIZES.map(size => ({
    size,
    run: db.prepare(queryFor(Array.from({length: size}, (_, at) => slot<string>(String(at))))),
  }));

  async function readRows(keys: readonly string[]) {
    const {size, run} = batches.find(batch => batch.size >= keys.length)!;
    const values: Record<string, string | number> = {now: clock()};
    for (let at = 0; at < size; at += 1) {
      values[at] = keys[at] ?? '';
    }
    const rows = new Map((await run(values)).map(row => [row.lookupKey, row]));
    return keys.map(key => rows.get(key));
  }

  const loader = new DataLoader(readRows, {
    cache: false,
    maxBatchSize: Math.max(...BATCH_SIZES),
    batchScheduleFn: setImmediate,
  });
  return key => loader.load(key);
}
