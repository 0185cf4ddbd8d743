import {createHash, timingSafeEqual} from 'node:crypto';
import type {Request} from 'express';
import {findSubscriber, requireActive, type Subscriber} from '../auth/subscriber';
import type {Services} from '../services';
import {Problem} from './problem';

/** Who may call a route, and what its handler learns about them. */
export interface Caller {
  public: undefined;
  /** A signed-in subscriber whose account is active. */
  subscriber: Subscriber;
  /** A signed-in subscriber, even of a suspended or closed account. */
  anySubscriber: Subscriber;
  /** A valid access token; the handler reads and admits the subscriber in its own query. */
  accessToken: {sessionId: string};
  admin: undefined;
  /** The help editor's token, which opens nothing else, or the admin's. */
  editor: undefined;
  /** The agent console's token, which opens nothing else. */
  agent: undefined;
  /** The metrics scraper's token, which opens nothing else, or the admin's. */
  monitor: undefined;
}
export type Access = keyof Caller;

const bearerToken = (req: Request) => /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

const digest = (text: string) => createHash('sha256').update(text).digest();

export const secretsMatch = (given: string, expected: string) =>
  timingSafeEqual(digest(given), digest(expected));

function requireToken(req: Request, accepted: (string | undefined)[]): undefined {
  const given = bearerToken(req);
  if (!given || !accepted.some(token => token && secretsMatch(given, token))) {
    throw new Problem(401, 'unauthorized', 'This route needs its own bearer token.');
  }
}

const sessionIdOf = (req: Request, services: Services) =>
  services.accessTokens.sessionIdOf(bearerToken(req) ?? '');

type Guard<Who extends Access> = (
  req: Request,
  services: Services,
) => Caller[Who] | Promise<Caller[Who]>;

export const guards: {[Who in Access]: Guard<Who>} = {
  public: () => undefined,
  subscriber: async (req, services) =>
    requireActive(await findSubscriber(services, sessionIdOf(req, services))),
  anySubscriber: (req, services) => findSubscriber(services, sessionIdOf(req, services)),
  accessToken: (req, services) => ({sessionId: sessionIdOf(req, services)}),
  admin: (req, {settings}) => requireToken(req, [settings.ADMIN_TOKEN]),
  editor: (req, {settings}) => requireToken(req, [settings.EDITOR_TOKEN, settings.ADMIN_TOKEN]),
  agent: (req, {settings}) => requireToken(req, [settings.AGENT_TOKEN]),
  monitor: (req, {settings}) => requireToken(req, [settings.METRICS_TOKEN, settings.ADMIN_TOKEN]),
};
