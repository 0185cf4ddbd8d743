import {type CalendarDate, daysBetween, formatDay, HOUR, SECOND} from '#common/dates';
import {formatMoney} from '#common/money';
import {notify} from '../../../account/notifications/notify';
import {type LockedAccount, withAccount} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import type {Tx} from '../../../platform/db/database';
import type {Services} from '../../../platform/services';
import {sweepDueRows} from '../../../platform/sweeps/sweep';
import {dateAt, instantOf} from '../../../platform/time';
import {beginAutomaticPayment} from '../../payments/automatic';
import {sendPayment} from '../../payments/follow';
import {readPayment} from '../../payments/read';
import {mayCollect} from '../../payments/readBack';
import {isPostponed} from '../../payments/settle';
import type {PaymentRow} from '../../payments/tables';
import {reportTrouble} from '../../processor/state';
import {statementDues} from './collectible';
import {reasonToWait} from './delays';
import {confirmAuthorization} from './endings';
import {replanAutopay} from './plan';
import type {Delay, RunRow} from './tables';
import {findTerms, plannedRuns, reasonToSkip} from './terms';

/** Counted from the announced day. Any later, and the charge would come as a surprise. */
const GRACE_DAYS = 7;
const RETRY_DELAY = 30 * SECOND;
const LONGEST_RETRY_DELAY = 2 * HOUR;
const PROCESSOR_REST = 10 * SECOND;

const CLOSED = {runAt: null, waitingFor: null, lateFrom: null, reconsiderAt: null};

async function updateRun(tx: Tx, {id}: RunRow, changes: Partial<RunRow>) {
  await tx.updateTable('autopay_runs').set(changes).where('id', '=', id).execute();
  return null;
}

const isPastGrace = (run: RunRow, today: CalendarDate) =>
  daysBetween(run.dueDate, today) > GRACE_DAYS;

/** The AutoPay payments since a run's day began that belong to no other run. */
function attemptsAt({tx, account}: LockedAccount, run: RunRow) {
  const claimed = tx
    .selectFrom('autopay_runs')
    .select('paymentId')
    .where('accountId', '=', account.id)
    .where('id', '!=', run.id)
    .where('paymentId', 'is not', null);
  return tx
    .selectFrom('payments')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('createdAt', '>=', instantOf(run.dueDate, 0, account.timeZone))
    .where('origin', '=', 'autopay')
    .where('id', 'not in', claimed)
    .execute();
}

async function skipRun(locked: LockedAccount, run: RunRow, reason: string) {
  const what = `the ${formatMoney(run.amountCents)} due ${formatDay(run.lateFrom ?? run.dueDate)}`;
  if (run.amountCents > 0) {
    await notify(locked, {
      key: `autopay:${run.id}:skipped`,
      type: 'billing',
      title: 'AutoPay did not pay your bill',
      body: `AutoPay did not pay ${what}, because ${reason}. It will not try again for this date, so please pay it yourself.`,
      bodyForUnconfirmed: `AutoPay did not pay ${what}.`,
      link: {screen: 'Billing'},
    });
  }
  return updateRun(locked.tx, run, CLOSED);
}

/** Charges, skips or puts off a run that is due. Its pending payment commits with the run's link to it. */
async function collectBill(
  locked: LockedAccount,
  runId: string,
  {settings}: Services,
  knownDelay: Delay | null,
): Promise<PaymentRow | null> {
  const {tx, account, now, today} = locked;
  const waitingFor = knownDelay ?? (await reasonToWait(tx, account, now));
  if (!waitingFor) {
    await replanAutopay(locked);
  }
  const run = (await plannedRuns(tx, account.id)).find(each => each.id === runId);
  const terms = await findTerms(tx, account);
  if (!run || !terms) {
    return null;
  }
  // After a restore, an attempt comes back from the processor with no link from its run.
  const forgotten = (await attemptsAt(locked, run)).find(attempt => !isPostponed(attempt));
  if (forgotten) {
    return updateRun(tx, run, {paymentId: forgotten.id, waitingFor: null});
  }
  if (settings.AUTOPAY !== 'on') {
    return skipRun(locked, run, 'it is unavailable');
  }
  if (isPastGrace(run, today)) {
    return skipRun(locked, run, 'it could not be made in time');
  }
  // What it waits for may lower the amount, and so may also remove a reason to skip.
  if (waitingFor && run.amountCents > 0) {
    return updateRun(tx, run, {waitingFor, runAt: now + RETRY_DELAY});
  }
  const reason =
    reasonToSkip({...run, dueDate: today}, terms, account) ||
    (run.reconsiderAt && 'we had told you that it would not');
  if (reason) {
    return skipRun(locked, run, reason);
  }
  const newest = statementDues(account).findLast(due => due.dueDate <= run.dueDate);
  const payment = await beginAutomaticPayment(locked, {
    origin: 'autopay',
    collects: `statements through ${newest?.periodStart}`,
    amountCents: run.amountCents,
    methodId: terms.methodId,
  });
  await updateRun(tx, run, {paymentId: payment.id, waitingFor: null});
  return payment;
}

/** Closes the run once its payment has a result, or reopens it if the processor was at fault. */
async function followAttempt(services: Services, run: RunRow, payment: PaymentRow): Promise<void> {
  if (payment.status === 'pending') {
    return;
  }
  await withAccount(services, run.accountId, async locked => {
    const {tx, now} = locked;
    const update = tx
      .updateTable('autopay_runs')
      .where('id', '=', run.id)
      .where('paymentId', '=', payment.id);
    if (!isPostponed(payment)) {
      await update.set(CLOSED).execute();
      return;
    }
    const attempts = (await attemptsAt(locked, run)).length;
    const runAt = now + Math.min(RETRY_DELAY * 2 ** (attempts - 1), LONGEST_RETRY_DELAY);
    await update.set({paymentId: null, waitingFor: 'processor', runAt}).execute();
    await replanAutopay(locked);
  });
}

/** Asked outside the account's lock, since it calls the processor. */
async function findDelay(services: Services, account: AccountRow): Promise<Delay | null> {
  if (!(await mayCollect(services, PROCESSOR_REST))) {
    return 'processor';
  }
  return (
    (await reasonToWait(services.db.read, account, services.clock())) ??
    confirmAuthorization(services, account).then(
      () => null,
      async error => {
        await reportTrouble(services, error);
        return 'processor' as const;
      },
    )
  );
}

export const autopayCharges = sweepDueRows({
  table: 'autopay_runs',
  dueAt: 'runAt',
  concurrency: 16,
  leaseMs: RETRY_DELAY,
  async work(services, run) {
    const {db, clock} = services;
    if (run.paymentId) {
      return followAttempt(services, run, await readPayment(db.read, run.paymentId));
    }
    const account = await db.read
      .selectFrom('accounts')
      .selectAll()
      .where('id', '=', run.accountId)
      .executeTakeFirstOrThrow();
    const delay = await findDelay(services, account);
    if (delay && delay === run.waitingFor && !isPastGrace(run, dateAt(clock(), account.timeZone))) {
      return;
    }
    const payment = await withAccount(services, account.id, locked =>
      collectBill(locked, run.id, services, delay),
    );
    if (payment) {
      await followAttempt(services, run, await sendPayment(services, payment));
    }
  },
});
