import {appRoute} from '#common/appRoutes';
import type {Reminder} from '#common/notifications';
import type {Reader} from '../../platform/db/database';
import {route} from '../../platform/http/route';
import type {Storage} from '../../platform/services';
import {serviceTime} from '../../platform/time';
import {withAccount} from '../records/lock';
import type {Subscriber} from '../records/subscriber';
import {findUserOfAccount} from '../records/users';
import type {Notice} from './notify';
import {prefsOf} from './prefs';

async function upcomingReminders({db, features}: Storage, caller: Subscriber): Promise<Reminder[]> {
  const {timeZone} = caller.account;
  const coming = await Promise.all(
    features.map(feature => feature.comingReminders?.(db.read, caller, features) ?? []),
  );
  return coming
    .flat()
    .filter(({at}) => at > caller.now)
    .map(({at, link = null, ...notice}) => ({...notice, link, at: serviceTime(at, timeZone)}));
}

export const deviceRoutes = [
  route({
    ...appRoute('GET /v1/notification-prefs'),
    access: 'subscriber',
    summary: 'Which notices reach the device and email',
    handle: async ({caller}, {db}) => prefsOf(await findUserOfAccount(db.read, caller.account.id)),
  }),
  route({
    ...appRoute('PUT /v1/notification-prefs'),
    access: 'subscriber',
    summary: 'Set the toggles that are sent; the inbox gets everything regardless',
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
    ...appRoute('GET /v1/reminders'),
    summary: 'Due-date and appointment reminders still to come, for the phone to schedule',
    access: 'subscriber',
    handle: async ({caller}, services) => ({items: await upcomingReminders(services, caller)}),
  }),
];

declare module '../../platform/feature' {
  interface Feature {
    /** Its notices that are known ahead, each with its time, for the phone to schedule. */
    comingReminders?(
      db: Reader,
      caller: Subscriber,
      features: Storage['features'],
    ): Promise<(Notice & {at: number})[]>;
  }
}
