import {format, isValid, parse} from 'date-fns';
import {CellFault} from './faults';

// Numeric dates are read month first, as in the US. Two-digit years come before four-digit ones.
const DATE_PATTERNS: [shape: RegExp, patterns: string[]][] = [
  [/^\d{4} \d\d? \d\d?$/, ['yyyy M d']],
  [/^\d{8}$/, ['yyyyMMdd']],
  [/^\d\d? \d\d? (\d\d|\d{4})$/, ['M d yy', 'M d yyyy']],
  [/^\d\d? [a-z]+ (\d\d|\d{4})$/i, ['d MMMM yy', 'd MMMM yyyy']],
  [/^[a-z]+ \d\d? (\d\d|\d{4})$/i, ['MMMM d yy', 'MMMM d yyyy']],
];
/** Two-digit years fall from 1990 to 2089. */
const CENTURY_MIDDLE = new Date(2040, 0, 1);
const TIME = /[T ](\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?\s?([AP]M)? ?(Z|[+-]\d\d:?\d\d)?$/i;
const DAY_COUNT = /^\d{5}(\.\d+)?$/;

function causeOf(cell: string): string {
  if (DAY_COUNT.test(cell)) {
    return "This is a spreadsheet's day count. Format the column as dates and save it again.";
  }
  return /^(1[3-9]|[23]\d)[/-]\d\d?[/-]|^\d\d?\.\d\d?\./.test(cell)
    ? 'This date seems to have its day first. Write it as 2027-01-20 or 1/20/2027.'
    : 'Give a real date, as 2027-01-20 or 1/20/2027.';
}

function calendarDate(cell: string): string {
  const spaced = cell.replace(/[\s,/-]+|(?<=^\d{4}(\.\d\d?)?)\./g, ' ');
  const parsed = DATE_PATTERNS.find(([shape]) => shape.test(spaced))?.[1]
    .map(pattern => parse(spaced, pattern, CENTURY_MIDDLE))
    .find(isValid);
  if (!parsed) {
    throw new CellFault(causeOf(cell));
  }
  return format(parsed, 'yyyy-MM-dd');
}

/** The date as written. A time beside it, which databases and spreadsheets add, is left out. */
export const date = (cell: string) => calendarDate(cell.replace(TIME, ''));

/** An ISO time. It has no offset unless the cell gave one. */
export function dateAndTime(cell: string): string {
  const [, hour, minute, second = '00', half, offset = ''] = TIME.exec(cell) ?? [];
  if (!hour) {
    throw new CellFault(
      DAY_COUNT.test(cell) ? causeOf(cell) : 'Give a date and a time, such as 1/20/2027 9:00 AM.',
    );
  }
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const zone = offset.toUpperCase().replace(/(\d\d):?(\d\d)/, '$1:$2');
  return `${date(cell)}T${String(hours).padStart(2, '0')}:${minute}:${second}${zone}`;
}
