import {z} from 'zod';
import type {Reader} from '../db/database';
import {Problem} from '../http/problem';
import type {WorkWithEvents} from '../services';
import {type Environment, readSettings} from '../settings';
import {columnName, type Columns, type RowOf} from './columns';
import type {Fault} from './faults';
import {giveWay} from './giveWay';
import type {Group} from './spool';

const MAX_COSTLY_RECORDS = 500;

/** What one batch of rows came to. */
export class Findings {
  readonly faults: Fault[] = [];
  /** Rows of money that the ledger already has by another way. */
  alreadyCounted = 0;
  /** Those of them that are dated within the opening balance, with their dates as read. */
  readonly beforeOpening: {line: number; accountNumber: string; date: string}[] = [];
  /** Records that may be money already counted, and so wait for the operator. */
  readonly held: {line: number; accountNumber: string; message: string}[] = [];

  constructor(private readonly columns: Columns) {}

  fault(row: {line: number}, field: string, message: string): void {
    const key = field.replace(/^.*\.|Cents$/g, '');
    const column = key in this.columns ? columnName(key) : null;
    this.faults.push({line: row.line, column, message});
  }

  unknownAccount({key, rows}: Group<{line: number}>): void {
    this.fault(
      rows[0],
      'accountNumber',
      `There is no account ${key}. Import it first, and check that the number kept its leading zeros.`,
    );
  }

  /** For records that each take queries or a search of their own, while a payment may be waiting. */
  requireFew(records: {line: number}[], noun: string): boolean {
    const tooMany = records[MAX_COSTLY_RECORDS];
    if (tooMany) {
      this.fault(
        tooMany,
        '',
        `One account has over ${MAX_COSTLY_RECORDS} ${noun}. Split the file by date.`,
      );
    }
    return !tooMany;
  }

  /** Runs an admin route's rule, and records its refusal against this row. */
  async attempt(row: {line: number}, work: () => Promise<unknown>): Promise<void> {
    await giveWay();
    try {
      await work();
    } catch (error) {
      if (!(error instanceof Problem)) {
        throw error;
      }
      const {errors = [{field: '', message: error.message}]} = error.members as {
        errors?: {field: string; message: string}[];
      };
      if (error.code === 'already_counted') {
        this.alreadyCounted += 1;
      } else {
        errors.forEach(({field, message}) => this.fault(row, field, message));
      }
    }
  }

  /** Drops rows that repeat an earlier one. Two that disagree about one record are a fault. */
  distinct<Row extends {line: number}>(rows: Row[], field?: keyof Row & string): Row[] {
    const firsts = new Map<unknown, Row>();
    for (const row of rows) {
      const id = field && row[field];
      const first = firsts.get(id);
      if (first) {
        this.requireAgreement(first, row, Object.keys(row) as (keyof Row & string)[]);
      } else {
        firsts.set(id, row);
      }
    }
    return [...firsts.values()];
  }

  requireAgreement<Row extends {line: number}>(
    first: Row,
    row: Row,
    fields: (keyof Row & string)[],
  ) {
    const differing = fields.find(
      field =>
        field !== 'line' &&
        first[field] !== row[field] &&
        String(first[field]) !== String(row[field]),
    );
    if (differing) {
      this.fault(row, differing, `Line ${first.line} gives another value for the same record.`);
    }
  }
}

/** The settings that kinds need, which a command reads too. A feature adds its own. */
export interface ImportSettings {}

export interface ImportContext {
  now: number;
  settings: ImportSettings;
  findings: Findings;
  /** Whether any batch has a group with this key. */
  hasRowsFor(key: string): boolean;
}

export type WriteContext = ImportContext & WorkWithEvents;

export interface ImportKind<Shape extends Columns = Columns> {
  columns: Shape;
  /** Its part of `ImportSettings`. */
  settings?: z.ZodRawShape;
  /** Rows that share this column are written in one transaction. It is their group's key. */
  groupBy: string;
  /** About as many rows as can be written in 20 ms, which is how long a payment may wait. */
  batchRows: number;
  /** For a kind in which an account costs far more than a row. */
  batchGroups?: number;
  write(groups: Group<RowOf<Shape>>[], context: WriteContext): Promise<void>;
  /** Finds what `write` would refuse. Without it, `write` is run and rolled back. */
  check?(
    groups: Group<RowOf<Shape>>[],
    context: ImportContext & {db: Reader; isDryRun?: boolean},
  ): Promise<void>;
}

export const importKind = <Shape extends Columns>(
  kind: Omit<ImportKind<Shape>, 'groupBy'> & {groupBy?: string},
) => ({groupBy: 'accountNumber', ...kind}) as unknown as ImportKind;

export const readImportSettings = (kinds: Record<string, ImportKind>, environment: Environment) =>
  readSettings(
    z.object(Object.assign({}, ...Object.values(kinds).map(kind => kind.settings))),
    environment,
  ) as unknown as ImportSettings;
