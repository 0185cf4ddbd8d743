// Records money that has already moved. Nothing here calls the card processor.
import {z} from 'zod';
import {formatDate} from '../../../common/dates';
import {centsField, dateField, line, referenceField} from '../../../common/fields';
import {formatBalance, formatMoney, sumCents} from '../../../common/money';
import type {LockedAccount} from '../accounts/lock';
import {invalidField, Problem} from '../http/problem';
import {isNews, notify} from '../notifications/notify';
import {findAppPayment} from './appPayment';
import {requireAfterOpening} from './opening';
import {findEntry, post, type Posting, soonestDueDate} from './post';
import type {LedgerRow} from './tables';

const positiveCents = centsField.positive('Give an amount above zero.');

export const outsidePaymentSchema = z.object({
  amountCents: positiveCents,
  paidOn: dateField,
  channel: z.enum(['payment_center', 'mail', 'phone', 'bank', 'other']).default('other'),
  confirmationId: line(64)
    .optional()
    .describe('Of a payment made in the app, which is not counted again.'),
});

export const adjustmentSchema = z.object({
  amountCents: centsField
    .refine(cents => cents !== 0, 'Give an amount other than zero.')
    .describe('Positive is a charge; negative is a credit.'),
  description: line(200),
  postedOn: dateField.optional().describe('Today, unless given.'),
  dueDate: dateField.optional(),
});

export const reversalSchema = z.object({
  payment: referenceField.describe('A confirmation ID, or the reference of an outside payment.'),
  amountCents: positiveCents,
  reason: z.enum(['refund', 'chargeback', 'returned']),
});

const CHANNEL_NAMES = {
  payment_center: 'Payment at a payment center',
  mail: 'Payment by mail',
  phone: 'Payment by phone',
  bank: 'Payment from your bank',
  other: 'Payment',
};
const REVERSAL_NAMES = {refund: 'Refund', chargeback: 'Chargeback', returned: 'Returned payment'};

/** The entry that an earlier call made for this reference, if it says the same. */
async function findRepeat(locked: LockedAccount, posting: Posting): Promise<LedgerRow | undefined> {
  const earlier = await findEntry(locked, posting.reference);
  const compared = ['amountCents', 'description', 'date', 'reverses'] as const;
  if (earlier && compared.some(fact => fact in posting && posting[fact] !== earlier[fact])) {
    throw new Problem(
      409,
      'reference_reused',
      'That reference is already recorded with other details. Post an adjustment or a reversal to change it.',
    );
  }
  return earlier;
}

async function postAndTell(locked: LockedAccount, posting: Posting, title: string) {
  const entry = await post(locked, posting);
  if (!isNews(entry.date, locked.today)) {
    return entry;
  }
  const amount = formatMoney(Math.abs(entry.amountCents));
  const due = entry.dueDate ? `, due ${formatDate(entry.dueDate)}` : '';
  await notify(locked, {
    key: entry.reference,
    type: 'billing',
    title,
    body: `${entry.description}: ${amount}${due}. Your balance is ${formatBalance(entry.balanceCents)}.`,
    link: {screen: 'Activity'},
  });
  return entry;
}

export async function recordOutsidePayment(
  locked: LockedAccount,
  reference: string,
  input: z.infer<typeof outsidePaymentSchema>,
): Promise<LedgerRow> {
  const names = [reference, input.confirmationId ?? reference];
  const own = await findAppPayment(locked, names, input.amountCents);
  if (own) {
    return own;
  }
  if (input.paidOn > locked.today) {
    throw invalidField('paidOn', 'A payment cannot be dated in the future.');
  }
  requireAfterOpening(locked, input.paidOn);
  const posting: Posting = {
    reference: `outside:${reference}`,
    kind: 'outside_payment',
    description: CHANNEL_NAMES[input.channel],
    amountCents: -input.amountCents,
    date: input.paidOn,
  };
  return (await findRepeat(locked, posting)) ?? postAndTell(locked, posting, 'Payment received');
}

export async function recordAdjustment(
  locked: LockedAccount,
  reference: string,
  {amountCents, description, postedOn, dueDate = ''}: z.infer<typeof adjustmentSchema>,
): Promise<LedgerRow> {
  if (postedOn) {
    if (postedOn > locked.today) {
      throw invalidField('postedOn', 'An adjustment cannot be dated in the future.');
    }
    requireAfterOpening(locked, postedOn);
  }
  const soonest = soonestDueDate(locked.today);
  const isCharge = amountCents > 0;
  const posting: Posting = {
    reference: `adjustment:${reference}`,
    kind: 'adjustment',
    description,
    amountCents,
    dueDate: isCharge ? (dueDate > soonest ? dueDate : soonest) : null,
    ...(postedOn && {date: postedOn}),
  };
  const title = isCharge ? 'A charge was added to your account' : 'You received a credit';
  return (await findRepeat(locked, posting)) ?? postAndTell(locked, posting, title);
}

async function findPaymentEntry(locked: LockedAccount, name: string): Promise<LedgerRow> {
  const entry =
    (await findEntry(locked, `payment:${name.toUpperCase()}`)) ??
    (await findEntry(locked, `outside:${name}`));
  if (!entry) {
    throw invalidField('payment', 'This account has no completed payment by that name.');
  }
  return entry;
}

export async function recordReversal(
  locked: LockedAccount,
  reference: string,
  input: z.infer<typeof reversalSchema>,
): Promise<LedgerRow> {
  const {tx, account} = locked;
  const payment = await findPaymentEntry(locked, input.payment);
  const posting: Posting = {
    reference: `reversal:${reference}`,
    kind: 'reversal',
    description: `${REVERSAL_NAMES[input.reason]} (paid ${formatDate(payment.date)})`,
    amountCents: input.amountCents,
    paymentId: payment.paymentId,
    reverses: payment.reference,
  };
  const repeat = await findRepeat(locked, posting);
  if (repeat) {
    return repeat;
  }
  const earlier = await tx
    .selectFrom('ledger')
    .select('amountCents')
    .where('accountId', '=', account.id)
    .where('reverses', '=', payment.reference)
    .execute();
  const reversedCents = sumCents(earlier, entry => entry.amountCents);
  const leftCents = -payment.amountCents - reversedCents;
  if (input.amountCents > leftCents) {
    throw invalidField(
      'amountCents',
      `Only ${formatMoney(leftCents)} of that payment is left to reverse.`,
    );
  }
  if (payment.paymentId) {
    const {numUpdatedRows} = await tx
      .updateTable('payments')
      .set({reversedCents: reversedCents + input.amountCents, exportSequence: null})
      .where('id', '=', payment.paymentId)
      .where('status', '=', 'completed')
      .executeTakeFirst();
    if (!numUpdatedRows) {
      throw invalidField('payment', 'That payment failed, and its credit is already withdrawn.');
    }
  }
  return postAndTell(locked, posting, 'A payment was reversed');
}
