import {z} from 'zod';
import {appRoute} from '#common/appRoutes';
import {byId, centsField, line, paragraphs, referenceField, zipField} from '#common/fields';
import {withAccount} from '../../account/records/lock';
import {retryOnDuplicate} from '../../platform/db/retryOnDuplicate';
import {exportKind} from '../../platform/exports/kind';
import type {Feature} from '../../platform/feature';
import {found} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {endRequestRoutes, endRequestsExport} from './endRequests';
import {addOnsOf, findOrder, orderAddOn, settleOrder} from './orders';

const MAX_ZIPS = 15_000;

export const addOns: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/add-ons'),
      summary: 'The add-ons offered at the service address, or held by the account',
      access: 'subscriber',
      handle: async ({caller}, {db}) => ({items: await addOnsOf(db.read, caller.account)}),
    }),
    route({
      ...appRoute('POST /v1/add-ons/:id/orders'),
      summary: 'Order an add-on at the price shown; a repeat gets the same order',
      access: 'subscriber',
      handle: ({caller, params, body}, services) =>
        withAccount(services, caller.account.id, locked =>
          orderAddOn(locked, params.id, body.monthlyCents),
        ),
    }),
    route({
      method: 'put',
      path: '/admin/v1/add-ons/:code',
      summary: 'Offer an add-on; with no ZIP codes it is withdrawn',
      access: 'admin',
      params: z.object({code: referenceField}),
      body: z.object({
        name: line(80),
        monthlyCents: centsField.nonnegative(),
        terms: paragraphs(4000),
        availableZips: z.array(zipField).max(MAX_ZIPS),
      }),
      handle: ({params: {code: id}, body: {availableZips, ...facts}}, {db}) =>
        retryOnDuplicate(() =>
          db.write(async tx => {
            await tx.deleteFrom('add_ons').where('id', '=', id).execute();
            await tx
              .insertInto('add_ons')
              .values({id, ...facts})
              .execute();
            await tx.deleteFrom('add_on_zips').where('addOnId', '=', id).execute();
            if (availableZips.length > 0) {
              await tx
                .insertInto('add_on_zips')
                .values([...new Set(availableZips)].map(zip => ({zip, addOnId: id})))
                .execute();
            }
          }),
        ),
    }),
    route({
      method: 'put',
      path: '/admin/v1/add-on-orders/:id',
      summary: 'Activate or fail an order',
      access: 'admin',
      params: byId,
      body: z.object({status: z.enum(['active', 'failed'])}),
      async handle({params, body}, services) {
        const {accountId} = found(await findOrder(services.db.read, params.id), 'order');
        await withAccount(services, accountId, locked =>
          settleOrder(locked, params.id, body.status),
        );
      },
    }),
    ...endRequestRoutes,
  ],
  exports: {
    'add-on-orders': exportKind({
      table: 'add_on_orders',
      fields: {
        addOnId: row => row.addOnId,
        name: row => row.name,
        status: row => row.status,
        monthlyCents: row => row.monthlyCents,
        terms: row => row.terms,
      },
    }),
    'add-on-end-requests': endRequestsExport,
  },
};
