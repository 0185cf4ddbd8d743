import {type Options, parse} from 'csv-parse/sync';

import {type Column, columnName, type Columns} from './columns';
import {FaultyFile} from './faults';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED = 50;
export const MAX_ROW_BYTES = 64 * 1024;

export const NOT_UTF8 = 'This is not UTF-8 text. Save the file as "CSV UTF-8".';

export const csvOptions = (delimiter: string): Options => ({
  delimiter,
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  // A space after the delimiter must not hide the quote that follows it.
  ltrim: delimiter !== '\t',
  max_record_size: MAX_ROW_BYTES,
});

export interface Header {
  delimiter: string;
  /** How many records come before the first row of data. */
  depth: number;
  cells: string[];
  placed: {key: string; index: number; column: Column}[];
  ignored: string[];
}

const simplify = (name: string) => name.toLowerCase().replace(/[^a-z\d]/g, '');

function refuse(line: number, message: string): never {
  throw new FaultyFile([{line, column: null, message}]);
}

/** The header is whichever early line, split by whichever delimiter, names the most columns. */
export function findHeader(head: Buffer, columns: Columns): Header {
  const keys = new Map(Object.keys(columns).map(key => [simplify(key), key]));
  let best = {delimiter: ',', depth: 1, cells: [] as string[], known: 0};
  for (const delimiter of DELIMITERS) {
    const options = {...csvOptions(delimiter), to: LINES_SEARCHED, skip_records_with_error: true};
    (parse(head, options) as string[][]).forEach((cells, index) => {
      const known = cells.filter(cell => keys.has(simplify(cell))).length;
      if (known > best.known) {
        best = {delimiter, depth: index + 1, cells, known};
      }
    });
  }
  const {delimiter, depth, cells} = best;
  if (best.known === 0 && head.includes(0)) {
    refuse(1, NOT_UTF8);
  }
  const named = cells.map(cell => keys.get(simplify(cell)));
  const missing = Object.keys(columns).filter(k => columns[k]?.isRequired && !named.includes(k));
  if (missing.length > 0) {
    refuse(depth, `The header lacks these columns: ${missing.map(columnName).join(', ')}.`);
  }
  const twice = named.find((key, index) => key && named.indexOf(key) < index);
  if (twice) {
    refuse(depth, `The header has the column ${columnName(twice)} twice.`);
  }
  return {
    delimiter,
    depth,
    cells,
    placed: named.flatMap((key, index) => (key ? {key, index, column: columns[key]!} : [])),
    ignored: cells.flatMap((cell, index) => (!named[index] && cell.trim()) || []),
  };
}
