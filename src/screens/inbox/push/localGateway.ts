import {InfiniteQueryObserver, type QueryClient, QueryObserver} from '@tanstack/react-query';
import {MINUTE} from '#common/dates';
import type {NoticeLink} from '#common/notifications';
import {HOME_KEY} from '../../../api/queryCache';
import type {Storage} from '../../../api/storage';
import {deviceNotices} from '../../../device/notices';
import {wakeUps} from '../../../device/wakeUps';
import {inboxQuery, prefsQuery, remindersQuery} from '../api';
import {deliver, inTurn} from './delivery';
import type {PushGateway} from './PushGateway';

/** With no push service: shows each new inbox item once, and schedules reminders on the phone. */
export function createLocalGateway(client: QueryClient, storage: Storage): PushGateway {
  const inbox = new InfiniteQueryObserver(client, {...inboxQuery, refetchInterval: MINUTE});
  const wanted = new QueryObserver(client, prefsQuery);
  const upcoming = new QueryObserver(client, remindersQuery);
  let listener: ((link: NoticeLink) => void) | undefined;
  let stops: (() => void)[] = [];
  let lastSeen: unknown[] = [];

  async function deliverChanges(): Promise<void> {
    const items = inbox.getCurrentResult().data;
    const prefs = wanted.getCurrentResult().data;
    const {data: reminders, dataUpdatedAt: remindersLoadedAt} = upcoming.getCurrentResult();
    const current = [items, prefs, reminders, remindersLoadedAt];
    const isUnchanged = current.every((data, index) => data === lastSeen[index]);
    if (stops.length === 0 || !items || !prefs || !reminders || isUnchanged) {
      return;
    }
    lastSeen = current;
    if (await deliver(storage, {items, prefs, reminders, remindersLoadedAt})) {
      client.invalidateQueries({
        predicate: ({queryKey: [name]}) =>
          name === HOME_KEY[0] || name === remindersQuery.queryKey[0],
      });
    }
  }

  return {
    register() {
      const onChange = () => inTurn(deliverChanges);
      stops = [inbox.subscribe(onChange), wanted.subscribe(onChange), upcoming.subscribe(onChange)];
      inTurn(wakeUps.start);
      return inTurn(() => deviceNotices.start(link => listener?.(link))).then(onChange);
    },
    onMessage(next) {
      listener = next;
    },
    async unregister() {
      stops.splice(0).forEach(stop => stop());
    },
  };
}
