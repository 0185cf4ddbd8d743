import type {AliasedRawBuilder} from 'kysely';
import type {AccountBlock} from '#common/accounts';
import type {CalendarDate} from '#common/dates';
import type {Reader} from '../../platform/db/database';
import {sharedLookup} from '../../platform/db/sharedLookup';
import {Problem} from '../../platform/http/problem';
import {perServer, type Services} from '../../platform/services';
import {dateAt} from '../../platform/time';
import {sessionExpired} from './accessTokens';
import type {AccountRow} from './tables';

export interface Subscriber {
  userId: string;
  sessionId: string;
  account: AccountRow;
  now: number;
  /** The date at the service address. */
  today: CalendarDate;
}

const signedInAccounts = (db: Reader) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('accounts', 'accounts.id', 'users.accountId')
    .selectAll('accounts')
    .select(['sessions.id as lookupKey', 'sessions.userId']);

/**
 * Finds a session's subscriber, with any further `columns` on the account's row.
 * Reading the session on every request makes a sign-out or suspension bite at once.
 */
export const subscriberFinder = (columns: AliasedRawBuilder<unknown, string>[] = []) =>
  perServer(services => {
    const lookUp = sharedLookup(services, keys =>
      signedInAccounts(services.db.read).select(columns).where('sessions.id', 'in', keys),
    );
    return async (sessionId: string): Promise<Subscriber> => {
      const account = await lookUp(sessionId);
      if (!account) {
        throw sessionExpired();
      }
      const now = services.clock();
      return {
        userId: account.userId,
        sessionId,
        account,
        now,
        today: dateAt(now, account.timeZone),
      };
    };
  });

const plainFinder = subscriberFinder();

export const findSubscriber = (services: Services, sessionId: string) =>
  plainFinder(services)(sessionId);

export function requireActive<Holder extends {account: AccountRow}>(holder: Holder): Holder {
  const {status, balanceCents} = holder.account;
  if (status !== 'active') {
    const block: AccountBlock = {accountStatus: status, balanceCents};
    throw new Problem(403, 'account_inactive', `This account is ${status}.`, block);
  }
  return holder;
}
