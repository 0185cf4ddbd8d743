import {formatMoney} from '#common/money';
import type {FailureCode, Payment} from '#common/payments';

const ORIGIN_NAMES: Record<Payment['origin'], string> = {
  manual: 'payment',
  autopay: 'AutoPay charge',
  scheduled: 'scheduled payment',
};

/** `Your $120.00 AutoPay charge`, to begin a sentence. */
export const paymentName = ({amountCents, origin}: Pick<Payment, 'amountCents' | 'origin'>) =>
  `Your ${formatMoney(amountCents)} ${ORIGIN_NAMES[origin]}`;

/** The card may have been charged, so no screen calls it unpaid or invites a second payment. */
export const isUnconfirmed = (payment?: Pick<Payment, 'failureCode'> | null) =>
  payment?.failureCode === 'unconfirmed';

const RETRIES: Record<FailureCode, string | undefined> = {
  declined: 'Try another card',
  card_gone: 'Use a new card',
  processor_unavailable: 'Try again',
  unconfirmed: undefined,
};

/** The way forward from a failed payment, where there is a safe one. */
export const retryLabel = ({failureCode}: Payment) => RETRIES[failureCode ?? 'declined'];
