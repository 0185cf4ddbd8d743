import {z} from 'zod';
import {cardFormSchema, paymentMethodSchema} from '../cards';
import {byId, listOf} from '../fields';
import type {RouteShapes} from './shape';

export const paymentMethodShapes = {
  'POST /v1/card-forms': {
    body: z.object({save: z.boolean('Say whether to save the card: true or false.')}),
    reply: cardFormSchema,
  },
  'GET /v1/card-forms/:id': {params: byId, reply: cardFormSchema},
  'GET /v1/payment-methods': {reply: listOf(paymentMethodSchema)},
  'PUT /v1/payment-methods/:id/default': {params: byId, reply: paymentMethodSchema},
  'DELETE /v1/payment-methods/:id': {params: byId},
} as const satisfies RouteShapes;
