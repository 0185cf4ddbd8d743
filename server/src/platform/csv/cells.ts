// Turns a cell, as a person or a spreadsheet wrote it, into what the admin routes would be sent.
import {parseDollars} from '#common/money';
import {CellFault} from './faults';

export type DateOrder = 'month-first' | 'day-first';

/** What the file as a whole says about how to read a cell. */
export interface CellStyle {
  delimiter?: string;
  dateOrder?: DateOrder;
}

export type CellReader = (text: string, style: CellStyle) => unknown;

export const tidy = (cell: string) =>
  cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim();

export const text = (cell: string) => cell;

/** `En route` is `en_route`. */
export const word = (cell: string) => cell.toLowerCase().replace(/[\s-]+/g, '_');

export const list = (cell: string) => cell.split(/[,;|]/).flatMap(item => item.trim() || []);

export const words = (cell: string) =>
  [...new Set(cell.toLowerCase().match(/[a-z]+/g))].filter(each => each !== 'and');

export function flag(cell: string): boolean {
  if (!/^(y|yes|t|true|1|on|online|n|no|f|false|0|off|offline)$/i.test(cell)) {
    throw new CellFault('Write yes or no.');
  }
  return /^(y|t|1|on)/i.test(cell);
}

/** An ID, without the marks that keep it as text in a spreadsheet. */
export function identifier(cell: string): string {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell)) {
    throw new CellFault(
      'A spreadsheet turned this into scientific notation, and its digits are lost. Export it again, with this column as text.',
    );
  }
  return cell.replace(/^="(.*)"$|^'(.*)/, '$1$2');
}

/** Whole cents as a database's four decimals, or a float such as 19.989999999999998, give them. */
function withTwoDecimals(dollars: string): string {
  const isFloat = /^\d+\.\d\d(0000|9999)\d*$|^\d(\.\d+)?E-0?1\d$/i.test(dollars);
  return isFloat ? Number(dollars).toFixed(2) : dollars.replace(/(\.\d\d)0+$/, '$1');
}

/** Dollars, in cents. Parentheses, a minus on either side, or CR make it negative. */
export function money(cell: string): number {
  const signed = cell
    .replace(/US\$|USD|\$/i, '')
    .replace(/[\u2212\u2013]/, '-')
    .trim();
  // The accounting format shows zero as a dash.
  if (signed === '-' && cell.includes('$')) {
    return 0;
  }
  const negative = /^(?:\((.*)\)|-(.*)|(.*)(?:-|CR))$/i.exec(signed);
  const unsigned = negative ? negative.slice(1).join('') : signed.replace(/^\+/, '');
  const parsed = parseDollars(withTwoDecimals(unsigned.trim()));
  if ('problem' in parsed) {
    throw new CellFault(parsed.problem);
  }
  return negative ? 0 - parsed.cents : parsed.cents;
}

export function number(cell: string, {delimiter}: CellStyle = {}): number {
  const signed = cell.replace('\u2212', '-');
  // Semicolons come from spreadsheets whose decimal mark may be a comma.
  if (delimiter === ';' && /^-?\d{1,3},\d{3}$/.test(signed)) {
    throw new CellFault(
      'This comma could mark thousands or decimals. Leave it out, or use a period.',
    );
  }
  if (/\dE\+\d+$/i.test(signed)) {
    throw new CellFault(
      'This is in scientific notation, which may have rounded it. Format the column as numbers and save it again.',
    );
  }
  if (!/^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+|(?=\.\d))(\.\d*)?(E-\d+)?$/i.test(signed)) {
    throw new CellFault('Give a number with a period before its decimals, such as 12.5.');
  }
  return Number(signed.replaceAll(',', ''));
}
