import {z} from 'zod';
import {groupThousands} from '../../../common/money';
import {countOf} from '../../../common/words';
import {snmpSettings} from '../equipment/settings';
import {type ImportKindName, importKinds} from '../imports/kinds';
import {runImport} from '../imports/runImport';
import {readSettings} from '../settings';
import {openInput} from './openInput';
import {withStorage} from './withStorage';

const figure = (count: number) => groupThousands(String(count));

export async function importCommand(kind: ImportKindName, file: string, {dryRun = false}) {
  const source = await openInput(file);
  const settings = readSettings(z.object(snmpSettings), process.env);
  const report = await withStorage(
    storage =>
      runImport(storage, importKinds[kind], source, {
        settings,
        dryRun,
        onProgress: ({stage, rows, totalRows}) =>
          console.error(
            `${stage}: ${figure(rows)}${totalRows ? ` of ${figure(totalRows)}` : ''} rows`,
          ),
      }),
    {mayCreate: true},
  );
  const rows = `${countOf(report.rows, 'row')} of ${kind}`;
  console.log(dryRun ? `Checked ${rows}: no faults. Nothing was changed.` : `Imported ${rows}.`);
  if (report.alreadyCounted > 0) {
    console.log(
      `Already counted, as paid in the app or in the opening balance: ${report.alreadyCounted}.`,
    );
  }
  if (report.ignoredColumns.length > 0) {
    console.error(
      `Ignored columns: ${report.ignoredColumns.map(name => JSON.stringify(name)).join(', ')}.`,
    );
  }
}
