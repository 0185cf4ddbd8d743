import {z} from 'zod';
import {checkSchema, deviceListSchema, refreshSchema} from '../equipment';
import {byId} from '../fields';
import type {RouteShapes} from './shape';

export const equipmentShapes = {
  'GET /v1/devices': {reply: deviceListSchema},
  'POST /v1/devices/:id/refreshes': {params: byId, reply: refreshSchema},
  'POST /v1/devices/:id/checks': {
    params: byId,
    body: z.object({
      cablesChecked: z
        .boolean()
        .optional()
        .describe('The subscriber has just gone over the cables.'),
    }),
    reply: checkSchema,
  },
  'DELETE /v1/refreshes/:id': {params: byId, reply: refreshSchema},
  'PUT /v1/refreshes/:id/outcome': {params: byId, body: z.object({fixed: z.boolean()})},
} as const satisfies RouteShapes;
