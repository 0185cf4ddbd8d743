import {everyAccount} from '../accounts/everyAccount';
import {withAccount} from '../accounts/lock';
import {findLedgerFaults} from '../ledger/verify';
import type {Storage} from '../services';

/** Checks every account's books, and reports each fault. Safe beside a running server. */
export async function verifyAccounts(storage: Storage, report: (fault: string) => void) {
  const totals = {accounts: 0, faults: 0};
  for await (const account of everyAccount(storage.db.read)) {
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
  }
  return totals;
}
