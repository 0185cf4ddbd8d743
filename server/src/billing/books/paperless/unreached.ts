// A relay may accept a mail and fail to deliver it later, which the sender is never told by SMTP.
import {z} from 'zod';
import {type CalendarDate, daysBetween} from '#common/dates';
import {emailField} from '#common/fields';
import {takeRefusal} from '../../../account/notifications/refusedMail';
import {duesOf} from '../../../account/records/dues';
import {type LockedAccount, withAccount} from '../../../account/records/lock';
import {findUserByEmail} from '../../../account/records/users';
import {route} from '../../../platform/http/route';
import type {WorkWithEvents} from '../../../platform/services';
import {instantOf} from '../../../platform/time';
import type {Books} from '../ledger/books';
import {endPaperless, loginOf} from './consents';

/** Long enough that someone who has seen the bill and is merely late has mostly paid. */
const UNSEEN_DAYS = 30;

export const bounceRoute = route({
  method: 'post',
  path: '/admin/v1/bounces',
  summary: 'Report an address that bounced for good after the relay had accepted its mail',
  access: 'admin',
  body: z.object({email: emailField}),
  async handle({body: {email}}, services) {
    const user = await findUserByEmail(services.db.read, email);
    if (user) {
      await withAccount(services, user.accountId, locked => takeRefusal(locked, email));
    }
  },
});

async function hasUnseenBill({tx, account, today}: LockedAccount, since: CalendarDate) {
  const keys = duesOf(account)
    .filter(due => due.statementId && daysBetween(due.dueDate, today) >= UNSEEN_DAYS)
    .map(due => `statement:${due.statementId}`);
  const unread =
    keys.length > 0 &&
    (await tx
      .selectFrom('notifications')
      .select('id')
      .where('userId', '=', (await loginOf(tx, account)).id)
      .where('noticeKey', 'in', keys)
      .where('isRead', '=', 0)
      .where('createdAt', '>=', instantOf(since, 0, account.timeZone))
      .executeTakeFirst());
  return Boolean(unread);
}

/** With no word of a bounce, a bill that is long unpaid and unread is taken not to have arrived. */
export async function endWhereBillsGoUnseen(work: WorkWithEvents, all: Books[]): Promise<void> {
  for (const {account, today} of all.filter(books => books.account.paperlessSince)) {
    const locked = {...work, account, today};
    if (await hasUnseenBill(locked, account.paperlessSince!)) {
      await endPaperless(locked, 'mail_refused');
    }
  }
}
