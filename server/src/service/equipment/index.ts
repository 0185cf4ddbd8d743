import {appRoute} from '#common/appRoutes';
import type {Device} from '#common/equipment';
import {withAccount} from '../../account/records/lock';
import type {Subscriber} from '../../account/records/subscriber';
import type {Reader} from '../../platform/db/database';
import type {Feature} from '../../platform/feature';
import {found} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {serviceTime} from '../../platform/time';
import {adminRoutes} from './adminRoutes';
import {devicesImport} from './devicesImport';
import {modemProbes} from './modemProbes';
import {
  findRefresh,
  latestRefreshes,
  overdueRefreshes,
  presentRefresh,
  requestRefresh,
} from './refreshes';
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
      ...appRoute('PUT /v1/refreshes/:id/outcome'),
      summary: 'Say whether a refresh fixed the trouble',
      access: 'subscriber',
      async handle({caller, params, body}, {db}) {
        const refresh = await findRefresh(db.read, params.id);
        const {id} = found(refresh?.accountId === caller.account.id ? refresh : null, 'refresh');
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
  sweeps: {overdueRefreshes, modemProbes},
  settings: snmpSettings,
  imports: {devices: devicesImport},
};
