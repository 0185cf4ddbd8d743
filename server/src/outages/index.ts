import {z} from 'zod';
import {instantField, line, referenceField, zipField} from '../../../common/fields';
import {outageSchema} from '../../../common/outages';
import {timeZoneOfZip} from '../accounts/places';
import {retryOnDuplicate} from '../db/retryOnDuplicate';
import type {Feature} from '../feature';
import {route} from '../http/route';
import type {Storage} from '../services';
import {presentOutage} from './present';
import type {OutageRow} from './tables';

const outageInputSchema = outageSchema.pick({service: true, status: true}).extend({
  zip: zipField,
  description: line(400),
  startedAt: instantField,
  etaAt: instantField.nullish(),
});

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
    return row;
  });
}

export const outages: Feature = {
  routes: [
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
        return presentOutage(row, timeZoneOfZip(row.zip) ?? 'UTC');
      },
    }),
  ],
};
