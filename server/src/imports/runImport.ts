import {setImmediate, setTimeout as sleep} from 'node:timers/promises';
import {z} from 'zod';
import type {SnmpSettings} from '../equipment/settings';
import type {Storage} from '../services';
import {type Fault, FaultyFile, MAX_FAULTS} from './faults';
import {Findings, type ImportKind} from './kind';
import {readRows} from './readRows';
import {type Group, openSpool} from './spool';

/** SQLite has one writer, and those who wait for it look again within this long. */
const PAUSE_MS = 4;
const PROGRESS_INTERVAL_MS = 1000;

export const importReportSchema = z.object({
  rows: z.int(),
  alreadyCounted: z.int().describe('Money left out: paid in the app, or in the opening balance.'),
  ignoredColumns: z.array(z.string()),
  dryRun: z.boolean(),
});

export interface Progress {
  stage: 'reading' | 'checking' | 'writing';
  rows: number;
  /** Unknown while reading. */
  totalRows: number | null;
}

interface ImportOptions {
  settings: SnmpSettings;
  dryRun: boolean;
  onProgress(progress: Progress): void;
}

class Rollback extends Error {}

/** Reads and checks the whole file, and only then writes it, in short transactions. */
export async function runImport(
  {db, clock}: Storage,
  kind: ImportKind,
  source: AsyncIterable<Buffer>,
  {settings, dryRun, onProgress}: ImportOptions,
): Promise<z.infer<typeof importReportSchema>> {
  const spool = openSpool(kind.groupBy ?? 'accountNumber');
  const progress: Progress = {stage: 'reading', rows: 0, totalRows: null};
  const reporting = setInterval(() => onProgress({...progress}), PROGRESS_INTERVAL_MS);
  const newContext = () => ({now: clock(), settings, findings: new Findings(kind.columns)});
  let pause: Promise<void> | undefined;

  async function write(groups: Group[], {keep}: {keep: boolean}): Promise<Findings> {
    let context = newContext();
    await pause;
    await db
      .write(async tx => {
        context = newContext();
        await kind.write(groups, {...context, tx});
        if (!keep || context.findings.faults.length > 0) {
          throw new Rollback();
        }
      })
      .catch(error => (error instanceof Rollback ? undefined : Promise.reject(error)));
    pause = sleep(PAUSE_MS);
    return context.findings;
  }

  async function check(groups: Group[]): Promise<Findings> {
    if (!kind.check) {
      return write(groups, {keep: false});
    }
    const context = newContext();
    await kind.check(groups, {...context, db: db.read});
    await setImmediate();
    return context.findings;
  }

  async function pass(stage: Progress['stage'], work: (groups: Group[]) => Promise<Findings>) {
    Object.assign(progress, {stage, rows: 0});
    const faults: Fault[] = [];
    let alreadyCounted = 0;
    for (const groups of spool.batches(kind.batchRows, kind.batchGroups)) {
      const findings = await work(groups);
      faults.push(...findings.faults.slice(0, MAX_FAULTS));
      if (faults.length >= (stage === 'writing' ? 1 : MAX_FAULTS)) {
        break;
      }
      alreadyCounted += findings.alreadyCounted;
      progress.rows += groups.reduce((sum, group) => sum + group.rows.length, 0);
    }
    if (faults.length > 0) {
      throw new FaultyFile(faults, stage === 'writing' ? progress.rows : 0);
    }
    return alreadyCounted;
  }

  try {
    const ignoredColumns = await readRows(source, kind.columns, row => {
      spool.add(row);
      progress.rows += 1;
    });
    const rows = (progress.totalRows = progress.rows);
    const alreadyCounted = await pass('checking', check);
    if (!dryRun) {
      await pass('writing', groups => write(groups, {keep: true}));
    }
    return {rows, alreadyCounted, ignoredColumns, dryRun};
  } finally {
    clearInterval(reporting);
    spool.close();
  }
}
