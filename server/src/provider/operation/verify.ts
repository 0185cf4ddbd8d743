import {everyAccount} from '../../account/records/everyAccount';
import {withAccount} from '../../account/records/lock';
import type {AccountRow} from '../../account/records/tables';
import {readBooks} from '../../billing/books/ledger/readBooks';
import type {Reader} from '../../platform/db/database';
import type {Storage} from '../../platform/services';

async function faultsOf(
  {features}: Storage,
  db: Reader,
  holder: {account: AccountRow; now: number},
) {
  const books = await readBooks(db, holder);
  const faults: string[] = [];
  for (const feature of features) {
    faults.push(...((await feature.findFaults?.(db, books)) ?? []));
  }
  return faults;
}

/** Checks every account's books, and reports each fault. Safe beside a running server. */
export async function verifyAccounts(storage: Storage, report: (fault: string) => void) {
  const totals = {accounts: 0, faults: 0};
  for await (const account of everyAccount(storage.db.read)) {
    // A payment between two reads looks like a fault, so a fault is confirmed under the lock.
    const suspected = await faultsOf(storage, storage.db.read, {account, now: storage.clock()});
    const faults = suspected.length
      ? await withAccount(storage, account.id, locked => faultsOf(storage, locked.tx, locked))
      : [];
    faults.forEach(fault => report(`Account ${account.accountNumber}: ${fault}`));
    totals.accounts += 1;
    totals.faults += faults.length;
  }
  return totals;
}
