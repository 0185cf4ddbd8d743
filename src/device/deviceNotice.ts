import type {Reminder} from '#common/notifications';

export type DeviceNotice = Pick<Reminder, 'key' | 'title' | 'body' | 'link'>;
