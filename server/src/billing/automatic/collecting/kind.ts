import type {Kysely} from 'kysely';
import type {AccountAt, LockedAccount} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import type {Reader} from '../../../platform/db/database';
import type {Tables} from '../../../platform/db/tables';
import type {Feature} from '../../../platform/feature';
import type {Work} from '../../../platform/services';
import type {Settings} from '../../../platform/settings';
import type {MethodRow} from '../../methods/tables';
import type {PaymentRow} from '../../payments/tables';
import type {Origin, Run} from './tables';

export interface Charge {
  /** Names what is collected, in words that would be the same after a restore and a fresh load. */
  collects: string;
  amountCents: number;
}

export interface DueRun<Row extends Run = Run> {
  locked: LockedAccount;
  run: Row;
}

export interface Examined {
  /** The payments that have been made for it. */
  attempts: PaymentRow[];
  method?: MethodRow;
  /** What to charge now, or why not, in words that read on from "because". */
  decision: Charge | string;
}

/** What is particular to one kind of automatic payment. */
export interface AutomaticKind<Row extends Run = Run> {
  origin: Origin;
  table: {[Name in keyof Tables]: Tables[Name] extends Run ? Name : never}[keyof Tables];
  /** Its own columns to clear when a run closes. */
  whenClosed?: Partial<Row>;

  /** The runs that must be settled before any other of their account's, of whatever kind. */
  firstInLine?(db: Reader, holders: AccountAt[]): Promise<Run[]>;
  /** Brings the amounts of the accounts' runs up to date. */
  replan?(work: Work, accounts: AccountRow[]): Promise<void>;
  /** Only reads. It answers for each run, in order. */
  examine(db: Reader, due: DueRun<Row>[], settings: Settings): Promise<Examined[]>;
  tellSkipped(locked: LockedAccount, run: Row, reason: string): Promise<void>;
}

declare module '../../../platform/feature' {
  interface Feature {
    automaticKind?: AutomaticKind;
  }
}

export const automaticKinds = (features: Feature[]) =>
  features.flatMap(feature => feature.automaticKind ?? []);

/** For queries on whichever table a kind names, by the columns that they all have. */
export const asRuns = (db: Reader) => db as unknown as Kysely<Record<string, Run>>;
