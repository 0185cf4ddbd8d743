import type {RequestListener} from 'node:http';
import type {DestinationStream} from 'pino';
import {subscriberGuards} from './account/records/guards';
import {features, routes, sweeps} from './features';
import {gather} from './platform/feature';
import {type Guards, tokenGuards} from './platform/http/access';
import {createApp} from './platform/http/app';
import {listen} from './platform/http/listen';
import {createLog} from './platform/log';
import {createMailer} from './platform/mail/transport';
import {createMetrics} from './platform/metrics';
import {createPrinter} from './platform/pdf/printer';
import type {Services} from './platform/services';
import {type Environment, readSettings, type Settings, settingsSchema} from './platform/settings';
import {scheduleSweeps} from './platform/sweeps/scheduler';
import {createThrottles} from './platform/throttles';
import type {Clock} from './platform/time';
import {openStorage} from './storage';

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

export const guards: Guards = {...tokenGuards, ...subscriberGuards};

export async function startServer(
  environment: Environment,
  {clock = Date.now, logDestination, timers = true}: ServerOptions = {},
): Promise<RunningServer> {
  const given = readSettings(
    settingsSchema.extend(gather(features, 'settings')),
    environment,
  ) as unknown as Settings;
  const storage = await openStorage(given, clock);
  const {db} = storage;
  const throttles = await createThrottles(db);
  const listener = await listen(given.PORT, given.HOST);
  const settings = {...given, PUBLIC_URL: given.PUBLIC_URL ?? listener.url};
  const log = createLog(settings.LOG_LEVEL, logDestination);
  const platform: Partial<Services> = {
    ...storage,
    settings,
    throttles,
    log,
    metrics: createMetrics(storage, Object.entries(gather(features, 'gauges'))),
    printer: createPrinter(log, gather(features, 'documents'), {
      extraFontFile: settings.PDF_FONT_FILE,
    }),
    mailer: createMailer(settings),
  };
  const services: Services = Object.assign(
    platform,
    ...features.map(feature => feature.services?.(settings, clock)),
  );

  const app = createApp(services, routes, guards);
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
