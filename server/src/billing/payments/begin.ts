import {SECOND} from '#common/dates';
import {formatBalance, formatMoney} from '#common/money';
import type {PaymentRequest} from '#common/payments';
import type {LockedAccount} from '../../account/records/lock';
import {requireActive} from '../../account/records/subscriber';
import {Problem} from '../../platform/http/problem';
import type {MethodRow} from '../methods/tables';
import {findMethod, requireMethod, requireUsable, retireMethod} from '../methods/wallet';
import {collectorOf} from './collectors';
import {findPaymentBy, presentPayment} from './read';
import type {PaymentRow} from './tables';

/** Long enough for the request that began a payment to hear from the processor first. */
const FIRST_CHECK_DELAY = 5 * SECOND;

export const CONFIRMATION_LENGTH = 10;

export const asConfirmationId = (code: string) => code.replace(/.{4}/g, '$&-');

const UNSETTLED = {
  status: 'pending',
  debitOn: null,
  failureCode: null,
  failureReason: null,
  failedAt: null,
  billDueDate: null,
  appliedTo: null,
  balanceAfterCents: null,
  reversedCents: 0,
  returnReason: null,
  stuckSince: null,
  settledAt: null,
  recheckUntil: null,
} as const;

export const newPaymentRow = (
  facts: Omit<PaymentRow, keyof typeof UNSETTLED | 'pendingAccountId' | 'lastSentAt' | 'checkAt'>,
): PaymentRow => ({
  ...facts,
  ...UNSETTLED,
  pendingAccountId: facts.accountId,
  lastSentAt: facts.createdAt,
  checkAt: facts.createdAt + FIRST_CHECK_DELAY,
});

/** A key names one attempt: the same request gets its payment, and any other is refused. */
export function requireSameAttempt(earlier: PaymentRow, request: PaymentRequest): PaymentRow {
  if (earlier.amountCents !== request.amountCents || earlier.methodId !== request.methodId) {
    throw new Problem(
      409,
      'idempotency_key_reused',
      'That payment attempt was made with another amount or payment method. Nothing more was charged.',
    );
  }
  return earlier;
}

/** A pending payment with its IDs, yet to be stored. */
export function paymentWith(
  locked: LockedAccount,
  method: MethodRow,
  facts: Pick<PaymentRow, 'amountCents' | 'idempotencyKey' | 'origin'>,
) {
  const {account, now} = requireActive(locked);
  requireUsable(method, locked);
  return newPaymentRow({
    ...facts,
    ...collectorOf(locked, method.type).identify(account, facts.idempotencyKey),
    accountId: account.id,
    methodId: method.id,
    methodType: method.type,
    customerId: method.customerId,
    providerCardId: method.providerCardId,
    brand: method.brand,
    last4: method.last4,
    balanceBeforeCents: account.balanceCents,
    createdAt: now,
  });
}

/** Records a payment by hand as pending. The caller then sends it. */
export async function beginPayment(
  locked: LockedAccount,
  {seenBalanceCents, methodId, amountCents, idempotencyKey}: PaymentRequest,
): Promise<PaymentRow> {
  const {tx, account} = requireActive(locked);
  const card = requireMethod(await findMethod(tx, account.id, methodId));
  const pending = await findPaymentBy(tx, 'pendingAccountId', account.id);
  if (pending) {
    throw new Problem(
      409,
      'payment_pending',
      `A payment of ${formatMoney(pending.amountCents)} is still being processed. Nothing more was charged.`,
      {payment: presentPayment(pending, account.timeZone)},
    );
  }
  if (account.balanceCents < (seenBalanceCents ?? -Infinity)) {
    throw new Problem(
      409,
      'balance_changed',
      `Your balance has just changed to ${formatBalance(account.balanceCents)}, so this payment was not made.`,
      {balanceCents: account.balanceCents},
    );
  }
  const payment = paymentWith(locked, card, {amountCents, idempotencyKey, origin: 'manual'});
  await tx.insertInto('payments').values(payment).execute();
  if (card.standing === 'once') {
    await retireMethod(locked, card);
  }
  return payment;
}
