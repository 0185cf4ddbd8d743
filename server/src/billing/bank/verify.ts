import type {Reader} from '../../platform/db/database';
import type {Books} from '../books/ledger/books';
import {entriesOf} from './entries';

export async function findBankFaults(db: Reader, books: Books): Promise<string[]> {
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where('accountId', '=', books.account.id)
    .where('methodType', '=', 'bank')
    .execute();
  const entries = payments.length > 0 ? await entriesOf(db, books.account.id) : [];
  const hasPrenote = (bankAccountId: string) =>
    entries.some(
      each => each.bankAccountId === bankAccountId && !each.paymentId && each.state !== 'withdrawn',
    );
  return payments.flatMap(({id, status, confirmationId, amountCents, reversedCents}) => {
    const [entry, second] = entries.filter(each => each.paymentId === id);
    const faults = [
      status === 'completed' && !entry && 'is credited without a debit',
      status !== 'completed' && entry && 'has a debit, but is not credited',
      second && 'has more than one debit',
      entry &&
        (entry.amountCents > amountCents || entry.amountCents < amountCents - reversedCents) &&
        'differs from its debit',
      entry?.returnCode &&
        books.reversalsOf(`payment:${confirmationId}`).length === 0 &&
        'was returned, but not reversed',
      entry?.state === 'waiting' &&
        entry.bankAccountId &&
        !hasPrenote(entry.bankAccountId) &&
        'waits for a prenote that will never go',
    ];
    return faults.flatMap(fault => (fault ? `bank payment ${confirmationId} ${fault}` : []));
  });
}
