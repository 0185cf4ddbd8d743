import {MINUTE} from '#common/dates';
import type {FailureCode} from '#common/payments';
import type {AccountRow} from '../../account/records/tables';
import type {ProcessorRecord} from '../processor/cardProcessor';
import type {PaymentRow} from './tables';

const RESEND_PERIOD = 15 * MINUTE;
/** How long after the last try a request might still be on its way to the processor. */
const LAST_TRY_WAIT = 5 * MINUTE;

export type Result = (
  {status: 'completed'} | {status: 'failed'; code: FailureCode; reason: string}
) & {
  /** False unless the processor clearly said so; such a result is rechecked for a week. */
  certain: boolean;
};

export const FAILURE_REASONS: Record<FailureCode, string> = {
  declined: 'Your bank asked for a check that could not be completed. Try another card.',
  card_gone: 'This card is no longer on file, so nothing was charged. Please enter it again.',
  processor_unavailable:
    'We could not take card payments just then. Nothing was charged, and your card is not at fault.',
  unconfirmed:
    'We got no answer from the card network, so your card may have been charged. Check with your bank before paying again.',
};

export const failedAs = (
  code: FailureCode,
  certain: boolean,
  reason = FAILURE_REASONS[code],
): Result => ({
  status: 'failed',
  code,
  reason,
  certain,
});

/** A payment goes out only on the terms that it was begun on. */
export const isOnSameTerms = (
  payment: PaymentRow,
  account: Pick<AccountRow, 'balanceCents' | 'autopayId'>,
  now: number,
) =>
  payment.status === 'pending' &&
  now < payment.createdAt + RESEND_PERIOD &&
  account.balanceCents >= (payment.balanceBeforeCents ?? -Infinity) &&
  (payment.origin !== 'autopay' || account.autopayId !== null);

/** What the processor's record, asked for at `askedAt`, means for a payment. Null settles nothing. */
export function resultOf(
  payment: PaymentRow,
  record: ProcessorRecord,
  askedAt: number,
): Result | null {
  // That no money was taken is mostly presumed, unless it must overrule an operator's "completed".
  const mustOverrule = payment.status === 'completed';
  const wasSentOnce = payment.lastSentAt === payment.createdAt;
  const hasWaitedEnough =
    askedAt >= payment.createdAt + RESEND_PERIOD && askedAt >= payment.lastSentAt + LAST_TRY_WAIT;
  switch (record.state) {
    case 'succeeded':
      return record.amountCents === payment.amountCents
        ? {status: 'completed', certain: true}
        : null;
    case 'declined':
      return failedAs('declined', true, record.reason);
    case 'cancelled':
      return failedAs('declined', mustOverrule);
    case 'card_gone':
      return failedAs('card_gone', wasSentOnce);
    case 'refused':
      return failedAs('processor_unavailable', wasSentOnce || mustOverrule);
    case 'unsent':
      return wasSentOnce ? failedAs('processor_unavailable', true) : null;
    case 'unknown':
      return hasWaitedEnough ? failedAs('processor_unavailable', mustOverrule) : null;
    case 'timed_out':
      return hasWaitedEnough ? failedAs('unconfirmed', false) : null;
    default:
      return null;
  }
}
