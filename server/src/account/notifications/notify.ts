import {sql} from 'kysely';
import {type CalendarDate, daysBetween} from '#common/dates';
import {formatBalance} from '#common/money';
import {isWanted, type NoticeLink, type Notification} from '#common/notifications';
import {inChunks} from '../../platform/collections';
import {insertRows} from '../../platform/db/bulkWrites';
import type {Tx} from '../../platform/db/database';
import {newId} from '../../platform/ids';
import {type Email, queueEmails} from '../../platform/mail/queue';
import type {Work} from '../../platform/services';
import type {LockedAccount} from '../records/lock';
import type {AccountRow} from '../records/tables';
import {addressLetter} from './letters';
import {prefsOf} from './prefs';
import type {NotificationRow} from './tables';

export interface Notice {
  /** Names the event. A second notice with the same key is dropped. */
  key: string;
  type: Notification['type'];
  title: string;
  body: string;
  link?: NoticeLink;
  /** Ends the body with the balance as it stands when the notice goes out. */
  statesBalance?: boolean;
  /** It is emailed as bills are, unless its toggle is off. */
  isEmailed?: boolean;
  /** It is emailed whatever the subscriber's toggles say. */
  isMandatory?: boolean;
  /** Its email goes ahead of a bill run's, as a receipt must. */
  isUrgent?: boolean;
  /** What an unconfirmed address may be told. Without it, it hears only that there is a notice. */
  bodyForUnconfirmed?: string;
}

// With no push service a closed app hears nothing, and these cost money to miss.
const EMAILED_TYPES: Notice['type'][] = ['billing', 'due_date'];

/** What is over a week old is history being loaded, and nobody is told of it. */
export const isNews = (date: CalendarDate, today: CalendarDate) => daysBetween(date, today) <= 7;

interface AddressedNotice {
  account: AccountRow;
  notice: Notice;
}

const KEYS_A_QUERY = 500;

/** Asks by pairs, since a list of users and a list of keys would try every key on every user. */
async function findSent(tx: Tx, wanted: [userId: string, key: string][]): Promise<Set<string>> {
  const sent = new Set<string>();
  for (const some of inChunks(wanted, KEYS_A_QUERY)) {
    const pairs = sql.join(some.map(([userId, key]) => sql`(${userId}, ${key})`));
    const earlier = await tx
      .selectFrom('notifications')
      .select(['userId', 'noticeKey'])
      .where(sql<boolean>`(userId, noticeKey) in (${pairs})`)
      .execute();
    earlier.forEach(row => sent.add(row.userId + row.noticeKey));
  }
  return sent;
}

/** Puts notices in the inboxes of locked accounts, in the transaction that caused them. */
export async function notifyAll(work: Work, notices: AddressedNotice[]): Promise<void> {
  const {tx, now} = work;
  if (notices.length === 0) {
    return;
  }
  const users = await tx
    .selectFrom('users')
    .selectAll()
    .where('accountId', 'in', [...new Set(notices.map(({account}) => account.id))])
    .execute();
  const userOf = new Map(users.map(user => [user.accountId, user]));
  const deliverable = notices.filter(({account}) => userOf.has(account.id));
  if (work.isNightlyLoad) {
    return insertRows(
      tx,
      'waiting_notices',
      deliverable.map(({account, notice}) => ({
        id: newId(),
        accountId: account.id,
        notice: JSON.stringify(notice),
      })),
    );
  }
  if (deliverable.length === 0) {
    return;
  }
  const sent = await findSent(
    tx,
    deliverable.map(({account, notice}) => [userOf.get(account.id)!.id, notice.key]),
  );
  const rows: NotificationRow[] = [];
  const emails: Email[] = [];
  for (const {account, notice} of deliverable) {
    const {key, type, title} = notice;
    const user = userOf.get(account.id)!;
    if (sent.has(user.id + key)) {
      continue;
    }
    sent.add(user.id + key);
    const body = notice.statesBalance
      ? `${notice.body} Your balance is ${formatBalance(account.balanceCents)}.`
      : notice.body;
    const link = notice.link ? JSON.stringify(notice.link) : null;
    rows.push({
      id: newId(),
      userId: user.id,
      noticeKey: key,
      type,
      title,
      body,
      link,
      isRead: 0,
      createdAt: now,
    });
    const isEmailed = notice.isEmailed || EMAILED_TYPES.includes(type);
    if (notice.isMandatory || (isEmailed && isWanted(prefsOf(user), type))) {
      emails.push(...addressLetter(account, user, {...notice, body}));
    }
  }
  await insertRows(tx, 'notifications', rows);
  await queueEmails(work, emails);
}

export const notify = (locked: LockedAccount, notice: Notice) =>
  notifyAll(locked, [{account: locked.account, notice}]);
