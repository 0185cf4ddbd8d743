import type {Selectable} from 'kysely';
import type {Reader} from '../db/database';
import type {Tables} from '../db/tables';

export interface Exported {
  /** The record's place in its export. Whatever changes the record sets this back to null. */
  exportSequence?: number | null;
}

type ExportedTable = {
  [Name in keyof Tables]: 'exportSequence' extends keyof Tables[Name] ? Name : never;
}[keyof Tables];

export interface ExportKind<Table extends ExportedTable = ExportedTable> {
  table: Table;
  /** After `id`, `accountNumber` and `createdAt`. */
  fields: Record<string, (row: Selectable<Tables[Table]> & {timeZone: string}) => unknown>;
  /** Whether the provider needs this record. */
  isWanted?(row: Selectable<Tables[Table]>, db: Reader): Promise<boolean>;
}

export const exportKind = <Table extends ExportedTable>(kind: ExportKind<Table>) =>
  kind as unknown as ExportKind;
