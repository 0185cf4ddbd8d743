import type {Services} from '../../platform/services';
import {sessionExpired} from '../records/accessTokens';
import {type LockedAccount, withAccount} from '../records/lock';
import type {UserRow} from '../records/loginTables';
import type {Subscriber} from '../records/subscriber';
import {findUserOfAccount} from '../records/users';
import {passwordMatches} from './passwords';

/** Locks the caller's login. A device that was signed out while it waited changes nothing. */
export const withLogin = (
  services: Services,
  {account, sessionId}: Subscriber,
  work: (locked: LockedAccount, user: UserRow) => Promise<void>,
) =>
  withAccount(services, account.id, async locked => {
    const user = await locked.tx
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .where('sessions.id', '=', sessionId)
      .executeTakeFirst();
    if (!user) {
      throw sessionExpired();
    }
    await work(locked, user);
  });

/** The first of these that is the caller's password, with its stored hash. It counts as one guess. */
export const findOwnPassword = (
  {db, throttles}: Services,
  caller: Subscriber,
  candidates: string[],
) =>
  throttles.guess([['target', `password:${caller.userId}`]], async () => {
    const storedHash = (await findUserOfAccount(db.read, caller.account.id))?.passwordHash;
    for (const password of candidates) {
      if (await passwordMatches(password, storedHash)) {
        return {password, storedHash};
      }
    }
  });
