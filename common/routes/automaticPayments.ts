import {autopayRequestSchema, autopaySchema} from '../autopay';
import {byId, listOf} from '../fields';
import {scheduledPaymentSchema, scheduleRequestSchema} from '../scheduledPayments';
import type {RouteShapes} from './shape';

export const automaticPaymentShapes = {
  'GET /v1/autopay': {reply: autopaySchema},
  'PUT /v1/autopay': {body: autopayRequestSchema, reply: autopaySchema},
  'DELETE /v1/autopay': {},
  'POST /v1/scheduled-payments': {body: scheduleRequestSchema, reply: scheduledPaymentSchema},
  'GET /v1/scheduled-payments': {reply: listOf(scheduledPaymentSchema)},
  'DELETE /v1/scheduled-payments/:id': {params: byId},
} as const satisfies RouteShapes;
