import type {PaymentRequest} from '../../../common/payments';
import {withAccount} from '../accounts/lock';
import type {Subscriber} from '../auth/subscriber';
import type {Services} from '../services';
import {beginPayment, requireSameAttempt} from './begin';
import {sendPayment} from './follow';
import {findPaymentByKey} from './read';
import type {PaymentRow} from './tables';

/** A known key is answered before any other check, so a retry always learns its result. */
export async function pay(
  services: Services,
  caller: Subscriber,
  request: PaymentRequest,
): Promise<PaymentRow> {
  const accountId = caller.account.id;
  const known = await findPaymentByKey(services.db.read, accountId, request.idempotencyKey);
  if (known) {
    return requireSameAttempt(known, request);
  }
  const {payment, isNew} = await withAccount(services, accountId, async locked => {
    const raced = await findPaymentByKey(locked.tx, accountId, request.idempotencyKey);
    return raced
      ? {payment: requireSameAttempt(raced, request), isNew: false}
      : {payment: await beginPayment(locked, request), isNew: true};
  });
  return isNew ? sendPayment(services, payment) : payment;
}
