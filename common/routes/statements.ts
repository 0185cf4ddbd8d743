import {z} from 'zod';
import {activityEntrySchema, activityKindSchema} from '../activity';
import {billQuestionSchema, questionRequestSchema} from '../billQuestions';
import {byId, listOf, pageOf} from '../fields';
import {paperlessRequestSchema, paperlessSchema} from '../paperless';
import {statementSchema} from '../statements';
import {billingYearSchema, yearField} from '../years';
import type {RouteShapes} from './shape';

const byYear = z.object({year: yearField});

export const statementShapes = {
  'GET /v1/activity': {
    query: z.object({
      before: z.coerce.number().int().positive().optional(),
      kind: activityKindSchema.optional(),
      year: yearField.optional(),
    }),
    reply: pageOf(activityEntrySchema),
  },
  'GET /v1/statements': {reply: listOf(statementSchema)},
  'GET /v1/statements/:id': {params: byId, reply: statementSchema},
  'GET /v1/statements/:id/pdf': {params: byId, reply: 'application/pdf'},
  'GET /v1/bill-questions': {reply: listOf(billQuestionSchema)},
  'POST /v1/bill-questions': {body: questionRequestSchema, reply: billQuestionSchema},
  'GET /v1/years': {reply: listOf(z.int())},
  'GET /v1/years/:year': {params: byYear, reply: billingYearSchema},
  'GET /v1/years/:year/pdf': {params: byYear, reply: 'application/pdf'},
  'GET /v1/years/:year/csv': {params: byYear, reply: 'text/csv'},
  'GET /v1/paperless': {reply: paperlessSchema},
  'PUT /v1/paperless': {body: paperlessRequestSchema, reply: paperlessSchema},
} as const satisfies RouteShapes;
