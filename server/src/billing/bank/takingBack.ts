import {methodName} from '#common/cards';
import {formatDate} from '#common/dates';
import {formatMoney} from '#common/money';
import {notify} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import {dateAt} from '../../platform/time';
import {recordProcessorReversal} from '../payments/outside/processorReversals';
import {readPayment} from '../payments/read';
import type {PaymentRow} from '../payments/tables';
import {recordChange} from '../processor/notes/changes';
import {updateEntry} from './entries';
import type {EntryRow} from './tables';

interface TakingBack {
  /** Names the event, which then counts once. */
  name: string;
  amountCents: number;
  /** A sentence for the receipt. */
  returnReason: string;
}

/**
 * Takes back a debit's credit, or as much as is left of it, unless the operator's own reversal
 * already has. The caller tells the subscriber.
 */
export async function takeBackCredit(
  locked: LockedAccount,
  paymentId: string,
  {name, amountCents, returnReason}: TakingBack,
) {
  const payment = await readPayment(locked.tx, paymentId);
  const reverse = (cents: number) =>
    recordProcessorReversal(locked, {
      payment,
      processorId: name,
      amountCents: cents,
      reason: 'returned',
      date: locked.today,
      isWithdrawn: false,
      mayPost: true,
      isQuiet: true,
    });
  const isWhole = (await reverse(amountCents)) === 'counted';
  const leftCents = payment.amountCents - payment.reversedCents;
  if (!isWhole && leftCents > 0) {
    await reverse(leftCents);
  }
  await locked.tx.updateTable('payments').set({returnReason}).where('id', '=', paymentId).execute();
  return {payment, isWhole};
}

/** Keeps a held entry, or a part of its amount, from going to the bank. */
export async function withdrawEntry(
  locked: LockedAccount,
  entry: EntryRow,
  why: string,
  amountCents = entry.amountCents,
): Promise<void> {
  const leftCents = entry.amountCents - amountCents;
  await updateEntry(locked, entry, {
    amountCents: leftCents,
    state: leftCents > 0 ? 'waiting' : 'withdrawn',
  });
  if (!entry.paymentId) {
    return;
  }
  await recordChange(locked, 'debit', entry.paymentId);
  const name = `unsent-${entry.reference}-${leftCents}`;
  const returnReason = `${leftCents > 0 ? `${formatMoney(amountCents)} of it` : 'It'} will not be taken from your bank account. ${why}`;
  const {payment} = await takeBackCredit(locked, entry.paymentId, {
    name,
    amountCents,
    returnReason,
  });
  await tellOfReturn(locked, payment, {
    key: name,
    title: `Your bank payment was ${leftCents > 0 ? 'lowered' : 'cancelled'}`,
    sentence: returnReason,
  });
}

export const tellOfReturn = (
  locked: LockedAccount,
  payment: PaymentRow,
  {key, title, sentence}: {key: string; title: string; sentence: string},
) =>
  notify(locked, {
    key,
    type: 'billing',
    title,
    body: `On ${formatDate(dateAt(payment.createdAt, locked.account.timeZone))} you paid ${formatMoney(payment.amountCents)} with ${methodName(payment)}. ${sentence}`,
    statesBalance: true,
    isMandatory: true,
    link: {screen: 'Receipt', params: {paymentId: payment.id}},
  });
