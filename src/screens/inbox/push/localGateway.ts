import {InfiniteQueryObserver, type QueryClient, QueryObserver} from '@tanstack/react-query';
import {MINUTE} from '#common/dates';
import {isWanted, type NoticeLink, type Notification} from '#common/notifications';
import {HOME_KEY} from '../../../api/queryCache';
import type {Storage} from '../../../api/storage';
import {reportError} from '../../../device/crashReports';
import {deviceNotices} from '../../../device/notices';
import {fills} from '../../../theme/tokens';
import {inboxQuery, prefsQuery, remindersQuery} from '../api';
import type {PushGateway} from './PushGateway';

const DELIVERED = 'deliveredNotices';
const REMEMBERED_REMINDERS = 20;

interface Delivered {
  newestId: string;
  /** Reminders given to the phone, which must not show again when their inbox items arrive. */
  reminders: {key: string; at: string}[];
}

/** With no push service: shows each new inbox item once, and schedules reminders on the phone. */
export function createLocalGateway(client: QueryClient, storage: Storage): PushGateway {
  const inbox = new InfiniteQueryObserver(client, {...inboxQuery, refetchInterval: MINUTE});
  const prefs = new QueryObserver(client, prefsQuery);
  const reminders = new QueryObserver(client, remindersQuery);
  let listener: ((link: NoticeLink) => void) | undefined;
  let stops: (() => void)[] = [];
  let work = Promise.resolve();
  let lastSeen: unknown[] = [];

  async function deliver(): Promise<void> {
    const current = [
      inbox.getCurrentResult().data,
      prefs.getCurrentResult().data,
      reminders.getCurrentResult().data,
    ] as const;
    const [items, wanted, upcoming] = current;
    if (
      stops.length === 0 ||
      !items ||
      !wanted ||
      !upcoming ||
      current.every((data, index) => data === lastSeen[index])
    ) {
      return;
    }
    lastSeen = [...current];
    const newestId = items[0]?.id ?? '';
    // What was in the inbox before this phone signed in is not news.
    const before = (await storage.read<Delivered>(DELIVERED)) ?? {newestId, reminders: []};
    const fired = before.reminders
      .filter(({at}) => Date.parse(at) <= Date.now())
      .slice(-REMEMBERED_REMINDERS);
    const isNews = ({id, key, read, type}: Notification) =>
      id > before.newestId &&
      !read &&
      isWanted(wanted, type) &&
      !fired.some(each => each.key === key);
    const scheduled = await deviceNotices.schedule(
      upcoming.filter(({type, at}) => isWanted(wanted, type) && Date.parse(at) > Date.now()),
    );
    await storage.write(DELIVERED, {newestId, reminders: [...fired, ...scheduled]});
    for (const notice of items.filter(isNews).reverse()) {
      await deviceNotices.show(notice);
    }
    if (newestId !== before.newestId) {
      client.invalidateQueries({
        predicate: ({queryKey: [name]}) =>
          name === HOME_KEY[0] || name === remindersQuery.queryKey[0],
      });
    }
  }

  function inTurn(step: () => Promise<void>): Promise<void> {
    return (work = work.then(step).catch(reportError));
  }

  return {
    register() {
      const onChange = () => inTurn(deliver);
      stops = [inbox.subscribe(onChange), prefs.subscribe(onChange), reminders.subscribe(onChange)];
      return inTurn(() => deviceNotices.start(link => listener?.(link), fills.brand)).then(
        onChange,
      );
    },
    onMessage(next) {
      listener = next;
    },
    unregister(options) {
      stops.splice(0).forEach(stop => stop());
      return options?.keepScheduled ? work : inTurn(deviceNotices.clear);
    },
  };
}
