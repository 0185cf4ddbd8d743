import {type CalendarDate, MINUTE} from '#common/dates';
import {notifyAll} from '../../../account/notifications/notify';
import {type LockedAccount, withAccount} from '../../../account/records/lock';
import {differs, groupBy} from '../../../platform/collections';
import {insertRows, updateRows} from '../../../platform/db/bulkWrites';
import type {Tx} from '../../../platform/db/database';
import type {Work} from '../../../platform/services';
import {sweepDueRows} from '../../../platform/sweeps/sweep';
import {dateAt} from '../../../platform/time';
import type {Books} from '../../books/ledger/books';
import {readBooks} from '../../books/ledger/readBooks';
import {reviewAfterLoad} from '../../books/ledger/review';
import {reviseRuns} from './revise';
import type {RunRow} from './tables';
import {readTerms} from './terms';

async function saveRuns(tx: Tx, before: RunRow[], after: RunRow[]): Promise<void> {
  const stored = new Map(before.map(run => [run.id, run]));
  const kept = new Set(after.map(run => run.id));
  const dropped = [...stored.keys()].filter(id => !kept.has(id));
  if (dropped.length > 0) {
    await tx.deleteFrom('autopay_runs').where('id', 'in', dropped).execute();
  }
  // A stored run's `runAt` may be a sweep's lease, so it is left alone.
  const changed = after.flatMap(({runAt: _, ...run}) =>
    stored.has(run.id) && differs(stored.get(run.id), run) ? run : [],
  );
  await updateRows(tx, 'autopay_runs', changed);
  await insertRows(
    tx,
    'autopay_runs',
    after.filter(run => !stored.has(run.id)),
  );
}

/** Keeps the coming charges in step with these books, in the transaction that changed them. */
export async function planAutopay(
  work: Work,
  all: Books[],
  seenDate?: CalendarDate,
): Promise<void> {
  const {tx, now} = work;
  const enrolled = new Map(
    all.flatMap(books => (books.account.autopayId ? [[books.account.id, books]] : [])),
  );
  if (enrolled.size === 0) {
    return;
  }
  const ids = [...enrolled.keys()];
  const runs = groupBy(
    await tx
      .selectFrom('autopay_runs')
      .selectAll()
      .where('accountId', 'in', ids)
      .where(eb => eb('runAt', 'is not', null).or('dueDate', '>=', dateAt(now, 'UTC')))
      .execute(),
    run => run.accountId,
  );
  const charges = groupBy(
    await tx
      .selectFrom('payments')
      .select(['accountId', 'amountCents', 'status'])
      .where('accountId', 'in', ids)
      .where('origin', '=', 'autopay')
      .orderBy('createdAt', 'desc')
      .execute(),
    charge => charge.accountId,
  );
  const plans = (
    await readTerms(
      tx,
      [...enrolled.values()].map(books => books.account),
    )
  ).map(terms => {
    const books = enrolled.get(terms.accountId)!;
    const latest = (status: string) =>
      charges.get(terms.accountId)?.find(charge => charge.status === status)?.amountCents;
    const stored =
      runs.get(terms.accountId)?.filter(run => run.runAt !== null || run.dueDate > books.today) ??
      [];
    return {
      id: terms.id,
      ...reviseRuns({
        books,
        terms,
        stored,
        seenDate,
        chargingCents: latest('pending') ?? 0,
        lastCents: latest('completed'),
      }),
    };
  });
  await saveRuns(
    tx,
    plans.flatMap(plan => plan.before),
    plans.flatMap(plan => plan.runs),
  );
  await notifyAll(
    work,
    plans.flatMap(plan => plan.notices),
  );
  await updateRows(
    tx,
    'autopay_authorizations',
    plans.flatMap(({id, plannedThrough}) => (plannedThrough ? {id, plannedThrough} : [])),
  );
}

/** A renewed card or a reopened account changes no books, so these are looked at by the clock. */
export const ruledOutCharges = sweepDueRows({
  table: 'autopay_runs',
  dueAt: 'reconsiderAt',
  leaseMs: 15 * MINUTE,
  work: (services, {accountId}) => withAccount(services, accountId, replanAutopay),
});

export async function replanAutopay(locked: LockedAccount): Promise<void> {
  await planAutopay(locked, [await readBooks(locked.tx, locked)]);
}

export const planForChangedBooks = (work: Work, all: Books[]) =>
  work.isNightlyLoad
    ? reviewAfterLoad(
        work,
        all.filter(books => books.account.autopayId),
      )
    : planAutopay(work, all);
