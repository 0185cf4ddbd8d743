import cors from 'cors';
import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Services} from '../services';
import type {Guards} from './access';
import {mountRoute} from './mount';
import {observeRequests} from './observe';
import {describeApi} from './openapi';
import {notFound, problemHandler} from './problem';
import type {Route} from './route';
import {watchForUntrustedProxy} from './untrustedProxy';
import {webApp} from './webApp';

/** The middleware in front of every route. */
export function baseApp(services: Services): Express {
  const {settings} = services;
  const app = express();
  app.set('etag', false).set('trust proxy', settings.TRUSTED_PROXIES);
  app.use(
    observeRequests(services),
    helmet({
      contentSecurityPolicy: {useDefaults: false, directives: {defaultSrc: ["'none'"]}},
      // The browser build keeps hold of the card window that it opens, to close it.
      crossOriginOpenerPolicy: {policy: 'same-origin-allow-popups'},
    }),
    cors({origin: new URL(settings.PUBLIC_URL).origin}),
  );
  if (settings.TRUSTED_PROXIES === 0) {
    app.use(watchForUntrustedProxy(services));
  }
  return app;
}

export function createApp(services: Services, routes: Route[], guards: Guards): Express {
  const app = baseApp(services);
  routes.forEach(each => mountRoute(app, each, services, guards));
  let description: object | undefined;
  app.get('/openapi.json', (_req, res) => res.json((description ??= describeApi(routes))));
  app.use(webApp());
  app.use(() => {
    throw notFound('address');
  });
  app.use(problemHandler(services.log));
  return app;
}
