import type {Kysely} from 'kysely';
import type {MethodType} from '#common/cards';
import type {CalendarDate} from '#common/dates';
import type {LockedAccount} from '../../../account/records/lock';
import type {Reader} from '../../../platform/db/database';
import type {Tables} from '../../../platform/db/tables';
import type {Feature} from '../../../platform/feature';
import type {Settings} from '../../../platform/settings';
import type {PaymentRow} from '../../payments/tables';
import type {Origin, Run} from './tables';

export interface Charge extends Pick<PaymentRow, 'amountCents' | 'methodId'> {
  /** Names what is collected, in words that would be the same after a restore and a fresh load. */
  collects: string;
}

/** What is particular to one kind of automatic payment. */
export interface AutomaticKind<Row extends Run = Run> {
  origin: Origin;
  table: {[Name in keyof Tables]: Tables[Name] extends Run ? Name : never}[keyof Tables];
  /** Its own columns to clear when a run closes. */
  whenClosed?: Partial<Row>;

  /** The run that must be settled before any other of the account's, of whatever kind. */
  firstInLine?(db: Reader, accountId: string, today: CalendarDate): Promise<Run | undefined>;
  /** Brings the amounts of the account's runs up to date. */
  replan?(locked: LockedAccount): Promise<void>;
  attemptsAt(locked: LockedAccount, run: Row): Promise<PaymentRow[]>;
  /** What to charge now, or why not, in words that read on from "because". */
  decide(locked: LockedAccount, run: Row, settings: Settings): Promise<Charge | string>;
  tellSkipped(locked: LockedAccount, run: Row, reason: string): Promise<void>;
  methodOf(db: Reader, run: Row): Promise<{type: MethodType} | undefined>;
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
