import {everyAccount} from '../accounts/everyAccount';
import {withAccount} from '../accounts/lock';
import type {AccountRow} from '../accounts/tables';
import type {Reader} from '../db/database';
import {readBooks} from '../ledger/readBooks';
import {findLedgerFaults} from '../ledger/verify';
import type {Storage} from '../services';

const faultsOf = async (db: Reader, holder: {account: AccountRow; now: number}) =>
  findLedgerFaults(db, await readBooks(db, holder));

/** Checks every account's books, and reports each fault. Safe beside a running server. */
export async function verifyAccounts(storage: Storage, report: (fault: string) => void) {
  const totals = {accounts: 0, faults: 0};
  for await (const account of everyAccount(storage.db.read)) {
    // A payment between two reads looks like a fault, so a fault is confirmed under the lock.
    const suspected = await faultsOf(storage.db.read, {account, now: storage.clock()});
    const faults = suspected.length
      ? await withAccount(storage, account.id, locked => faultsOf(locked.tx, locked))
      : [];
    faults.forEach(fault => report(`Account ${account.accountNumber}: ${fault}`));
    totals.accounts += 1;
    totals.faults += faults.length;
  }
  return totals;
}
