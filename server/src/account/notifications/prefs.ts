import type {NotificationPrefs} from '#common/notifications';
import type {UserRow} from '../records/loginTables';

const ALL_ON: NotificationPrefs = {appointment: true, account: true, billing: true, dueDate: true};

export const prefsOf = (user: UserRow | undefined): NotificationPrefs => ({
  ...ALL_ON,
  ...JSON.parse(user?.notificationPrefs ?? '{}'),
});
