import type {PaymentRow} from '../../payments/tables';

export type Origin = Exclude<PaymentRow['origin'], 'manual'>;

export type Delay = 'processor' | 'payment' | 'nightly_load' | 'held_records';

/** One charge that is to be made with nobody present. Each kind keeps its own table of them. */
export interface Run {
  id: string;
  accountId: string;
  /** The day that the charge is due, which need not be a bill's. */
  dueDate: string;
  amountCents: number;
  waitingFor: Delay | null;
  /** The attempt that is under way, or that ended it. */
  paymentId: string | null;
  /** Null once it is closed, whatever came of it. */
  runAt: number | null;
}

/** Never deleted: a row that has gone is how a running server knows of a restore. */
export interface EndingRow {
  id: string;
  accountId: string;
  origin: Origin;
  mandateId: string;
  createdAt: number;
  /** Set until the processor's customer record says so too. */
  reportAt: number | null;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    mandate_endings: EndingRow;
  }
}
