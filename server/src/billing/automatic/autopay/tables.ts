import type {Run} from '../collecting/tables';

/** Kept after it ends, as the record of what was agreed to. The account names the one in force. */
interface AuthorizationRow {
  id: string;
  accountId: string;
  methodId: string;
  maxCents: number | null;
  wording: string;
  createdAt: number;
  endedAt: number | null;
  /** The last ledger position whose new or reopened bill has been planned for. */
  plannedThrough: number;
}

/** One announced charge. There is one for each account and day, by a unique key. */
export interface RunRow extends Run {
  /** `amountCents` is what is still owed of this. */
  announcedCents: number;
  /** The first day that the subscriber has had enough notice of the amount. */
  noticeEndsOn: string;
  /** JSON: the bills that it was announced for, each as a statement's ID and a due date. */
  bills: string;
  /** While it is open: the due date that it was put back from, to give notice. */
  lateFrom: string | null;
  /** Set while its last notice said that it will not be charged, which may stop being so. */
  reconsiderAt: number | null;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    autopay_authorizations: AuthorizationRow;
    autopay_runs: RunRow;
  }
}
