import {insertRows, updateRows} from '../../platform/db/bulkWrites';
import type {WorkWithEvents} from '../../platform/services';
import type {Settlement} from '../payments/announce';
import type {BegunPayment, Collector} from '../payments/collectors';
import {settleAll} from '../payments/settle';
import type {PaymentRow} from '../payments/tables';
import {newChange} from '../processor/notes/changes';
import {expectedDebitDay} from './bankingDays';
import {newEntry} from './entries';
import {paymentIdsOf, referenceFor} from './reference';
import {catchUpWithFolder} from './restores/catchUp';

/** Credits payments and queues their debits, together. */
async function acceptDebits(work: WorkWithEvents, begun: BegunPayment[]): Promise<PaymentRow[]> {
  const {tx, now} = work;
  const sources = await tx
    .selectFrom('bank_accounts')
    .select(['id', 'debitFrom'])
    .where(
      'id',
      'in',
      begun.map(({payment}) => payment.methodId),
    )
    .execute();
  const settlements = begun.map(({locked, payment}): Settlement => {
    const {debitFrom} = sources.find(source => source.id === payment.methodId)!;
    const debitOn = expectedDebitDay(now, debitFrom);
    return {locked, payment: {...payment, debitOn}, result: {status: 'completed', certain: true}};
  });
  const entries = begun.map(({locked, payment}) =>
    newEntry(locked, {
      bankAccountId: payment.methodId,
      paymentId: payment.id,
      reference: payment.providerPaymentId,
      amountCents: payment.amountCents,
    }),
  );
  await tx.insertInto('bank_entries').values(entries).execute();
  await insertRows(
    tx,
    'noted_changes',
    begun.map(({locked, payment}) => newChange(locked, 'debit', payment.id)),
  );
  await updateRows(
    tx,
    'payments',
    settlements.map(({payment: {id, debitOn}}) => ({id, debitOn})),
  );
  return settleAll(work, settlements);
}

export const bankCollector: Collector = {
  async catchUp(services) {
    await catchUpWithFolder(services);
    return services.bank !== null;
  },
  unavailableReason: 'We could not take bank payments just then. Nothing will leave your account.',
  identify: (account, key) => paymentIdsOf(referenceFor(account.accountNumber, key)),
  accept: acceptDebits,
};
