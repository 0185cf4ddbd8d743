import {z} from 'zod';
import {appRoute} from '#common/appRoutes';
import {instantField, line, referenceField, zipField} from '#common/fields';
import {outageSchema} from '#common/outages';
import {timeZoneOfZip} from '../../account/records/places';
import {retryOnDuplicate} from '../../platform/db/retryOnDuplicate';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';
import type {Storage} from '../../platform/services';
import {outagesSection} from './homeSection';
import {presentOutage} from './present';
import type {OutageRow} from './tables';
import {restoreNotices, watchRoutes} from './watches';

const outageInputSchema = outageSchema.pick({service: true, status: true}).extend({
  zip: zipField,
  description: line(400),
  startedAt: instantField,
  etaAt: instantField.nullish(),
});

/** The ZIP list lacks the Caribbean and Pacific territories, whose prefixes give their zones. */
const zoneOf = (zip: string) =>
  timeZoneOfZip(zip) ??
  ((/^00[6-9]/.test(zip) && 'America/Puerto_Rico') || (/^969/.test(zip) && 'Pacific/Guam') || null);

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
        const rows = await db.read
          .selectFrom('outages')
          .selectAll()
          .where('zip', '=', zip)
          .where('resolvedAt', 'is', null)
          .where('startedAt', '<=', clock())
          .execute();
        const zone = zoneOf(zip);
        return {items: rows.map(row => presentOutage(row, zone ?? 'UTC')), knownZip: zone !== null};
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
        return presentOutage(row, zoneOf(row.zip) ?? 'UTC');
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
