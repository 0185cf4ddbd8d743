import {appRoute} from '#common/appRoutes';
import type {Notification} from '#common/notifications';
import {PAGE_SIZE, toPage} from '../../platform/http/params';
import {notFound} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {serviceTime} from '../../platform/time';
import type {NotificationRow} from './tables';

function presentNotification(row: NotificationRow, timeZone: string): Notification {
  const {id, userId, type, title, body} = row;
  return {
    id,
    userId,
    key: row.noticeKey,
    type,
    title,
    body,
    read: row.isRead === 1,
    createdAt: serviceTime(row.createdAt, timeZone),
    link: row.link ? JSON.parse(row.link) : null,
  };
}

export const inboxRoutes = [
  route({
    ...appRoute('GET /v1/notifications'),
    summary: 'The inbox, newest first',
    access: 'subscriber',
    async handle({caller, query: {before}}, {db}) {
      const rows = await db.read
        .selectFrom('notifications')
        .selectAll()
        .where('userId', '=', caller.userId)
        .$if(before !== undefined, query => query.where('id', '<', before ?? ''))
        .orderBy('id', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute();
      return toPage(rows.map(row => presentNotification(row, caller.account.timeZone)));
    },
  }),
  route({
    ...appRoute('PUT /v1/notifications/:id/read'),
    summary: 'Mark one notice as read',
    access: 'subscriber',
    async handle({caller, params}, {db}) {
      const result = await db.write(tx =>
        tx
          .updateTable('notifications')
          .set({isRead: 1})
          .where('userId', '=', caller.userId)
          .where('id', '=', params.id)
          .executeTakeFirst(),
      );
      if (!result.numUpdatedRows) {
        throw notFound('notice');
      }
    },
  }),
  route({
    ...appRoute('PUT /v1/notifications/read'),
    summary: 'Mark as read every notice up to the newest one seen',
    access: 'subscriber',
    async handle({caller, body}, {db}) {
      await db.write(tx =>
        tx
          .updateTable('notifications')
          .set({isRead: 1})
          .where('userId', '=', caller.userId)
          .where('isRead', '=', 0)
          .where('id', '<=', body.through)
          .execute(),
      );
    },
  }),
];
