import {z} from 'zod';
import {type Device, deviceListSchema, refreshSchema} from '../../../common/equipment';
import {withAccount} from '../accounts/lock';
import type {Subscriber} from '../auth/subscriber';
import type {Reader} from '../db/database';
import type {Feature} from '../feature';
import {byId} from '../http/params';
import {found} from '../http/problem';
import {route} from '../http/route';
import {serviceTime} from '../time';
import {adminRoutes} from './adminRoutes';
import {modemProbes} from './modemProbes';
import {
  findRefresh,
  latestRefreshes,
  overdueRefreshes,
  presentRefresh,
  requestRefresh,
} from './refreshes';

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
      method: 'get',
      path: '/v1/devices',
      summary: 'Modems and cable boxes, with their recent refreshes',
      access: 'subscriber',
      reply: deviceListSchema,
      handle: async ({caller}, {db}) => ({
        items: await listDevices(db.read, caller),
        now: serviceTime(caller.now, caller.account.timeZone),
      }),
    }),
    route({
      method: 'post',
      path: '/v1/devices/:id/refreshes',
      summary: 'Restart a device, at most once in 15 minutes',
      access: 'subscriber',
      params: byId,
      reply: refreshSchema,
      status: 201,
      handle: ({caller, params}, services) =>
        withAccount(services, caller.account.id, locked =>
          requestRefresh(locked, services.settings, params.id),
        ),
    }),
    route({
      method: 'put',
      path: '/v1/refreshes/:id/outcome',
      summary: 'Say whether a refresh fixed the trouble',
      access: 'subscriber',
      params: byId,
      body: z.object({fixed: z.boolean()}),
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
};
