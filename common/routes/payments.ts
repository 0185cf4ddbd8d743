import {z} from 'zod';
import {byId, listOf} from '../fields';
import {idempotencyKeyField, paymentRequestSchema, paymentSchema} from '../payments';
import type {RouteShapes} from './shape';

export const paymentShapes = {
  'POST /v1/payments': {body: paymentRequestSchema, reply: paymentSchema},
  'GET /v1/payments': {
    query: z.object({
      idempotencyKey: idempotencyKeyField.optional(),
      status: paymentSchema.shape.status.optional(),
      withinDays: z.coerce.number().int().min(1).max(3650).optional(),
    }),
    reply: listOf(paymentSchema),
  },
  'GET /v1/payments/:id': {params: byId, reply: paymentSchema},
  'GET /v1/payments/:id/pdf': {params: byId, reply: 'application/pdf'},
} as const satisfies RouteShapes;
