import notifee, {
  AlarmType,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import type {NoticeLink, Reminder} from '#common/notifications';
import provider from '../../provider.json';
import type {DeviceNotice} from './deviceNotice';

const sound = 'default';
// Android fixes a channel's sound when it is first made, so another sound needs another ID.
const CHANNEL = {id: 'notices', name: 'Your account', sound};

const toNative = ({key, title, body, link}: DeviceNotice): Notification => ({
  id: key,
  title,
  body,
  data: {link: JSON.stringify(link)},
  android: {
    channelId: CHANNEL.id,
    pressAction: {id: 'default'},
    // The status bar keeps only an icon's outline, which would make the launcher's a blank disc.
    smallIcon: 'ic_notice',
    color: provider.colors.brand,
    // Android 7 has no channels.
    sound,
  },
  ios: {sound},
});

let onOpened: ((link: NoticeLink) => void) | undefined;

function open(notification: Notification | undefined): void {
  const link = JSON.parse(String(notification?.data?.link ?? null));
  if (link) {
    onOpened?.(link);
  }
}

let launchedBy: string | undefined;

/** Android goes on naming the notice that launched the app, even to the next person to sign in. */
async function openLaunchingNotice(): Promise<void> {
  const notification = (await notifee.getInitialNotification())?.notification;
  if (notification && notification.id !== launchedBy) {
    launchedBy = notification.id;
    open(notification);
  }
}

async function onEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    open(detail.notification);
  }
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

export const deviceNotices = {
  async start(whenOpened: (link: NoticeLink) => void): Promise<void> {
    onOpened = whenOpened;
    await notifee.createChannel(CHANNEL);
    await openLaunchingNotice();
    await notifee.requestPermission();
  },
  async show(notice: DeviceNotice): Promise<void> {
    await notifee.displayNotification(toNative(notice));
  },
  /** Replaces all that is scheduled, and returns what now is. */
  async schedule(reminders: Reminder[]): Promise<Reminder[]> {
    await notifee.cancelTriggerNotifications();
    for (const reminder of reminders) {
      // An inexact alarm needs no special permission, and a few minutes do not matter here.
      const alarmManager = {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE};
      await notifee.createTriggerNotification(toNative(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse(reminder.at),
        alarmManager,
      });
    }
    return reminders;
  },
  async clear(): Promise<void> {
    onOpened = undefined;
    await notifee.cancelAllNotifications();
  },
};
