import {autopayRequestSchema, autopaySchema} from '../autopay';
import type {RouteShapes} from './shape';

export const automaticPaymentShapes = {
  'GET /v1/autopay': {reply: autopaySchema},
  'PUT /v1/autopay': {body: autopayRequestSchema, reply: autopaySchema},
  'DELETE /v1/autopay': {},
} as const satisfies RouteShapes;
