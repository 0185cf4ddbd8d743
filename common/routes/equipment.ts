import {z} from 'zod';
import {deviceListSchema, refreshSchema} from '../equipment';
import {byId} from '../fields';
import type {RouteShapes} from './shape';

export const equipmentShapes = {
  'GET /v1/devices': {reply: deviceListSchema},
  'POST /v1/devices/:id/refreshes': {params: byId, reply: refreshSchema},
  'PUT /v1/refreshes/:id/outcome': {params: byId, body: z.object({fixed: z.boolean()})},
} as const satisfies RouteShapes;
