import {SECOND} from '#common/dates';
import type {PaymentRequest} from '#common/payments';
import {withAccount} from '../../account/records/lock';
import type {Subscriber} from '../../account/records/subscriber';
import {busy} from '../../platform/http/problem';
import type {Services} from '../../platform/services';
import {findMethod} from '../methods/wallet';
import {beginPayment, requireSameAttempt} from './begin';
import {collectorOf, mayCollect, sendPayment} from './collectors';
import {findPaymentByKey} from './read';
import {failedAs} from './result';
import {settle} from './settle';
import type {PaymentRow} from './tables';

const READ_BACK_WAIT = 4 * SECOND;

/** A known key is answered before any other check, so a retry always learns its result. */
export async function pay(
  services: Services,
  caller: Subscriber,
  {isRepeat, ...request}: PaymentRequest,
): Promise<PaymentRow> {
  const accountId = caller.account.id;
  const known = await findPaymentByKey(services.db.read, accountId, request.idempotencyKey);
  if (known) {
    return requireSameAttempt(known, request);
  }
  const type = (await findMethod(services.db.read, accountId, request.methodId))?.type ?? 'card';
  const maySend = await mayCollect(services, type, 0, READ_BACK_WAIT);
  // Its first sending may have been charged, and then lost with a restored backup.
  if (!maySend && isRepeat) {
    throw busy('We cannot check on that payment yet.');
  }
  const {payment, isToSend} = await withAccount(services, accountId, async locked => {
    const raced = await findPaymentByKey(locked.tx, accountId, request.idempotencyKey);
    if (raced) {
      return {payment: requireSameAttempt(raced, request), isToSend: false};
    }
    const begun = await beginPayment(locked, request);
    const {unavailableReason} = collectorOf(services, type);
    return {
      payment: maySend
        ? begun
        : await settle(locked, begun, failedAs('processor_unavailable', true, unavailableReason)),
      isToSend: maySend,
    };
  });
  return isToSend ? sendPayment(services, payment) : payment;
}
