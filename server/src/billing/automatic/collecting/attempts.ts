// An attempt's key, and so its charge's ID, follow from what it collects and from its number.
import {v5} from 'uuid';
import type {LockedAccount} from '../../../account/records/lock';
import {beginPayment} from '../../payments/begin';
import {acceptPayment} from '../../payments/collectors';
import {findPaymentByKey} from '../../payments/read';
import type {PaymentRow} from '../../payments/tables';
import type {Charge} from './kind';
import type {Origin} from './tables';

const KEY_NAMESPACE = '6f1c0a52-6c0e-4f0b-9d57-3b1f4f0c8e21';

export async function findAttempts({tx, account}: LockedAccount, origin: Origin, collects: string) {
  const made: PaymentRow[] = [];
  for (;;) {
    const nextKey = v5(`${account.id} ${origin} ${collects} ${made.length + 1}`, KEY_NAMESPACE);
    const attempt = await findPaymentByKey(tx, account.id, nextKey);
    if (!attempt) {
      return {made, nextKey};
    }
    made.push(attempt);
  }
}

export async function beginAttempt(
  locked: LockedAccount,
  origin: Origin,
  {collects, ...request}: Charge,
): Promise<PaymentRow> {
  const {nextKey} = await findAttempts(locked, origin, collects);
  const begun = await beginPayment(locked, {...request, idempotencyKey: nextKey}, origin);
  return acceptPayment(locked, begun);
}
