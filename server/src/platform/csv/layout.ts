import type {DateOrder} from './cells';
import type {Columns} from './columns';

/** One sort of record that a file holds. The maps are by our column's name, as `paid_on`. */
export interface Part {
  columns: Columns;
  /** The key of the column that says whose row it is. */
  groupBy: string;
  /** The types of row that are this part's, in a file that is split by type. */
  when?: string[];
  /** The file's own names for columns. */
  names?: Record<string, string>;
  /** The file's own codes in a column, each with what it stands for. */
  values?: Record<string, Record<string, string>>;
  constants?: Record<string, string>;
  /** Columns of money whose sign is the opposite of ours. */
  negate?: string[];
}

/** How one file is written. */
export interface Layout<Each extends Part = Part> {
  encoding?: string;
  dateOrder?: DateOrder;
  /** The column with each row's type. Without it, every row belongs to every part. */
  splitBy?: string;
  /** Types of row that are of no use. */
  skip?: string[];
  parts: Each[];
}
