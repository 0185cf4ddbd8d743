import type {AccountFacts} from '#common/auth';
import type {Reader} from '../../platform/db/database';
import {Problem} from '../../platform/http/problem';
import {findAccountByNumber} from '../records/lock';

/** The account that has all three of the facts printed on its bill. */
export async function findAccountByFacts(db: Reader, facts: AccountFacts) {
  const account = await findAccountByNumber(db, facts.accountNumber);
  return account?.zip === facts.zip && account.phoneLast4 === facts.phoneLast4
    ? account
    : undefined;
}

export const accountNotFound = () => new Problem(404, 'account_not_found', 'Account not found');
