import type {Reader} from '../../platform/db/database';
import type {AccountRow} from './tables';

/** Every account, by number, without holding them all. */
export async function* everyAccount(db: Reader): AsyncGenerator<AccountRow> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const accounts: AccountRow[] = await db
      .selectFrom('accounts')
      .selectAll()
      .where('accountNumber', '>', after)
      .orderBy('accountNumber')
      .limit(500)
      .execute();
    yield* accounts;
    after = accounts.at(-1)?.accountNumber;
  }
}
