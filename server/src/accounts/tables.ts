import type {AccountStatus} from '../../../common/accounts';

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
  lockCount: number;
}

export interface AccountTables {
  accounts: AccountRow;
}
