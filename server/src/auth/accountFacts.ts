import type {AccountFacts} from '../../../common/auth';
import {findAccountByNumber} from '../accounts/lock';
import type {Reader} from '../db/database';

/** The account that has all three of the facts printed on its bill. */
export async function findAccountByFacts(db: Reader, facts: AccountFacts) {
  const account = await findAccountByNumber(db, facts.accountNumber);
  return account?.zip === facts.zip && account.phoneLast4 === facts.phoneLast4
    ? account
    : undefined;
}
