import type {z} from 'zod';
import {accountNumberField} from '../../../common/fields';
import * as cells from './cells';
import {CellFault} from './faults';

export interface Column<Value = unknown> {
  isRequired: boolean;
  read(cell: string, delimiter: string): Value;
}

export type Columns = Record<string, Column>;
export type RowOf<Shape extends Columns> = {
  [Key in keyof Shape]: Shape[Key] extends Column<infer Value> ? Value : never;
} & {line: number};

/** `rule` is the admin route's own schema for the field. */
export function required<Value>(reader: cells.CellReader, rule: z.ZodType<Value>) {
  return {
    isRequired: true,
    read(cell: string, delimiter: string) {
      if (cell === '') {
        throw new CellFault('This needs a value.');
      }
      const result = rule.safeParse(reader(cell, delimiter));
      if (!result.success) {
        throw new CellFault(result.error.issues[0]?.message);
      }
      return result.data as NonNullable<Value>;
    },
  };
}

/** Null where the cell is blank, and undefined where the file has no such column. */
export function optional<Value>(
  reader: cells.CellReader,
  rule: z.ZodType<Value>,
): Column<NonNullable<Value> | null | undefined> {
  const {read} = required(reader, rule);
  return {
    isRequired: false,
    read: (cell, delimiter) => (/^(null|n\/a|\\N|-|)$/i.test(cell) ? null : read(cell, delimiter)),
  };
}

/** A column that the file leaves out keeps what is stored; a blank cell clears it. */
export const orStored = <Value>(given: Value | undefined, stored: Value) =>
  given === undefined ? stored : given;

export const accountNumber = required(cells.accountNumber, accountNumberField);

export const columnName = (key: string) => key.replace(/[A-Z]/g, '_$&').toLowerCase();
