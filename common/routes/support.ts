import {z} from 'zod';
import {centerSchema, centerSearchSchema} from '../centers';
import {feedbackSchema, textEnrollmentSchema, textStatusSchema} from '../contact';
import {listOf} from '../fields';
import {idempotencyKeyField} from '../payments';
import type {RouteShapes} from './shape';

export const supportShapes = {
  'GET /v1/payment-centers': {query: centerSearchSchema, reply: listOf(centerSchema)},
  'POST /v1/chats': {reply: z.object({conversationId: z.string()})},
  'GET /v1/chats/latest': {reply: z.object({conversationId: z.string().nullable()})},
  'GET /v1/text-enrollment': {reply: textStatusSchema},
  'PUT /v1/text-enrollment': {body: textEnrollmentSchema},
  'DELETE /v1/text-enrollment': {},
  'POST /v1/feedback': {
    body: feedbackSchema.extend({idempotencyKey: idempotencyKeyField.optional()}),
  },
} as const satisfies RouteShapes;
