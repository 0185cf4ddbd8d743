import {Cron} from 'croner';
import type {Services} from '../services';
import type {Sweep} from './sweep';

const EVERY_TWO_SECONDS = '*/2 * * * * *';

/** Runs each sweep on its own timer, so a slow one delays no other. Returns the way to stop. */
export function scheduleSweeps(services: Services, sweeps: [string, Sweep][]) {
  const stopping = new AbortController();
  const latestRuns = new Map<string, Promise<void>>();
  const jobs = sweeps.map(
    ([name, sweep]) =>
      new Cron(EVERY_TWO_SECONDS, {protect: true}, () => {
        const run = sweep(services, stopping.signal).catch(err => {
          services.metrics.sweepFailures.inc({sweep: name});
          services.log.error({err, sweep: name}, 'sweep failed');
        });
        latestRuns.set(name, run);
        return run;
      }),
  );
  return async () => {
    stopping.abort();
    jobs.forEach(job => job.stop());
    await Promise.all(latestRuns.values());
  };
}
