import type {Reader} from '../../platform/db/database';
import {Problem} from '../../platform/http/problem';
import type {WorkWithEvents} from '../../platform/services';
import {lockAccount} from '../records/lock';
import {findUserByEmail} from '../records/users';
import {removeLogin} from './removeLogin';

function emailTaken(): Problem {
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
export async function claimEmail(
  work: WorkWithEvents,
  email: string,
  {isProved}: {isProved: boolean},
) {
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
