import {columnName, type Columns} from './columns';
import {CellFault, type Fault, FaultyFile, MAX_FAULTS} from './faults';
import {findHeader, type Header, NOT_UTF8} from './header';
import {forEachRecord, textOf} from './records';

const REMEMBERED_CELLS = 10_000;

export type Row = Record<string, unknown> & {line: number};

/** Dates and amounts repeat down a column, so each distinct cell is read once. */
function cellReader({key, index, column}: Header['placed'][number], delimiter: string) {
  const known = new Map<string, unknown>();
  function read(slice: string): unknown {
    let value = known.get(slice);
    if (value === undefined) {
      // A copy, since a remembered slice would keep its whole piece of the file in memory.
      const cell = Buffer.from(slice).toString();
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

/** Hands over each row of a CSV file, and returns the columns that it has no use for. */
export async function readRows(
  source: AsyncIterable<Buffer>,
  columns: Columns,
  take: (row: Row) => void,
): Promise<string[]> {
  const text = textOf(source);
  const head = (await text.next()).value ?? '';
  const faults: Fault[] = [];
  let records = 0;
  try {
    const header = findHeader(head, columns);
    const readRow = rowReader(header, faults);
    await forEachRecord(head, text, header.delimiter, (cells, line) => {
      const row = (records += 1) > header.depth && readRow(cells, line);
      if (row) {
        take(row);
      } else if (faults.length >= MAX_FAULTS) {
        throw new FaultyFile(faults);
      }
    });
    if (faults.length > 0) {
      throw new FaultyFile(faults);
    }
    return header.ignored;
  } finally {
    await text.return();
  }
}
