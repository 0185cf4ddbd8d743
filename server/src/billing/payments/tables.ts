import type {Payment} from '#common/payments';
import type {Exported} from '../../platform/exports/kind';

export interface PaymentRow extends Exported {
  id: string;
  accountId: string;
  idempotencyKey: string;
  /** The account while pending, else null. Being unique, it allows one pending payment. */
  pendingAccountId: string | null;
  amountCents: number;
  methodId: string;
  methodType: Payment['methodType'];
  debitOn: Payment['debitOn'];
  /** The card's facts are copied, so that a receipt outlives the card. */
  customerId: string;
  providerCardId: string;
  brand: string;
  last4: string;
  status: Payment['status'];
  providerPaymentId: string;
  confirmationId: string;
  failureCode: Payment['failureCode'];
  failureReason: string | null;
  appliedTo: string | null;
  balanceAfterCents: number | null;
  reversedCents: number;
  returnReason: string | null;
  origin: Payment['origin'];
  /** The balance when it began. It is not sent again once the balance is below this. */
  balanceBeforeCents: number | null;
  /** When the subscriber was told that it failed. Null again once they have made up for it. */
  failedAt: number | null;
  /** For a failed payment: the last due date that it would have paid toward. */
  billDueDate: string | null;
  createdAt: number;
  lastSentAt: number;
  /** Since when the processor has been waiting for a person to act. */
  stuckSince: number | null;
  settledAt: number | null;
  /** Set while a result is only presumed; the processor may overrule it until then. */
  recheckUntil: number | null;
  checkAt: number | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    payments: PaymentRow;
  }
}
