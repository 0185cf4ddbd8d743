import {z} from 'zod';
import {byId} from '../fields';
import {librarySchema} from '../help';
import type {RouteShapes} from './shape';

export const helpShapes = {
  'GET /v1/help/version': {reply: librarySchema.pick({version: true})},
  'GET /v1/help/articles': {reply: librarySchema},
  'PUT /v1/help/articles/:id/vote': {params: byId, body: z.object({helpful: z.boolean()})},
} as const satisfies RouteShapes;
