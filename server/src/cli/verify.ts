import {withAccount} from '../accounts/lock';
import {findLedgerFaults} from '../ledger/verify';
import type {Storage} from '../services';

const BATCH_SIZE = 500;

/** Checks every account's books, and reports each fault. Safe beside a running server. */
export async function verifyAccounts(storage: Storage, report: (fault: string) => void) {
  const totals = {accounts: 0, faults: 0};
  for (let after = ''; ;) {
    const accounts = await storage.db.read
      .selectFrom('accounts')
      .selectAll()
      .where('accountNumber', '>', after)
      .orderBy('accountNumber')
      .limit(BATCH_SIZE)
      .execute();
    if (accounts.length === 0) {
      return totals;
    }
    for (const account of accounts) {
      // A payment between two reads looks like a fault, so a fault is confirmed under the lock.
      const suspected = await findLedgerFaults(storage.db.read, account);
      const faults = suspected.length
        ? await withAccount(storage, account.id, locked =>
            findLedgerFaults(locked.tx, locked.account),
          )
        : [];
      faults.forEach(fault => report(`Account ${account.accountNumber}: ${fault}`));
      totals.accounts += 1;
      totals.faults += faults.length;
      after = account.accountNumber;
    }
  }
}
