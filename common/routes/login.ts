import {
  codeSchema,
  passwordResetSchema,
  refreshBody,
  registrationSchema,
  resetRequestSchema,
  revokeBody,
  signInSchema,
  tokensSchema,
} from '../auth';
import {emailChangeSchema, passwordChangeSchema, profileSchema} from '../profile';
import type {RouteShapes} from './shape';

export const loginShapes = {
  'POST /v1/deletion-requests': {},
  'POST /v1/registrations': {body: registrationSchema, reply: tokensSchema},
  'POST /v1/sessions': {body: signInSchema, reply: tokensSchema},
  'POST /v1/sessions/refresh': {body: refreshBody, reply: tokensSchema},
  'POST /v1/sessions/revoke': {body: revokeBody},
  'POST /v1/password-resets': {body: resetRequestSchema},
  'POST /v1/password-resets/confirm': {body: passwordResetSchema, reply: tokensSchema},
  'PUT /v1/password': {body: passwordChangeSchema},
  'POST /v1/email-codes': {},
  'POST /v1/email-changes': {body: emailChangeSchema},
  'POST /v1/email-confirmations': {body: codeSchema},
  'DELETE /v1/other-sessions': {},
  'GET /v1/profile': {reply: profileSchema},
} as const satisfies RouteShapes;
