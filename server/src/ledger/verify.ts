import {sumCents} from '../../../common/money';
import type {AccountRow} from '../accounts/tables';
import type {Reader} from '../db/database';
import {readBooks} from './books';
import {deriveStanding} from './standing';

/** What is wrong with one account's books; empty when every invariant holds. */
export async function findLedgerFaults(db: Reader, account: AccountRow): Promise<string[]> {
  const faults: string[] = [];
  const entries = await db
    .selectFrom('ledger')
    .selectAll()
    .where('accountId', '=', account.id)
    .orderBy('position')
    .execute();
  const sumWhere = (keep: (entry: (typeof entries)[number]) => boolean) =>
    sumCents(entries.filter(keep), entry => entry.amountCents);

  let runningCents = 0;
  for (const [index, entry] of entries.entries()) {
    runningCents += entry.amountCents;
    if (entry.position !== index + 1 || entry.balanceCents !== runningCents) {
      faults.push(`ledger entry ${entry.position} breaks the running balance`);
    }
    const isPayment = entry.kind === 'payment' || entry.kind === 'outside_payment';
    if (isPayment && sumWhere(other => other.reverses === entry.reference) > -entry.amountCents) {
      faults.push(`${entry.reference} is reversed by more than was paid`);
    }
  }

  const standing = deriveStanding(await readBooks(db, account.id));
  if (standing.account.balanceCents !== account.balanceCents) {
    faults.push(
      `the balance is ${account.balanceCents} cents but the ledger sums to ${runningCents}`,
    );
  }
  if (standing.account.dues !== account.dues || standing.outdatedStatements.length > 0) {
    faults.push('the amounts due differ from the ledger');
  }

  const statements = await db
    .selectFrom('statements')
    .select(['id', 'periodStart', 'totalCents', 'inOpening'])
    .where('accountId', '=', account.id)
    .execute();
  for (const {id, periodStart, totalCents, inOpening} of statements) {
    if (sumWhere(entry => entry.statementId === id) !== (inOpening ? 0 : totalCents)) {
      faults.push(`the statement from ${periodStart} differs from its ledger entries`);
    }
  }

  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where('accountId', '=', account.id)
    .execute();
  for (const payment of payments) {
    const keptCents =
      payment.status === 'completed' ? payment.amountCents - payment.reversedCents : 0;
    if (sumWhere(entry => entry.paymentId === payment.id) + keptCents !== 0) {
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
