import type {LockedAccount} from '../../account/records/lock';
import type {Collector} from '../payments/collectors';
import {settle} from '../payments/settle';
import type {PaymentRow} from '../payments/tables';
import {recordChange} from '../processor/notes/changes';
import {bankAccountsOf} from './accounts/records';
import {expectedDebitDay} from './bankingDays';
import {queueEntry} from './entries';
import {paymentIdsOf, referenceFor} from './reference';
import {catchUpWithFolder} from './restores/catchUp';

/** Credits a payment and queues its debit, together. */
async function acceptDebit(locked: LockedAccount, payment: PaymentRow): Promise<PaymentRow> {
  const {tx, account, now} = locked;
  const {id, methodId} = payment;
  const from = (await bankAccountsOf(tx, account.id)).find(each => each.id === methodId)!;
  await queueEntry(locked, {
    bankAccountId: methodId,
    paymentId: id,
    reference: payment.providerPaymentId,
    amountCents: payment.amountCents,
  });
  await recordChange(locked, 'debit', id);
  const debitOn = expectedDebitDay(now, from.debitFrom);
  await tx.updateTable('payments').set({debitOn}).where('id', '=', id).execute();
  return settle(locked, {...payment, debitOn}, {status: 'completed', certain: true});
}

export const bankCollector: Collector = {
  async catchUp(services) {
    await catchUpWithFolder(services);
    return services.bank !== null;
  },
  unavailableReason: 'We could not take bank payments just then. Nothing will leave your account.',
  identify: (account, key) => paymentIdsOf(referenceFor(account.accountNumber, key)),
  accept: acceptDebit,
};
