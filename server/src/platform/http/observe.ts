import type {RequestHandler} from 'express';
import {SECOND} from '#common/dates';
import type {Services} from '../services';

/** Times and logs each request by its route's pattern, since a real path can name an account. */
export function observeRequests({metrics, log}: Services): RequestHandler {
  return (req, res, next) => {
    const start = performance.now();
    res.on('finish', () => {
      const ms = performance.now() - start;
      const route = req.route ? `${req.method} ${req.route.path}` : 'other';
      const status = res.statusCode;
      metrics.requests.observe({route, status}, ms / SECOND);
      const isRoutine = req.method === 'GET' && status < 400 && ms < SECOND;
      log[isRoutine ? 'debug' : 'info']({route, status, ms: Math.round(ms)}, 'request');
    });
    next();
  };
}
