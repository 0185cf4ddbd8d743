import {promisify} from 'node:util';
import express, {type Express} from 'express';
import type {Services} from '../services';
import type {Guards} from './access';
import {parseInput} from './problem';
import {Content, type Route, successStatus} from './route';

const SUBSCRIBER_BODY_BYTES = 32 * 1024;
const ADMIN_BODY_BYTES = 1024 * 1024;

function bodyReader(route: Route) {
  const limit =
    route.maxBodyBytes ??
    (route.path.startsWith('/v1/') ? SUBSCRIBER_BODY_BYTES : ADMIN_BODY_BYTES);
  const parser = route.rawBody ? express.raw : express.json;
  // Every caller sends a bearer token, never a cookie, so the content type guards nothing.
  return route.body || route.rawBody ? promisify(parser({limit, type: () => true})) : undefined;
}

export function mountRoute(app: Express, route: Route, services: Services, guards: Guards): void {
  const readBody = bodyReader(route);
  app[route.method](route.path, async (req, res) => {
    res.setHeader('Cache-Control', 'no-store');
    // The caller is checked first, so that a stranger's body is never read.
    const caller = await guards[route.access](req, services);
    await readBody?.(req, res);
    const params = route.params && parseInput(route.params, req.params);
    const query = route.query && parseInput(route.query, req.query);
    const body = route.body && parseInput(route.body, req.body ?? {});
    res.status(successStatus(route));
    const reply = await route.handle({caller, params, query, body, req, res}, services);
    if (res.headersSent) {
      res.end(`${JSON.stringify(reply)}\n`);
    } else if (reply instanceof Content) {
      if (reply.filename) {
        res.attachment(reply.filename);
      }
      res.type(String(route.reply)).send(reply.body);
    } else if (route.reply) {
      res.json(reply);
    } else {
      res.end();
    }
  });
}
