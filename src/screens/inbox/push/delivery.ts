// Puts the inbox and the reminders on the phone, for the open app and for one woken in the background.
import {
  isWanted,
  type Notification,
  type NotificationPrefs,
  type Reminder,
} from '#common/notifications';
import type {Storage} from '../../../api/storage';
import {reportError} from '../../../device/crashReports';
import {deviceNotices} from '../../../device/notices';
import {wakeUps} from '../../../device/wakeUps';
import {datedReminder} from './datedReminder';

const DELIVERED = 'deliveredNotices';
const REMEMBERED_REMINDERS = 20;

interface Delivered {
  newestId: string;
  /** Reminders given to the phone, which must not show again when their inbox items arrive. */
  reminders: {key: string; at: string}[];
  remindersLoadedAt?: number;
}

interface Post {
  items: Notification[];
  prefs: NotificationPrefs;
  reminders: Reminder[];
  remindersLoadedAt: number;
}

let work = Promise.resolve();

export const inTurn = (step: () => Promise<unknown>): Promise<void> =>
  (work = work.then(step).then(() => {}, reportError));

/** Shows each new item once. Says whether the inbox has grown. */
export async function deliver(storage: Storage, post: Post): Promise<boolean> {
  const {items, prefs} = post;
  const now = Date.now();
  const newestId = items[0]?.id ?? '';
  // What was in the inbox before this phone signed in is not news.
  const before = (await storage.read<Delivered>(DELIVERED)) ?? {newestId, reminders: []};
  const fired = before.reminders
    .filter(({at}) => Date.parse(at) <= now)
    .slice(-REMEMBERED_REMINDERS);
  const hasGrown = newestId > before.newestId;
  const after = {...before, ...(hasGrown && {newestId})};

  // The screens' saved list may be older than one fetched in the background. A time still to come
  // means only that the clock was set back.
  const lastLoadedAt = before.remindersLoadedAt ?? 0;
  if (post.remindersLoadedAt >= lastLoadedAt || lastLoadedAt > now) {
    const scheduled = await deviceNotices.schedule(
      post.reminders
        .filter(({type, at}) => isWanted(prefs, type) && Date.parse(at) > now)
        .map(reminder => datedReminder(reminder, post.remindersLoadedAt)),
    );
    after.reminders = [...fired, ...scheduled];
    after.remindersLoadedAt = post.remindersLoadedAt;
  }
  await storage.write(DELIVERED, after);

  const isNews = ({id, key, read, type}: Notification) =>
    id > before.newestId && !read && isWanted(prefs, type) && !fired.some(each => each.key === key);
  for (const notice of items.filter(isNews).reverse()) {
    await deviceNotices.show(notice);
  }
  return hasGrown;
}

/** Nothing of an account stays on the phone's screen once its session has ended. */
export const stopDelivering = () =>
  inTurn(() => Promise.all([deviceNotices.clear(), wakeUps.stop()]));
