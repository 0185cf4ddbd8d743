import {lockAccounts} from '../accounts/lock';
import {notifyAll} from '../notifications/notify';
import type {Storage, Work} from '../services';

const ACCOUNTS_AT_ONCE = 100;

async function review(work: Work, numbers: string[]): Promise<void> {
  const {tx} = work;
  const accounts = new Map(
    (await lockAccounts(work, numbers)).map(({account}) => [account.id, account]),
  );
  const ids = [...accounts.keys()];
  const waiting = await tx
    .selectFrom('waiting_notices')
    .selectAll()
    .where('accountId', 'in', ids)
    .orderBy('id')
    .execute();
  await notifyAll(
    work,
    waiting.map(row => ({account: accounts.get(row.accountId)!, notice: JSON.parse(row.notice)})),
  );
  await tx.deleteFrom('waiting_notices').where('accountId', 'in', ids).execute();
}

/** Does what a nightly load put off until all its files were in. */
export async function finishNightlyWork({db, clock}: Storage): Promise<void> {
  for (;;) {
    const waiting = await db.read
      .selectFrom('waiting_notices')
      .innerJoin('accounts', 'accounts.id', 'accountId')
      .select('accountNumber')
      .limit(ACCOUNTS_AT_ONCE)
      .execute();
    if (waiting.length === 0) {
      return;
    }
    await db.write(tx =>
      review(
        {tx, now: clock()},
        waiting.map(row => row.accountNumber),
      ),
    );
  }
}
