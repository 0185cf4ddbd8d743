import {daysBetween, formatDay, MINUTE} from '../../../common/dates';
import {formatMoney} from '../../../common/money';
import {type LockedAccount, withAccount} from '../accounts/lock';
import {notify} from '../notifications/notify';
import {beginPayment} from '../payments/begin';
import {sendPayment} from '../payments/follow';
import {findPaymentBy} from '../payments/read';
import type {Settings} from '../settings';
import {sweepDueRows} from '../sweeps/sweep';
import {findTerms, reasonToSkip, openRuns} from './terms';

/** Any later, and the charge would come as a surprise. */
const MAX_DAYS_LATE = 7;

/** Gives a due date its one turn. The pending payment and the end of the turn commit together. */
async function takeTurn(locked: LockedAccount, runId: string, settings: Settings) {
  const {tx, account, now, today} = locked;
  const run = (await openRuns(tx, account.id)).find(each => each.id === runId);
  const terms = await findTerms(tx, account);
  if (!run || !terms) {
    return null;
  }
  const {amountCents, dueDate} = run;
  const setNextTurn = (runAt: number | null) =>
    tx.updateTable('autopay_runs').set({runAt}).where('id', '=', runId).execute();
  const obstacle =
    (settings.AUTOPAY !== 'on' && 'it is unavailable') ||
    (daysBetween(dueDate, today) > MAX_DAYS_LATE && 'it could not be made in time') ||
    reasonToSkip({amountCents, dueDate: today}, terms, account);
  // A pending payment may lower the amount, and so may also remove an obstacle.
  const mustWait = daysBetween(dueDate, today) <= MAX_DAYS_LATE && amountCents > 0;
  if (mustWait && (await findPaymentBy(tx, 'pendingAccountId', account.id))) {
    await setNextTurn(now + MINUTE);
    return null;
  }
  await setNextTurn(null);
  if (!obstacle) {
    const request = {amountCents, methodId: terms.methodId, idempotencyKey: runId};
    return beginPayment(locked, request, 'autopay');
  }
  if (amountCents > 0) {
    await notify(locked, {
      key: `autopay:${runId}:skipped`,
      type: 'billing',
      title: 'AutoPay did not pay your bill',
      body: `AutoPay did not pay the ${formatMoney(amountCents)} due ${formatDay(dueDate)}, because ${obstacle}. It will not try again for this date, so please pay it yourself.`,
      link: {screen: 'Billing'},
    });
  }
  return null;
}

export const autopayCharges = sweepDueRows({
  table: 'autopay_runs',
  dueAt: 'runAt',
  concurrency: 16,
  async work(services, {id, accountId}) {
    const payment = await withAccount(services, accountId, locked =>
      takeTurn(locked, id, services.settings),
    );
    if (payment) {
      await sendPayment(services, payment);
    }
  },
});
