export interface StatementRow {
  id: string;
  accountId: string;
  periodStart: string;
  periodEnd: string;
  lineItems: string;
  taxCents: number;
  totalCents: number;
  dueDate: string;
  /** 1 when the opening balance already counts it, so that it has no ledger entry. */
  inOpening: number | null;
  /** How many times it has been corrected. */
  revision: number;
  /** This and the next are derived from the ledger. */
  remainingCents: number;
  remainingDueDate: string | null;
  remindAt: number | null;
}

export interface StatementTables {
  statements: StatementRow;
}
