import Papa from 'papaparse';
import {formatMoney} from '#common/money';
import {columnName} from '../csv/columns';
import type {ExportKind} from './kind';

export const csvDollars = (cents: number) => formatMoney(cents).replace(/[$,]/g, '');

export function csvLines(rows: unknown[][]): string {
  const options = {
    // The library's own pattern lets through a formula that has a line break, and would
    // turn a negative amount into text.
    escapeFormulae: /^(?!-\d+\.\d\d$)[=+\-@\t\r]/,
    // A spreadsheet set to semicolons or tabs would start a new cell at one.
    quotes: (value: unknown) => /[;\t]/.test(String(value)),
  };
  return rows.map(row => `${Papa.unparse([row], options)}\n`).join('');
}

const fieldsOf = (kind: ExportKind) => [
  'id',
  'accountNumber',
  'createdAt',
  ...Object.keys(kind.fields),
];

export const csvHeader = (kind: ExportKind) =>
  csvLines([fieldsOf(kind).map(field => columnName(field.replace(/Cents$/, '')))]);

/** Money is in dollars, as in imports. Text that a spreadsheet would run gains an apostrophe. */
export const csvRows = (kind: ExportKind, items: Record<string, unknown>[]) =>
  csvLines(
    items.map(item =>
      fieldsOf(kind).map(field =>
        field.endsWith('Cents') ? csvDollars(Number(item[field])) : item[field],
      ),
    ),
  );
