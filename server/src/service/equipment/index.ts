import {appRoute} from '#common/appRoutes';
import type {Device} from '#common/equipment';
import {withAccount} from '../../account/records/lock';
import type {Subscriber} from '../../account/records/subscriber';
import type {Reader} from '../../platform/db/database';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';
import {pruneRows} from '../../platform/sweeps/prune';
import {serviceTime} from '../../platform/time';
import {adminRoutes} from './adminRoutes';
import {askModem} from './checks/askModem';
import {concludeCheck} from './checks/conclude';
import {rechecks} from './checks/rechecks';
import {standingCheck} from './checks/stored';
import {ownDevice} from './devices';
import {devicesImport} from './devicesImport';
import {modemProbes} from './modemProbes';
import {latestRefreshes, ownRefresh, presentRefresh} from './readRefreshes';
import {cancelRefresh, overdueRefreshes, requestRefresh} from './refreshes';
import {snmpSettings} from './settings';

const RECENT_REFRESHES = 5;

async function listDevices(db: Reader, {account, now}: Subscriber): Promise<Device[]> {
  const rows = await db
    .selectFrom('devices')
    .select(['id', 'accountId', 'type', 'model', 'label', 'mac', 'online'])
    .where('accountId', '=', account.id)
    .orderBy('type', 'desc')
    .orderBy('mac')
    .execute();
  return Promise.all(
    rows.map(async row => {
      const recent = await latestRefreshes(db, row.id, RECENT_REFRESHES);
      const recentRefreshes = recent.map(refresh => presentRefresh(refresh, now, account.timeZone));
      return {
        ...row,
        online: row.online === 1,
        lastRefresh: recentRefreshes[0] ?? null,
        recentRefreshes,
        lastCheck: await standingCheck(db, row, recent[0], now),
      };
    }),
  );
}

export const equipment: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/devices'),
      summary: 'Modems and cable boxes, with their recent refreshes',
      access: 'subscriber',
      handle: async ({caller}, {db}) => ({
        items: await listDevices(db.read, caller),
        now: serviceTime(caller.now, caller.account.timeZone),
      }),
    }),
    route({
      ...appRoute('POST /v1/devices/:id/refreshes'),
      summary: 'Restart a device, at most once in 15 minutes',
      access: 'subscriber',
      status: 201,
      handle: ({caller, params}, services) =>
        withAccount(services, caller.account.id, locked =>
          requestRefresh(locked, services.settings, params.id),
        ),
    }),
    route({
      ...appRoute('POST /v1/devices/:id/checks'),
      summary: 'Look at outages, the device and its signal, and advise one step. Restarts nothing',
      access: 'subscriber',
      async handle({caller: {account}, params, body}, services) {
        const device = await ownDevice(services.db.read, account.id, params.id);
        await services.throttles.count(['action', `check ${account.id}`]);
        const answer = await askModem(services, device);
        const {check} = await withAccount(services, account.id, locked =>
          concludeCheck(locked, device.id, answer, body),
        );
        return check;
      },
    }),
    route({
      ...appRoute('DELETE /v1/refreshes/:id'),
      summary: 'Cancel a refresh whose restart has not begun',
      access: 'subscriber',
      async handle({caller: {account, now}, params}, services) {
        const refresh = await ownRefresh(services.db.read, account.id, params.id);
        return presentRefresh(await cancelRefresh(services, refresh), now, account.timeZone);
      },
    }),
    route({
      ...appRoute('PUT /v1/refreshes/:id/outcome'),
      summary: 'Say whether a refresh fixed the trouble',
      access: 'subscriber',
      async handle({caller, params, body}, {db}) {
        const {id} = await ownRefresh(db.read, caller.account.id, params.id);
        await db.write(tx =>
          tx
            .updateTable('refreshes')
            .set({fixed: Number(body.fixed)})
            .where('id', '=', id)
            .execute(),
        );
      },
    }),
    ...adminRoutes,
  ],
  sweeps: {
    oldRefreshes: pruneRows('refreshes', 'requestedAt', 400),
    overdueRefreshes,
    modemProbes,
    rechecks,
  },
  settings: snmpSettings,
  imports: {devices: devicesImport},
};
