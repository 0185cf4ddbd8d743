// What a payment's result does to the ledger.
import {methodName} from '#common/cards';
import {describePayment} from '#common/payments';
import {statementMonth} from '#common/statements';
import {duesOf} from '../../account/records/dues';
import type {LockedAccount} from '../../account/records/lock';
import type {AccountRow} from '../../account/records/tables';
import {compareText} from '../../platform/collections';
import {updateRows} from '../../platform/db/bulkWrites';
import type {Tx} from '../../platform/db/database';
import type {WorkWithEvents} from '../../platform/services';
import {dateAt} from '../../platform/time';
import type {Books} from '../books/ledger/books';
import {findEntry, post} from '../books/ledger/post';
import {readAllBooks} from '../books/ledger/readBooks';
import {saveBooks} from '../books/ledger/saveBooks';
import type {Settlement} from './announce';
import type {PaymentRow} from './tables';

const LIST_FORMAT = new Intl.ListFormat('en-US');

const entryReference = (payment: PaymentRow) => `payment:${payment.confirmationId}`;
const keptCents = (payment: PaymentRow) => payment.amountCents - payment.reversedCents;

export function duesCoveredBy(account: AccountRow, amountCents: number) {
  let left = amountCents;
  const covered = duesOf(account).filter(due => {
    const reached = left > 0;
    left -= due.cents;
    return reached;
  });
  return {covered, left};
}

/** Names what a payment covers, such as `November and December statements`. */
function describeCoverage(books: Books, amountCents: number) {
  const {covered, left} = duesCoveredBy(books.account, amountCents);
  const ids = covered.flatMap(due => due.statementId ?? []);
  const statements = [...new Set(ids)]
    .flatMap(id => books.statements.get(id) ?? [])
    .sort((a, b) => compareText(a.periodStart, b.periodStart));
  const months = LIST_FORMAT.format(statements.map(each => statementMonth(each)));
  return [
    statements.length > 0 && `${months} statement${statements.length > 1 ? 's' : ''}`,
    covered.length > ids.length && 'Other charges',
    left > 0 && 'Account credit',
  ]
    .filter(Boolean)
    .join('; ');
}

function credit(books: Books, payment: PaymentRow, isRecovered: boolean) {
  const appliedTo = describeCoverage(books, keptCents(payment));
  const reference = entryReference(payment);
  const entry = books.post({
    // An earlier credit, set by the operator, may have been withdrawn.
    reference: books.find(reference) ? `${reference}:again` : reference,
    kind: 'payment',
    description: describePayment(payment.origin, payment),
    amountCents: -keptCents(payment),
    ...(isRecovered && {date: dateAt(payment.createdAt, books.account.timeZone), isRecovered: 1}),
    paymentId: payment.id,
  });
  return {
    id: payment.id,
    appliedTo,
    balanceAfterCents: entry.balanceCents,
    failureCode: null,
    failureReason: null,
    failedAt: null,
  };
}

/** Home forgets the failures whose bills are now paid, even if one is later reopened. */
async function forgetPaidFailures(tx: Tx, accounts: AccountRow[]): Promise<void> {
  const firstDue = new Map(accounts.map(each => [each.id, duesOf(each)[0]?.dueDate ?? '9999']));
  const failures = await tx
    .selectFrom('payments')
    .select(['id', 'accountId', 'billDueDate'])
    .where('accountId', 'in', [...firstDue.keys()])
    .where('failedAt', '>', 0)
    .execute();
  await updateRows(
    tx,
    'payments',
    failures
      .filter(({accountId, billDueDate}) => billDueDate && billDueDate < firstDue.get(accountId)!)
      .map(({id}) => ({id, failedAt: null})),
  );
}

export async function creditAll(
  work: WorkWithEvents,
  settlements: Settlement[],
  isRecovered: boolean,
) {
  if (settlements.length === 0) {
    return [];
  }
  const accounts = settlements.map(({locked}) => locked.account);
  const all = await readAllBooks(work.tx, accounts, work.now);
  const effects = settlements.map(({payment}, at) => credit(all[at]!, payment, isRecovered));
  await saveBooks(work, all);
  await forgetPaidFailures(work.tx, accounts);
  return effects;
}

/** Takes back the credit of a payment that an operator marked completed by mistake. */
export async function withdrawCredit(locked: LockedAccount, payment: PaymentRow): Promise<void> {
  const reference = entryReference(payment);
  if (keptCents(payment) > 0 && (await findEntry(locked, reference))) {
    await post(locked, {
      reference: `void:${payment.confirmationId}`,
      kind: 'reversal',
      description: `Payment with ${methodName(payment)} did not go through`,
      amountCents: keptCents(payment),
      paymentId: payment.id,
    });
  }
}
