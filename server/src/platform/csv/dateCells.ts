import {format, isValid, parse} from 'date-fns';
import type {CellStyle} from './cells';
import {CellFault} from './faults';

// Two-digit years come before four-digit ones.
const datePatterns = (first: string, second: string): [shape: RegExp, patterns: string[]][] => [
  [/^\d{4} \d\d? \d\d?$/, ['yyyy M d']],
  // No month is 19 or 20, so only one of these can fit.
  [/^\d{8}$/, ['yyyyMMdd', `${first.repeat(2)}${second.repeat(2)}yyyy`]],
  [/^\d\d? \d\d? (\d\d|\d{4})$/, [`${first} ${second} yy`, `${first} ${second} yyyy`]],
  [/^\d\d? [a-z]+ (\d\d|\d{4})$/i, ['d MMMM yy', 'd MMMM yyyy']],
  [/^[a-z]+ \d\d? (\d\d|\d{4})$/i, ['MMMM d yy', 'MMMM d yyyy']],
];

const DATE_ORDERS = {
  'month-first': {
    patterns: datePatterns('M', 'd'),
    // Periods mark a day-first date, unless the year leads.
    separators: /[\s,/-]+|(?<=^\d{4}(\.\d\d?)?)\./g,
    otherOrder: /^(1[3-9]|[23]\d)[/-]\d\d?[/-]|^\d\d?\.\d\d?\./,
    otherFirst: 'day',
    example: '1/20/2027',
  },
  'day-first': {
    patterns: datePatterns('d', 'M'),
    separators: /[\s,/.-]+/g,
    otherOrder: /^\d\d?[/.-](1[3-9]|[23]\d)[/.-]/,
    otherFirst: 'month',
    example: '20/1/2027',
  },
};
/** Two-digit years fall from 1990 to 2089. */
const CENTURY_MIDDLE = new Date(2040, 0, 1);
const TIME = /(?:T|,? {1,2})(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?\s?([AP]M)? ?(Z|[+-]\d\d:?\d\d)?$/i;
const DAY_COUNT = /^\d{5}(\.\d+)?$/;
const IS_DAY_COUNT =
  "This is a spreadsheet's day count. Format the column as dates and save it again.";

/** The date as written. A time beside it, which databases and spreadsheets add, is left out. */
export function date(cell: string, {dateOrder = 'month-first'}: CellStyle = {}): string {
  const {patterns, separators, otherOrder, otherFirst, example} = DATE_ORDERS[dateOrder];
  const spaced = cell.replace(TIME, '').replace(separators, ' ');
  const parsed = patterns
    .find(([shape]) => shape.test(spaced))?.[1]
    .map(pattern => parse(spaced, pattern, CENTURY_MIDDLE))
    .find(isValid);
  if (parsed) {
    return format(parsed, 'yyyy-MM-dd');
  }
  if (DAY_COUNT.test(cell)) {
    throw new CellFault(IS_DAY_COUNT);
  }
  throw new CellFault(
    otherOrder.test(cell)
      ? `This date seems to have its ${otherFirst} first. Write it as 2027-01-20 or ${example}.`
      : `Give a real date, as 2027-01-20 or ${example}.`,
  );
}

/** An ISO time. It has no offset unless the cell gave one. */
export function dateAndTime(cell: string, style?: CellStyle): string {
  const [, hour, minute, second = '00', half, offset = ''] = TIME.exec(cell) ?? [];
  if (!hour) {
    throw new CellFault(
      DAY_COUNT.test(cell) ? IS_DAY_COUNT : 'Give a date and a time, such as 1/20/2027 9:00 AM.',
    );
  }
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const zone = offset.toUpperCase().replace(/(\d\d):?(\d\d)/, '$1:$2');
  return `${date(cell, style)}T${String(hours).padStart(2, '0')}:${minute}:${second}${zone}`;
}
