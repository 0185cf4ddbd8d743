import type {Request} from 'express';
import {bearerToken, type Guards} from '../../platform/http/access';
import type {Services} from '../../platform/services';
import {findSubscriber, requireActive, type Subscriber} from './subscriber';

const sessionIdOf = (req: Request, services: Services) =>
  services.accessTokens.sessionIdOf(bearerToken(req) ?? '');

export const subscriberGuards = {
  subscriber: async (req, services) =>
    requireActive(await findSubscriber(services, sessionIdOf(req, services))),
  anySubscriber: (req, services) => findSubscriber(services, sessionIdOf(req, services)),
  accessToken: (req, services) => ({sessionId: sessionIdOf(req, services)}),
} satisfies Partial<Guards>;

declare module '../../platform/http/access' {
  interface Caller {
    /** A signed-in subscriber whose account is active. */
    subscriber: Subscriber;
    /** A signed-in subscriber, even of a suspended or closed account. */
    anySubscriber: Subscriber;
    /** A valid access token; the handler reads and admits the subscriber in its own query. */
    accessToken: {sessionId: string};
  }
}
