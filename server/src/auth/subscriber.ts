import type {AccountBlock} from '../../../common/accounts';
import type {CalendarDate} from '../../../common/dates';
import type {AccountRow} from '../accounts/tables';
import type {Reader} from '../db/database';
import {slot} from '../db/slot';
import {Problem} from '../http/problem';
import {perServer, type Services} from '../services';
import {dateAt} from '../time';
import {sessionExpired} from './accessTokens';

export interface Subscriber {
  userId: string;
  sessionId: string;
  account: AccountRow;
  now: number;
  /** The date at the service address. */
  today: CalendarDate;
}

/** Reading the session on every request makes a sign-out or suspension bite at once. */
export const subscriberQuery = (db: Reader) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('accounts', 'accounts.id', 'users.accountId')
    .where('sessions.id', '=', slot<string>('sessionId'))
    .selectAll('accounts')
    .select('sessions.userId');

export function toSubscriber(
  row: (AccountRow & {userId: string}) | undefined,
  sessionId: string,
  now: number,
): Subscriber {
  if (!row) {
    throw sessionExpired();
  }
  return {userId: row.userId, sessionId, account: row, now, today: dateAt(now, row.timeZone)};
}

const preparedSubscriber = perServer(({db}) => db.prepare(subscriberQuery(db.read)));

export async function findSubscriber(services: Services, sessionId: string): Promise<Subscriber> {
  const [row] = await preparedSubscriber(services)({sessionId});
  return toSubscriber(row, sessionId, services.clock());
}

export function requireActive<Holder extends {account: AccountRow}>(holder: Holder): Holder {
  const {status, balanceCents} = holder.account;
  if (status !== 'active') {
    const block: AccountBlock = {accountStatus: status, balanceCents};
    throw new Problem(403, 'account_inactive', `This account is ${status}.`, block);
  }
  return holder;
}
