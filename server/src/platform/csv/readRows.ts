import {controlTotals} from './controlTotals';
import {watchDateOrder} from './dayFirst';
import {type Fault, FaultyFile, MAX_FAULTS, refuseFile} from './faults';
import {findHeader} from './header';
import type {Layout, Part} from './layout';
import {forEachRecord, textOf} from './records';
import {isTotalRow, type Reading, type Row, rowReader} from './rowReader';

/** What the clients of SQL Server, PostgreSQL and Oracle print after a query's rows. */
const QUERY_FOOTER =
  /^(\([\d,]+ row(s|\(s\))?( affected)?\)|[\d,]+ rows? selected\.?|Completion time: .*)$/i;

const isBlankOrRule = (cell: string) => /^[\s=+-]*$/.test(cell);

const isDecoration = (cells: string[]) =>
  cells.findLastIndex(cell => !isBlankOrRule(cell)) <= 0 &&
  (isBlankOrRule(cells[0]!) || QUERY_FOOTER.test(cells[0]!.trim()));

/**
 * Hands over each row of a CSV file, sound or not, and returns the columns that it has no use for.
 * A fault that puts the whole file in doubt is thrown.
 */
export async function readRows<Each extends Part>(
  source: AsyncIterable<Buffer>,
  layout: Layout<Each>,
  take: (reading: Reading<Each>) => void,
) {
  const {pieces, endsMidLine} = textOf(source, layout.encoding);
  try {
    const head = (await pieces.next()).value ?? '';
    const header = findHeader(head, layout);
    const {read, placed} = rowReader(layout, header);
    const totals = controlTotals(placed);
    const dateOrder = watchDateOrder(layout.dateOrder ? [] : placed);
    const repeatsHeader = (cells: string[]) =>
      placed.every(({index}) => cells[index] === header.cells[index]);
    let records = 0;
    let rows = 0;
    let totalLine = 0;
    let last: {cells: string[]; line: number; faults?: Fault[]} | undefined;

    await forEachRecord(head, pieces, header.delimiter, (cells, line) => {
      last = undefined;
      if ((records += 1) <= header.depth || isDecoration(cells) || repeatsHeader(cells)) {
        return;
      }
      const readings = read(cells, line);
      if (readings[0] && isTotalRow(cells, readings[0])) {
        totalLine = line;
        return totals.requireTotal(cells, line);
      }
      if (totalLine) {
        refuseFile(totalLine, 'A Total row must close the file, and rows follow this one.');
      }
      rows += 1;
      last = {cells, line, faults: readings[0]?.faults};
      totals.add(cells);
      for (const reading of readings) {
        dateOrder.add(cells, reading);
        take(reading);
      }
    });

    if (last && endsMidLine()) {
      totals.requireWholeAmount(last.cells, last.line);
      if (last.faults && last.cells.length < header.cells.length) {
        const {message, column} = last.faults[0]!;
        refuseFile(last.line, `${message} The file seems cut short here.`, column);
      }
    }
    return {rows, ignoredColumns: header.ignored, dayFirst: dateOrder.result()};
  } finally {
    await pieces.return();
  }
}

/** Reads a file in our own format, and throws unless every row is sound. */
export async function readSoundRows(
  source: AsyncIterable<Buffer>,
  part: Part,
  take: (row: Row) => void,
) {
  const found: Fault[] = [];
  const result = await readRows(source, {parts: [part]}, ({row, faults}) => {
    if (faults && found.push(...faults) >= MAX_FAULTS) {
      throw new FaultyFile(found);
    }
    if (found.length === 0) {
      take(row);
    }
  });
  if (found.length > 0) {
    throw new FaultyFile(found);
  }
  return result;
}
