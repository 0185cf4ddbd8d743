import {type Fault, FaultyFile, MAX_FAULTS} from '../../platform/csv/faults';
import type {ImportKind, ImportSettings} from '../../platform/csv/kind';
import {readSoundRows} from '../../platform/csv/readRows';
import {openSpool} from '../../platform/csv/spool';
import {forEachBatch} from '../../platform/db/batches';
import type {Storage} from '../../platform/services';
import {batchWriter, rowsIn} from './batchWriter';
import {beginStage, type Progress, withProgress} from './progress';
import {addToTally, emptyTally, type ImportReport} from './report';
import {requireMonthFirst} from './requireMonthFirst';

export interface ImportOptions {
  settings: ImportSettings;
  dryRun?: boolean;
  onProgress?(progress: Progress): void;
}

/** Reads and checks the whole file, and only then writes it, in short transactions. */
export function runImport(
  storage: Storage,
  kind: ImportKind,
  source: AsyncIterable<Buffer>,
  {settings, dryRun = false, onProgress}: ImportOptions,
): Promise<ImportReport> {
  const spool = openSpool<ImportKind>();
  const writeBatch = batchWriter(storage, {settings, isDryRun: dryRun, hasRowsFor: spool.has});

  async function pass(stage: 'checking' | 'writing', progress: Progress) {
    beginStage(progress, stage);
    const faults: Fault[] = [];
    const tally = emptyTally();
    await forEachBatch(storage.db, spool.batches(), async ([...batch]) => {
      const findings = (await writeBatch(batch, stage))[0]!;
      faults.push(...findings.faults.slice(0, MAX_FAULTS));
      if (stage === 'writing' ? findings.faults.length > 0 : faults.length >= MAX_FAULTS) {
        return 'stop';
      }
      addToTally(tally, findings);
      progress.rows += rowsIn(batch);
    });
    if (faults.length > 0) {
      throw new FaultyFile(faults, stage === 'writing' ? progress.rows : 0);
    }
    return tally;
  }

  return withProgress(onProgress, async progress => {
    const {dayFirst, ...read} = await readSoundRows(source, kind, row => {
      spool.add(kind, row);
      progress.rows += 1;
    });
    await requireMonthFirst(storage, dayFirst);
    const checked = await pass('checking', progress);
    return {...read, ...(dryRun ? checked : await pass('writing', progress)), dryRun};
  }).finally(spool.close);
}
