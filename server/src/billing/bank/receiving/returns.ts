import {methodName} from '#common/cards';
import {formatMoney} from '#common/money';
import {notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import {disableMethod, findMethod} from '../../methods/wallet';
import {authorizationsOf} from '../accounts/authorizations';
import {bankAccountsBehind} from '../accounts/records';
import {holdWaitingEntries, updateEntry} from '../entries';
import type {BankSettings} from '../settings';
import type {EntryRow} from '../tables';
import {takeBackCredit, tellOfReturn, withdrawEntry} from '../takingBack';
import type {Handler} from './outcome';
import {RETURN_RULES, type ReturnRule, ruleForUnknown} from './returnCodes';

/** Stops further debits from the entry's account. Gives the saved method, if that disabled one. */
async function stopDebits(
  locked: LockedAccount,
  bank: BankSettings,
  entry: EntryRow,
  rule: ReturnRule,
) {
  const {tx, account} = locked;
  const ids = (await bankAccountsBehind(locked, bank, entry)).map(row => row.id);
  const mayAuthorizeAgain = rule.account === 'unauthorized';
  const wasAuthorizedSince = (await authorizationsOf(tx, account.id)).some(
    given => ids.includes(given.bankAccountId) && given.givenAt > entry.createdAt,
  );
  if (rule.account === 'stays' || (mayAuthorizeAgain && wasAuthorizedSince)) {
    return undefined;
  }
  const reason = `Your bank refused a debit, because ${rule.cause}.`;
  let disabled;
  for (const id of ids) {
    const method = await findMethod(tx, account.id, id);
    // An account that is closed stays so, whatever is said of an earlier debit.
    if (method && (!method.disabledReason || method.mayAuthorizeAgain)) {
      await disableMethod(locked, method, {reason, mayAuthorizeAgain});
      disabled = method;
    }
  }
  for (const waiting of await holdWaitingEntries(locked)) {
    if (ids.includes(waiting.bankAccountId)) {
      await withdrawEntry(locked, waiting, reason);
    }
  }
  return disabled;
}

async function returnPrenote(
  locked: LockedAccount,
  bank: BankSettings,
  entry: EntryRow,
  {cause}: ReturnRule,
) {
  // Whatever the reason, the account has not been validated.
  const method = await stopDebits(locked, bank, entry, {cause, account: 'disabled'});
  if (method) {
    await notify(locked, {
      key: `return-${entry.traceNumber}`,
      type: 'billing',
      title: 'Your bank account cannot be used',
      body: `Your bank refused our $0.00 check of ${methodName(method)}, because ${cause}. Check its numbers and add it again, or pay another way.`,
      isMandatory: true,
      link: {screen: 'PaymentMethods'},
    });
  }
  return true;
}

/** Says whether the whole of it was left to reverse. */
async function returnDebit(
  locked: LockedAccount,
  bank: BankSettings,
  entry: EntryRow,
  rule: ReturnRule,
) {
  const method = await stopDebits(locked, bank, entry, rule);
  const name = `return-${entry.traceNumber}`;
  const returnReason = `Your bank returned this payment, because ${rule.cause}.`;
  const {payment, isWhole} = await takeBackCredit(locked, entry.paymentId!, {
    name,
    amountCents: entry.amountCents,
    returnReason,
  });
  const until = rule.account === 'unauthorized' ? 'unless you authorize it again' : 'again';
  await tellOfReturn(locked, payment, {
    key: name,
    title: 'Your bank returned a payment',
    sentence: `${returnReason} It will not be tried again.${method ? ` We will not debit that account ${until}.` : ''}`,
  });
  return isWhole;
}

export const applyReturn: Handler = async (locked, bank, entry, {amountCents, answer: {code}}) => {
  if (amountCents !== entry.amountCents) {
    return {
      problem: `is for ${formatMoney(amountCents)}, but that entry was for ${formatMoney(entry.amountCents)}. Nothing was changed.`,
    };
  }
  if (entry.returnCode) {
    return {counted: 'repeats'};
  }
  await updateEntry(locked, entry, {returnCode: code});
  const rule = RETURN_RULES[code];
  const take = entry.paymentId ? returnDebit : returnPrenote;
  const isWhole = await take(locked, bank, entry, rule ?? ruleForUnknown(code));
  const done = entry.paymentId
    ? 'The payment was reversed, and the bank account stays in use.'
    : 'The bank account was disabled.';
  const problems = [
    !rule && `has an unknown code. ${done}`,
    !isWhole && 'is more than was left of its payment. Post an adjustment if one is owed.',
  ];
  return {counted: 'returns', problem: problems.filter(Boolean).join(' It ')};
};
