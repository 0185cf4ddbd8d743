import {collectDefaultMetrics, Counter, Gauge, Histogram, Registry} from 'prom-client';
import type {Storage} from './services';

let processMetrics: Registry | undefined;

/** Node's own figures belong to the process, however many servers it has started. */
function processRegistry(): Registry {
  if (!processMetrics) {
    collectDefaultMetrics({register: (processMetrics = new Registry())});
  }
  return processMetrics;
}

/** A figure that is read from the database at each scrape, so every process reports it alike. */
export interface GaugeRule {
  help: string;
  /** With a label, `read` gives a figure for each of its values. */
  label?: string;
  read(storage: Storage): Promise<number | Record<string, number>>;
}

export function createMetrics(storage: Storage, rules: [name: string, GaugeRule][]) {
  const registry = new Registry();
  const named = (name: string, help: string) => ({
    name: `cable_${name}`,
    help,
    registers: [registry],
  });
  const databaseUp = new Gauge(named('database_up', '1 if the database answered this scrape.'));
  const readers = rules.map(([name, {help, label, read}]) => {
    const gauge = new Gauge({...named(name, help), labelNames: label ? [label] : []});
    return async () => {
      const figures = await read(storage);
      gauge.reset();
      if (typeof figures === 'number') {
        gauge.set(figures);
      } else {
        Object.entries(figures).forEach(([value, figure]) => gauge.labels(value).set(figure));
      }
    };
  });

  return {
    requests: new Histogram({
      ...named('http_request_duration_seconds', 'How long requests took, by route and status.'),
      labelNames: ['route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    }),
    sweepFailures: new Counter({
      ...named('sweep_failures_total', 'Runs of timed work that failed as a whole.'),
      labelNames: ['sweep'],
    }),
    async render(): Promise<string> {
      databaseUp.set(
        await Promise.all(readers.map(read => read())).then(
          () => 1,
          () => 0,
        ),
      );
      return Registry.merge([registry, processRegistry()]).metrics();
    },
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
