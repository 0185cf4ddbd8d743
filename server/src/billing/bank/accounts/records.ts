import type {BankNumbers} from '#common/bank';
import type {LockedAccount} from '../../../account/records/lock';
import type {Reader} from '../../../platform/db/database';
import {found} from '../../../platform/http/problem';
import {findMethod} from '../../methods/wallet';
import type {BankSettings} from '../settings';
import type {BankAccountRow, EntryRow} from '../tables';
import {unsealNumber} from './sealing';

/** With those that were deleted and are not yet forgotten. Newest first. */
export const bankAccountsOf = (db: Reader, accountId: string) =>
  db
    .selectFrom('bank_accounts')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('id', 'desc')
    .execute();

/** A credit union may give checking and savings one number, so the type is part of it. */
export const hasNumbers = (bank: BankSettings, row: BankAccountRow, numbers: BankNumbers) =>
  row.routingNumber === numbers.routingNumber &&
  row.accountType === numbers.accountType &&
  unsealNumber(bank, row) === numbers.accountNumber;

/** The bank account that an entry was for, and the same one if it was deleted and saved again. */
export async function bankAccountsBehind(
  {tx, account}: LockedAccount,
  bank: BankSettings,
  entry: EntryRow,
): Promise<BankAccountRow[]> {
  const all = await bankAccountsOf(tx, account.id);
  const own = all.find(row => row.id === entry.bankAccountId);
  const numbers = own && {...own, accountNumber: unsealNumber(bank, own) ?? ''};
  return all.filter(row => numbers && (row === own || hasNumbers(bank, row, numbers)));
}

export async function requireBankMethod({tx, account}: LockedAccount, id: string) {
  const method = await findMethod(tx, account.id, id);
  return found(method?.type === 'bank' ? method : null, 'bank account');
}
