import type {Notification} from '#common/notifications';

export interface NotificationRow {
  id: string;
  userId: string;
  noticeKey: string;
  type: Notification['type'];
  title: string;
  body: string;
  link: string | null;
  isRead: number;
  createdAt: number;
}

declare module '../../platform/db/tables' {
  interface Tables {
    notifications: NotificationRow;
    /** Caused by a nightly load that has not ended. `notice` is JSON. */
    waiting_notices: {id: string; accountId: string; notice: string};
  }
}
