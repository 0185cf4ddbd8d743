import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND} from '#common/dates';
import type {PaymentRequest} from '#common/payments';
import {withAccount} from '../../account/records/lock';
import type {Subscriber} from '../../account/records/subscriber';
import {busy} from '../../platform/http/problem';
import type {Services} from '../../platform/services';
import {findMethod} from '../methods/wallet';
import {secureChanges} from '../processor/notes/report';
import {compareNotes, isCompared, sinceLastRestore} from '../processor/notes/restores';
import {beginPayment, requireSameAttempt} from './begin';
import {acceptPayments, collectorOf, mayCollect} from './collectors';
import {sendCharge} from './follow';
import {findPaymentByKey} from './read';
import {failedAs} from './result';
import {settle} from './settle';
import type {PaymentRow} from './tables';

const READ_BACK_WAIT = 4 * SECOND;

/** A bank payment that a restore lost may have paid this bill. An outage does not stop a new one. */
async function takeInOwnNotes(services: Services, accountId: string): Promise<void> {
  if (!isCompared(await sinceLastRestore(services), accountId)) {
    await Promise.race([
      compareNotes(services, accountId).catch(err =>
        services.log.warn({err}, "an account's notes could not be read"),
      ),
      sleep(READ_BACK_WAIT, null, {ref: false}),
    ]);
  }
}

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
  const [maySend] = await Promise.all([
    mayCollect(services, type, 0, READ_BACK_WAIT),
    takeInOwnNotes(services, accountId),
  ]);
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
        ? (await acceptPayments(locked, [{locked, payment: begun}]))[0]!
        : await settle(locked, begun, failedAs('processor_unavailable', true, unavailableReason)),
      isToSend: maySend,
    };
  });
  if (isToSend && payment.status === 'pending') {
    return sendCharge(services, payment);
  }
  await (isToSend && secureChanges(services, accountId));
  return payment;
}
