// Takes a run from its hour to its result: waiting, charging, trying again and giving up.
import {type CalendarDate, daysBetween, HOUR, SECOND} from '#common/dates';
import {type LockedAccount, withAccount} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import type {Services} from '../../../platform/services';
import {sweepDueRows} from '../../../platform/sweeps/sweep';
import {dateAt} from '../../../platform/time';
import {findMethod} from '../../methods/wallet';
import {mayCollect, sendPayment} from '../../payments/collectors';
import {readPayment} from '../../payments/read';
import {isPostponed} from '../../payments/settle';
import type {PaymentRow} from '../../payments/tables';
import {reportTrouble} from '../../processor/state';
import {beginAttempt} from './attempts';
import {isBehindAnother, reasonToWait} from './delays';
import {asRuns, type AutomaticKind} from './kind';
import {checkMandateOnce, sinceLastRestore} from './restores';
import type {Delay, Run} from './tables';
import {CALLS_AT_ONCE, inDatabaseTurn, processorTurns} from './turns';

/** Counted from the announced day. Any later, and the charge would come as a surprise. */
export const GRACE_DAYS = 7;
const RETRY_DELAY = 30 * SECOND;
const LONGEST_RETRY_DELAY = 2 * HOUR;
const PROCESSOR_REST = 10 * SECOND;
/** A few more than can call at once, so that the database's share leaves no call's place empty. */
const RUNS_AT_ONCE = CALLS_AT_ONCE + 8;

const closed = ({whenClosed}: AutomaticKind) => ({...whenClosed, runAt: null, waitingFor: null});

const isPastGrace = (run: Run, today: CalendarDate) => daysBetween(run.dueDate, today) > GRACE_DAYS;

const accountOf = ({db}: Services, {accountId}: Run) =>
  db.read.selectFrom('accounts').selectAll().where('id', '=', accountId).executeTakeFirstOrThrow();

/** Charges, skips or puts off a run that is due. Its payment commits with the run's link to it. */
async function collect(
  {settings}: Services,
  kind: AutomaticKind,
  locked: LockedAccount,
  {id, waitingFor: knownDelay}: Run,
): Promise<PaymentRow | undefined> {
  const {tx, account, now, today} = locked;
  const waitingFor = knownDelay ?? (await reasonToWait(tx, account, now));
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
  await update({paymentId: payment.id, waitingFor: null});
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
  await withAccount(services, run.accountId, async locked => {
    const update = asRuns(locked.tx)
      .updateTable(kind.table)
      .where('id', '=', run.id)
      .where('paymentId', '=', payment.id);
    if (!isPostponed(payment)) {
      await update.set(closed(kind)).execute();
      return;
    }
    const attempts = (await kind.attemptsAt(locked, run)).length;
    const runAt = locked.now + Math.min(RETRY_DELAY * 2 ** (attempts - 1), LONGEST_RETRY_DELAY);
    await update.set({paymentId: null, waitingFor: 'processor', runAt}).execute();
    await kind.replan?.(locked);
  });
}

/** Asked outside the account's lock, since it may call the processor. */
async function isProcessorReady(services: Services, kind: AutomaticKind, run: Run) {
  const {read} = services.db;
  const {mandate, isUp} = await inDatabaseTurn(services, async () => {
    const found = await kind.mandateOf(read, await accountOf(services, run), run);
    const method = found && (await findMethod(read, run.accountId, found.methodId));
    // A debit need not wait out the processor, once no card payment can be missing from the books.
    const goesWithout =
      method?.type === 'bank' && (await sinceLastRestore(services)).fullyChecked.has(kind);
    const type = goesWithout ? 'bank' : 'card';
    return {mandate: found, isUp: await mayCollect(services, type, PROCESSOR_REST)};
  });
  try {
    await (isUp && mandate && checkMandateOnce(services, kind, mandate));
    return isUp;
  } catch (error) {
    await reportTrouble(services, error);
    return false;
  }
}

async function findDelay(services: Services, account: AccountRow, run: Run) {
  return (await isBehindAnother(services, account, run))
    ? 'payment'
    : reasonToWait(services.db.read, account, services.clock());
}

async function begin(services: Services, kind: AutomaticKind, run: Run, isReady: boolean) {
  const account = await accountOf(services, run);
  const waitingFor: Delay | null = isReady ? await findDelay(services, account, run) : 'processor';
  const today = dateAt(services.clock(), account.timeZone);
  if (waitingFor && waitingFor === run.waitingFor && !isPastGrace(run, today)) {
    return;
  }
  return withAccount(services, account.id, locked =>
    collect(services, kind, locked, {...run, waitingFor}),
  );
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
      const begun = await inDatabaseTurn(services, () => begin(services, kind, run, isReady));
      if (begun) {
        const send = () => sendPayment(services, begun);
        await follow(
          await (begun.methodType === 'card'
            ? processorTurns(services)(send)
            : inDatabaseTurn(services, send)),
        );
      }
    },
  });
