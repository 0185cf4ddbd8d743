import {setImmediate} from 'node:timers/promises';
import {Findings, type ImportContext, type ImportKind} from '../../platform/csv/kind';
import type {Group} from '../../platform/csv/spool';
import {pacedWriter} from '../../platform/db/batches';
import type {Reader, Tx} from '../../platform/db/database';
import type {Storage} from '../../platform/services';

/** Rows that share a transaction, in the order that they are written. */
type Batch = [kind: ImportKind, groups: Group[]][];

class Rollback extends Error {}

export const rowsIn = (batch: Batch) =>
  batch.flatMap(([, groups]) => groups).reduce((sum, group) => sum + group.rows.length, 0);

/** Gives what each kind in a batch came to. A batch with any fault is not kept. */
export function batchWriter(
  {db, clock, features}: Storage,
  shared: Pick<ImportContext, 'settings' | 'hasRowsFor'> & {
    isNightlyLoad?: boolean;
    isDryRun?: boolean;
  },
) {
  const transact = pacedWriter(db);

  const contextFor = (kind: ImportKind) => ({
    ...shared,
    now: clock(),
    findings: new Findings(kind.columns),
  });

  async function checkOnly([kind, groups]: Batch[number], reader: Reader): Promise<Findings> {
    const context = contextFor(kind);
    await kind.check!(groups, {...context, db: reader});
    return context.findings;
  }

  async function write([kind, groups]: Batch[number], tx: Tx): Promise<Findings> {
    const context = contextFor(kind);
    await kind.write(groups, {...context, tx, features});
    return context.findings;
  }

  return async (batch: Batch, stage: 'checking' | 'writing'): Promise<Findings[]> => {
    // A check writes what later kinds must see, and rolls it back.
    const needsWrite = (each: Batch[number]) =>
      stage === 'writing' || each !== batch.at(-1) || !each[0].check;
    if (!batch.some(needsWrite)) {
      await setImmediate();
      return [await checkOnly(batch[0]!, db.read)];
    }
    let found: Findings[] = [];
    await transact(async tx => {
      found = [];
      for (const each of batch) {
        found.push(await (needsWrite(each) ? write : checkOnly)(each, tx));
      }
      if (stage === 'checking' || found.some(({faults}) => faults.length > 0)) {
        throw new Rollback();
      }
    }).catch(error => (error instanceof Rollback ? undefined : Promise.reject(error)));
    return found;
  };
}
