import {z} from 'zod';
import {appRoute} from '#common/appRoutes';
import {instantField, line, referenceField, zipField} from '#common/fields';
import {outageSchema} from '#common/outages';
import {timeZoneOfZip} from '../../account/records/places';
import type {Reader} from '../../platform/db/database';
import {retryOnDuplicate} from '../../platform/db/retryOnDuplicate';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';
import type {Storage} from '../../platform/services';
import {outagesSection} from './homeSection';
import {presentOutage} from './present';
import type {OutageRow} from './tables';
import {outagesUnderWay} from './underWay';
import {restoreNotices, watchRoutes} from './watches';

const outageInputSchema = outageSchema.pick({service: true, status: true}).extend({
  zip: zipField,
  description: line(400),
  startedAt: instantField,
  etaAt: instantField.nullish(),
});

async function hasSubscribers(db: Reader, zip: string): Promise<boolean> {
  const account = await db
    .selectFrom('accounts')
    .select('id')
    .where('zip', '=', zip)
    .where('status', '!=', 'closed')
    .limit(1)
    .executeTakeFirst();
  return account !== undefined;
}

function putOutage({db, clock}: Storage, id: string, input: z.infer<typeof outageInputSchema>) {
  return db.write(async tx => {
    const before = await tx
      .selectFrom('outages')
      .select('resolvedAt')
      .where('id', '=', id)
      .executeTakeFirst();
    const row: OutageRow = {
      ...input,
      id,
      startedAt: Date.parse(input.startedAt),
      etaAt: input.etaAt ? Date.parse(input.etaAt) : null,
      resolvedAt: input.status === 'resolved' ? (before?.resolvedAt ?? clock()) : null,
    };
    await (before
      ? tx.updateTable('outages').set(row).where('id', '=', id).execute()
      : tx.insertInto('outages').values(row).execute());
    await tx
      .updateTable('outage_watches')
      .set({notifyAt: row.resolvedAt})
      .where('outageId', '=', id)
      .execute();
    return row;
  });
}

export const outages: Feature = {
  sweeps: {restoreNotices},
  routes: [
    route({
      ...appRoute('GET /v1/outages'),
      summary: 'Outages under way in a ZIP code',
      access: 'public',
      async handle({query: {zip}}, {db, clock}) {
        const now = clock();
        const rows = await outagesUnderWay(db.read, zip, now);
        const zone = timeZoneOfZip(zip);
        return {
          items: rows.map(row => presentOutage(row, zone ?? 'UTC', now)),
          knownZip: zone !== null,
          served: rows.length > 0 || (await hasSubscribers(db.read, zip)),
        };
      },
    }),
    ...watchRoutes,
    route({
      method: 'put',
      path: '/admin/v1/outages/:id',
      summary: 'Report, update or resolve an outage',
      access: 'admin',
      params: z.object({id: referenceField}),
      body: outageInputSchema,
      reply: outageSchema,
      async handle({params, body}, services) {
        const row = await retryOnDuplicate(() => putOutage(services, params.id, body));
        return presentOutage(row, timeZoneOfZip(row.zip) ?? 'UTC', services.clock());
      },
    }),
  ],
  on: {
    async loginRemoved({tx, account}) {
      await tx.deleteFrom('outage_watches').where('accountId', '=', account.id).execute();
    },
  },
  homeSections: {outages: outagesSection},
};
