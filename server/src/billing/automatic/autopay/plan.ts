import {isDeepStrictEqual} from 'node:util';
import {type CalendarDate, MINUTE} from '#common/dates';
import type {Due} from '../../../account/records/dues';
import {type LockedAccount, withAccount} from '../../../account/records/lock';
import type {WorkWithEvents} from '../../../platform/services';
import {sweepDueRows} from '../../../platform/sweeps/sweep';
import type {Books} from '../../books/ledger/books';
import {readBooks} from '../../books/ledger/readBooks';
import {reviewAfterLoad} from '../../books/ledger/review';
import type {LedgerRow} from '../../books/ledger/tables';
import {announceRun} from './announce';
import {readCollectible} from './collectible';
import {
  billName,
  billsOf,
  type Collectible,
  formerNames,
  priceRuns,
  scheduleBills,
} from './schedule';
import type {RunRow} from './tables';
import {findTerms, reasonToSkip, type Terms} from './terms';

async function lastChargeCents({tx, account}: LockedAccount) {
  const last = await tx
    .selectFrom('payments')
    .select('amountCents')
    .where('accountId', '=', account.id)
    .where('origin', '=', 'autopay')
    .where('status', '=', 'completed')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.amountCents;
}

const reopensBill = (entry: LedgerRow) => entry.reason === 'misapplied' && entry.amountCents > 0;

/** A bill that is past due waits for the next announcement, unless it has only just come or reopened. */
function billsToAnnounce(
  runs: RunRow[],
  collectible: Collectible,
  news: LedgerRow[],
  terms: Terms,
  {account, today}: LockedAccount,
): Due[] {
  const isReopened = news.some(reopensBill);
  const priced = priceRuns(runs, collectible);
  return collectible.dues.filter(due => {
    const own = priced.find(({run}) => billsOf(run).includes(billName(due)));
    return own
      ? (isReopened && own.owedCents > own.run.announcedCents) ||
          (own.run.reconsiderAt && !reasonToSkip(own.run, terms, account))
      : isReopened ||
          due.dueDate > today ||
          news.some(entry => entry.statementId === due.statementId) ||
          runs.some(run => formerNames(run, due, collectible.dues).length > 0);
  });
}

async function saveRuns({tx}: LockedAccount, before: RunRow[], after: RunRow[]): Promise<void> {
  for (const {id} of before.filter(old => !after.some(run => run.id === old.id))) {
    await tx.deleteFrom('autopay_runs').where('id', '=', id).execute();
  }
  for (const {runAt, ...run} of after) {
    const old = before.find(each => each.id === run.id);
    if (!old) {
      await tx
        .insertInto('autopay_runs')
        .values({...run, runAt})
        .execute();
    } else if (!isDeepStrictEqual({...old}, {...run, runAt})) {
      await tx.updateTable('autopay_runs').set(run).where('id', '=', run.id).execute();
    }
  }
}

/**
 * Keeps the coming charges in step with the ledger, in the transaction that changed it. An amount
 * and its day are set only together with their notice, and no charge passes what was announced.
 * `seenDate` is the due date that the form showed, when the subscriber is agreeing to terms.
 */
export async function planAutopay(
  locked: LockedAccount,
  books: Books,
  seenDate?: CalendarDate,
): Promise<void> {
  const {tx, account, today} = locked;
  const terms = await findTerms(tx, account);
  if (!terms) {
    return;
  }
  const stored = await tx
    .selectFrom('autopay_runs')
    .selectAll()
    .where('accountId', '=', account.id)
    .where(eb => eb('runAt', 'is not', null).or('dueDate', '>', today))
    .execute();
  const before: RunRow[] = stored.filter(run => run.runAt !== null && !run.paymentId);
  const spentDays = stored.flatMap(run => (before.includes(run) ? [] : run.dueDate));
  const collectible = await readCollectible(tx, account, books);
  const news = books.ledger.filter(
    entry =>
      entry.position > terms.plannedThrough && (entry.kind === 'statement' || reopensBill(entry)),
  );
  const bills = billsToAnnounce(before, collectible, news, terms, locked);
  const lastCents = bills.length > 0 && (await lastChargeCents(locked));

  let runs = before;
  const announced = new Set<string>();
  for (const date of new Set(bills.map(due => due.dueDate))) {
    const {others, run} = scheduleBills(
      runs,
      bills.filter(due => due.dueDate === date),
      {
        ...collectible,
        account,
        today,
        needsNoNotice: (dueDate, amountCents) => dueDate === seenDate || amountCents === lastCents,
      },
    );
    if (run.announcedCents > 0 && !spentDays.includes(run.dueDate)) {
      runs = [...others, run];
      announced.add(run.id);
    }
  }
  runs = priceRuns(runs, collectible).map(({run}) =>
    announced.has(run.id)
      ? {...run, reconsiderAt: reasonToSkip(run, terms, account) ? locked.now : null}
      : run,
  );
  await saveRuns(locked, before, runs);
  for (const run of runs.filter(each => announced.has(each.id) && each.amountCents > 0)) {
    await announceRun(locked, run, terms);
  }
  if (news.length > 0) {
    await tx
      .updateTable('autopay_authorizations')
      .set({plannedThrough: news.at(-1)!.position})
      .where('id', '=', account.autopayId)
      .execute();
  }
}

/** A renewed card or a reopened account changes no books, so these are looked at by the clock. */
export const ruledOutCharges = sweepDueRows({
  table: 'autopay_runs',
  dueAt: 'reconsiderAt',
  leaseMs: 15 * MINUTE,
  work: (services, {accountId}) => withAccount(services, accountId, replanAutopay),
});

export async function replanAutopay(locked: LockedAccount): Promise<void> {
  await planAutopay(locked, await readBooks(locked.tx, locked));
}

export async function planForChangedBooks(work: WorkWithEvents, all: Books[]): Promise<void> {
  const enrolled = all.filter(books => books.account.autopayId);
  if (work.isNightlyLoad) {
    return reviewAfterLoad(work, enrolled);
  }
  for (const books of enrolled) {
    await planAutopay({...work, account: books.account, today: books.today}, books);
  }
}
