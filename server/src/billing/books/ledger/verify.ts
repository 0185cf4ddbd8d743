import {sumCents} from '#common/money';
import {duesOf} from '../../../account/records/dues';
import {groupBy} from '../../../platform/collections';
import type {Reader} from '../../../platform/db/database';
import type {Books} from './books';
import {totalOf} from './entries';
import {deriveFigures} from './figures';

/** What is wrong with one account's books; empty when every invariant holds. */
export function findLedgerFaults(books: Books): string[] {
  const {account, ledger: entries} = books;
  const faults: string[] = [];
  let runningCents = 0;
  for (const [index, entry] of entries.entries()) {
    runningCents += entry.amountCents;
    if (entry.position !== index + 1 || entry.balanceCents !== runningCents) {
      faults.push(`ledger entry ${entry.position} breaks the running balance`);
    }
    const isPayment = entry.kind === 'payment' || entry.kind === 'outside_payment';
    if (isPayment && totalOf(books.reversalsOf(entry.reference)) > Math.abs(entry.amountCents)) {
      faults.push(`${entry.reference} is reversed by more than was paid`);
    }
  }

  if (runningCents !== account.balanceCents) {
    faults.push(
      `the balance is ${account.balanceCents} cents but the ledger sums to ${runningCents}`,
    );
  }
  const isOutdated =
    deriveFigures(books).figures.dues !== account.dues ||
    books.stored.statements.some(row => books.statements.get(row.id) !== row);
  const owedCents = sumCents(duesOf(account), due => due.cents);
  if ((isOutdated || owedCents !== Math.max(0, runningCents)) && account.reviewAt === null) {
    faults.push('the amounts due differ from the ledger');
  }

  const ofStatement = groupBy(entries, entry => entry.statementId);
  for (const {id, periodStart, totalCents, inOpening, withdrawn} of books.statements.values()) {
    if (!inOpening && totalOf(ofStatement.get(id) ?? []) !== (withdrawn ? 0 : totalCents)) {
      faults.push(`the statement from ${periodStart} differs from its ledger entries`);
    }
    if (inOpening && ofStatement.get(id)?.some(entry => entry.kind === 'statement')) {
      faults.push(`the statement from ${periodStart} is counted beside the opening balance`);
    }
  }

  return faults;
}

declare module '../../../platform/feature' {
  interface Feature {
    /** For `verify`: where its records disagree with an account's books. */
    findFaults?(db: Reader, books: Books): Promise<string[]>;
  }
}
