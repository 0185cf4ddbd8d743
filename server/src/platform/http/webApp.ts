import compression from 'compression';
import express, {type Router} from 'express';
import helmet from 'helmet';
import provider from '../../../../provider.json';
import {WEB_BUILD_DIR} from '../paths';

/** Serves the browser build. Any page address gets its shell, and the app picks the screen. */
export function webApp(): Router {
  const sentryOrigins = provider.sentryDsn ? [new URL(provider.sentryDsn).origin] : [];
  return express
    .Router()
    .use(
      compression(),
      helmet.contentSecurityPolicy({
        directives: {
          connectSrc: ["'self'", ...sentryOrigins],
          // Statements are shown from a blob; help guides carry pictures from other sites.
          frameSrc: ['blob:'],
          objectSrc: ['blob:'],
          imgSrc: ["'self'", 'data:', 'https:'],
          upgradeInsecureRequests: null,
        },
      }),
    )
    .use('/assets', express.static(`${WEB_BUILD_DIR}/assets`, {immutable: true, maxAge: '1y'}))
    .use(express.static(WEB_BUILD_DIR))
    .get(/^\/(?!(v1|admin|agent|assets|webhooks)\/)[^.]*$/, (_req, res, next) =>
      res.sendFile('index.html', {root: WEB_BUILD_DIR}, error => error && next()),
    );
}
