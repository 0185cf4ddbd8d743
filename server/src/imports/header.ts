import {type Column, columnName, type Columns} from './columns';
import {FaultyFile} from './faults';
import {splitRecords} from './records';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED = 50;

export const NOT_UTF8 = 'This is not UTF-8 text. Save the file as "CSV UTF-8".';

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
export function findHeader(head: string, columns: Columns): Header {
  const keys = new Map(Object.keys(columns).map(key => [simplify(key), key]));
  let best = {delimiter: ',', depth: 1, cells: [] as string[], known: 0};
  for (const delimiter of DELIMITERS) {
    splitRecords(head, delimiter, LINES_SEARCHED).forEach((cells, index) => {
      const known = cells.filter(cell => keys.has(simplify(cell))).length;
      if (known > best.known) {
        best = {delimiter, depth: index + 1, cells, known};
      }
    });
  }
  const {delimiter, depth, cells} = best;
  if ((best.known === 0 ? head : cells.join()).includes('\0')) {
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
