import {addDays, daysBetween, formatDate} from '../../../common/dates';
import {formatMoney} from '../../../common/money';
import {statementMonth} from '../../../common/statements';
import {countOf} from '../../../common/words';
import {type LockedAccount, withAccount} from '../accounts/lock';
import {autopayNote} from '../autopay/terms';
import {morningAfterNight} from '../notifications/daytime';
import {type Notice, notify} from '../notifications/notify';
import {sweepDueRows} from '../sweeps/sweep';
import {firstReminderAt} from './reminderTimes';
import type {StatementRow} from './tables';

export function dueNotice(statement: StatementRow, daysLeft: number, autopay: string): Notice {
  const dueDate = statement.remainingDueDate ?? statement.dueDate;
  return {
    key: `due:${statement.id}:${dueDate}:${daysLeft === 0 ? 'today' : 'soon'}`,
    type: 'due_date',
    title: `Your bill is due ${daysLeft === 0 ? 'today' : `in ${countOf(daysLeft, 'day')}`}`,
    body: `${formatMoney(statement.remainingCents)} of your ${statementMonth(statement)} statement is due ${formatDate(dueDate)}. ${autopay}`.trim(),
    link: {screen: 'Billing'},
  };
}

/** Sends the reminder that is due, if any, and returns the time of the next. */
async function remind(locked: LockedAccount, statement: StatementRow): Promise<number | null> {
  const {account, now, today} = locked;
  const dueDate = statement.remainingDueDate;
  if (!dueDate || dueDate < today) {
    return null;
  }
  const daysLeft = daysBetween(today, dueDate);
  // A correction may have moved the due date since this turn was set.
  if (daysLeft > 3) {
    return firstReminderAt(dueDate, today, account.timeZone);
  }
  const morning = morningAfterNight(now, account.timeZone);
  if (morning) {
    return morning;
  }
  await notify(
    locked,
    dueNotice(statement, daysLeft, await autopayNote(locked.tx, account, dueDate)),
  );
  return firstReminderAt(dueDate, addDays(today, 1), account.timeZone);
}

export const dueDateReminders = sweepDueRows({
  table: 'statements',
  dueAt: 'remindAt',
  work: (services, {id, accountId}) =>
    withAccount(services, accountId, async locked => {
      const {tx} = locked;
      const statement = await tx
        .selectFrom('statements')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      const remindAt = await remind(locked, statement);
      await tx.updateTable('statements').set({remindAt}).where('id', '=', id).execute();
    }),
});
