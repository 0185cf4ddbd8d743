import type {PasswordReset, Registration, SignIn} from '#common/auth';
import {publicApi} from '../../api/client';
import {beginSession} from '../../api/session';

export const signIn = (login: SignIn) =>
  publicApi('POST /v1/sessions', {body: login}).then(beginSession);

export const register = (registration: Registration) =>
  publicApi('POST /v1/registrations', {body: registration}).then(beginSession);

export const requestResetCode = (email: string) =>
  publicApi('POST /v1/password-resets', {body: {email}});

export const resetPassword = (reset: PasswordReset) =>
  publicApi('POST /v1/password-resets/confirm', {body: reset}).then(beginSession);
