import {realpath} from 'node:fs/promises';
import {readNightlyLoad} from '../../../billing/books/ledger/nightlyLoad';
import {openSpool} from '../../../platform/csv/spool';
import {gather} from '../../../platform/feature';
import type {Storage} from '../../../platform/services';
import {type Progress, withProgress} from '../progress';
import type {ImportOptions} from '../runImport';
import {loadPdfs} from './billPdfs';
import {closeNight} from './closeNight';
import {findFiles} from './folder';
import {asOnlyLoad} from './lease';
import {LeftOut} from './leftOut';
import {sortOutLoaded} from './loadedFiles';
import {readMapping} from './mapping';
import type {Night} from './night';
import {passOver} from './passOver';
import {readNightFiles} from './readFiles';
import {filesThatAre, type LoadReport, type NightFile, type PdfReport} from './report';

export interface LoadOptions extends ImportOptions {
  skipFaulty?: boolean;
  /** How long a file must stay the same to count as finished. */
  settleMs?: number;
  /** How long to wait for another load to end. */
  patienceMs?: number;
}

const withFaults = (files: NightFile[]) => files.filter(({report}) => report.faultCount > 0);

/** Returns how many rows were written. */
async function loadRows(storage: Storage, night: Night, options: LoadOptions): Promise<number> {
  const {dryRun, skipFaulty} = options;
  await readNightFiles(storage, night);
  if (skipFaulty && !dryRun) {
    return passOver(storage, night, 'writing', options);
  }
  // Without a file that cannot be read, the others would show faults that are not theirs.
  if (skipFaulty || filesThatAre(night.files, 'faulty').length === 0) {
    await passOver(storage, night, 'checking', options);
  }
  const mayWrite = !dryRun && withFaults(night.files).length === 0;
  return mayWrite ? passOver(storage, night, 'writing', options) : 0;
}

/** Gives each file its last state, and says how the load as a whole came out. */
function conclude(files: NightFile[], {skipFaulty}: LoadOptions): LoadReport['outcome'] {
  if (!skipFaulty && withFaults(files).length > 0) {
    withFaults(files).forEach(({report}) => (report.state = 'faulty'));
    return 'faulty';
  }
  const loaded = filesThatAre(files, 'waiting');
  for (const {report, rejectedLines} of loaded) {
    report.state = 'loaded';
    report.rejectedRows = rejectedLines.size;
  }
  if (filesThatAre(files, 'faulty', 'unfinished').length > 0) {
    return 'incomplete';
  }
  if (loaded.length > 0) {
    return 'loaded';
  }
  return files.length > 0 ? 'nothing_new' : 'empty';
}

function withPdfs(ofRows: LoadReport['outcome'], pdfs: PdfReport): LoadReport['outcome'] {
  if (ofRows !== 'empty' && ofRows !== 'nothing_new') {
    return ofRows;
  }
  return pdfs.attached > 0 ? 'loaded' : 'nothing_new';
}

/** Does a night's work on a folder of files. Their faults are reported, and not thrown. */
export async function loadFolder(storage: Storage, given: string, options: LoadOptions) {
  const {dryRun = false} = options;
  const folder = await realpath(given);
  const kinds = gather(storage.features, 'imports');
  const mapping = await readMapping(folder, kinds);

  async function load(progress: Progress): Promise<LoadReport> {
    const {
      found,
      pdfs: foundPdfs,
      unknownFiles,
    } = await findFiles(folder, mapping, options.settleMs);
    progress.stage = 'reading';
    const files = await sortOutLoaded(storage.db.read, found);
    const leftOut = new LeftOut(Object.keys(kinds));
    const night: Night = {
      files,
      spool: openSpool(),
      leftOut,
      missingMoney: new Map(),
      lastNightBeganAt: (await readNightlyLoad(storage.db.read, storage.clock())).nightBeganAt ?? 0,
      dryRun,
      invoicesInFiles: foundPdfs.length > 0 ? new Set() : undefined,
      progress,
    };
    const rowsWritten = await loadRows(storage, night, options).finally(night.spool.close);
    const ofRows = conclude(files, options);
    // Before the notices go, so that a new bill's mail leads to the provider's own PDF.
    const pdfs = await loadPdfs(storage, night, ofRows === 'faulty' ? [] : foundPdfs);
    const report = {
      outcome: foundPdfs.length > 0 ? withPdfs(ofRows, pdfs) : ofRows,
      pdfs,
      dryRun,
      files: files.map(file => file.report),
      unknownFiles,
      accountsLeftOut: options.skipFaulty ? leftOut.count : 0,
      rowsWritten,
    };
    if (!dryRun) {
      await closeNight(storage, night, report);
    }
    return report;
  }

  return withProgress(options.onProgress, progress => {
    progress.stage = 'waiting';
    return dryRun ? load(progress) : asOnlyLoad(storage, () => load(progress), options.patienceMs);
  });
}
