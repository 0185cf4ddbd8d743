import type {Domain} from '../../navigation/domain';
import {inboxQuery} from './api';
import {stopDelivering} from './push/delivery';
import {NoticeKeeper} from './push/NoticeKeeper';

declare module '../../navigation/routes' {
  interface Routes {
    Inbox: undefined;
    NoticeSettings: undefined;
  }
}

export const inbox: Domain = {
  screens: {
    Inbox: {
      title: 'Notifications',
      path: 'notifications',
      menuIcon: 'bell-outline',
      load: async () => (await import('./InboxScreen')).InboxScreen,
    },
    NoticeSettings: {
      title: 'Notification settings',
      path: 'notification-settings',
      load: async () => (await import('./NoticeSettingsScreen')).NoticeSettingsScreen,
    },
  },
  Background: NoticeKeeper,
  onSignedOut: stopDelivering,
  prefetch: client => client.prefetchInfiniteQuery(inboxQuery),
};
