// Turns a file's bytes into records, a piece at a time.
import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import Papa from 'papaparse';
import {Problem} from '../http/problem';
import {refuseFile} from './faults';

export const MAX_FILE_BYTES = 2 * 1024 ** 3;
const MAX_RECORD_CHARACTERS = 64 * 1024;

export const fileTooLarge = () =>
  new Problem(413, 'too_large', 'The file is over the limit of 2 GiB. Split it by account.');

/** Passes each piece of a text on, unless a line is too long to be worth parsing. */
function lineLimiter() {
  let line = 1;
  let carried = 0;
  return (piece: string) => {
    for (let start = 0; ; line += 1) {
      const end = piece.indexOf('\n', start);
      carried += (end < 0 ? piece.length : end) - start;
      if (carried > MAX_RECORD_CHARACTERS) {
        refuseFile(line, 'This line is over the limit of 65,536 characters.');
      }
      if (end < 0) {
        return piece;
      }
      start = end + 1;
      carried = 0;
    }
  };
}

/** The text, with `\n` for every line ending. The first piece is long enough to hold the header. */
export function textOf(source: AsyncIterable<Buffer>, encoding?: string) {
  const decoder = new TextDecoder(encoding);
  const limited = lineLimiter();
  let lastCharacter = '\n';
  function finished(text: string) {
    const piece = text.replace(/\r\n?/g, '\n');
    lastCharacter = piece.at(-1) ?? lastCharacter;
    return limited(piece);
  }
  async function* pieces() {
    let bytes = 0;
    let text = '';
    for await (const piece of source) {
      bytes += piece.length;
      if (bytes > MAX_FILE_BYTES) {
        throw fileTooLarge();
      }
      text += decoder.decode(piece, {stream: true});
      if (text.length > MAX_RECORD_CHARACTERS) {
        // A final `\r` may be half of a line ending.
        const end = text.length - Number(text.endsWith('\r'));
        yield finished(text.slice(0, end));
        text = text.slice(end);
        // A fast upload never waits, and would keep other requests out.
        await setImmediate();
      }
    }
    yield `${finished(text + decoder.decode())}\n`;
  }
  return {pieces: pieces(), endsMidLine: () => lastCharacter !== '\n'};
}

export const splitRecords = (text: string, delimiter: string, count: number) =>
  Papa.parse<string[]>(text, {delimiter, newline: '\n', preview: count}).data;

/** A space before a quote hides the quote from the parser, so such a line is read again. */
function unpadded(cells: string[], delimiter: string): string[] {
  if (!cells.some(cell => /^ +"/.test(cell))) {
    return cells;
  }
  const line = cells.map(cell => cell.replace(/^ +"/, '"')).join(delimiter);
  return splitRecords(line, delimiter, 1)[0] ?? cells;
}

/** Hands over each record with its first line and its count of lines. `take` may throw to stop. */
export function forEachRecord(
  head: string,
  rest: AsyncIterable<string>,
  delimiter: string,
  take: (cells: string[], line: number, height: number) => void,
): Promise<void> {
  let line = 1;
  let characters = 0;
  let hasQuotes = false;
  const source = Readable.from(
    (async function* () {
      yield head;
      yield* rest;
    })(),
  ).on('data', (text: string) => {
    characters += text.length;
    hasQuotes ||= text.includes('"');
  });
  return new Promise<void>((resolve, reject) =>
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      chunk({data, errors: [misquoted], meta}) {
        data.forEach((cells, index) => {
          if (index === misquoted?.row) {
            refuseFile(
              line,
              'A quote opens here and is never closed. Inside quotes, write a quote twice.',
            );
          }
          const height = hasQuotes ? cells.join().split('\n').length : 1;
          take(hasQuotes ? unpadded(cells, delimiter) : cells, line, height);
          line += height;
        });
        if (characters - meta.cursor > MAX_RECORD_CHARACTERS) {
          refuseFile(
            line,
            'A quote opens here and is never closed, or the line is over 65,536 characters.',
          );
        }
      },
      complete: () => resolve(),
      error: reject,
    }),
  ).finally(() => source.on('error', () => {}).destroy());
}
