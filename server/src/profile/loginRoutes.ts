import {codeSchema} from '../../../common/auth';
import {emailChangeSchema, passwordChangeSchema} from '../../../common/profile';
import {beginEmailChange, confirmAddress, resendAddressCode} from '../auth/loginAddress';
import {withLogin} from '../auth/ownLogin';
import {closeSessionsOf} from '../auth/sessions';
import {route} from '../http/route';
import {changePassword} from './changePassword';

export const loginRoutes = [
  route({
    method: 'put',
    path: '/v1/password',
    summary: 'Change the password, and sign out every other device',
    access: 'subscriber',
    body: passwordChangeSchema,
    handle: ({caller, body}, services) => changePassword(services, caller, body),
  }),
  route({
    method: 'post',
    path: '/v1/email-codes',
    summary: "Email a code to the login's address, if it is not yet confirmed",
    access: 'subscriber',
    handle: ({caller}, services) => resendAddressCode(services, caller),
  }),
  route({
    method: 'post',
    path: '/v1/email-changes',
    summary: 'Email a code to the address that the login is to have',
    access: 'subscriber',
    body: emailChangeSchema,
    handle: ({caller, body}, services) => beginEmailChange(services, caller, body),
  }),
  route({
    method: 'post',
    path: '/v1/email-confirmations',
    summary: "Confirm the login's address, or complete its change",
    access: 'subscriber',
    body: codeSchema,
    handle: ({caller, body}, services) => confirmAddress(services, caller, body.code),
  }),
  route({
    method: 'delete',
    path: '/v1/other-sessions',
    summary: 'Sign out every device but this one',
    access: 'subscriber',
    handle: ({caller}, services) =>
      withLogin(services, caller, ({tx}, user) => closeSessionsOf(tx, user.id, caller.sessionId)),
  }),
];
