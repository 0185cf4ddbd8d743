import type {LockedAccount} from '../../../account/records/lock';
import {alertOperator} from '../../../platform/alerts';
import {dateAt} from '../../../platform/time';
import {noteRestore} from '../../books/ledger/nightlyLoad';
import {newPaymentRow} from '../../payments/begin';
import {absorbEchoes} from '../../payments/outside/outsidePayments';
import {readPayment} from '../../payments/read';
import {settle} from '../../payments/settle';
import type {PaymentRow} from '../../payments/tables';
import {holdWaitingEntries} from '../entries';
import {paymentIdsOf} from '../reference';
import {withdrawEntry} from '../takingBack';

export type DebitFacts = Pick<
  PaymentRow,
  | 'providerPaymentId'
  | 'idempotencyKey'
  | 'origin'
  | 'methodId'
  | 'brand'
  | 'last4'
  | 'amountCents'
  | 'createdAt'
  | 'debitOn'
>;

/** Credits a lost bank payment again. The subscriber heard of it once, and is not told twice. */
export async function rebuildPayment(locked: LockedAccount, facts: DebitFacts): Promise<string> {
  const {tx, account, now} = locked;
  const payment = newPaymentRow({
    ...facts,
    ...paymentIdsOf(facts.providerPaymentId),
    accountId: account.id,
    methodType: 'bank',
    customerId: '',
    providerCardId: facts.methodId,
    balanceBeforeCents: null,
  });
  await tx
    .insertInto('payments')
    .values({...payment, debitOn: facts.debitOn, pendingAccountId: null})
    .execute();
  await absorbEchoes(locked, payment);
  await settle(locked, payment, {status: 'completed', certain: true}, {isRecovered: true});
  await noteRestore(locked);
  await alertOperator(locked, {
    kind: 'bank_payments_recovered',
    key: dateAt(now, 'UTC'),
    message:
      "Bank payments that this database lacked, as after a restore, are back in the ledger. Run `bank receive` again on each of the bank's files since the backup.",
  });
  return payment.id;
}

/** A payment made while the books lacked a debit may have collected its bill again. */
export async function withdrawOverpayment(
  locked: LockedAccount,
  lostCents: number,
  mayRepeatIt: (payment: PaymentRow) => boolean,
): Promise<void> {
  const {tx, account} = locked;
  let leftCents = lostCents;
  for (const entry of await holdWaitingEntries(locked)) {
    const excessCents = Math.min(-account.balanceCents, entry.amountCents, leftCents);
    if (excessCents > 0 && mayRepeatIt(await readPayment(tx, entry.paymentId!))) {
      await withdrawEntry(locked, entry, 'An earlier payment had already covered it.', excessCents);
      leftCents -= excessCents;
    }
  }
}
