import type {AppRoute, RequestOf} from '#common/appRoutes';
import {authorized} from './session';
import {send} from './transport';

type PartsOf<Name extends AppRoute> = keyof RequestOf<Name> extends never ? [] : [RequestOf<Name>];

/** Calls as the signed-in subscriber. */
export const api = <Name extends AppRoute>(name: Name, ...[parts]: PartsOf<Name>) =>
  authorized(token => send(name, parts ?? ({} as RequestOf<Name>), token));

/** Calls the routes that need no sign-in. */
export const publicApi = <Name extends AppRoute>(name: Name, parts: RequestOf<Name>) =>
  send(name, parts);
