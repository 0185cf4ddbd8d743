import {accountNumberField} from '#common/fields';
import {identifier} from '../../platform/csv/cells';
import {required} from '../../platform/csv/columns';
import {CellFault} from '../../platform/csv/faults';

const digitsOf = (cell: string) =>
  identifier(cell)
    .replace(/^(\d+)\.0+$/, '$1')
    .replace(/^\d{1,3}(,\d{3})+$/, grouped => grouped.replaceAll(',', ''));

function accountNumberCell(cell: string): string {
  const digits = digitsOf(cell);
  if (/^\d{1,8}$/.test(digits)) {
    throw new CellFault(
      'An account number has 9 to 12 digits. A spreadsheet may have dropped its leading zeros; export it again, with this column as text.',
    );
  }
  return digits;
}

/** Puts back the leading zeros that a spreadsheet drops, since a ZIP code's length is known. */
export const zipCell = (cell: string) =>
  digitsOf(cell)
    .replace(/^\d{3,4}(?=$|[ -]\d{4}$)/, cut => cut.padStart(5, '0'))
    .replace(/^\d{7,8}$/, cut => cut.padStart(9, '0'));

export function phoneLast4Cell(cell: string): string {
  const digits = digitsOf(cell)
    .replace(/(x|ext\.?|#)\s*\d+$/i, '')
    .replace(/[\s().+\u2010-\u2015-]/g, '');
  if (!/^(\d{1,4}|\d{7}|1?\d{10})$/.test(digits)) {
    throw new CellFault('Give one US phone number, or its last 4 digits.');
  }
  return digits.slice(-4).padStart(4, '0');
}

export const accountNumber = required(accountNumberCell, accountNumberField);
