import {appRoute} from '#common/appRoutes';
import {MINUTE} from '#common/dates';
import type {Feature} from '../../platform/feature';
import {callerAddress} from '../../platform/http/callerAddress';
import {route} from '../../platform/http/route';
import {atMostEvery} from '../../platform/sweeps/sweep';
import {serviceTime} from '../../platform/time';
import {findUserOfAccount} from '../records/users';
import {loginRoutes} from './loginRoutes';
import {requestReset, resetPassword} from './passwordReset';
import {register} from './register';
import {closeSession, refreshSession} from './sessions';
import {signIn} from './signIn';

export const auth: Feature = {
  routes: [
    route({
      ...appRoute('POST /v1/registrations'),
      summary: 'Create the login for an active account',
      access: 'public',
      status: 201,
      handle: ({body, req}, services) => register(services, body, callerAddress(req)),
    }),
    route({
      ...appRoute('POST /v1/sessions'),
      summary: 'Sign in',
      access: 'public',
      handle: ({body, req}, services) => signIn(services, body, callerAddress(req)),
    }),
    route({
      ...appRoute('POST /v1/sessions/refresh'),
      summary: 'Trade a refresh token for new tokens',
      access: 'public',
      handle: ({body}, services) => refreshSession(services, body),
    }),
    route({
      ...appRoute('POST /v1/sessions/revoke'),
      summary: 'Sign out the device that holds this refresh token',
      access: 'public',
      handle: ({body}, services) => closeSession(services, body),
    }),
    route({
      ...appRoute('POST /v1/password-resets'),
      summary: 'Email a reset code; unknown emails get the same answer',
      access: 'public',
      handle: ({body, req}, services) => requestReset(services, body.email, callerAddress(req)),
    }),
    route({
      ...appRoute('POST /v1/password-resets/confirm'),
      summary: 'Set a new password and sign out every other device',
      access: 'public',
      handle: ({body, req}, services) => resetPassword(services, body, callerAddress(req)),
    }),
    ...loginRoutes,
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
  staffLists: {
    async login(db, {account}) {
      const user = await findUserOfAccount(db, account.id);
      return user
        ? [{email: user.email, registeredAt: serviceTime(user.createdAt, account.timeZone)}]
        : [];
    },
  },
};
