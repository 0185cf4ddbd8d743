// A request to end an add-on is a record of its own, so an order has no status for it.
import {z} from 'zod';
import type {AddOnOrder} from '#common/addOns';
import {appRoute} from '#common/appRoutes';
import {byId} from '#common/fields';
import {notify} from '../../account/notifications/notify';
import {type LockedAccount, withAccount} from '../../account/records/lock';
import {exportKind} from '../../platform/exports/kind';
import {found, Problem} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {newId} from '../../platform/ids';
import {findOrder, presentOrder} from './orders';

const ABOUT_ADD_ONS = {type: 'account', link: {screen: 'AddOns'}} as const;

async function askToEnd(locked: LockedAccount, orderId: string): Promise<AddOnOrder> {
  const {tx, account, now} = locked;
  const row = await findOrder(tx, orderId);
  const order = found(row?.accountId === account.id ? row : null, 'order');
  if (order.endRequestedAt) {
    return presentOrder(order, account);
  }
  const {accountId, addOnId, name, status} = order;
  if (status === 'failed') {
    throw new Problem(409, 'order_failed', `${name} was never added, so there is nothing to end.`);
  }
  await tx
    .updateTable('add_on_orders')
    .set({endRequestedAt: now})
    .where('id', '=', orderId)
    .execute();
  await tx
    .insertInto('add_on_end_requests')
    .values({id: newId(), accountId, orderId, addOnId, name, status: 'requested', createdAt: now})
    .execute();
  await notify(locked, {
    ...ABOUT_ADD_ONS,
    key: `add-on:${orderId}:ending`,
    title: `You asked to end ${name}`,
    body: 'We will tell you when it has ended.',
  });
  return presentOrder({...order, endRequestedAt: now}, account);
}

async function completeEnding(locked: LockedAccount, orderId: string): Promise<void> {
  const {tx} = locked;
  await tx
    .updateTable('add_on_end_requests')
    .set({status: 'completed', exportSequence: null})
    .where('orderId', '=', orderId)
    .where('status', '=', 'requested')
    .execute();
  const {name, status} = found(await findOrder(tx, orderId), 'order');
  // An order that was still waiting must not be activated afterwards.
  const calledOff = status === 'requested' && ({status: 'failed', exportSequence: null} as const);
  await tx
    .updateTable('add_on_orders')
    .set({heldAddOnId: null, ...calledOff})
    .where('id', '=', orderId)
    .execute();
  await notify(locked, {
    ...ABOUT_ADD_ONS,
    key: `add-on:${orderId}:ended`,
    title: `${name} has ended`,
    body: 'It is no longer on your account.',
  });
}

export const endRequestRoutes = [
  route({
    ...appRoute('DELETE /v1/add-on-orders/:id'),
    summary: 'Ask to end an add-on; a repeat changes nothing',
    access: 'subscriber',
    handle: ({caller, params}, services) =>
      withAccount(services, caller.account.id, locked => askToEnd(locked, params.id)),
  }),
  route({
    method: 'put',
    path: '/admin/v1/add-on-end-requests/:id',
    summary: 'Say that the add-on has ended, after which it can be ordered again',
    access: 'admin',
    params: byId,
    body: z.object({status: z.literal('completed')}),
    async handle({params}, services) {
      const request = await services.db.read
        .selectFrom('add_on_end_requests')
        .selectAll()
        .where('id', '=', params.id)
        .executeTakeFirst();
      const {accountId, orderId} = found(request, 'request');
      await withAccount(services, accountId, locked => completeEnding(locked, orderId));
    },
  }),
];

export const endRequestsExport = exportKind({
  table: 'add_on_end_requests',
  fields: {
    orderId: row => row.orderId,
    addOnId: row => row.addOnId,
    name: row => row.name,
    status: row => row.status,
  },
});
