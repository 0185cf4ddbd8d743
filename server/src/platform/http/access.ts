import {createHash, timingSafeEqual} from 'node:crypto';
import type {Request} from 'express';
import type {Services} from '../services';
import {Problem} from './problem';

/** Who may call a route, and what its handler learns about them. */
export interface Caller {
  public: undefined;
  admin: undefined;
  /** The help editor's token, which opens nothing else, or the admin's. */
  editor: undefined;
  /** The agent console's token, which opens nothing else. */
  agent: undefined;
  /** The metrics scraper's token, which opens nothing else, or the admin's. */
  monitor: undefined;
}
export type Access = keyof Caller;

export const bearerToken = (req: Request) =>
  /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

const digest = (text: string) => createHash('sha256').update(text).digest();

export const secretsMatch = (given: string, expected: string) =>
  timingSafeEqual(digest(given), digest(expected));

function requireToken(req: Request, accepted: (string | undefined)[]): undefined {
  const given = bearerToken(req);
  if (!given || !accepted.some(token => token && secretsMatch(given, token))) {
    throw new Problem(401, 'unauthorized', 'This route needs its own bearer token.');
  }
}

type Guard<Who extends Access> = (
  req: Request,
  services: Services,
) => Caller[Who] | Promise<Caller[Who]>;

export type Guards = {[Who in Access]: Guard<Who>};

export const tokenGuards = {
  public: () => undefined,
  admin: (req, {settings}) => requireToken(req, [settings.ADMIN_TOKEN]),
  editor: (req, {settings}) => requireToken(req, [settings.EDITOR_TOKEN, settings.ADMIN_TOKEN]),
  agent: (req, {settings}) => requireToken(req, [settings.AGENT_TOKEN]),
  monitor: (req, {settings}) => requireToken(req, [settings.METRICS_TOKEN, settings.ADMIN_TOKEN]),
} satisfies Partial<Guards>;
