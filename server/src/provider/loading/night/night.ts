import {HOUR} from '#common/dates';
import type {Row} from '../../../platform/csv/rowReader';
import type {Spool} from '../../../platform/csv/spool';
import type {Progress} from '../progress';
import {isMoneyKind, type LeftOut} from './leftOut';
import type {MappedKind} from './mapping';
import {creditsAmong, type MissingCredit} from './missingCredits';
import type {NightFile} from './report';

/** Good loads that are closer together than this belong to one night. */
export const NIGHT = 12 * HOUR;

/** One file's rows of one kind. */
export type Feed = MappedKind & {file: NightFile};

/** What the stages of one load share. */
export interface Night {
  files: NightFile[];
  spool: Spool<Feed>;
  leftOut: LeftOut;
  /** The accounts that had rows of money left out, with the payments and credits among them. */
  missingMoney: Map<string, MissingCredit[]>;
  /** When there are PDFs: the invoices that the night's rows name, by `invoiceKey`. */
  invoicesInFiles?: Set<string>;
  lastNightBeganAt: number;
  dryRun: boolean;
  progress: Progress;
}

/** Sends rows to their file's rejects. A row whose account cannot be read has no `key`. */
export function rejectRows(night: Night, feed: Feed, rows: Row[], key?: string): void {
  rows.forEach(({line}) => feed.file.rejectedLines.add(line));
  if (key && isMoneyKind(feed.kindName)) {
    const credits = night.missingMoney.get(key) ?? [];
    credits.push(...creditsAmong(feed.kindName, rows));
    night.missingMoney.set(key, credits);
  }
}
