import {countOf} from '#common/words';
import {importKinds} from '../features';
import {readImportSettings} from '../platform/csv/kind';
import {runImport} from '../provider/loading/runImport';
import {describeIgnored, describeTally, printProgress} from './importOutput';
import {openInput} from './openInput';
import {withStorage} from './withStorage';

export const importOptions = (dryRun: boolean) => ({
  settings: readImportSettings(importKinds, process.env),
  dryRun,
  onProgress: printProgress,
});

export async function importCommand(kind: string, file: string, {dryRun = false}) {
  const source = await openInput(file);
  const options = importOptions(dryRun);
  const report = await withStorage(
    storage => runImport(storage, importKinds[kind]!, source, options),
    {mayCreate: true},
  );
  const rows = `${countOf(report.rows, 'row')} of ${kind}`;
  console.log(dryRun ? `Checked ${rows}: no faults. Nothing was changed.` : `Imported ${rows}.`);
  describeTally(report).forEach(line => console.log(line));
  describeIgnored(report.ignoredColumns).forEach(line => console.error(line));
}
