import {z} from 'zod';
import {activityEntrySchema} from '../activity';
import {byId, listOf, pageOf} from '../fields';
import {statementSchema} from '../statements';
import type {RouteShapes} from './shape';

export const statementShapes = {
  'GET /v1/activity': {
    query: z.object({before: z.coerce.number().int().positive().optional()}),
    reply: pageOf(activityEntrySchema),
  },
  'GET /v1/statements': {reply: listOf(statementSchema)},
  'GET /v1/statements/:id': {params: byId, reply: statementSchema},
  'GET /v1/statements/:id/pdf': {params: byId, reply: 'application/pdf'},
} as const satisfies RouteShapes;
