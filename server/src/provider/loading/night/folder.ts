// Finds a folder's files, and tells the finished from those still being written.
import type {Stats} from 'node:fs';
import {readdir, stat} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {DAY} from '#common/dates';
import {date} from '../../../platform/csv/dateCells';
import type {FileRule, Mapping} from './mapping';
import {sourceName} from './rejects';

export const SETTLE_MS = 3000;

/** What transfer programs add to a file's name until it is whole. */
const IN_TRANSIT = /\.(part|partial|filepart|tmp)$/i;

export interface FoundFile {
  name: string;
  path: string;
  rule: FileRule;
  stats: Stats;
  isUnfinished: boolean;
}

const statIfThere = (file: string) =>
  stat(file).catch(error => (error.code === 'ENOENT' ? undefined : Promise.reject(error)));

const isSame = (a: Stats, b?: Stats) => a.size === b?.size && a.mtimeMs === b.mtimeMs;

export const hasChanged = async (file: FoundFile) =>
  !isSame(file.stats, await statIfThere(file.path));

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

/** The files that the mapping names, oldest first, and the names of the others. */
export async function findFiles(folder: string, mapping: Mapping, settleMs = SETTLE_MS) {
  // Files carry the machine's own time, so the server's clock has no say here.
  const age = (stats: Stats) => Math.max(0, Date.now() - stats.mtimeMs);
  const before = await listFiles(folder, mapping);
  await sleep(settleMs - Math.min(settleMs, ...[...before.values()].map(age)));

  const found: FoundFile[] = [];
  const unknownFiles: string[] = [];
  for (const [name, stats] of await listFiles(folder, mapping)) {
    const finalName = sourceName(name.replace(IN_TRANSIT, ''));
    const rule = mapping.files.find(({pattern}) => pattern.test(finalName));
    const isAbandoned = IN_TRANSIT.test(name) && age(stats) > DAY;
    if (rule && !isAbandoned) {
      const isUnfinished = IN_TRANSIT.test(name) || !isSame(stats, before.get(name));
      found.push({name, path: path.join(folder, name), rule, stats, isUnfinished});
    } else {
      unknownFiles.push(name);
    }
  }
  const keys = new Map(found.map(file => [file, sortKey(file)]));
  const {compare} = new Intl.Collator('en', {numeric: true});
  return {found: found.sort((a, b) => compare(keys.get(a)!, keys.get(b)!)), unknownFiles};
}
