import cors from 'cors';
import express, {type Express} from 'express';
import helmet from 'helmet';
import {z} from 'zod';
import type {Services} from '../services';
import {mountRoute} from './mount';
import {describeApi} from './openapi';
import {notFound, problemHandler} from './problem';
import {route, type Route} from './route';
import {webApp} from './webApp';

const health = route({
  method: 'get',
  path: '/health',
  summary: 'Whether the process is up',
  access: 'public',
  reply: z.object({status: z.literal('ok')}),
  handle: async () => ({status: 'ok' as const}),
});

/** The middleware in front of every route. */
export function baseApp({settings}: Services): Express {
  const app = express();
  app.set('etag', false).set('trust proxy', settings.TRUSTED_PROXIES);
  app.use(
    helmet({
      contentSecurityPolicy: {useDefaults: false, directives: {defaultSrc: ["'none'"]}},
      // The browser build keeps hold of the card window that it opens, to close it.
      crossOriginOpenerPolicy: {policy: 'same-origin-allow-popups'},
    }),
    cors({origin: new URL(settings.PUBLIC_URL).origin}),
  );
  return app;
}

export function createApp(services: Services, featureRoutes: Route[]): Express {
  const app = baseApp(services);
  const routes = [...featureRoutes, health];
  routes.forEach(each => mountRoute(app, each, services));
  let description: object | undefined;
  app.get('/openapi.json', (_req, res) => res.json((description ??= describeApi(routes))));
  app.use(webApp());
  app.use(() => {
    throw notFound('address');
  });
  app.use(problemHandler(services.log));
  return app;
}
