import {z} from 'zod';
import {idField, pageOf} from '../../../common/fields';
import {type Notification, notificationSchema} from '../../../common/notifications';
import {byId, PAGE_SIZE, toPage} from '../http/params';
import {notFound} from '../http/problem';
import {route} from '../http/route';
import {serviceTime} from '../time';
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
    method: 'get',
    path: '/v1/notifications',
    summary: 'The inbox, newest first',
    access: 'subscriber',
    query: z.object({before: idField.optional()}),
    reply: pageOf(notificationSchema),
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
    method: 'put',
    path: '/v1/notifications/:id/read',
    summary: 'Mark one notice as read',
    access: 'subscriber',
    params: byId,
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
    method: 'put',
    path: '/v1/notifications/read',
    summary: 'Mark as read every notice up to the newest one seen',
    access: 'subscriber',
    body: z.object({through: idField}),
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
