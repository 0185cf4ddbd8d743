// What a load leaves behind: rejects, notices, alerts, and the record of what it loaded.
import {countOf} from '#common/words';
import {readNightlyLoad} from '../../../billing/books/ledger/nightlyLoad';
import {finishNightlyWork} from '../../../billing/books/ledger/review';
import {alertDaily, alertOperator} from '../../../platform/alerts';
import type {Storage, Work} from '../../../platform/services';
import {hasChanged} from './folder';
import {rememberLoaded} from './loadedFiles';
import {markMissingMoney} from './missingCredits';
import {NIGHT, type Night} from './night';
import {isRejectsFile, writeRejects} from './rejects';
import {filesThatAre, type LoadReport, type NightFile} from './report';

const NAMES_IN_ALERT = 5;

async function recordGoodLoad({tx, now}: Work): Promise<void> {
  const {succeededAt, nightBeganAt} = await readNightlyLoad(tx, now);
  const isNewNight = now - (nightBeganAt ?? 0) >= NIGHT;
  await tx
    .updateTable('nightly_load')
    .set({succeededAt: now, ...(isNewNight && {succeededBeforeAt: succeededAt, nightBeganAt: now})})
    .execute();
}

/** Says whether notices must still wait for a file. */
async function awaitsFiles({tx, now}: Work, {files}: LoadReport): Promise<boolean> {
  const isIncomplete = files.some(({state}) => state === 'unfinished' || state === 'faulty');
  const {incompleteSince} = await readNightlyLoad(tx, now);
  await tx
    .updateTable('nightly_load')
    .set({incompleteSince: isIncomplete ? (incompleteSince ?? now) : null})
    .execute();
  return (await readNightlyLoad(tx, now)).awaitsFiles;
}

const listed = (names: string[]) =>
  names.slice(0, NAMES_IN_ALERT).join(', ') + (names.length > NAMES_IN_ALERT ? ' and others' : '');

async function alertOfFiles(storage: Storage, {outcome, files, pdfs, unknownFiles}: LoadReport) {
  const faulty = files.filter(file => file.state === 'faulty').map(file => file.name);
  if (faulty.length > 0) {
    const effect = outcome === 'faulty' ? 'stopped the load' : 'kept those files out of the load';
    await alertDaily(storage, 'load_faulty', `Faults in ${listed(faulty)} ${effect}.`);
  }
  if (pdfs.faults[0]) {
    const {name, message} = pdfs.faults[0];
    const count = countOf(pdfs.faultCount, 'PDF');
    await alertDaily(
      storage,
      'load_faulty_pdfs',
      `The load could not attach ${count}. ${name}: ${message}`,
    );
  }
  if (unknownFiles.length > 0) {
    const message = `The load does not know what these files hold, and left them: ${listed(unknownFiles)}.`;
    await alertDaily(storage, 'load_unknown_files', message);
  }
}

async function alertOfRejects(work: Work, files: NightFile[]): Promise<void> {
  const rows = files.reduce((sum, file) => sum + file.report.rejectedRows, 0);
  const paths = files.flatMap(file => file.report.rejectsFile ?? []);
  const message = `The load left out ${countOf(rows, 'row')}. Mend and load ${listed(paths)}.`;
  await alertOperator(work, {kind: 'load_rejects', key: String(work.now), message});
}

export async function closeNight(storage: Storage, night: Night, report: LoadReport) {
  const {db, clock} = storage;
  const isWhole = report.outcome === 'loaded';
  const loaded = filesThatAre(night.files, 'loaded');
  const withRejects = loaded.filter(file => file.rejectedLines.size > 0);
  for (const file of withRejects) {
    // A file that was replaced meanwhile has other lines, and the next load reads it anyway.
    if (!(await hasChanged(file))) {
      file.report.rejectsFile = await writeRejects(
        file.path,
        file.rule,
        file.rejectedLines,
        clock(),
      );
    }
  }
  if (withRejects.length > 0) {
    await db.write(async tx => {
      await markMissingMoney({tx, now: clock()}, night.missingMoney);
      await alertOfRejects({tx, now: clock()}, withRejects);
    });
  }
  await alertOfFiles(storage, report);
  if (!(await db.write(tx => awaitsFiles({tx, now: clock()}, report)))) {
    night.progress.stage = 'notifying';
    await finishNightlyWork(storage);
  }
  // This comes last, so that a load which is killed at any point is simply done again.
  await db.write(async tx => {
    const work = {tx, now: clock()};
    await rememberLoaded(work, loaded, {isWhole});
    if (isWhole && loaded.some(file => !isRejectsFile(file.name))) {
      await recordGoodLoad(work);
    }
  });
}
