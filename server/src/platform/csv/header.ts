import {columnName} from './columns';
import {refuseFile} from './faults';
import type {Layout, Part} from './layout';
import {splitRecords} from './records';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED = 50;

export const wrongEncoding = ({encoding}: Layout) =>
  encoding
    ? `This is not ${encoding} text.`
    : 'This is not UTF-8 text. Save the file as "CSV UTF-8".';

export interface Header {
  delimiter: string;
  /** How many records come before the first row of data. */
  depth: number;
  cells: string[];
  /** Where a column is, or -1. */
  indexOf(name: string | undefined): number;
  ignored: string[];
}

const simplify = (name: string) => name.toLowerCase().replace(/[^a-z\d]/g, '');

/** What the file would call one of a part's columns. A constant is in no column. */
export function nameInFile({splitBy = ''}: Layout, part: Part, key: string): string | undefined {
  const {names = {}, constants = {}, values = {}} = part;
  const ours = columnName(key);
  // A column of theirs that has been given a meaning may happen to have one of our names.
  const taken = [...Object.values(names), ours in values ? '' : splitBy].map(simplify);
  const unmapped = taken.includes(simplify(ours)) ? undefined : ours;
  return ours in constants ? undefined : (names[ours] ?? unmapped);
}

function wantedColumns(layout: Layout) {
  const wanted = layout.parts.flatMap(part =>
    Object.entries(part.columns).flatMap(([key, {isRequired}]) => {
      const name = nameInFile(layout, part, key);
      return name ? {name, isRequired: isRequired || columnName(key) in (part.names ?? {})} : [];
    }),
  );
  return layout.splitBy ? [{name: layout.splitBy, isRequired: true}, ...wanted] : wanted;
}

/** The header is whichever early line, split by whichever delimiter, names the most columns. */
export function findHeader(head: string, layout: Layout): Header {
  const wanted = wantedColumns(layout);
  const names = new Set(wanted.map(({name}) => simplify(name)));
  let best = {delimiter: ',', depth: 1, cells: [] as string[], known: 0};
  for (const delimiter of DELIMITERS) {
    splitRecords(head, delimiter, LINES_SEARCHED).forEach((cells, index) => {
      const known = cells.filter(cell => names.has(simplify(cell))).length;
      if (known > best.known) {
        best = {delimiter, depth: index + 1, cells, known};
      }
    });
  }
  const {delimiter, depth, cells} = best;
  if ((best.known === 0 ? head : cells.join()).includes('\0')) {
    refuseFile(1, wrongEncoding(layout));
  }
  const mapped = layout.parts.flatMap(part => Object.values(part.names ?? {}));
  function placesOf(name: string): number[] {
    // A mapping may have to tell `INV#` from `INV$`.
    const isExact = mapped.includes(name) && cells.some(cell => cell.trim() === name);
    const fits = (cell: string) =>
      isExact ? cell.trim() === name : simplify(cell) === simplify(name);
    return cells.flatMap((cell, index) => (fits(cell) ? index : []));
  }
  const missing = wanted.filter(({name, isRequired}) => isRequired && placesOf(name).length === 0);
  if (missing.length > 0) {
    const lacking = [...new Set(missing.map(({name}) => name))].join(', ');
    refuseFile(depth, `The header lacks these columns: ${lacking}.`);
  }
  const twice = wanted.find(({name}) => placesOf(name).length > 1);
  if (twice) {
    refuseFile(depth, `The header has the column ${twice.name} twice.`);
  }
  const used = wanted.flatMap(({name}) => placesOf(name));
  return {
    delimiter,
    depth,
    cells,
    indexOf: name => (name ? (placesOf(name)[0] ?? -1) : -1),
    ignored: cells.flatMap((cell, index) => (!used.includes(index) && cell.trim()) || []),
  };
}
