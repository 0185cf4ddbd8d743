import type {AccountStatus} from '#common/accounts';

export interface AccountRow {
  id: string;
  accountNumber: string;
  name: string;
  status: AccountStatus;
  line1: string;
  city: string;
  state: string;
  zip: string;
  /** Joined by commas. */
  services: string;
  phoneLast4: string;
  timeZone: string;
  contactEmail: string | null;
  textNumber: string | null;
  /** The AutoPay authorization in force. */
  autopayId: string | null;
  /** 1 when the provider already collects automatically by another way. */
  autopayElsewhere: number | null;
  /** The date of the opening balance, if there is one. */
  openedOn: string | null;
  /** The ledger's sum. This and the next two are rewritten with every posting, for Home. */
  balanceCents: number;
  /** JSON: what is unpaid, soonest first. */
  dues: string;
  /** JSON: the periods and totals of the two newest statements. */
  recentTotals: string;
  /** Our balance on the latest regular bill's date, less what that bill says is owed. */
  outOfStepCents: number | null;
  /** How many held records would lower the balance. */
  heldCredits: number | null;
  /** Set while the stored figures or the notices await the end of a nightly load or an upgrade. */
  reviewAt: number | null;
  lockCount: number;
}

declare module '../../platform/db/tables' {
  interface Tables {
    accounts: AccountRow;
  }
}
