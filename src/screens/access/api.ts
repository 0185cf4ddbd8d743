import type {PasswordReset, Registration, SignIn, Tokens} from '../../../common/auth';
import {publicApi} from '../../api/client';
import {beginSession} from '../../api/session';

const enterThrough = (url: string, body: object) =>
  publicApi.post<Tokens>(url, body).then(beginSession);

export const signIn = (login: SignIn) => enterThrough('/v1/sessions', login);

export const register = (registration: Registration) =>
  enterThrough('/v1/registrations', registration);

export const requestResetCode = (email: string) => publicApi.post('/v1/password-resets', {email});

export const resetPassword = (reset: PasswordReset) =>
  enterThrough('/v1/password-resets/confirm', reset);
