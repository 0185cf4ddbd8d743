import {collectDefaultMetrics, Counter, Gauge, Histogram, Registry} from 'prom-client';
import {SECOND} from '../../../common/dates';
import type {Storage} from '../services';

let processMetrics: Registry | undefined;

/** Node's own figures belong to the process, however many servers it has started. */
function processRegistry(): Registry {
  if (!processMetrics) {
    collectDefaultMetrics({register: (processMetrics = new Registry())});
  }
  return processMetrics;
}

export function createMetrics({db, clock}: Storage) {
  const registry = new Registry();
  const named = (name: string, help: string) => ({
    name: `cable_${name}`,
    help,
    registers: [registry],
  });
  const databaseUp = new Gauge(named('database_up', '1 if the database answered this scrape.'));
  const pending = new Gauge(named('pending_payments', 'Payments that have no result yet.'));
  const oldestPending = new Gauge(
    named('oldest_pending_payment_age_seconds', 'The age of the oldest pending payment, or 0.'),
  );
  const unsentEmails = new Gauge(named('unsent_emails', 'Emails waiting for the mail server.'));

  async function readDatabase() {
    const payments = await db.read
      .selectFrom('payments')
      .select(eb => [eb.fn.countAll<number>().as('count'), eb.fn.min('createdAt').as('oldest')])
      .where('pendingAccountId', '>', '')
      .executeTakeFirstOrThrow();
    const emails = await db.read
      .selectFrom('emails')
      .select(eb => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    pending.set(payments.count);
    oldestPending.set(payments.count ? (clock() - payments.oldest) / SECOND : 0);
    unsentEmails.set(emails.count);
  }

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
        await readDatabase().then(
          () => 1,
          () => 0,
        ),
      );
      return Registry.merge([registry, processRegistry()]).metrics();
    },
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
