import {insertRows} from '../../platform/db/bulkWrites';
import type {Tx} from '../../platform/db/database';
import type {AccountRow} from './tables';

declare module '../../platform/db/tables' {
  interface Tables {
    /** Each word of each account's name, so that staff find one without reading them all. */
    name_words: {word: string; accountId: string};
  }
}

/** Without case, accents or apostrophes, as a name is heard on a call. */
export const wordsOfName = (name: string): string[] => [
  ...new Set(
    name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'’]/gu, '')
      .match(/[\p{L}\p{N}]{1,32}/gu),
  ),
];

export async function indexNames(
  tx: Tx,
  accounts: Pick<AccountRow, 'id' | 'name'>[],
): Promise<void> {
  await tx
    .deleteFrom('name_words')
    .where('accountId', 'in', ['', ...accounts.map(account => account.id)])
    .execute();
  await insertRows(
    tx,
    'name_words',
    accounts.flatMap(({id, name}) => wordsOfName(name).map(word => ({word, accountId: id}))),
  );
}
