import type {Domain} from '../../navigation/domain';
import {inboxQuery} from './api';

declare module '../../navigation/routes' {
  interface Routes {
    Inbox: undefined;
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
  },
  prefetch: client => client.prefetchInfiniteQuery(inboxQuery),
};
