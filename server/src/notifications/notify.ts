import {type CalendarDate, daysBetween} from '../../../common/dates';
import {isWanted, type NoticeLink, type Notification} from '../../../common/notifications';
import type {LockedAccount} from '../accounts/lock';
import {findUserOfAccount} from '../auth/users';
import {newId} from '../ids';
import {queueEmail} from './emails';
import {prefsOf} from './prefs';

export interface Notice {
  /** Names the event. A second notice with the same key is dropped. */
  key: string;
  type: Notification['type'];
  title: string;
  body: string;
  link?: NoticeLink;
}

// With no push service a closed app hears nothing, and these cost money to miss.
const EMAILED_TYPES: Notice['type'][] = ['billing', 'due_date'];

/** What is over a week old is history being loaded, and nobody is told of it. */
export const isNews = (date: CalendarDate, today: CalendarDate) => daysBetween(date, today) <= 7;

/** Puts a notice in the inbox of the account's user, in the transaction that caused it. */
export async function notify(locked: LockedAccount, notice: Notice): Promise<void> {
  const {tx, account, now} = locked;
  const {key, type, title, body, link} = notice;
  const user = await findUserOfAccount(tx, account.id);
  if (!user) {
    return;
  }
  const sent = await tx
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', user.id)
    .where('noticeKey', '=', key)
    .executeTakeFirst();
  if (sent) {
    return;
  }
  await tx
    .insertInto('notifications')
    .values({
      id: newId(),
      userId: user.id,
      noticeKey: key,
      type,
      title,
      body,
      link: link ? JSON.stringify(link) : null,
      isRead: 0,
      createdAt: now,
    })
    .execute();
  if (EMAILED_TYPES.includes(type) && isWanted(prefsOf(user), type)) {
    await queueEmail(locked, {recipient: user.email, subject: title, body});
  }
}
