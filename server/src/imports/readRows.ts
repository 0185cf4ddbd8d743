import {pipeline} from 'node:stream/promises';
import {setImmediate} from 'node:timers/promises';

import {CsvError, parse} from 'csv-parse';

import {Problem} from '../http/problem';
import {columnName, type Columns} from './columns';
import {CellFault, type Fault, FaultyFile, MAX_FAULTS} from './faults';
import {csvOptions, findHeader, type Header, MAX_ROW_BYTES, NOT_UTF8} from './header';

export const MAX_FILE_BYTES = 2 * 1024 ** 3;
const REMEMBERED_CELLS = 10_000;

export type Row = Record<string, unknown> & {line: number};

export const fileTooLarge = () =>
  new Problem(413, 'too_large', 'The file is over the limit of 2 GiB. Split it by account.');

/** Dates and amounts repeat down a column, so each distinct cell is read once. */
function cellReader({key, index, column}: Header['placed'][number], delimiter: string) {
  const known = new Map<string, unknown>();
  function read(cell: string): unknown {
    let value = known.get(cell);
    if (value === undefined) {
      if (cell.includes('\uFFFD')) {
        throw new CellFault(NOT_UTF8);
      }
      value = column.read(
        cell
          .replace(/[\u200b\ufeff]/g, '')
          .replace(/[\u00a0\u202f]/g, ' ')
          .trim(),
        delimiter,
      );
      if (known.size === REMEMBERED_CELLS) {
        known.clear();
      }
      known.set(cell, value);
    }
    return value;
  }
  return {key, index, read};
}

/** True when an unquoted delimiter has pushed this row's cells out of their columns. */
const spillsOver = (cells: string[], width: number) =>
  cells.length > width &&
  (cells.slice(width).some(cell => cell.trim()) ||
    /(^|\0)[($-]*\d{1,3}\0\d{3}(\.\d+)?\)?\0/.test(cells.join('\0')));

const quoted = (cell: string) => JSON.stringify(cell.length > 40 ? `${cell.slice(0, 40)}…` : cell);

function rowReader(header: Header, faults: Fault[]) {
  const readers = header.placed.map(placed => cellReader(placed, header.delimiter));
  return (cells: string[], line: number): Row | null => {
    const repeatsHeader = readers.every(({index}) => cells[index] === header.cells[index]);
    if (repeatsHeader || cells.every(cell => cell.trim() === '')) {
      return null;
    }
    if (spillsOver(cells, header.cells.length)) {
      const message = `This line has ${cells.length} cells and the header has ${header.cells.length}. A value with ${JSON.stringify(header.delimiter)} in it needs quotes.`;
      faults.push({line, column: null, message});
      return null;
    }
    const row: Row = {line};
    for (const {key, index, read} of readers) {
      const cell = cells[index] ?? '';
      try {
        row[key] = read(cell);
      } catch (error) {
        if (!(error instanceof CellFault)) {
          throw error;
        }
        const message = cell.trim() ? `${quoted(cell)}: ${error.message}` : error.message;
        faults.push({line, column: columnName(key), message});
      }
    }
    return faults.length > 0 ? null : row;
  };
}

const lineBreaksIn = (cell: string) =>
  cell.includes('\n') || cell.includes('\r') ? cell.split(/\r\n|\n|\r/).length - 1 : 0;

/** The file in pieces, the first of which is long enough to hold the header. */
async function* piecesOf(source: AsyncIterable<Buffer>) {
  let head: Buffer[] | null = [];
  let bytes = 0;
  for await (const piece of source) {
    bytes += piece.length;
    if (bytes > MAX_FILE_BYTES) {
      throw fileTooLarge();
    }
    head?.push(piece);
    if (bytes >= MAX_ROW_BYTES) {
      yield head ? Buffer.concat(head) : piece;
      head = null;
      // A fast upload never waits, and would keep other requests out.
      await setImmediate();
    }
  }
  if (head) {
    yield Buffer.concat(head);
  }
}

/** Hands over each row of a CSV file, and returns the columns that it has no use for. */
export async function readRows(
  source: AsyncIterable<Buffer>,
  columns: Columns,
  take: (row: Row) => void,
): Promise<string[]> {
  const pieces = piecesOf(source);
  const faults: Fault[] = [];
  let line = 1;
  let records = 0;
  try {
    const head = (await pieces.next()).value as Buffer;
    const header = findHeader(head, columns);
    const readRow = rowReader(header, faults);
    const parser = parse(csvOptions(header.delimiter)).on('data', (cells: string[]) => {
      try {
        const row = (records += 1) > header.depth && readRow(cells, line);
        if (row) {
          take(row);
        }
        line += cells.reduce((lines, cell) => lines + lineBreaksIn(cell), 1);
        if (faults.length >= MAX_FAULTS) {
          throw new FaultyFile(faults);
        }
      } catch (error) {
        parser.destroy(error as Error);
      }
    });
    parser.write(head);
    await pipeline(pieces, parser);
    if (faults.length === 0) {
      return header.ignored;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const message = 'A quote opens here and is never closed, or the line is over 64 KiB.';
    faults.push({line, column: null, message});
  } finally {
    await pieces.return();
  }
  throw new FaultyFile(faults);
}
