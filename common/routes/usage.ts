import {z} from 'zod';
import {dateField} from '../fields';
import {cycleDetailSchema, usageSchema} from '../usage';
import type {RouteShapes} from './shape';

export const usageShapes = {
  'GET /v1/usage': {reply: usageSchema},
  'GET /v1/usage/cycles/:id': {params: z.object({id: dateField}), reply: cycleDetailSchema},
} as const satisfies RouteShapes;
