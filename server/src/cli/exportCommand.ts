import {existsSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {promisify} from 'node:util';
import {exportKinds} from '../features';
import {csvHeader, csvRows} from '../platform/exports/csv';
import {OperatorError} from '../platform/settings';
import {cursorField, readExportPage} from '../provider/exports/readPage';
import {withStorage} from './withStorage';

const print = promisify((text: string, done: (error?: Error | null) => void) =>
  process.stdout.write(text, done),
);

export async function exportCommand(
  name: string,
  {after = '0', cursorFile}: {after?: string; cursorFile?: string},
) {
  const kind = exportKinds[name]!;
  // The file names its kind, since another kind's cursor would skip records.
  const saved = cursorFile && existsSync(cursorFile) && readFileSync(cursorFile, 'utf8').trim();
  let cursor = saved ? saved.replace(`${name} `, '') : after;
  if (!cursorField.safeParse(cursor).success) {
    throw new OperatorError(`That is not the cursor of an earlier export of ${name}.`);
  }
  await withStorage(async storage => {
    await print(csvHeader(kind));
    for (let more = true; more;) {
      const page = await readExportPage(storage, kind, cursor);
      await print(csvRows(kind, page.items));
      ({cursor, more} = page);
    }
  });
  // Only after every row is out, so that a failure repeats rows and never skips any.
  if (cursorFile) {
    writeFileSync(`${cursorFile}.new`, `${name} ${cursor}\n`);
    renameSync(`${cursorFile}.new`, cursorFile);
  }
  console.error(`To resume: --after ${cursor}`);
}
