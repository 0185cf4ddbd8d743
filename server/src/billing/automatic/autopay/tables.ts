/** Kept after it ends, as the record of what was agreed to. The account names the one in force. */
export interface AuthorizationRow {
  id: string;
  accountId: string;
  methodId: string;
  maxCents: number | null;
  wording: string;
  createdAt: number;
  endedAt: number | null;
  /** The last ledger position whose new or reopened bill has been planned for. */
  plannedThrough: number;
  /** Set from its end until the processor's customer record says so too. */
  reportAt: number | null;
}

export type Delay = 'processor' | 'payment' | 'nightly_load' | 'held_records';

/** One announced charge. There is one for each account and day, by a unique key. */
export interface RunRow {
  id: string;
  accountId: string;
  /** The day that the charge is due, which is after the bill's own if the bill came late. */
  dueDate: string;
  announcedCents: number;
  /** What is still owed of that. */
  amountCents: number;
  /** The first day that the subscriber has had enough notice of the amount. */
  noticeEndsOn: string;
  /** JSON: the bills that it was announced for, each as a statement's ID and a due date. */
  bills: string;
  /** While it is open: the due date that it was put back from, to give notice. */
  lateFrom: string | null;
  /** Set while its last notice said that it will not be charged, which may stop being so. */
  reconsiderAt: number | null;
  waitingFor: Delay | null;
  /** The attempt that is under way, or that ended it. */
  paymentId: string | null;
  /** Null once it is closed, whatever came of it. */
  runAt: number | null;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    autopay_authorizations: AuthorizationRow;
    autopay_runs: RunRow;
  }
}
