import type {NoticeLink, Reminder} from '#common/notifications';
import type {DeviceNotice} from './deviceNotice';

/** A closed page cannot raise a notice, so a browser relies on the inbox and on email. */
export const deviceNotices = {
  async start(_whenOpened: (link: NoticeLink) => void): Promise<void> {},
  async show(_notice: DeviceNotice): Promise<void> {},
  schedule: async (_reminders: Reminder[]): Promise<Reminder[]> => [],
  async clear(): Promise<void> {},
};
