import {listOf} from '../../../common/fields';
import {
  notificationPrefsSchema,
  type Reminder,
  reminderSchema,
} from '../../../common/notifications';
import {withAccount} from '../accounts/lock';
import {upcomingAppointments} from '../appointments/read';
import {appointmentNotice, dayBeforeAt} from '../appointments/reminders';
import type {Subscriber} from '../auth/subscriber';
import {findUserOfAccount} from '../auth/users';
import type {Reader} from '../db/database';
import {route} from '../http/route';
import {comingDueNotices} from '../statements/reminders';
import {serviceTime} from '../time';
import {prefsOf} from './prefs';

async function upcomingReminders(db: Reader, caller: Subscriber): Promise<Reminder[]> {
  const {timeZone} = caller.account;
  const visits = (await upcomingAppointments(db, caller)).filter(row => row.status === 'scheduled');
  return [
    ...(await comingDueNotices(db, caller)),
    ...visits.map(row => ({
      ...appointmentNotice(row, timeZone),
      at: dayBeforeAt(row.windowStart, timeZone),
    })),
  ]
    .filter(({at}) => at > caller.now)
    .map(({at, link = null, ...notice}) => ({...notice, link, at: serviceTime(at, timeZone)}));
}

const prefsRoute = {
  path: '/v1/notification-prefs',
  access: 'subscriber',
  reply: notificationPrefsSchema,
} as const;

export const deviceRoutes = [
  route({
    ...prefsRoute,
    method: 'get',
    summary: 'Which notices reach the device and email',
    handle: async ({caller}, {db}) => prefsOf(await findUserOfAccount(db.read, caller.account.id)),
  }),
  route({
    ...prefsRoute,
    method: 'put',
    summary: 'Set the toggles that are sent; the inbox gets everything regardless',
    body: notificationPrefsSchema.partial(),
    handle: ({caller, body}, services) =>
      withAccount(services, caller.account.id, async ({tx}) => {
        const prefs = {...prefsOf(await findUserOfAccount(tx, caller.account.id)), ...body};
        await tx
          .updateTable('users')
          .set({notificationPrefs: JSON.stringify(prefs)})
          .where('id', '=', caller.userId)
          .execute();
        return prefs;
      }),
  }),
  route({
    method: 'get',
    path: '/v1/reminders',
    summary: 'Due-date and appointment reminders still to come, for the phone to schedule',
    access: 'subscriber',
    reply: listOf(reminderSchema),
    handle: async ({caller}, {db}) => ({items: await upcomingReminders(db.read, caller)}),
  }),
];
