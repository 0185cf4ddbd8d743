// Joins a part's columns to their places in one file, and to its codes, constants and signs.
import {formatMoney} from '#common/money';
import {remembering} from '#common/remembering';
import {money, tidy} from './cells';
import {columnName} from './columns';
import {CellFault} from './faults';
import {type Header, nameInFile, wrongEncoding} from './header';
import type {Layout, Part} from './layout';

/** A remembered slice would keep its whole piece of the file in memory. */
const copyOf = (slice: string) => Buffer.from(slice).toString();

export const asCode = (cell: string) => tidy(cell).toLowerCase();

const negated = (cell: string) => (/\d/.test(cell) ? formatMoney(-money(cell)) : cell);

export function placeColumns(layout: Layout, part: Part, header: Header) {
  const style = {delimiter: header.delimiter, dateOrder: layout.dateOrder};
  return Object.entries(part.columns).flatMap(([key, column]) => {
    const ours = columnName(key);
    const name = nameInFile(layout, part, key);
    const index = header.indexOf(name);
    const constant = part.constants?.[ours];
    const codes = new Map(
      Object.entries(part.values?.[ours] ?? {}).map(([code, value]) => [asCode(code), value]),
    );
    // Dates and amounts repeat down a column, so each distinct cell is read once.
    const read = remembering((cell: string) => {
      if (cell.includes('\uFFFD')) {
        throw new CellFault(wrongEncoding(layout));
      }
      const meant = constant ?? (codes.size > 0 ? codes.get(asCode(cell)) : null) ?? tidy(cell);
      return column.read(part.negate?.includes(ours) ? negated(meant) : meant, style);
    }, copyOf);
    const isRead = index >= 0 || constant !== undefined || column.isRequired;
    return isRead ? {key, name: name ?? ours, index, reader: column.reader, read} : [];
  });
}

export type PlacedColumn = ReturnType<typeof placeColumns>[number];
