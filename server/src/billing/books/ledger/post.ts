import type {LockedAccount} from '../../../account/records/lock';
import type {Books, Posting} from './books';
import {readBooks} from './readBooks';
import {saveBooks} from './saveBooks';

export const findEntry = ({tx, account}: LockedAccount, reference: string) =>
  tx
    .selectFrom('ledger')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('reference', '=', reference)
    .executeTakeFirst();

export async function changeBooks<Result>(
  locked: LockedAccount,
  change: (books: Books) => Result | Promise<Result>,
) {
  const books = await readBooks(locked.tx, locked);
  const result = await change(books);
  await saveBooks(locked, [books]);
  return result;
}

export const post = (locked: LockedAccount, posting: Posting) =>
  changeBooks(locked, books => books.post(posting));
