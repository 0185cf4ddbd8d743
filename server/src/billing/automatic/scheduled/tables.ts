import type {Run} from '../collecting/tables';

/** Kept after it ends, as the record of what was agreed to. `amountCents` is the most it takes. */
export interface ScheduledRow extends Run {
  idempotencyKey: string;
  methodId: string;
  /** The method's name is copied, so that the record outlives it. */
  brand: string;
  last4: string;
  wording: string;
  createdAt: number;
  /** Set if it closed with no payment. */
  endedAs: 'cancelled' | 'skipped' | null;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    scheduled_payments: ScheduledRow;
  }
}
