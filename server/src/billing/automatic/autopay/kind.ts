import {formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import {notify} from '../../../account/notifications/notify';
import type {AccountAt} from '../../../account/records/lock';
import {instantOf} from '../../../platform/time';
import {readAllBooks} from '../../books/ledger/readBooks';
import {findMethods} from '../../methods/wallet';
import {isPostponed} from '../../payments/settle';
import type {PaymentRow} from '../../payments/tables';
import type {AutomaticKind, Charge, DueRun} from '../collecting/kind';
import {statementDues} from './collectible';
import {planAutopay} from './plan';
import type {RunRow} from './tables';
import {readTerms, reasonToSkip, type Terms} from './terms';

type RunOutline = Pick<RunRow, 'id' | 'dueDate' | 'paymentId' | 'runAt'>;

const startOf = ({dueDate}: RunOutline, {account}: AccountAt) =>
  instantOf(dueDate, 0, account.timeZone);

/** The AutoPay payments that no other run has, from this run's day until the next run's. */
function attemptsAt({run, locked}: DueRun, runs: RunOutline[], payments: PaymentRow[]) {
  const others = runs.filter(other => other.id !== run.id);
  const next = others.find(other => other.dueDate > run.dueDate && other.runAt && !other.paymentId);
  const until = next ? startOf(next, locked) : Infinity;
  return payments.filter(
    payment =>
      payment.createdAt >= startOf(run, locked) &&
      (payment.createdAt < until || isPostponed(payment)) &&
      !others.some(other => other.paymentId === payment.id),
  );
}

function decide({run, locked: {account, today}}: DueRun<RunRow>, terms: Terms): Charge | string {
  const newest = statementDues(account).findLast(due => due.dueDate <= run.dueDate);
  return (
    reasonToSkip({...run, dueDate: today}, terms, account) ||
    (run.reconsiderAt && 'we had told you that it would not') || {
      collects: `statements through ${newest?.periodStart}`,
      amountCents: run.amountCents,
    }
  );
}

export const autopayKind: AutomaticKind<RunRow> = {
  origin: 'autopay',
  table: 'autopay_runs',
  whenClosed: {lateFrom: null, reconsiderAt: null},
  replan: async (work, accounts) =>
    planAutopay(work, await readAllBooks(work.tx, accounts, work.now)),

  async examine(db, due, settings) {
    const accounts = due.map(({locked}) => locked.account);
    const ids = accounts.map(account => account.id);
    const runs = await db
      .selectFrom('autopay_runs')
      .select(['id', 'accountId', 'dueDate', 'paymentId', 'runAt'])
      .where('accountId', 'in', ids)
      .orderBy('accountId')
      .orderBy('dueDate')
      .execute();
    const payments = await db
      .selectFrom('payments')
      .selectAll()
      .where('accountId', 'in', ids)
      .where('createdAt', '>=', Math.min(...due.map(({run, locked}) => startOf(run, locked))))
      .where('origin', '=', 'autopay')
      .execute();
    const allTerms = await readTerms(db, accounts);
    const methods = await findMethods(
      db,
      allTerms.map(terms => terms.methodId),
    );
    return due.map(each => {
      const isOwn = ({accountId}: {accountId: string}) => accountId === each.run.accountId;
      const terms = allTerms.find(isOwn);
      return {
        attempts: attemptsAt(each, runs.filter(isOwn), payments.filter(isOwn)),
        method: terms && methods.get(terms.methodId),
        decision: terms && settings.AUTOPAY === 'on' ? decide(each, terms) : 'it is unavailable',
      };
    });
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
};
