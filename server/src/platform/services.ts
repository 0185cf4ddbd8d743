import type {Database, Tx} from './db/database';
import type {Feature} from './feature';
import type {Log} from './log';
import type {Mailer} from './mail/transport';
import type {Metrics} from './metrics';
import type {Printer} from './pdf/printer';
import type {Settings} from './settings';
import type {Throttles} from './throttles';
import type {Clock} from './time';

/** All that storing and reading records needs; commands run with this much. */
export interface Storage {
  db: Database;
  clock: Clock;
  features: Feature[];
}

/** One transaction, and the moment that it acts at. */
export interface Work {
  tx: Tx;
  now: number;
  /** More files may follow, so what is told to subscribers waits until all are in. */
  isNightlyLoad?: boolean;
}

export type WorkWithEvents = Work & Pick<Storage, 'features'>;

/** A feature adds its own. */
export interface Services extends Storage {
  settings: Settings;
  log: Log;
  metrics: Metrics;
  mailer: Mailer;
  printer: Printer;
  throttles: Throttles;
}

/** Builds something costly, such as a prepared query, once for each running server. */
export function perServer<Value>(build: (services: Services) => Value) {
  const built = new WeakMap<Services, Value>();
  return (services: Services): Value => {
    if (!built.has(services)) {
      built.set(services, build(services));
    }
    return built.get(services) as Value;
  };
}
