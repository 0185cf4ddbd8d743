// Takes a run from its hour to its result: waiting, charging, trying again and giving up.
import {HOUR} from '#common/dates';
import type {Services, Work} from '../../../platform/services';
import type {Settings} from '../../../platform/settings';
import {sweepDueRows} from '../../../platform/sweeps/sweep';
import {AUTOMATIC_CALLS, sendCharge} from '../../payments/follow';
import {inSets, type WithLock} from '../../payments/inSets';
import {readPayment} from '../../payments/read';
import {isPostponed} from '../../payments/settle';
import type {PaymentRow} from '../../payments/tables';
import {closed, collectRuns, type ReadyRun, RETRY_DELAY} from './collect';
import {asRuns, type AutomaticKind} from './kind';
import {readyTypes} from './readiness';
import type {Run} from './tables';

const LONGEST_RETRY_DELAY = 2 * HOUR;
/** More than can call at once, so that the database's share leaves no call's place empty. */
const RUNS_AT_ONCE = AUTOMATIC_CALLS + 32;

interface Settled {
  accountId: string;
  run: Run;
  payment: PaymentRow;
}

/** Closes runs whose payments have a result, or reopens them if the processor was at fault. */
async function closeRuns(
  work: Work,
  kind: AutomaticKind,
  all: WithLock<Settled>[],
  settings: Settings,
) {
  const {tx, now} = work;
  const update = (some: Settled[], changes: Partial<Run>) =>
    asRuns(tx)
      .updateTable(kind.table)
      .set(changes)
      .where('id', 'in', ['', ...some.map(({run}) => run.id)])
      .where('paymentId', 'in', ['', ...some.map(({payment}) => payment.id)])
      .execute();
  await update(
    all.filter(({payment}) => !isPostponed(payment)),
    closed(kind),
  );
  for (const each of all.filter(({payment}) => isPostponed(payment))) {
    const {attempts} = (await kind.examine(tx, [each], settings))[0]!;
    const runAt = now + Math.min(RETRY_DELAY * 2 ** (attempts.length - 1), LONGEST_RETRY_DELAY);
    await update([each], {paymentId: null, waitingFor: 'processor', runAt});
    await kind.replan?.(work, [each.locked.account]);
  }
  return all;
}

export function dueCharges(kind: AutomaticKind) {
  const collect = inSets<ReadyRun, PaymentRow | undefined>((work, due, {settings}) =>
    collectRuns(work, kind, due, settings),
  );
  const close = inSets<Settled, unknown>((work, all, {settings}) =>
    closeRuns(work, kind, all, settings),
  );

  /** Gives the payment whose result will close the run, if it is left open for one. */
  async function attempt(services: Services, {id, accountId, paymentId}: Run) {
    if (paymentId) {
      return readPayment(services.db.read, paymentId);
    }
    const types = await readyTypes(services, accountId);
    const begun = await collect(services, {id, accountId, types});
    return begun?.status === 'pending' ? sendCharge(services, begun) : undefined;
  }

  return sweepDueRows({
    table: kind.table,
    dueAt: 'runAt',
    concurrency: RUNS_AT_ONCE,
    leaseMs: RETRY_DELAY,
    async work(services, run) {
      const payment = await attempt(services, run);
      if (payment && payment.status !== 'pending') {
        await close(services, {accountId: run.accountId, run, payment});
      }
    },
  });
}
