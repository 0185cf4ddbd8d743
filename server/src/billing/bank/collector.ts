import {withAccount} from '../../account/records/lock';
import type {Services} from '../../platform/services';
import {findMethod} from '../methods/wallet';
import type {Collector} from '../payments/collectors';
import {readPayment} from '../payments/read';
import {failedAs, isOnSameTerms} from '../payments/result';
import {settle} from '../payments/settle';
import type {PaymentRow} from '../payments/tables';
import {bankAccountsOf} from './accounts/records';
import {expectedDebitDay} from './bankingDays';
import {queueEntry} from './entries';
import {paymentIdsOf, referenceFor} from './reference';
import {catchUpWithFolder} from './sending/catchUp';

const UNAVAILABLE = 'We could not take bank payments just then. Nothing will leave your account.';
const ACCOUNT_GONE = 'That bank account can no longer be used. Nothing will leave it.';

/** Credits a pending payment and queues its debit, together. Safe to repeat. */
const acceptDebit = (services: Services, {id, accountId}: PaymentRow) =>
  withAccount(services, accountId, async locked => {
    const {tx, account, now} = locked;
    const payment = await readPayment(tx, id);
    if (!services.bank || !isOnSameTerms(payment, account, now)) {
      return settle(locked, payment, failedAs('processor_unavailable', true, UNAVAILABLE));
    }
    const method = await findMethod(tx, accountId, payment.methodId);
    const from = (await bankAccountsOf(tx, accountId)).find(each => each.id === method?.id);
    if (!from || method?.disabledReason) {
      return settle(locked, payment, failedAs('declined', true, ACCOUNT_GONE));
    }
    await queueEntry(locked, {
      bankAccountId: from.id,
      paymentId: id,
      reference: payment.providerPaymentId,
      amountCents: payment.amountCents,
    });
    const debitOn = expectedDebitDay(now, from.debitFrom);
    await tx.updateTable('payments').set({debitOn}).where('id', '=', id).execute();
    return settle(locked, {...payment, debitOn}, {status: 'completed', certain: true});
  });

export const bankCollector: Collector = {
  async catchUp(services) {
    await catchUpWithFolder(services);
    return services.bank !== null;
  },
  unavailableReason: UNAVAILABLE,
  identify: (account, key) => paymentIdsOf(referenceFor(account.accountNumber, key)),
  send: acceptDebit,
  async follow(services, payment) {
    await catchUpWithFolder(services);
    return acceptDebit(services, payment);
  },
};
