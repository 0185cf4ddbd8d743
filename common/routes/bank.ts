import {bankAccountRequestSchema, bankConsentSchema, bankTermsSchema} from '../bank';
import {paymentMethodSchema} from '../cards';
import {byId} from '../fields';
import type {RouteShapes} from './shape';

export const bankShapes = {
  'GET /v1/bank-terms': {reply: bankTermsSchema},
  'POST /v1/bank-accounts': {body: bankAccountRequestSchema, reply: paymentMethodSchema},
  'PUT /v1/bank-accounts/:id/authorization': {
    params: byId,
    body: bankConsentSchema,
    reply: paymentMethodSchema,
  },
} as const satisfies RouteShapes;
