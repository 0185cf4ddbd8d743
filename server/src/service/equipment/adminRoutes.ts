import {z} from 'zod';
import {deviceTypeSchema, REFRESH_DEADLINE, refreshSchema} from '#common/equipment';
import {byId, listOf} from '#common/fields';
import {withAccountNumber} from '../../account/records/lock';
import {byAccountNumber} from '../../account/records/params';
import {found, Problem} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {putSignal, signalInputSchema} from './checks/signals';
import {deviceInputSchema, macField, putDevice, removeDevice} from './putDevice';
import {findRefresh} from './readRefreshes';
import {advance} from './refreshes';

const deviceRoute = {
  path: '/admin/v1/accounts/:number/devices/:mac',
  access: 'admin',
  params: byAccountNumber.extend({mac: macField}),
} as const;

const claimSchema = z.object({
  id: z.string(),
  accountNumber: z.string(),
  mac: z.string(),
  type: deviceTypeSchema,
  expiresAt: z.string(),
});

export const adminRoutes = [
  route({
    ...deviceRoute,
    method: 'put',
    summary: 'Add a device, or report its details and status',
    body: deviceInputSchema,
    handle: ({params, body}, services) =>
      withAccountNumber(services, params.number, locked =>
        putDevice(locked, services.settings, params.mac, body),
      ),
  }),
  route({
    ...deviceRoute,
    method: 'delete',
    summary: 'Remove a device and withdraw its refreshes',
    handle: ({params}, services) =>
      withAccountNumber(services, params.number, locked => removeDevice(locked, params.mac)),
  }),
  route({
    ...deviceRoute,
    method: 'put',
    path: `${deviceRoute.path}/signal`,
    summary: "Report a device's signal. The newest reading is kept",
    body: signalInputSchema,
    handle: ({params, body}, services) =>
      withAccountNumber(services, params.number, locked => putSignal(locked, params.mac, body)),
  }),
  route({
    method: 'post',
    path: '/admin/v1/refreshes/claims',
    summary: 'Claim queued refreshes, oldest first; each is handed out once',
    access: 'admin',
    body: z.object({limit: z.int().min(1).max(500).default(100)}),
    reply: listOf(claimSchema),
    handle: ({body}, {db, clock}) =>
      db.write(async tx => {
        const queued = await tx
          .selectFrom('refreshes')
          .innerJoin('devices', 'devices.id', 'refreshes.deviceId')
          .innerJoin('accounts', 'accounts.id', 'refreshes.accountId')
          .select(['refreshes.id', 'accountNumber', 'mac', 'type', 'requestedAt'])
          .where('queued', '=', 1)
          .where('requestedAt', '>', clock() - REFRESH_DEADLINE)
          .orderBy('requestedAt')
          .limit(body.limit)
          .execute();
        const items = [];
        for (const {requestedAt, ...claim} of queued) {
          const taken = await tx
            .updateTable('refreshes')
            .set({queued: null})
            .where('id', '=', claim.id)
            .where('queued', '=', 1)
            .executeTakeFirst();
          if (taken.numUpdatedRows > 0) {
            items.push({
              ...claim,
              expiresAt: new Date(requestedAt + REFRESH_DEADLINE).toISOString(),
            });
          }
        }
        return {items};
      }),
  }),
  route({
    method: 'put',
    path: '/admin/v1/refreshes/:id',
    summary: 'Report progress. Report rebooting first, and restart the device only on a 200',
    access: 'admin',
    params: byId,
    body: z.object({status: z.enum(['rebooting', 'done', 'failed'])}),
    reply: refreshSchema.pick({id: true, status: true}),
    async handle({params, body: {status}}, services) {
      const row = found(await findRefresh(services.db.read, params.id), 'refresh');
      const {refresh} = await advance(
        services,
        row,
        status === 'failed' ? {status, failure: 'refused'} : {status},
      );
      if (status === 'rebooting' && refresh.status !== 'rebooting') {
        throw new Problem(
          409,
          'refresh_withdrawn',
          'This refresh is over. Do not restart the device.',
        );
      }
      if (status === 'done' && refresh.orderedAt === null) {
        throw new Problem(
          409,
          'not_restarted',
          'A refresh is done only after it was reported as rebooting.',
        );
      }
      return {id: refresh.id, status: refresh.status};
    },
  }),
];
