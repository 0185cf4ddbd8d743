import type {Selectable} from 'kysely';
import pMap from 'p-map';
import {SECOND} from '#common/dates';
import type {Tables} from '../db/tables';
import type {Services} from '../services';
import {leaseRows, type TableWithId} from './lease';
import {afterRequests} from './turns';

/** Timed work. It may run twice, in several processes at once, and long after it was due. */
export type Sweep = (services: Services, stopping: AbortSignal) => Promise<void>;

interface DueRows<Table extends TableWithId> {
  table: Table;
  /** An indexed instant. `work` sets it to the row's next turn, or to null. */
  dueAt: keyof Tables[Table] & string;
  /** How many rows are worked on at once. Raise it for work that waits on the network. */
  concurrency?: number;
  /** A row that `work` leaves alone, by a fault or a kill, is taken again after this long. */
  leaseMs?: number;
  work(services: Services, row: Selectable<Tables[Table]>): Promise<void>;
}

const MIN_BATCH_SIZE = 32;

/** A sweep that leases each due row to one process and hands it to `work`. */
export function sweepDueRows<Table extends TableWithId>(rule: DueRows<Table>): Sweep {
  type Row = Selectable<Tables[Table]> & {id: string};
  const {concurrency = 4, leaseMs = 30 * SECOND} = rule;
  const batchSize = Math.max(concurrency, MIN_BATCH_SIZE);
  // The query builder cannot check names that come from a type parameter.
  const table = rule.table as 'emails';
  const dueAt = rule.dueAt as 'sendAt';

  /** A batch is leased only when work is ready for its first row, so no slow row holds up the rest. */
  async function* leasedRows(services: Services, stopping: AbortSignal) {
    const {db, clock} = services;
    const startedAt = clock();
    for (let isMore = true; isMore && !stopping.aborted;) {
      const due = (await db.read
        .selectFrom(table)
        .selectAll()
        .where(dueAt, '<=', startedAt)
        .orderBy(dueAt)
        .limit(batchSize)
        .execute()) as unknown as Row[];
      isMore = due.length === batchSize;
      if (due.length > 0) {
        yield* await db.write(tx => leaseRows(tx, rule, due, clock() + leaseMs));
      }
    }
  }

  return async (services, stopping) => {
    const workOn = async (row: Row) => {
      await afterRequests(services);
      await rule
        .work(services, row)
        .catch(err => services.log.warn({err, table, id: row.id}, 'timed work will be retried'));
    };
    await pMap(leasedRows(services, stopping), workOn, {concurrency});
  };
}

/** When to look again at something that began at `since`: often at first, then less. */
export function backOff(now: number, since: number, minMs: number, maxMs: number): number {
  return now + Math.round(Math.min(Math.max((now - since) / 4, minMs), maxMs));
}

/** Limits a housekeeping sweep to one run in each `intervalMs` for this process. */
export function atMostEvery(intervalMs: number, sweep: Sweep): Sweep {
  const lastRuns = new WeakMap<Services, number>();
  return async (services, stopping) => {
    const now = services.clock();
    if (Math.abs(now - (lastRuns.get(services) ?? 0)) >= intervalMs) {
      lastRuns.set(services, now);
      await sweep(services, stopping);
    }
  };
}
