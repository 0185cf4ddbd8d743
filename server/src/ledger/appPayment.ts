import {formatMoney} from '../../../common/money';
import type {LockedAccount} from '../accounts/lock';
import {invalidField, Problem} from '../http/problem';
import {findEntry} from './post';
import type {LedgerRow} from './tables';

/** The provider's systems may change the ID's case, or drop its dashes. */
const asConfirmationId = (name: string) =>
  name
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/^(\w{4})(\w{4})(\w{2})$/, '$1-$2-$3');

/** The entry of a payment made in the app, if one of these names is its confirmation ID. */
export async function findAppPayment(
  locked: LockedAccount,
  names: string[],
  amountCents: number,
): Promise<LedgerRow | undefined> {
  const payment = await locked.tx
    .selectFrom('payments')
    .selectAll()
    .where('confirmationId', 'in', names.map(asConfirmationId))
    .executeTakeFirst();
  if (!payment) {
    return undefined;
  }
  const name = `The app's payment ${payment.confirmationId}`;
  if (payment.accountId !== locked.account.id) {
    throw invalidField('confirmationId', `${name} belongs to another account.`);
  }
  if (payment.amountCents !== amountCents) {
    throw invalidField('amountCents', `${name} was ${formatMoney(payment.amountCents)}.`);
  }
  if (payment.status === 'failed') {
    throw invalidField('confirmationId', `${name} failed, and took no money.`);
  }
  if (payment.status === 'pending') {
    throw new Problem(409, 'already_counted', `${name} is credited once it settles.`);
  }
  return findEntry(locked, `payment:${payment.confirmationId}`);
}
