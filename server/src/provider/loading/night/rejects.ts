// A rejects file has its source's header and its rows byte for byte, so the same mapping reads it.
import {createReadStream, createWriteStream} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {pipeline} from 'node:stream/promises';
import {parseISO} from 'date-fns';
import {findHeader} from '../../../platform/csv/header';
import type {Layout} from '../../../platform/csv/layout';
import {forEachRecord, textOf} from '../../../platform/csv/records';

export const REJECTS_FOLDER = 'rejects';

/** The name of the file that a rejects file's rows came from. Any other name stays as it is. */
export const sourceName = (name: string) => name.replace(/\.rejects-\d{8}T\d{9}/, '');

export const isRejectsFile = (name: string) => sourceName(name) !== name;

/** NaN for any other file. */
export const rejectedAt = (name: string) =>
  parseISO(`${/\.rejects-(\d{8}T\d{6})/.exec(name)?.[1]}Z`).getTime();

/** The time keeps one night's rejects from overwriting another's. */
function rejectsName(name: string, now: number): string {
  const {name: stem, ext} = path.parse(sourceName(name));
  return `${stem}.rejects-${new Date(now).toISOString().replace(/[-:.Z]/g, '')}${ext}`;
}

/** Every line of the header, and of the records that start on these lines. */
async function linesToCopy(file: string, layout: Layout, starts: Set<number>) {
  const {pieces} = textOf(createReadStream(file), layout.encoding);
  const head = (await pieces.next()).value ?? '';
  const {delimiter, depth} = findHeader(head, layout);
  const lines: number[] = [];
  let records = 0;
  await forEachRecord(head, pieces, delimiter, (_cells, line, height) => {
    if ((records += 1) <= depth || starts.has(line)) {
      lines.push(...Array.from({length: height}, (_, below) => line + below));
    }
  });
  return lines;
}

/** Copies these rows of a file into the rejects folder beside it, and returns the copy's path. */
export async function writeRejects(file: string, layout: Layout, rows: Set<number>, now: number) {
  const lines = await linesToCopy(file, layout, rows);
  const folder = path.join(path.dirname(file), REJECTS_FOLDER);
  const target = path.join(folder, rejectsName(path.basename(file), now));
  // Latin-1 carries the bytes of every other encoding through unchanged.
  const carrier = new TextDecoder(layout.encoding).encoding === 'utf-16le' ? 'utf16le' : 'latin1';
  await mkdir(folder, {recursive: true});
  await pipeline(
    async function* () {
      const input = createReadStream(file, carrier);
      let [line, copied] = [0, 0];
      for await (const text of createInterface({input, crlfDelay: Infinity})) {
        if ((line += 1) === lines[copied]) {
          copied += 1;
          yield Buffer.from(`${text}\n`, carrier);
        }
      }
    },
    createWriteStream(target, {mode: 0o600}),
  );
  return target;
}
