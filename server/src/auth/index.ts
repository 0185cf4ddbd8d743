import {z} from 'zod';
import {
  passwordResetSchema,
  registrationSchema,
  resetRequestSchema,
  signInSchema,
  tokensSchema,
} from '../../../common/auth';
import {MINUTE} from '../../../common/dates';
import {idField} from '../../../common/fields';
import type {Feature} from '../feature';
import {callerAddress} from '../http/callerAddress';
import {route} from '../http/route';
import {atMostEvery} from '../sweeps/sweep';
import {requestReset, resetPassword} from './passwordReset';
import {register} from './register';
import {closeSession, refreshSession} from './sessions';
import {signIn} from './signIn';

const NO_TOKEN = 'Give the refresh token.';
const refreshToken = z.string(NO_TOKEN).max(256);

const refreshBody = z.object({
  refreshToken,
  userId: idField
    .optional()
    .describe('With it, a refusal says `loginRemoved` if that login is gone.'),
});

const revokeBody = z
  .object({
    refreshToken: refreshToken.optional(),
    sessionId: idField
      .optional()
      .describe('In place of the token: its part between `rt_` and the dot.'),
  })
  .refine(body => (body.refreshToken ?? body.sessionId) !== undefined, {
    path: ['refreshToken'],
    error: NO_TOKEN,
  });

export const auth: Feature = {
  routes: [
    route({
      method: 'post',
      path: '/v1/registrations',
      summary: 'Create the login for an active account',
      access: 'public',
      body: registrationSchema,
      reply: tokensSchema,
      status: 201,
      handle: ({body, req}, services) => register(services, body, callerAddress(req)),
    }),
    route({
      method: 'post',
      path: '/v1/sessions',
      summary: 'Sign in',
      access: 'public',
      body: signInSchema,
      reply: tokensSchema,
      handle: ({body, req}, services) => signIn(services, body, callerAddress(req)),
    }),
    route({
      method: 'post',
      path: '/v1/sessions/refresh',
      summary: 'Trade a refresh token for new tokens',
      access: 'public',
      body: refreshBody,
      reply: tokensSchema,
      handle: ({body}, services) => refreshSession(services, body),
    }),
    route({
      method: 'post',
      path: '/v1/sessions/revoke',
      summary: 'Sign out the device that holds this refresh token',
      access: 'public',
      body: revokeBody,
      handle: ({body}, services) => closeSession(services, body),
    }),
    route({
      method: 'post',
      path: '/v1/password-resets',
      summary: 'Email a reset code; unknown emails get the same answer',
      access: 'public',
      body: resetRequestSchema,
      handle: ({body, req}, services) => requestReset(services, body.email, callerAddress(req)),
    }),
    route({
      method: 'post',
      path: '/v1/password-resets/confirm',
      summary: 'Set a new password and sign out every other device',
      access: 'public',
      body: passwordResetSchema,
      reply: tokensSchema,
      handle: ({body, req}, services) => resetPassword(services, body, callerAddress(req)),
    }),
  ],
  sweeps: {
    expiredCredentials: atMostEvery(10 * MINUTE, async ({db, clock}) => {
      await db.clearOldCounters();
      await db.write(async tx => {
        await tx.deleteFrom('sessions').where('expiresAt', '<', clock()).execute();
        await tx.deleteFrom('codes').where('expiresAt', '<', clock()).execute();
      });
    }),
  },
};
