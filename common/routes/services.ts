import {z} from 'zod';
import {addOnOrderSchema, addOnSchema} from '../addOns';
import {appointmentSchema} from '../appointments';
import {byId, centsField, listOf, zipField} from '../fields';
import {outageSchema} from '../outages';
import type {RouteShapes} from './shape';

export const serviceShapes = {
  'GET /v1/add-ons': {reply: listOf(addOnSchema)},
  'POST /v1/add-ons/:id/orders': {
    params: byId,
    body: z.object({monthlyCents: centsField.optional()}),
    reply: addOnOrderSchema,
  },
  'DELETE /v1/add-on-orders/:id': {params: byId, reply: addOnOrderSchema},
  'GET /v1/appointments': {reply: listOf(appointmentSchema)},
  'GET /v1/outages': {
    query: z.object({zip: zipField}),
    reply: listOf(outageSchema).extend({
      knownZip: z.boolean(),
      served: z.boolean().describe('It has an outage, or an account that is not closed.'),
    }),
  },
  'GET /v1/outage-watches': {reply: listOf(z.object({id: z.string(), outageId: z.string()}))},
  'PUT /v1/outages/:id/watch': {params: byId},
  'DELETE /v1/outages/:id/watch': {params: byId},
} as const satisfies RouteShapes;
