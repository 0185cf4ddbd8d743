import {v5} from 'uuid';
import type {LockedAccount} from '../../account/records/lock';
import {beginPayment} from './begin';
import {findPaymentByKey} from './read';
import type {PaymentRow} from './tables';

const KEY_NAMESPACE = '6f1c0a52-6c0e-4f0b-9d57-3b1f4f0c8e21';

interface AutomaticCharge extends Pick<PaymentRow, 'origin' | 'amountCents' | 'methodId'> {
  /** Names what is collected, in words that would be the same after a restore and a fresh load. */
  collects: string;
}

/** Begins the next attempt at collecting something. Its key, and so its charge's ID, follow from both. */
export async function beginAutomaticPayment(
  locked: LockedAccount,
  {origin, collects, ...request}: AutomaticCharge,
): Promise<PaymentRow> {
  const {tx, account} = locked;
  for (let attempt = 1; ; attempt += 1) {
    const idempotencyKey = v5(`${account.id} ${origin} ${collects} ${attempt}`, KEY_NAMESPACE);
    if (!(await findPaymentByKey(tx, account.id, idempotencyKey))) {
      return beginPayment(locked, {...request, idempotencyKey}, origin);
    }
  }
}
