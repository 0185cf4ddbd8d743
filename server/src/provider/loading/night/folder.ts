// Finds a folder's files, and tells the finished from those still being written.
import type {Stats} from 'node:fs';
import {readdir, stat} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {DAY} from '#common/dates';
import {accountNumberField} from '#common/fields';
import {date} from '../../../platform/csv/dateCells';
import type {FileRule, Mapping} from './mapping';
import {sourceName} from './rejects';

export const SETTLE_MS = 3000;

/** What transfer programs add to a file's name until it is whole. */
const IN_TRANSIT = /\.(part|partial|filepart|tmp)$/i;

const BILL_PDF = /^([\d -]+)_(.+)\.pdf$/i;

export interface Listed {
  name: string;
  path: string;
  stats: Stats;
  isUnfinished: boolean;
}

export interface FoundFile extends Listed {
  rule: FileRule;
}

/** `ACCOUNT_INVOICE.pdf`. */
export interface FoundPdf extends Listed {
  accountNumber: string;
  invoiceNumber: string;
}

const statIfThere = (file: string) =>
  stat(file).catch(error => (error.code === 'ENOENT' ? undefined : Promise.reject(error)));

const isSame = (a: Stats, b?: Stats) => a.size === b?.size && a.mtimeMs === b.mtimeMs;

export const hasChanged = async (file: Listed) => !isSame(file.stats, await statIfThere(file.path));

async function listFiles(folder: string, {ignore}: Mapping) {
  const files = new Map<string, Stats>();
  for (const name of await readdir(folder)) {
    const stats = await statIfThere(path.join(folder, name));
    if (stats?.isFile() && !ignore.some(pattern => pattern.test(name))) {
      files.set(name, stats);
    }
  }
  return files;
}

function dateInName({name, rule}: FoundFile): string {
  const [written = ''] = /\d{8}|\d{1,4}[_.-]\d\d?[_.-]\d{1,4}/.exec(sourceName(name)) ?? [];
  try {
    return date(written.replace(/[_.]/g, '-'), rule);
  } catch {
    return 'undated';
  }
}

const sortKey = (file: FoundFile) => `${dateInName(file)} ${sourceName(file.name)} ${file.name}`;

/** The files that the mapping names, oldest first; the bills' PDFs; and the names of the others. */
export async function findFiles(folder: string, mapping: Mapping, settleMs = SETTLE_MS) {
  // Files carry the machine's own time, so the server's clock has no say here.
  const age = (stats: Stats) => Math.max(0, Date.now() - stats.mtimeMs);
  const before = await listFiles(folder, mapping);
  const youngest = [...before.values()].reduce((ms, stats) => Math.min(ms, age(stats)), settleMs);
  await sleep(settleMs - youngest);

  const found: FoundFile[] = [];
  const pdfs: FoundPdf[] = [];
  const unknownFiles: string[] = [];
  for (const [name, stats] of await listFiles(folder, mapping)) {
    const finalName = sourceName(name.replace(IN_TRANSIT, ''));
    const rule = mapping.files.find(({pattern}) => pattern.test(finalName));
    const isAbandoned = IN_TRANSIT.test(name) && age(stats) > DAY;
    const isUnfinished = IN_TRANSIT.test(name) || !isSame(stats, before.get(name));
    const file = {name, path: path.join(folder, name), stats, isUnfinished};
    const [, account, invoiceNumber = ''] = BILL_PDF.exec(finalName) ?? [];
    const accountNumber = account && accountNumberField.safeParse(account).data;
    if (accountNumber && !isAbandoned) {
      pdfs.push({...file, accountNumber, invoiceNumber});
    } else if (rule && !isAbandoned) {
      found.push({...file, rule});
    } else {
      unknownFiles.push(name);
    }
  }
  const keys = new Map(found.map(file => [file, sortKey(file)]));
  const {compare} = new Intl.Collator('en', {numeric: true});
  return {found: found.sort((a, b) => compare(keys.get(a)!, keys.get(b)!)), pdfs, unknownFiles};
}
