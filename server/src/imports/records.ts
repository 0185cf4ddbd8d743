// Turns a file's bytes into records, a piece at a time.
import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import Papa from 'papaparse';
import {Problem} from '../http/problem';
import {FaultyFile} from './faults';

export const MAX_FILE_BYTES = 2 * 1024 ** 3;
const MAX_RECORD_CHARACTERS = 64 * 1024;

export const fileTooLarge = () =>
  new Problem(413, 'too_large', 'The file is over the limit of 2 GiB. Split it by account.');

/** The text, with `\n` for every line ending. The first piece is long enough to hold the header. */
export async function* textOf(source: AsyncIterable<Buffer>) {
  const decoder = new TextDecoder();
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
      yield text.slice(0, end).replace(/\r\n?/g, '\n');
      text = text.slice(end);
      // A fast upload never waits, and would keep other requests out.
      await setImmediate();
    }
  }
  yield `${text + decoder.decode()}\n`.replace(/\r\n?/g, '\n');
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

/** Hands over each record with the line that it starts on. `take` may throw to stop. */
export function forEachRecord(
  head: string,
  rest: AsyncIterable<string>,
  delimiter: string,
  take: (cells: string[], line: number) => void,
): Promise<void> {
  let line = 1;
  let characters = 0;
  let hasQuotes = false;
  function refuse(message: string): never {
    throw new FaultyFile([{line, column: null, message}]);
  }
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
            refuse('A quote opens here and is never closed. Inside quotes, write a quote twice.');
          }
          take(hasQuotes ? unpadded(cells, delimiter) : cells, line);
          line += hasQuotes ? cells.join().split('\n').length : 1;
        });
        if (characters - meta.cursor > MAX_RECORD_CHARACTERS) {
          refuse('A quote opens here and is never closed, or the line is over 65,536 characters.');
        }
      },
      complete: () => resolve(),
      error: reject,
    }),
  ).finally(() => source.on('error', () => {}).destroy());
}
