import {accountNumberField} from '#common/fields';
import {wordsOfName} from '../../account/records/nameIndex';
import type {AccountRow} from '../../account/records/tables';
import {readAppPayments} from '../../billing/payments/outside/appPayments';
import type {Reader} from '../../platform/db/database';

export const MAX_FOUND = 50;
const MAX_WORDS = 6;

/** Those with a word that starts with each word given. */
function named(db: Reader, name: string) {
  const [longest = '~', ...others] = wordsOfName(name)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_WORDS);
  const end = (word: string) => `${word}\u{10FFFF}`;
  return others
    .reduce(
      (query, other) =>
        query.where(eb =>
          // With `exists`, MariaDB would first list every account that has the word.
          eb(
            eb
              .selectFrom('name_words as also')
              .select('also.word')
              .whereRef('also.accountId', '=', 'first.accountId')
              .where('also.word', '>=', other)
              .where('also.word', '<', end(other))
              .limit(1),
            'is not',
            null,
          ),
        ),
      db
        .selectFrom('name_words as first')
        .select('first.accountId')
        .where('first.word', '>=', longest)
        .where('first.word', '<', end(longest)),
    )
    .limit(MAX_FOUND);
}

async function idsMatching(db: Reader, query: string): Promise<{accountId: string}[]> {
  const accounts = db.selectFrom('accounts').select('id as accountId').limit(MAX_FOUND);
  if (query.includes('@')) {
    const email = query.toLowerCase();
    return [
      ...(await db.selectFrom('users').select('accountId').where('email', '=', email).execute()),
      ...(await accounts.where('contactEmail', '=', email).execute()),
    ];
  }
  const payment = (await readAppPayments(db, [], [query])).named(query);
  return [
    ...(await accounts
      .where('accountNumber', '=', accountNumberField.safeParse(query).data ?? '')
      .execute()),
    ...(payment ? [payment] : await named(db, query).execute()),
  ];
}

/** By account number, name, login or contact email, or any ID of a payment. */
export async function findAccounts(db: Reader, query: string): Promise<AccountRow[]> {
  const ids = (await idsMatching(db, query.trim())).map(row => row.accountId);
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('id', 'in', ['', ...ids])
    .orderBy('name')
    .limit(MAX_FOUND)
    .execute();
}
