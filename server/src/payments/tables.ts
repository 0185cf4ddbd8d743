import type {Payment} from '../../../common/payments';
import type {Exported} from '../exports/tables';

export interface PaymentRow extends Exported {
  id: string;
  accountId: string;
  idempotencyKey: string;
  /** The account while pending, else null. Being unique, it allows one pending payment. */
  pendingAccountId: string | null;
  amountCents: number;
  methodId: string;
  /** The card's facts are copied, so that a receipt outlives the card. */
  customerId: string;
  providerCardId: string;
  brand: string;
  last4: string;
  status: Payment['status'];
  providerPaymentId: string;
  confirmationId: string;
  failureReason: string | null;
  appliedTo: string | null;
  balanceAfterCents: number | null;
  reversedCents: number;
  isAutopay: number | null;
  createdAt: number;
  lastSentAt: number;
  /** Since when the processor has been waiting for a person to act. */
  stuckSince: number | null;
  settledAt: number | null;
  /** Set while a result is only presumed; the processor may overrule it until then. */
  recheckUntil: number | null;
  checkAt: number | null;
}

export interface PaymentTables {
  payments: PaymentRow;
  operator_alerts: {id: string; paymentId: string; message: string; createdAt: number};
}
