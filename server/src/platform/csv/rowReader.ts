// Reads one record's cells as the rows that it stands for.
import {isTotalLabel} from './controlTotals';
import {CellFault, type Fault} from './faults';
import type {Header} from './header';
import type {Layout, Part} from './layout';
import {asCode, placeColumns, type PlacedColumn} from './placedColumns';

export type Row = Record<string, unknown> & {line: number};

/** With faults, `row` has the cells that could be read. */
export interface Reading<Each extends Part> {
  part: Each;
  row: Row;
  faults?: Fault[];
}

/** True when an unquoted delimiter has pushed this row's cells out of their columns. */
const spillsOver = (cells: string[], width: number) =>
  cells.length > width &&
  (cells.slice(width).some(cell => cell.trim()) ||
    /(^|\0)[($-]*\d{1,3}\0\d{3}(\.\d+)?\)?\0/.test(cells.join('\0')));

const quoted = (cell: string) => JSON.stringify(cell.length > 40 ? `${cell.slice(0, 40)}…` : cell);

function readCells<Each extends Part>(
  {part, placed}: {part: Each; placed: PlacedColumn[]},
  cells: string[],
  line: number,
): Reading<Each> {
  const row: Row = {line};
  let faults: Fault[] | undefined;
  for (const {key, name, index, read} of placed) {
    const cell = cells[index] ?? '';
    try {
      row[key] = read(cell);
    } catch (error) {
      if (!(error instanceof CellFault)) {
        throw error;
      }
      const message = cell.trim() ? `${quoted(cell)}: ${error.message}` : error.message;
      (faults ??= []).push({line, column: name, message});
    }
  }
  return {part, row, faults};
}

/** It says "Total", and is nobody's row. */
export function isTotalRow(cells: string[], {part, row, faults}: Reading<Part>): boolean {
  const owner = row[part.groupBy] as string | undefined;
  return Boolean(faults) && (owner ? isTotalLabel(owner) : cells.some(isTotalLabel));
}

export function rowReader<Each extends Part>(layout: Layout<Each>, header: Header) {
  const {splitBy = null, skip = []} = layout;
  const typeIndex = header.indexOf(layout.splitBy);
  const skipped = skip.map(asCode);
  const parts = layout.parts.map(part => ({
    part,
    placed: placeColumns(layout, part, header),
    types: part.when?.map(asCode),
  }));

  /** The record may be any part's, so each learns whose it is, and the first tells the fault. */
  const unreadable = (cells: string[], fault: Fault) =>
    parts.map((part, index) => ({
      ...readCells(part, cells, fault.line),
      faults: index === 0 ? [fault] : [],
    }));

  function read(cells: string[], line: number): Reading<Each>[] {
    if (spillsOver(cells, header.cells.length)) {
      const message = `This line has ${cells.length} cells and the header has ${header.cells.length}. A value with ${JSON.stringify(header.delimiter)} in it needs quotes.`;
      return unreadable(cells, {line, column: null, message});
    }
    const type = splitBy && asCode(cells[typeIndex] ?? '');
    const owners = type === null ? parts : parts.filter(({types}) => types?.includes(type));
    if (owners.length === 0 && !skipped.includes(type!)) {
      const message = `${quoted(cells[typeIndex] ?? '')}: The mapping does not say what this type of row is.`;
      return unreadable(cells, {line, column: splitBy, message});
    }
    return owners.map(owner => readCells(owner, cells, line));
  }

  return {read, placed: parts.flatMap(({placed}) => placed)};
}
