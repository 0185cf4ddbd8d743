import {format} from 'date-fns/format';
import type {Reminder} from '#common/notifications';

/**
 * The phone may not run the app again before a reminder's time, and by then the bill may be paid or
 * the visit moved. So a reminder says only what was so when it was loaded.
 */
export const datedReminder = (reminder: Reminder, loadedAt: number): Reminder => ({
  ...reminder,
  title: reminder.type === 'appointment' ? 'Check your technician visit' : 'Check your bill',
  body: `As of ${format(loadedAt, 'MMM d, h:mm a')}: ${reminder.body} Tap for any change since.`,
});
