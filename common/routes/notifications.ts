import {z} from 'zod';
import {byId, idField, listOf, pageOf} from '../fields';
import {notificationPrefsSchema, notificationSchema, reminderSchema} from '../notifications';
import type {RouteShapes} from './shape';

export const notificationShapes = {
  'GET /v1/notification-prefs': {reply: notificationPrefsSchema},
  'PUT /v1/notification-prefs': {
    body: notificationPrefsSchema.partial(),
    reply: notificationPrefsSchema,
  },
  'GET /v1/reminders': {reply: listOf(reminderSchema)},
  'GET /v1/notifications': {
    query: z.object({before: idField.optional()}),
    reply: pageOf(notificationSchema),
  },
  'PUT /v1/notifications/:id/read': {params: byId},
  'PUT /v1/notifications/read': {body: z.object({through: idField})},
} as const satisfies RouteShapes;
