import {
  BANK_LIMIT_MESSAGE,
  type BankAccountRequest,
  MAX_BANK_ACCOUNTS,
  shownOf,
} from '#common/bank';
import {MAX_SAVED_CARDS, NO_EXPIRY} from '#common/cards';
import type {LockedAccount} from '../../../account/records/lock';
import {invalidField, Problem} from '../../../platform/http/problem';
import {newId} from '../../../platform/ids';
import type {MethodRow} from '../../methods/tables';
import {offerAsDefault, requireUsable, retireMethod, savedMethods} from '../../methods/wallet';
import {recordChange} from '../../processor/notes/changes';
import {queueEntry} from '../entries';
import {referenceFor} from '../reference';
import type {BankSettings} from '../settings';
import {recordAuthorization} from './authorizations';
import {bankAccountsOf, hasNumbers} from './records';
import {sealNumber} from './sealing';

const SLOTS = Array.from({length: MAX_BANK_ACCOUNTS}, (_, index) => MAX_SAVED_CARDS + index + 1);

/** Puts back in use an account whose debit was stopped or disputed. Safe to repeat. */
export async function authorizeAgain(locked: LockedAccount, method: MethodRow): Promise<MethodRow> {
  if (!method.mayAuthorizeAgain) {
    return requireUsable(method, locked);
  }
  const usable = {disabledReason: null, mayAuthorizeAgain: null};
  await locked.tx.updateTable('payment_methods').set(usable).where('id', '=', method.id).execute();
  await recordAuthorization(locked, method);
  return offerAsDefault(locked, {...method, ...usable});
}

/** The same numbers give the same method, so a request whose reply was lost can be sent again. */
export async function saveBankAccount(
  locked: LockedAccount,
  bank: BankSettings,
  request: BankAccountRequest,
): Promise<MethodRow> {
  const {tx, account, now} = locked;
  const {routingNumber, accountNumber, accountType, holderName} = request;
  if (accountNumber === routingNumber) {
    throw invalidField('accountNumber', 'That is the routing number. Enter the one to its right.');
  }
  const same = (await bankAccountsOf(tx, account.id)).filter(row => hasNumbers(bank, row, request));
  const saved = await savedMethods(tx, account.id);
  const known = saved.find(method => same.some(row => row.id === method.id));
  if (known && (!known.disabledReason || known.mayAuthorizeAgain)) {
    return authorizeAgain(locked, known);
  }
  if (known) {
    // A frozen account may have been freed, which only a new prenote can show.
    await retireMethod(locked, known);
  }
  const slot = known?.slot ?? SLOTS.find(each => !saved.some(method => method.slot === each));
  if (!slot) {
    throw new Problem(409, 'bank_account_limit', BANK_LIMIT_MESSAGE);
  }
  const id = newId();
  const method: MethodRow = {
    id,
    accountId: account.id,
    type: 'bank',
    slot,
    standing: 'saved',
    customerId: '',
    providerCardId: id,
    ...shownOf(request),
    ...NO_EXPIRY,
    isDefault: 0,
    createdAt: now,
    removeAt: null,
    remindAt: null,
    disabledReason: null,
    mayAuthorizeAgain: null,
  };
  await tx.insertInto('payment_methods').values(method).execute();
  const sealedNumber = sealNumber(bank, id, accountNumber);
  await tx
    .insertInto('bank_accounts')
    .values({id, accountId: account.id, routingNumber, sealedNumber, accountType, holderName})
    .execute();
  await queueEntry(locked, {
    bankAccountId: id,
    paymentId: null,
    reference: referenceFor(account.accountNumber, id),
    amountCents: 0,
  });
  await recordAuthorization(locked, method);
  await recordChange(locked, 'method', id);
  return offerAsDefault(locked, method);
}
