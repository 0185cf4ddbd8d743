import {lockAccount} from '../accounts/lock';
import type {Reader} from '../db/database';
import {Problem} from '../http/problem';
import {removeLogin} from '../profile/removeLogin';
import type {Work} from '../services';
import {findUserByEmail} from './users';

export function emailTaken(): Problem {
  const message = 'That email already has a login. Sign in with it, or use another email.';
  return new Problem(409, 'email_taken', message, {errors: [{field: 'email', message}]});
}

export const isHeldByClosedAccount = async (db: Reader, email: string) =>
  (
    await db
      .selectFrom('users')
      .innerJoin('accounts', 'accounts.id', 'users.accountId')
      .select('accounts.status')
      .where('users.email', '=', email)
      .executeTakeFirst()
  )?.status === 'closed';

/** Frees an address for a login. A closed account's login gives way to whoever proves it by code. */
export async function claimEmail(work: Work, email: string, {isProved}: {isProved: boolean}) {
  const holder = await findUserByEmail(work.tx, email);
  if (!holder) {
    return;
  }
  if (!isProved) {
    throw emailTaken();
  }
  const former = await lockAccount(work, holder.accountId);
  if (!(await isHeldByClosedAccount(work.tx, email))) {
    throw emailTaken();
  }
  await removeLogin(former);
}
