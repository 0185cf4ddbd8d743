import {z} from 'zod';

/** The screen that a notice opens, by its route name in the app. */
export const noticeLinkSchema = z.object({
  screen: z.string(),
  params: z.record(z.string(), z.string()).optional(),
});
export type NoticeLink = z.infer<typeof noticeLinkSchema>;

export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  key: z.string().describe('Names the event that caused it.'),
  type: z.enum(['appointment', 'account', 'billing', 'due_date', 'outage_restored']),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
  link: noticeLinkSchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPrefsSchema = z.object({
  appointment: z.boolean(),
  account: z.boolean(),
  billing: z.boolean(),
  dueDate: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

/** Whether a notice may reach the device or email. A watched outage always may. */
export const isWanted = (prefs: NotificationPrefs, type: Notification['type']): boolean =>
  type === 'outage_restored' || prefs[type === 'due_date' ? 'dueDate' : type];

/** A notice that is known ahead, for the phone to schedule. Its key is the inbox item's. */
export const reminderSchema = notificationSchema
  .pick({key: true, type: true, title: true, body: true, link: true})
  .extend({at: z.string()});
export type Reminder = z.infer<typeof reminderSchema>;
