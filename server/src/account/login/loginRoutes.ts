import {appRoute} from '#common/appRoutes';
import {route} from '../../platform/http/route';
import {changePassword} from './changePassword';
import {beginEmailChange, confirmAddress, resendAddressCode} from './loginAddress';
import {withLogin} from './ownLogin';
import {closeSessionsOf} from './sessions';

export const loginRoutes = [
  route({
    ...appRoute('PUT /v1/password'),
    summary: 'Change the password, and sign out every other device',
    access: 'subscriber',
    handle: ({caller, body}, services) => changePassword(services, caller, body),
  }),
  route({
    ...appRoute('POST /v1/email-codes'),
    summary: "Email a code to the login's address, if it is not yet confirmed",
    access: 'subscriber',
    handle: ({caller}, services) => resendAddressCode(services, caller),
  }),
  route({
    ...appRoute('POST /v1/email-changes'),
    summary: 'Email a code to the address that the login is to have',
    access: 'subscriber',
    handle: ({caller, body}, services) => beginEmailChange(services, caller, body),
  }),
  route({
    ...appRoute('POST /v1/email-confirmations'),
    summary: "Confirm the login's address, or complete its change",
    access: 'subscriber',
    handle: ({caller, body}, services) => confirmAddress(services, caller, body.code),
  }),
  route({
    ...appRoute('DELETE /v1/other-sessions'),
    summary: 'Sign out every device but this one',
    access: 'subscriber',
    handle: ({caller}, services) =>
      withLogin(services, caller, ({tx}, user) => closeSessionsOf(tx, user.id, caller.sessionId)),
  }),
];
