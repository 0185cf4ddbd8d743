// Remembers what was loaded, so that last week's file in the same folder cannot undo last night's.
import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {replaceRows} from '../../../platform/db/bulkWrites';
import type {Reader, Tx} from '../../../platform/db/database';
import type {Work} from '../../../platform/services';
import type {FoundFile, FoundPdf, Listed} from './folder';
import type {FileRule} from './mapping';
import {isRejectsFile} from './rejects';
import {newFileReport, type NightFile} from './report';

declare module '../../../platform/db/tables' {
  interface Tables {
    loaded_files: {
      pathHash: string;
      /** Of the file's bytes, and of what the mapping says about them. A PDF has its size here. */
      digest: string;
      modifiedAt: number;
      /** When the load that left some of its rows out ended. */
      rejectedAt: number | null;
    };
  }
}

/** Stands in for a digest, and matches none. */
const READ_AGAIN = 'read again';

const pathHash = (file: Listed) => createHash('sha256').update(file.path).digest('hex');
const modifiedAt = (file: Listed) => Math.floor(file.stats.mtimeMs);

async function digestOf({path, rule}: FoundFile): Promise<string> {
  const parts = rule.parts.map(({kindName, when, names, values, constants, negate}) => [
    kindName,
    {when, names, values, constants, negate},
  ]);
  const hash = createHash('sha256').update(JSON.stringify({...rule, parts}));
  for await (const piece of createReadStream(path)) {
    hash.update(piece);
  }
  return hash.digest('hex');
}

/** Says of each file whether tonight's load has to read it. */
export async function sortOutLoaded(db: Reader, found: FoundFile[]): Promise<NightFile[]> {
  const files = [];
  for (const file of found) {
    const known = await db
      .selectFrom('loaded_files')
      .selectAll()
      .where('pathHash', '=', pathHash(file))
      .executeTakeFirst();
    files.push({file, known, digest: file.isUnfinished ? '' : await digestOf(file)});
  }
  // Mending a fault where it was made also frees that account's rows in the night's other files.
  const mendedLoads = new Set(
    files.flatMap(({known, digest}) => (known?.digest !== digest && known?.rejectedAt) || []),
  );
  const newest = new Map(found.map(file => [file.rule, file]));
  // Once one file is read, so are the later ones of its name, so that the newest has the last word.
  const begun = new Set<FileRule>();
  return files.map(({file, known, digest}) => {
    const isDue =
      known?.digest !== digest ||
      mendedLoads.has(known.rejectedAt ?? 0) ||
      (newest.get(file.rule) === file && known.modifiedAt !== modifiedAt(file));
    if (isDue && !file.isUnfinished) {
      begun.add(file.rule);
    }
    const finishedState = begun.has(file.rule) ? 'waiting' : 'unchanged';
    const report = newFileReport(file.name, file.isUnfinished ? 'unfinished' : finishedState);
    const isRetry =
      isRejectsFile(file.name) ||
      Boolean(known?.rejectedAt && [digest, READ_AGAIN].includes(known.digest));
    return {...file, digest, isRetry, report, rejectedLines: new Set()};
  });
}

export const rememberLoaded = ({tx, now}: Work, files: NightFile[], {isWhole = true}) =>
  replaceRows(
    tx,
    'loaded_files',
    ['pathHash', 'digest', 'modifiedAt', 'rejectedAt'],
    files.flatMap(file => [
      pathHash(file),
      // Rows may have been rejected only for want of the file that was missing.
      isWhole || file.rejectedLines.size === 0 ? file.digest : READ_AGAIN,
      modifiedAt(file),
      file.rejectedLines.size > 0 ? now : null,
    ]),
  );

/** A folder may gather a great many PDFs, so they are known by size and time without being read. */
export async function notYetAttached(db: Reader, files: FoundPdf[]): Promise<FoundPdf[]> {
  const known = await db
    .selectFrom('loaded_files')
    .selectAll()
    .where('pathHash', 'in', files.map(pathHash))
    .execute();
  const stamps = new Set(known.map(row => String([row.pathHash, row.digest, row.modifiedAt])));
  return files.filter(file => !stamps.has(String(stampOf(file))));
}

const stampOf = (file: FoundPdf) => [pathHash(file), String(file.stats.size), modifiedAt(file)];

export const rememberAttached = (tx: Tx, files: FoundPdf[]) =>
  replaceRows(tx, 'loaded_files', ['pathHash', 'digest', 'modifiedAt'], files.flatMap(stampOf));
