import {countOf} from '#common/words';
import {describeFault, effectOfFaults} from '../platform/csv/faults';
import {loadFolder} from '../provider/loading/night/loadFolder';
import type {FileReport, LoadReport, PdfReport} from '../provider/loading/night/report';
import {importOptions} from './importCommand';
import {describeIgnored, describeTally, someOf} from './importOutput';
import {withStorage} from './withStorage';

function printFile(file: FileReport, dryRun: boolean): void {
  const {name, rows, rejectedRows, rejectsFile, faultCount} = file;
  const state = {
    loaded: `${dryRun ? 'checked' : 'loaded'} ${countOf(rows - rejectedRows, 'row')}`,
    unchanged: null,
    unfinished: 'still being written, so left for next time',
    faulty: `${countOf(faultCount, 'fault')}, so not loaded`,
    waiting: 'not loaded, for the faults in other files',
  }[file.state];
  if (!state) {
    return;
  }
  console.log(`${name}: ${state}.`);
  const faults = file.faults.map(fault => `${name}: ${describeFault(fault)}`);
  someOf(faultCount, faults).forEach(line => console.error(line));
  if (rejectedRows > 0) {
    const where = rejectsFile ? `, now in ${rejectsFile}` : '.';
    console.log(`  Left out ${countOf(rejectedRows, 'row')}${where}`);
  }
  const notPosted = file.state === 'loaded' ? describeTally(file) : [];
  [...notPosted, ...describeIgnored(file.ignoredColumns)].forEach(line => console.log(`  ${line}`));
}

function printPdfs(pdfs: PdfReport, dryRun: boolean): void {
  const faults = pdfs.faults.map(({name, message}) => `${name}: ${message}`);
  someOf(pdfs.faultCount, faults).forEach(line => console.error(line));
  const counts = Object.entries({
    [dryRun ? 'to attach' : 'attached']: pdfs.attached,
    'loaded before': pdfs.unchanged,
    'passed over, since the invoice was corrected or withdrawn': pdfs.outdated,
    'left for next time': pdfs.waiting,
    faulty: pdfs.faultCount,
  }).flatMap(([fate, count]) => (count ? `${count} ${fate}` : []));
  if (counts.length > 0) {
    console.log(`PDFs: ${counts.join('; ')}.`);
  }
}

function summary({outcome, dryRun, files, pdfs, accountsLeftOut, rowsWritten}: LoadReport): string {
  const total = (count: (file: FileReport) => number) =>
    files.reduce((sum, file) => sum + count(file), 0);
  const filesThatAre = (...states: FileReport['state'][]) =>
    total(file => Number(states.includes(file.state)));
  if (outcome === 'empty') {
    return 'The folder has no file to load. Name each KIND.csv, or list it in mapping.yaml.';
  }
  if (outcome === 'nothing_new') {
    return `Nothing is new: ${countOf(files.length + pdfs.unchanged, 'file')} loaded before.`;
  }
  if (outcome === 'faulty') {
    return `The files have ${countOf(
      total(file => file.faultCount),
      'fault',
    )}. ${effectOfFaults(rowsWritten)}`;
  }
  const rows = countOf(
    total(file => file.rows - file.rejectedRows),
    'row',
  );
  const notes: [count: number, noun: string, note: string][] = [
    [total(file => file.heldCount), 'record', 'held'],
    [total(file => file.beforeOpeningCount), 'row', 'dated within an opening balance'],
    [accountsLeftOut, 'account', 'left out'],
    [total(file => file.rejectedRows), 'row', 'rejected'],
    [filesThatAre('faulty', 'unfinished'), 'file', 'left out'],
    [filesThatAre('unchanged'), 'file', 'loaded before'],
  ];
  return [
    `${dryRun ? 'Checked' : 'Loaded'} ${rows} from ${countOf(filesThatAre('loaded'), 'file')}.`,
    ...notes.flatMap(([count, noun, note]) => (count ? `${countOf(count, noun)} ${note}.` : [])),
    ...(dryRun ? ['Nothing was changed.'] : []),
  ].join(' ');
}

export async function loadCommand(
  folder: string,
  {dryRun = false, skipFaulty = false, settle = 0},
) {
  const options = {...importOptions(dryRun), skipFaulty, settleMs: settle * 1000};
  const report = await withStorage(storage => loadFolder(storage, folder, options), {
    mayCreate: true,
  });
  report.files.forEach(file => printFile(file, dryRun));
  printPdfs(report.pdfs, dryRun);
  for (const name of report.unknownFiles) {
    console.error(
      `${name}: not loaded, since neither its name nor mapping.yaml says what it holds.`,
    );
  }
  console.log(summary(report));
  const hasFailed =
    report.outcome === 'empty' ||
    report.pdfs.faultCount > 0 ||
    report.files.some(({state}) => state === 'faulty');
  process.exitCode = Number(hasFailed);
}
