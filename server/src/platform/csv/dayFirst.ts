// `1/3/2027` is January 3 unless a mapping says otherwise. This notices a file that means March 1.
import type {CalendarDate} from '#common/dates';
import {date} from './dateCells';
import type {Part} from './layout';
import type {PlacedColumn} from './placedColumns';
import type {Reading} from './rowReader';

const EITHER_ORDER = /^\s*(0?[1-9]|1[0-2])[/-](0?[1-9]|1[0-2])[/-]/;

/** For a file whose dates can all be read in either order. */
export interface DayFirstReading {
  from: CalendarDate;
  to: CalendarDate;
  /** The earliest date as it was read, month first. */
  earliest: {date: CalendarDate; line: number; column: string; owner: string};
}

export const withDayFirst = (read: CalendarDate) => read.replace(/-(\d\d)-(\d\d)/, '-$2-$1');

export function watchDateOrder(placed: PlacedColumn[]) {
  const columns = placed.filter(({reader}) => reader === date);
  let isSettled = false;
  let reading: DayFirstReading | undefined;

  function note(earliest: DayFirstReading['earliest']) {
    const other = withDayFirst(earliest.date);
    reading ??= {from: other, to: other, earliest};
    reading.from = other < reading.from ? other : reading.from;
    reading.to = other > reading.to ? other : reading.to;
    reading.earliest = earliest.date < reading.earliest.date ? earliest : reading.earliest;
  }

  return {
    add(cells: string[], {part, row}: Reading<Part>): void {
      for (const {key, index, name} of isSettled ? [] : columns) {
        if (row[key]) {
          isSettled ||= !EITHER_ORDER.test(cells[index] ?? '');
          const owner = String(row[part.groupBy]);
          note({date: row[key] as CalendarDate, line: row.line, column: name, owner});
        }
      }
    },
    result: () => (isSettled ? undefined : reading),
  };
}
