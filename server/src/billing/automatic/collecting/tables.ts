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
