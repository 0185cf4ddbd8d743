import {DAY, MINUTE} from '#common/dates';
import type {FailureCode} from '#common/payments';
import type {LockedAccount} from '../../account/records/lock';
import {updateRows} from '../../platform/db/bulkWrites';
import type {WorkWithEvents} from '../../platform/services';
import {findMethod, retireMethod} from '../methods/wallet';
import {announceResults, type Settlement} from './announce';
import {creditAll, duesCoveredBy, withdrawCredit} from './credit';
import type {Result} from './result';
import type {PaymentRow} from './tables';

const RECHECK_PERIOD = 7 * DAY;

/** Such a charge is made again later, so the subscriber hears nothing of it. */
export const isPostponed = (payment: Pick<PaymentRow, 'origin' | 'failureCode'>) =>
  payment.origin !== 'manual' && payment.failureCode === 'processor_unavailable';

async function markFailed(
  locked: LockedAccount,
  payment: PaymentRow,
  failureCode: FailureCode,
  failureReason: string,
) {
  const {tx, account, now} = locked;
  await withdrawCredit(locked, payment);
  const card = failureCode === 'card_gone' && (await findMethod(tx, account.id, payment.methodId));
  if (card) {
    await retireMethod(locked, card, 'is no longer on file');
  }
  const isUntold = payment.status === 'pending' && isPostponed({...payment, failureCode});
  return {
    id: payment.id,
    failureCode,
    failureReason,
    failedAt: isUntold ? null : now,
    billDueDate: duesCoveredBy(account, payment.amountCents).covered.at(-1)?.dueDate ?? null,
    appliedTo: null,
    balanceAfterCents: null,
  };
}

/**
 * A certain result overrules a presumed one, and a certain success overrules even a decline, since
 * the money has then been taken.
 */
const isOpenTo = ({payment, result}: Settlement) =>
  payment.status === 'pending' ||
  (result.certain &&
    (payment.recheckUntil !== null ||
      (payment.status === 'failed' && result.status === 'completed')));

/** The one function that gives payments their results, one for each account. Returns them as they now are. */
export async function settleAll(
  work: WorkWithEvents,
  settlements: Settlement[],
  {isRecovered = false} = {},
): Promise<PaymentRow[]> {
  const {tx, now} = work;
  const rows = new Map(settlements.map(({payment}) => [payment.id, {...payment}]));
  async function update(changes: (Partial<PaymentRow> & {id: string})[]) {
    await updateRows(tx, 'payments', changes);
    changes.forEach(change => Object.assign(rows.get(change.id)!, change));
  }
  const open = settlements.filter(isOpenTo);
  // Written before the ledger changes, so that nothing counts one as both pending and paid.
  await update(
    open.map(({payment, result}) => ({
      id: payment.id,
      status: result.status,
      pendingAccountId: null,
      recheckUntil: result.certain ? null : now + RECHECK_PERIOD,
      checkAt: result.certain ? null : now + MINUTE,
    })),
  );
  const turned = open.filter(({payment, result}) => result.status !== payment.status);
  const completed = turned.filter(({result}) => result.status === 'completed');
  const effects: Parameters<typeof update>[0] = await creditAll(work, completed, isRecovered);
  for (const {locked, payment, result} of turned) {
    if (result.status === 'failed') {
      effects.push(await markFailed(locked, payment, result.code, result.reason));
    }
  }
  await update(effects.map(each => ({...each, settledAt: now, exportSequence: null})));
  const told = turned.filter(
    each => completed.includes(each) || rows.get(each.payment.id)!.failedAt,
  );
  await announceResults(work, isRecovered ? [] : told);
  return [...rows.values()];
}

/** `payment` must have been read under the lock. */
export const settle = async (
  locked: LockedAccount,
  payment: PaymentRow,
  result: Result,
  options?: {isRecovered: boolean},
) => (await settleAll(locked, [{locked, payment, result}], options))[0]!;
