// Takes a run from its hour to its result: waiting, charging, trying again and giving up.
import {type CalendarDate, daysBetween, HOUR, SECOND} from '#common/dates';
import {type AccountAt, type LockedAccount, withAccount} from '../../../account/records/lock';
import type {Reader, Tx} from '../../../platform/db/database';
import type {Services} from '../../../platform/services';
import {sweepDueRows} from '../../../platform/sweeps/sweep';
import {inDatabaseTurn} from '../../../platform/sweeps/turns';
import {dateAt} from '../../../platform/time';
import {mayCollect} from '../../payments/collectors';
import {AUTOMATIC_CALLS, sendCharge} from '../../payments/follow';
import {readPayment} from '../../payments/read';
import {isPostponed} from '../../payments/settle';
import type {PaymentRow} from '../../payments/tables';
import {findAccountById} from '../../processor/customers';
import {compareNotes, isCompared} from '../../processor/notes/restores';
import {reportTrouble} from '../../processor/state';
import {beginAttempt} from './attempts';
import {reasonToWait} from './delays';
import {asRuns, type AutomaticKind, automaticKinds} from './kind';
import type {Delay, Run} from './tables';

/** Counted from the announced day. Any later, and the charge would come as a surprise. */
export const GRACE_DAYS = 7;
const RETRY_DELAY = 30 * SECOND;
const LONGEST_RETRY_DELAY = 2 * HOUR;
const PROCESSOR_REST = 10 * SECOND;
/** More than can call at once, so that the database's share leaves no call's place empty. */
const RUNS_AT_ONCE = AUTOMATIC_CALLS + 32;

const closed = ({whenClosed}: AutomaticKind) => ({...whenClosed, runAt: null, waitingFor: null});

const isPastGrace = (run: Run, today: CalendarDate) => daysBetween(run.dueDate, today) > GRACE_DAYS;

async function findDelay(
  db: Reader,
  {account, now, today, features}: AccountAt & Pick<Services, 'features'>,
  run: Run,
): Promise<Delay | null> {
  for (const kind of automaticKinds(features)) {
    const first = await kind.firstInLine?.(db, account.id, today);
    if (first && first.id !== run.id) {
      return 'payment';
    }
  }
  return reasonToWait(db, account, now);
}

/** Charges, skips or puts off a run that is due. Its payment commits with the run's link to it. */
async function collect(
  {settings}: Services,
  kind: AutomaticKind,
  locked: LockedAccount,
  due: Run,
  isReady: boolean,
): Promise<PaymentRow | undefined> {
  const {tx, now, today} = locked;
  const {id} = due;
  const waitingFor = isReady ? await findDelay(tx, locked, due) : 'processor';
  if (!waitingFor) {
    await kind.replan?.(locked);
  }
  const run = await asRuns(tx)
    .selectFrom(kind.table)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!run?.runAt || run.paymentId) {
    return;
  }
  async function update(changes: Partial<Run>): Promise<undefined> {
    await asRuns(tx).updateTable(kind.table).set(changes).where('id', '=', id).execute();
  }
  const skip = (reason: string) =>
    kind.tellSkipped(locked, run, reason).then(() => update(closed(kind)));

  // After a restore, an attempt comes back from the processor with no link from its run.
  const forgotten = (await kind.attemptsAt(locked, run)).find(each => !isPostponed(each));
  if (forgotten) {
    return update({paymentId: forgotten.id, waitingFor: null});
  }
  if (isPastGrace(run, today)) {
    return skip('it could not be made in time');
  }
  // What it waits for may lower the amount, and so may also remove a reason to skip.
  if (waitingFor && run.amountCents > 0) {
    return update({waitingFor, runAt: now + RETRY_DELAY});
  }
  const decision = await kind.decide(locked, run, settings);
  if (typeof decision === 'string') {
    return skip(decision);
  }
  const payment = await beginAttempt(locked, kind.origin, decision);
  await update({
    paymentId: payment.id,
    waitingFor: null,
    ...(payment.status === 'completed' && closed(kind)),
  });
  return payment;
}

/** Closes the run once its payment has a result, or reopens it if the processor was at fault. */
async function followAttempt(
  services: Services,
  kind: AutomaticKind,
  run: Run,
  payment: PaymentRow,
): Promise<void> {
  if (payment.status === 'pending') {
    return;
  }
  const update = (tx: Tx, changes: Partial<Run>) =>
    asRuns(tx)
      .updateTable(kind.table)
      .set(changes)
      .where('id', '=', run.id)
      .where('paymentId', '=', payment.id)
      .execute();
  if (!isPostponed(payment)) {
    await services.db.write(tx => update(tx, closed(kind)));
    return;
  }
  await withAccount(services, run.accountId, async locked => {
    const attempts = (await kind.attemptsAt(locked, run)).length;
    const runAt = locked.now + Math.min(RETRY_DELAY * 2 ** (attempts - 1), LONGEST_RETRY_DELAY);
    await update(locked.tx, {paymentId: null, waitingFor: 'processor', runAt});
    await kind.replan?.(locked);
  });
}

/** Asked outside the account's lock, since it may call the processor. */
async function isProcessorReady(services: Services, kind: AutomaticKind, run: Run) {
  const {type = 'card'} = (await kind.methodOf(services.db.read, run)) ?? {};
  const isUp = await mayCollect(services, type, PROCESSOR_REST);
  if (!isUp || (await isCompared(services, run.accountId))) {
    return isUp;
  }
  // A debit needs the processor too, while a card payment or a cancellation may be missing.
  if (!(await mayCollect(services, 'card', PROCESSOR_REST))) {
    return false;
  }
  return compareNotes(services, run.accountId).then(
    () => true,
    error => reportTrouble(services, error).then(() => false),
  );
}

/** Spares a run that is held up a write each time that it is looked at. */
async function isStillWaiting({db, clock, features}: Services, run: Run, isReady: boolean) {
  const account = run.waitingFor && (await findAccountById(db.read, run.accountId));
  if (!account) {
    return false;
  }
  const now = clock();
  const today = dateAt(now, account.timeZone);
  const delay = isReady
    ? await findDelay(db.read, {account, now, today, features}, run)
    : 'processor';
  return delay === run.waitingFor && !isPastGrace(run, today);
}

export const dueCharges = (kind: AutomaticKind) =>
  sweepDueRows({
    table: kind.table,
    dueAt: 'runAt',
    concurrency: RUNS_AT_ONCE,
    leaseMs: RETRY_DELAY,
    async work(services, run) {
      const follow = (payment: PaymentRow) => followAttempt(services, kind, run, payment);
      if (run.paymentId) {
        return follow(await readPayment(services.db.read, run.paymentId));
      }
      const isReady = await isProcessorReady(services, kind, run);
      const begun = await inDatabaseTurn(services, async () =>
        (await isStillWaiting(services, run, isReady))
          ? undefined
          : withAccount(services, run.accountId, locked =>
              collect(services, kind, locked, run, isReady),
            ),
      );
      if (begun?.status === 'pending') {
        await follow(await sendCharge(services, begun));
      }
    },
  });
