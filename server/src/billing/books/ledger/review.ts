import {notifyAll} from '../../../account/notifications/notify';
import {lockAccounts} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import {compareText, inChunks} from '../../../platform/collections';
import {forEachBatch, pacedWriter} from '../../../platform/db/batches';
import {updateRows} from '../../../platform/db/bulkWrites';
import type {Reader} from '../../../platform/db/database';
import type {Storage, Work, WorkWithEvents} from '../../../platform/services';
import type {Sweep} from '../../../platform/sweeps/sweep';
import type {Books} from './books';
import {readNightlyLoad} from './nightlyLoad';
import {readAllBooks} from './readBooks';
import {saveBooks} from './saveBooks';

const ACCOUNTS_A_BATCH = 64;
const FOUND_AT_ONCE = 12 * ACCOUNTS_A_BATCH;

async function sendWaitingNotices(work: Work, accounts: AccountRow[]): Promise<void> {
  const byId = new Map(accounts.map(account => [account.id, account]));
  const ids = [...byId.keys()];
  const waiting = await work.tx
    .selectFrom('waiting_notices')
    .selectAll()
    .where('accountId', 'in', ids)
    .execute();
  waiting.sort((a, b) => compareText(a.id, b.id));
  await notifyAll(
    work,
    waiting.map(row => ({account: byId.get(row.accountId)!, notice: JSON.parse(row.notice)})),
  );
  await work.tx.deleteFrom('waiting_notices').where('accountId', 'in', ids).execute();
}

const STEPS = [
  {
    find: (db: Reader) =>
      db
        .selectFrom('waiting_notices')
        .innerJoin('accounts', 'accounts.id', 'accountId')
        .select('accountNumber')
        .orderBy('waiting_notices.id')
        .limit(FOUND_AT_ONCE)
        .execute(),
    finish: sendWaitingNotices,
  },
  {
    find: (db: Reader) =>
      db
        .selectFrom('accounts')
        .select('accountNumber')
        .where('reviewAt', '>=', 0)
        .limit(FOUND_AT_ONCE)
        .execute(),
    finish: async (work: WorkWithEvents, accounts: AccountRow[]) =>
      saveBooks(work, await readAllBooks(work.tx, accounts, work.now)),
  },
];

/** Does what a nightly load put off until all its files were in, or an upgrade until the start. */
export async function finishNightlyWork(
  {db, clock, features}: Storage,
  stopping?: AbortSignal,
): Promise<void> {
  const transact = pacedWriter(db);
  for (const {find, finish} of STEPS) {
    for (let rows; !stopping?.aborted && (rows = await find(db.read)).length > 0;) {
      const found = [...new Set(rows.map(row => row.accountNumber))];
      await forEachBatch(db, inChunks(found, ACCOUNTS_A_BATCH), numbers =>
        transact(async tx => {
          const work = {tx, now: clock(), features};
          await finish(
            work,
            (await lockAccounts(work, numbers)).map(locked => locked.account),
          );
        }),
      );
    }
  }
}

/** For a load that was killed, and for the first start after an upgrade. */
export const unfinishedNightlyWork: Sweep = async (services, stopping) => {
  const {isRunning, awaitsFiles} = await readNightlyLoad(services.db.read, services.clock());
  if (!isRunning && !awaitsFiles) {
    await finishNightlyWork(services, stopping);
  }
};

/** Has `booksChanged` raised again for these accounts once the nightly load is over. */
export async function reviewAfterLoad({tx, now}: Work, all: Books[]): Promise<void> {
  await updateRows(
    tx,
    'accounts',
    all.map(({account}) => ({id: account.id, reviewAt: now})),
  );
}
