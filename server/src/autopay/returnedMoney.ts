import {allocate} from '../ledger/allocate';
import type {Books} from '../ledger/books';
import type {Due} from '../ledger/dues';

/** What a statement owes beyond the returned money, which is the oldest part of all dues. */
function neverPaidCents(dues: Due[], statementId: string | null, returned: number): number {
  let returnedLeft = returned;
  let cents = 0;
  for (const due of dues) {
    const returnedHere = Math.min(due.cents, returnedLeft);
    returnedLeft -= returnedHere;
    cents += due.statementId === statementId ? due.cents - returnedHere : 0;
  }
  return cents;
}

/**
 * How much of the balance is money that was paid and then returned. A credit settles it first.
 * A payment settles it last, so that paying by hand always lowers what AutoPay takes.
 * A correction lowers its own statement, and only what is left over counts as a credit.
 */
export function returnedCents({entries, statements}: Books): number {
  let returned = 0;
  let balance = 0;
  for (const [at, {kind, amountCents, statementId}] of entries.entries()) {
    balance += amountCents;
    if (kind === 'reversal') {
      returned += amountCents;
    } else if (kind === 'adjustment') {
      returned += Math.min(0, amountCents);
    } else if (kind === 'correction' && returned > 0) {
      const dues = allocate(entries.slice(0, at), statements);
      returned += Math.min(0, amountCents + neverPaidCents(dues, statementId, returned));
    }
    returned = Math.max(0, Math.min(returned, balance));
  }
  return returned;
}
