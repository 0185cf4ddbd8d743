import type {RequestListener} from 'node:http';
import type {DestinationStream} from 'pino';
import {createAccessTokens} from './auth/accessTokens';
import {createThrottles} from './auth/throttles';
import {openDatabase} from './db/database';
import {features, gauges, routes, sweeps} from './features';
import {createApp} from './http/app';
import {listen} from './http/listen';
import {createLog} from './log';
import {createMailer} from './mail/transport';
import {createMetrics} from './operation/metrics';
import {createPrinter} from './pdf/printer';
import {createHyperswitch} from './processor/hyperswitch';
import type {Services} from './services';
import {type Environment, readSettings, settingsSchema} from './settings';
import {scheduleSweeps} from './sweeps/scheduler';
import type {Clock} from './time';

export interface ServerOptions {
  clock?: Clock;
  logDestination?: DestinationStream;
  /** False leaves timed work to the caller, through `sweep`. */
  timers?: boolean;
}

interface RunningServer {
  url: string;
  services: Services;
  /** Runs every sweep once, in turn, or only the one named. */
  sweep(only?: string): Promise<void>;
  stop(): Promise<void>;
}

export async function startServer(
  environment: Environment,
  {clock = Date.now, logDestination, timers = true}: ServerOptions = {},
): Promise<RunningServer> {
  const given = readSettings(settingsSchema, environment);
  const db = await openDatabase(given);
  const throttles = await createThrottles(db);
  const listener = await listen(given.PORT, given.HOST);
  const settings = {...given, PUBLIC_URL: given.PUBLIC_URL ?? listener.url};
  const log = createLog(settings.LOG_LEVEL, logDestination);
  const services: Services = {
    settings,
    db,
    clock,
    throttles,
    log,
    metrics: createMetrics({db, clock}, gauges),
    processor: createHyperswitch(settings),
    printer: createPrinter(log),
    accessTokens: createAccessTokens(settings.TOKEN_SECRET, clock),
    mailer: createMailer(settings),
  };

  const app = createApp(services, routes);
  const starting = Promise.all(features.map(feature => feature.start?.(services, listener.http)));
  // The port is already open, so an early request waits here until the features are ready.
  const hold: RequestListener = (req, res) => starting.then(() => app(req, res));
  listener.http.on('request', hold);
  const stopFeatures = await starting;
  listener.http.off('request', hold).on('request', app);
  const stopSweeps = timers ? scheduleSweeps(services, sweeps) : undefined;

  return {
    url: listener.url,
    services,
    async sweep(only) {
      for (const [, sweep] of sweeps.filter(([name]) => name === (only ?? name))) {
        await sweep(services, new AbortController().signal);
      }
    },
    async stop() {
      await Promise.all([listener.close(), stopSweeps?.(), ...stopFeatures.map(stop => stop?.())]);
      services.mailer.close();
      await Promise.all([db.close(), services.printer.close()]);
    },
  };
}
