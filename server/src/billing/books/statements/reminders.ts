import {addDays, type CalendarDate, daysBetween, formatDate} from '#common/dates';
import {formatMoney} from '#common/money';
import {statementMonth} from '#common/statements';
import {countOf} from '#common/words';
import {morningAfterNight, morningOf} from '../../../account/notifications/daytime';
import {type Notice, notify} from '../../../account/notifications/notify';
import {duesByDate, duesOf} from '../../../account/records/dues';
import {type AccountAt, type LockedAccount, withAccount} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import type {Reader} from '../../../platform/db/database';
import type {Feature} from '../../../platform/feature';
import {sweepDueRows} from '../../../platform/sweeps/sweep';
import {DAYS_BEFORE_DUE, firstReminderAt} from '../ledger/reminderTimes';
import type {StatementRow} from '../ledger/statementRow';
import {findStatement} from './read';

/** The next part of a statement to fall due. A correction's increase has a later date of its own. */
const comingPart = (account: AccountRow, statement: StatementRow, today: CalendarDate) =>
  duesByDate(duesOf(account).filter(due => due.statementId === statement.id)).find(
    part => part.date >= today,
  );

async function dueNotice(
  db: Reader,
  {account, features}: Pick<LockedAccount, 'account' | 'features'>,
  statement: StatementRow,
  {date, amountCents, daysLeft}: {date: CalendarDate; amountCents: number; daysLeft: number},
): Promise<Notice> {
  const sentOn = addDays(date, -daysLeft);
  const earlier = duesByDate(duesOf(account))
    .filter(part => part.date < date)
    .map(
      part =>
        `Another ${formatMoney(part.amountCents)} is ${part.date < sentOn ? 'past due since' : 'due'} ${formatDate(part.date)}.`,
    );
  const own = `${formatMoney(amountCents)} of your ${statementMonth(statement)} statement is due ${formatDate(date)}.`;
  const added = await Promise.all(
    features.map(feature => feature.dueReminderSentence?.(db, account, date)),
  );
  return {
    key: `due:${statement.id}:${date}:${daysLeft === 0 ? 'today' : 'soon'}`,
    type: 'due_date',
    title: `Your bill is due ${daysLeft === 0 ? 'today' : `in ${countOf(daysLeft, 'day')}`}`,
    body: [own, ...earlier, ...added].filter(Boolean).join(' '),
    link: {screen: 'Billing'},
  };
}

/** The reminders of unpaid statements with their times, for the phone to schedule. */
export async function comingDueNotices(
  db: Reader,
  {account, today}: AccountAt,
  features: Feature[],
) {
  const unpaid = await db
    .selectFrom('statements')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('remainingCents', '>', 0)
    .execute();
  const notices: (Notice & {at: number})[] = [];
  for (const statement of unpaid) {
    const part = comingPart(account, statement, today);
    for (const daysLeft of part ? DAYS_BEFORE_DUE : []) {
      const at = morningOf(addDays(part!.date, -daysLeft), account.timeZone);
      notices.push({
        ...(await dueNotice(db, {account, features}, statement, {...part!, daysLeft})),
        at,
      });
    }
  }
  return notices;
}

/** Sends the reminder that is due, if any, and returns the time of the next. */
async function remind(locked: LockedAccount, statement: StatementRow): Promise<number | null> {
  const {account, now, today} = locked;
  const part = comingPart(account, statement, today);
  if (!part) {
    return null;
  }
  const dueDate = part.date;
  const daysLeft = daysBetween(today, dueDate);
  // A correction may have moved the due date since this turn was set.
  if (daysLeft > 3) {
    return firstReminderAt(dueDate, today, account.timeZone);
  }
  const morning = morningAfterNight(now, account.timeZone);
  if (morning) {
    return morning;
  }
  await notify(locked, await dueNotice(locked.tx, locked, statement, {...part, daysLeft}));
  return firstReminderAt(dueDate, addDays(today, 1), account.timeZone);
}

export const dueDateReminders = sweepDueRows({
  table: 'statements',
  dueAt: 'remindAt',
  work: (services, {id, accountId}) =>
    withAccount(services, accountId, async locked => {
      const {tx, account} = locked;
      const remindAt = await remind(locked, await findStatement(tx, account, id));
      await tx.updateTable('statements').set({remindAt}).where('id', '=', id).execute();
    }),
});

declare module '../../../platform/feature' {
  interface Feature {
    /** What it adds to the reminder of this due date, or nothing. */
    dueReminderSentence?(db: Reader, account: AccountRow, dueDate: CalendarDate): Promise<string>;
  }
}
