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
  type: z.enum(['appointment', 'account', 'billing', 'due_date', 'outage_restored']),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
  link: noticeLinkSchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;
