import {setImmediate, setTimeout as sleep} from 'node:timers/promises';
import type {Reader, Tx} from '../db/database';
import type {SnmpSettings} from '../equipment/settings';
import type {Storage} from '../services';
import {Findings, type ImportKind} from './kind';
import type {Group} from './spool';

/** SQLite has one writer, and those who wait for it look again within this long. */
const PAUSE_MS = 4;

/** Rows that share a transaction, in the order that they are written. */
export type Batch = [kind: ImportKind, groups: Group[]][];

/** `check` keeps nothing, and `write` is for rows that have passed it. */
export type Step = 'check' | 'write' | 'checkAndWrite';

class Rollback extends Error {}

export const rowsIn = (batch: Batch) =>
  batch.flatMap(([, groups]) => groups).reduce((sum, group) => sum + group.rows.length, 0);

/** Gives what each kind in a batch came to. A batch with any fault is not kept. */
export function batchWriter(
  {db, clock}: Storage,
  shared: {settings: SnmpSettings; isNightlyLoad?: boolean},
) {
  let pause: Promise<void> | undefined;

  async function run(batch: Batch, step: Step, reader: Reader, tx?: Tx) {
    const now = clock();
    const found: Findings[] = [];
    for (const [kind, groups] of batch) {
      const findings = new Findings(kind.columns);
      const context = {...shared, now, findings};
      found.push(findings);
      if (step !== 'write') {
        await kind.check?.(groups, {...context, db: reader});
      }
      if (tx && (step !== 'check' || !kind.check) && findings.faults.length === 0) {
        await kind.write(groups, {...context, tx});
      }
    }
    return found;
  }

  return async (batch: Batch, step: Step): Promise<Findings[]> => {
    if (step === 'check' && batch.every(([kind]) => kind.check)) {
      await setImmediate();
      return run(batch, step, db.read);
    }
    let found: Findings[] = [];
    await pause;
    await db
      .write(async tx => {
        found = await run(batch, step, tx, tx);
        if (step === 'check' || found.some(({faults}) => faults.length > 0)) {
          throw new Rollback();
        }
      })
      .catch(error => (error instanceof Rollback ? undefined : Promise.reject(error)));
    pause = sleep(PAUSE_MS);
    return found;
  };
}
