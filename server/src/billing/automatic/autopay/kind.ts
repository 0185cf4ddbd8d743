import {formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import {notify} from '../../../account/notifications/notify';
import {instantOf} from '../../../platform/time';
import {isPostponed} from '../../payments/settle';
import type {AutomaticKind} from '../collecting/kind';
import {statementDues} from './collectible';
import {replanAutopay} from './plan';
import type {RunRow} from './tables';
import {findTerms, reasonToSkip} from './terms';

export const autopayKind: AutomaticKind<RunRow> = {
  origin: 'autopay',
  table: 'autopay_runs',
  whenClosed: {lateFrom: null, reconsiderAt: null},
  replan: replanAutopay,

  /** The AutoPay payments that no other run has, from this run's day until the next run's. */
  async attemptsAt({tx, account}, run) {
    const others = await tx
      .selectFrom('autopay_runs')
      .select(['dueDate', 'paymentId', 'runAt'])
      .where('accountId', '=', account.id)
      .where('id', '!=', run.id)
      .orderBy('dueDate')
      .execute();
    const next = others.find(
      other => other.dueDate > run.dueDate && other.runAt && !other.paymentId,
    );
    const since = await tx
      .selectFrom('payments')
      .selectAll()
      .where('accountId', '=', account.id)
      .where('createdAt', '>=', instantOf(run.dueDate, 0, account.timeZone))
      .where('origin', '=', 'autopay')
      .execute();
    const until = next ? instantOf(next.dueDate, 0, account.timeZone) : Infinity;
    return since.filter(
      payment =>
        (payment.createdAt < until || isPostponed(payment)) &&
        !others.some(other => other.paymentId === payment.id),
    );
  },

  async decide({tx, account, today}, run, settings) {
    const terms = await findTerms(tx, account);
    if (!terms || settings.AUTOPAY !== 'on') {
      return 'it is unavailable';
    }
    const newest = statementDues(account).findLast(due => due.dueDate <= run.dueDate);
    return (
      reasonToSkip({...run, dueDate: today}, terms, account) ||
      (run.reconsiderAt && 'we had told you that it would not') || {
        collects: `statements through ${newest?.periodStart}`,
        amountCents: run.amountCents,
        methodId: terms.methodId,
      }
    );
  },

  async tellSkipped(locked, run, reason) {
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
  },

  methodOf: (db, {accountId}) =>
    db
      .selectFrom('accounts')
      .innerJoin('autopay_authorizations as given', 'given.id', 'accounts.autopayId')
      .innerJoin('payment_methods', 'payment_methods.id', 'given.methodId')
      .select('type')
      .where('accounts.id', '=', accountId)
      .executeTakeFirst(),
};
