import type {z} from 'zod';
import type * as cells from './cells';
import {CellFault} from './faults';

export interface Column<Value = unknown> {
  isRequired: boolean;
  reader: cells.CellReader;
  read(cell: string, style: cells.CellStyle): Value;
}

export type Columns = Record<string, Column>;
export type RowOf<Shape extends Columns> = {
  [Key in keyof Shape]: Shape[Key] extends Column<infer Value> ? Value : never;
} & {line: number};

/** How databases write an empty cell. `Null` is also a surname, so it is not among them. */
const isNull = (cell: string) => /^(NULL|null|\(null\)|\\N|)$/.test(cell);

/** `rule` is the admin route's own schema for the field. */
export function required<Value>(reader: cells.CellReader, rule: z.ZodType<Value>) {
  return {
    isRequired: true,
    reader,
    read(cell: string, style: cells.CellStyle) {
      if (isNull(cell)) {
        throw new CellFault('This needs a value.');
      }
      const result = rule.safeParse(reader(cell, style));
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
    reader,
    read: (cell, style) =>
      isNull(cell) || /^(null|n\/a|-)$/i.test(cell) ? null : read(cell, style),
  };
}

/** A column that the file leaves out keeps what is stored; a blank cell clears it. */
export const orStored = <Value>(given: Value | undefined, stored: Value) =>
  given === undefined ? stored : given;

export const columnName = (key: string) => key.replace(/[A-Z]/g, '_$&').toLowerCase();
