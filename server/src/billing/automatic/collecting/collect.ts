// Charges, skips or puts off the runs that are due. A payment commits with its run's link to it.
import type {MethodType} from '#common/cards';
import {daysBetween, SECOND} from '#common/dates';
import {updateRows} from '../../../platform/db/bulkWrites';
import type {Tx} from '../../../platform/db/database';
import type {WorkWithEvents} from '../../../platform/services';
import type {Settings} from '../../../platform/settings';
import {requireMethod} from '../../methods/wallet';
import type {WithLock} from '../../payments/inSets';
import {isPostponed} from '../../payments/settle';
import type {PaymentRow} from '../../payments/tables';
import {beginAttempts, type NewAttempt} from './attempts';
import {findDelays} from './delays';
import {asRuns, type AutomaticKind} from './kind';
import type {Run} from './tables';

/** Counted from the announced day. Any later, and the charge would come as a surprise. */
export const GRACE_DAYS = 7;
export const RETRY_DELAY = 30 * SECOND;

export const closed = ({whenClosed}: AutomaticKind) => ({
  ...whenClosed,
  runAt: null,
  waitingFor: null,
});

export interface ReadyRun extends Pick<Run, 'id' | 'accountId'> {
  /** The types of method that may be charged now. */
  types: MethodType[];
}

/** Those that are still open and have no attempt under way, as they now stand. */
async function readOpenRuns(tx: Tx, kind: AutomaticKind, due: WithLock<ReadyRun>[]) {
  const runs = await asRuns(tx)
    .selectFrom(kind.table)
    .selectAll()
    .where(
      'id',
      'in',
      due.map(each => each.id),
    )
    .execute();
  return due.flatMap(each => {
    const run = runs.find(({id}) => id === each.id);
    return run?.runAt && !run.paymentId ? {...each, run} : [];
  });
}

/** Gives the payment that was begun for each, if any. */
export async function collectRuns(
  work: WorkWithEvents,
  kind: AutomaticKind,
  due: WithLock<ReadyRun>[],
  settings: Settings,
): Promise<(PaymentRow | undefined)[]> {
  const {tx, now} = work;
  const delays = await findDelays(work, due);
  await kind.replan?.(
    work,
    due.flatMap(({id, locked}) => (delays.get(id) ? [] : locked.account)),
  );
  const open = await readOpenRuns(tx, kind, due);
  const examined = open.length > 0 ? await kind.examine(tx, open, settings) : [];
  const changes: (Partial<Run> & {id: string})[] = [];
  const toCharge: NewAttempt[] = [];
  for (const [at, {id, run, locked, types}] of open.entries()) {
    const {attempts, method, decision} = examined[at]!;
    const waitingFor = types.includes(method?.type ?? 'card') ? delays.get(id) : 'processor';
    const isTooLate = daysBetween(run.dueDate, locked.today) > GRACE_DAYS;
    const verdict = isTooLate ? 'it could not be made in time' : decision;
    // After a restore, an attempt comes back with no link from its run.
    const forgotten = attempts.find(each => !isPostponed(each));
    if (forgotten) {
      changes.push({id, paymentId: forgotten.id, waitingFor: null});
    } else if (waitingFor && run.amountCents > 0 && !isTooLate) {
      // What it waits for may lower the amount, and so may also remove a reason to skip.
      changes.push({id, waitingFor, runAt: now + RETRY_DELAY});
    } else if (typeof verdict === 'string') {
      await kind.tellSkipped(locked, run, verdict);
      changes.push({...closed(kind), id});
    } else {
      toCharge.push({...verdict, locked, method: requireMethod(method)});
    }
  }
  const begun = await beginAttempts(work, kind.origin, toCharge);
  const payments = due.map(({id, accountId}) => {
    const payment = begun.find(each => each.accountId === accountId);
    if (payment) {
      const ending = payment.status === 'completed' && closed(kind);
      changes.push({...ending, id, paymentId: payment.id, waitingFor: null});
    }
    return payment;
  });
  await updateRows(tx, kind.table, changes);
  return payments;
}
