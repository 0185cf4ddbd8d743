import type {RequestHandler} from 'express';
import {MINUTE} from '#common/dates';
import {alertDaily} from '../alerts';
import type {Services} from '../services';

const MESSAGE =
  'A request came with a forwarding header, but TRUSTED_PROXIES is 0. If the server is behind a proxy, all subscribers are being throttled as one address: set it to the number of proxies.';

/** Anyone can send such a header, so it costs one write in ten minutes at most. */
export function watchForUntrustedProxy(services: Services): RequestHandler {
  let alertedAt = 0;
  return ({headers}, _res, next) => {
    const isForwarded = headers['x-forwarded-for'] ?? headers.forwarded ?? headers['x-real-ip'];
    if (!isForwarded || Math.abs(services.clock() - alertedAt) < 10 * MINUTE) {
      return next();
    }
    alertedAt = services.clock();
    alertDaily(services, 'untrusted_proxy', MESSAGE)
      .catch(err => services.log.error({err}, 'an alert was not stored'))
      .then(() => next());
  };
}
