import {groupBy} from '../../platform/collections';
import type {Reader} from '../../platform/db/database';
import type {Books} from '../books/ledger/books';
import {totalOf} from '../books/ledger/entries';

export async function findPaymentFaults(
  db: Reader,
  {account, ledger: entries}: Books,
): Promise<string[]> {
  const faults: string[] = [];
  const ofPayment = groupBy(entries, entry => entry.paymentId);
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where('accountId', '=', account.id)
    .execute();
  for (const payment of payments) {
    const keptCents =
      payment.status === 'completed' ? payment.amountCents - payment.reversedCents : 0;
    if (totalOf(ofPayment.get(payment.id) ?? []) + keptCents !== 0) {
      faults.push(`${payment.status} payment ${payment.confirmationId} differs from the ledger`);
    }
    if (payment.status === 'pending' && (payment.checkAt === null || !payment.pendingAccountId)) {
      faults.push(`pending payment ${payment.confirmationId} is not being followed`);
    }
  }
  const paymentIds = new Set(payments.map(payment => payment.id));
  for (const entry of entries) {
    if (entry.kind === 'payment' && !paymentIds.has(entry.paymentId ?? '')) {
      faults.push(`${entry.reference} is in the ledger without a payment`);
    }
  }
  return faults;
}
