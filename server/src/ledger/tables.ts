import type {EntryKind} from '../../../common/activity';

/** Rows are only ever added. */
export interface LedgerRow {
  accountId: string;
  /** Counts from 1 within the account. */
  position: number;
  /** Unique within the account, so that nothing is posted twice. */
  reference: string;
  kind: EntryKind;
  description: string;
  /** Positive raises the balance. */
  amountCents: number;
  /** The balance after this entry. */
  balanceCents: number;
  date: string;
  postedAt: number;
  /** For an increase or a debit adjustment: the soonest day that it can be due. */
  dueDate: string | null;
  statementId: string | null;
  paymentId: string | null;
  /** For a refund or a chargeback: the reference of the payment's entry. */
  reverses: string | null;
}

export interface LedgerTables {
  ledger: LedgerRow;
}
