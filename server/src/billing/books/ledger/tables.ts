import type {EntryKind} from '#common/activity';

export type ReversalReason = 'refund' | 'chargeback' | 'returned' | 'misapplied';

/** Rows are only ever added. A reversal may gain its reason later, and nothing else changes. */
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
  /** The balance once this entry was posted. */
  balanceCents: number;
  date: string;
  postedAt: number;
  /** For an increase or a debit adjustment: the soonest day that it can be due. */
  dueDate: string | null;
  statementId: string | null;
  paymentId: string | null;
  /** The reference of the payment that was reversed, or of the adjustment that a bill took over. */
  reverses: string | null;
  reason: ReversalReason | null;
  /** The position of an entry that a later record showed to be wrong. Neither of them is shown. */
  cancels: number | null;
  /** 1 when the record had no date of its own, so that it may be older than `date`. */
  isUndated: number | null;
  /** 1 for a payment that a restore had lost, and so perhaps the bill that it paid too. */
  isRecovered: number | null;
  /** 1 for an adjustment stored before lines were matched with adjustments. */
  predatesMatching: number | null;
}

/** A record whose money the ledger has under another name, or within the opening balance. */
export type CountedRecord = Pick<
  LedgerRow,
  'accountId' | 'reference' | 'description' | 'amountCents' | 'date'
> & {
  /** The reference of the entry that counts it. */
  countedAs: string;
};

export interface HeldRow {
  id: string;
  accountId: string;
  kind: string;
  /** The same for each arrival of the record. */
  recordKey: string;
  /** JSON, as its route would be sent it. */
  record: string;
  code: string;
  message: string;
  lowersBalance: number;
  /** A dropped one is remembered, so that loading its file again does not hold it again. */
  status: 'held' | 'dropped';
  createdAt: number;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    ledger: LedgerRow;
    counted_records: CountedRecord;
    held_records: HeldRow;
  }
}
