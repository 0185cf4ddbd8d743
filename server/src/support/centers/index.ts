import {z} from 'zod';
import {appRoute} from '#common/appRoutes';
import {centerFactsSchema, type centerSearchSchema, type Place} from '#common/centers';
import {referenceField} from '#common/fields';
import {locateZip} from '../../account/records/places';
import type {Feature} from '../../platform/feature';
import {invalidField} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {centersImport} from './centersImport';
import {putCenter} from './putCenter';

const LISTED = 10;
const EARTH_RADIUS_MILES = 3958.8;

function milesBetween(from: Place, to: Place): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const arc =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return Math.round(2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(arc, 1))) * 10) / 10;
}

function originOf({zip, lat, lng}: z.infer<typeof centerSearchSchema>): Place {
  const origin = lat !== undefined && lng !== undefined ? {lat, lng} : locateZip(zip ?? '');
  if (!origin) {
    throw invalidField(
      'zip',
      'We do not know that ZIP code. Check it, or try one nearby.',
      'unknown_zip',
    );
  }
  return origin;
}

const centerRoute = {
  path: '/admin/v1/payment-centers/:id',
  access: 'admin',
  params: z.object({id: referenceField}),
} as const;

export const centers: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/payment-centers'),
      summary: 'The ten nearest places to pay, from a ZIP code or a position',
      access: 'public',
      async handle({query}, {db}) {
        const origin = originOf(query);
        const rows = await db.read.selectFrom('payment_centers').selectAll().execute();
        const all = rows.map(({id, facts}) => {
          const center: z.infer<typeof centerFactsSchema> = JSON.parse(facts);
          return {id, ...center, distanceMiles: milesBetween(origin, center)};
        });
        return {items: all.sort((a, b) => a.distanceMiles - b.distanceMiles).slice(0, LISTED)};
      },
    }),
    route({
      ...centerRoute,
      method: 'put',
      summary: 'Add or replace a payment center',
      body: centerFactsSchema,
      handle: ({params: {id}, body}, {db}) => db.write(tx => putCenter(tx, id, body)),
    }),
    route({
      ...centerRoute,
      method: 'delete',
      summary: 'Remove a payment center',
      async handle({params}, {db}) {
        await db.write(tx =>
          tx.deleteFrom('payment_centers').where('id', '=', params.id).execute(),
        );
      },
    }),
  ],
  imports: {'payment-centers': centersImport},
};
