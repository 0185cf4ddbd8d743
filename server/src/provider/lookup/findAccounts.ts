import {sql} from 'kysely';
import {accountNumberField} from '#common/fields';
import {wordsOfName} from '../../account/records/nameIndex';
import type {AccountRow} from '../../account/records/tables';
import {readAppPayments} from '../../billing/payments/outside/appPayments';
import type {Reader} from '../../platform/db/database';

export const MAX_FOUND = 50;
const MAX_WORDS = 6;
/** Counting stops here, so that a common name costs no more among more accounts. */
const COMMON_FROM = 200;

const startingWith = (db: Reader, start: string) =>
  db.selectFrom('name_words').where('word', '>=', start).where('word', '<', `${start}\u{10FFFF}`);

/** Among words that are all common, the longest is taken to be the rarest. */
async function rarestFirst(db: Reader, words: string[]): Promise<string[]> {
  const counted = await Promise.all(
    words.map(async word => ({
      word,
      count: (await startingWith(db, word).select('word').limit(COMMON_FROM).execute()).length,
    })),
  );
  return counted
    .sort((a, b) => a.count - b.count || b.word.length - a.word.length)
    .map(({word}) => word);
}

/** Those with a word that starts with each word given. */
async function named(db: Reader, name: string) {
  const [rarest = '~', ...others] = await rarestFirst(db, wordsOfName(name).slice(0, MAX_WORDS));
  return others
    .reduce(
      (query, other) =>
        // With `exists`, MariaDB would first list every account that has the word.
        query.where(
          startingWith(db, other)
            .select('word')
            .where('accountId', '=', sql.ref<string>('candidates.accountId'))
            .limit(1),
          'is not',
          null,
        ),
      db.selectFrom(startingWith(db, rarest).select('accountId').as('candidates')).selectAll(),
    )
    .limit(MAX_FOUND)
    .execute();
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
    ...(payment ? [payment] : await named(db, query)),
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
