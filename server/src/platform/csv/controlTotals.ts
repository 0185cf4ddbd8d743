// The two signs that a file is not whole: a Total row that differs, and an amount cut short.
import {formatMoney} from '#common/money';
import {money, number, tidy} from './cells';
import {CellFault, refuseFile} from './faults';
import type {PlacedColumn} from './placedColumns';

export const isTotalLabel = (cell: string) =>
  /^((grand|report|batch) )?totals?:?$/i.test(cell.trim());

const hasDigits = (cell: string) => /\d/.test(cell);
const hasCents = (cell: string) => /\.\d\d/.test(cell);

/** Cents or a quantity, with the file's own sign. NaN where the cell cannot be read. */
function figureIn(cell: string, isMoney: boolean): number {
  const plain = Number(cell);
  if (!Number.isNaN(plain)) {
    return isMoney ? Math.round(plain * 100) : plain;
  }
  try {
    return hasDigits(cell) ? (isMoney ? money : number)(tidy(cell)) : 0;
  } catch (error) {
    if (error instanceof CellFault) {
      return NaN;
    }
    throw error;
  }
}

export function controlTotals(placed: PlacedColumn[]) {
  const figures = placed.filter(({reader}) => reader === money || reader === number);
  const columns = [...new Map(figures.map(each => [each.index, each])).values()].map(
    ({index, name, reader}) => ({
      index,
      name,
      isMoney: reader === money,
      sum: 0,
      withCents: 0,
      withoutCents: 0,
    }),
  );

  return {
    add(cells: string[]): void {
      for (const column of columns) {
        const cell = cells[column.index] ?? '';
        column.sum += figureIn(cell, column.isMoney);
        if (column.isMoney && hasDigits(cell)) {
          column[hasCents(cell) ? 'withCents' : 'withoutCents'] += 1;
        }
      }
    },

    requireTotal(cells: string[], line: number): void {
      for (const {index, name, isMoney, sum} of columns) {
        const cell = tidy(cells[index] ?? '');
        const total = figureIn(cell, isMoney);
        const decimals = Math.min(/\.(\d+)/.exec(cell)?.[1]?.length ?? 0, 3);
        const shown = (figure: number) =>
          isMoney ? formatMoney(figure) : figure.toFixed(decimals);
        // A column that repeats each record's total on its lines adds up to what the lines do.
        const countsRepeatsOnce = total !== 0 && columns.some(other => other.sum === total);
        // A row that cannot be read is a fault already, and leaves no sum to compare.
        const isComparable = hasDigits(cell) && !Number.isNaN(sum);
        if (isComparable && shown(total) !== shown(sum) && !countsRepeatsOnce) {
          const message = `The Total row says ${cell.slice(0, 40)}, but the rows add up to ${shown(sum)}. Some may be missing or repeated.`;
          refuseFile(line, message, name);
        }
      }
    },

    /** For the last row of a file that has no final line end. */
    requireWholeAmount(cells: string[], line: number): void {
      const cell = cells.at(-1)!;
      const column = columns.find(each => each.isMoney && each.index === cells.length - 1);
      if (!column || !hasDigits(cell) || hasCents(cell)) {
        return;
      }
      const compared = column.withCents > 0 ? [column] : columns;
      const isTheOnlyOne = compared.every(each => each.withoutCents === Number(each === column));
      if (isTheOnlyOne && compared.some(each => each.withCents > 0)) {
        const message =
          'The file seems cut short: it stops in this amount, and every other has two decimals. If it is whole, end the line.';
        refuseFile(line, message, column.name);
      }
    },
  };
}
