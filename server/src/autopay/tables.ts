/** Kept after it ends, as the record of what was agreed to. The account names the one in force. */
export interface AuthorizationRow {
  id: string;
  accountId: string;
  methodId: string;
  maxCents: number | null;
  wording: string;
  createdAt: number;
  endedAt: number | null;
}

/** One for each account and due date, by a unique key. */
export interface RunRow {
  id: string;
  accountId: string;
  dueDate: string;
  /** What was announced, lowered by whatever has been paid or credited since. */
  amountCents: number;
  /** JSON: the statements that the announcement covered. */
  statementIds: string;
  /** Null once it has had its turn, whatever came of it. */
  runAt: number | null;
}

export interface AutopayTables {
  autopay_authorizations: AuthorizationRow;
  autopay_runs: RunRow;
}
