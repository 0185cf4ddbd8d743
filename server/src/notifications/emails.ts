import {DAY, MINUTE, SECOND} from '../../../common/dates';
import provider from '../../../provider.json';
import type {LockedAccount} from '../accounts/lock';
import {insertRows} from '../db/bulkWrites';
import {newId} from '../ids';
import type {GaugeRule} from '../operation/metrics';
import type {Work} from '../services';
import {backOff, sweepDueRows} from '../sweeps/sweep';

export interface Email {
  recipient: string;
  subject: string;
  body: string;
  /** When it stops being worth sending. */
  expiresAt?: number;
}

export const queueEmails = ({tx, now}: Work, emails: (Email & {accountId: string})[]) =>
  insertRows(
    tx,
    'emails',
    emails.map(({expiresAt = now + 3 * DAY, ...email}) => ({
      ...email,
      id: newId(),
      createdAt: now,
      sendAt: now,
      expiresAt,
    })),
  );

export const queueEmail = (locked: LockedAccount, email: Email) =>
  queueEmails(locked, [{...email, accountId: locked.account.id}]);

export const sendEmails = sweepDueRows({
  table: 'emails',
  dueAt: 'sendAt',
  concurrency: 8,
  leaseMs: 2 * MINUTE,
  async work({db, clock, mailer, settings, log}, email) {
    const host = new URL(settings.PUBLIC_URL).hostname;
    try {
      if (clock() < email.expiresAt) {
        await mailer.sendMail({
          from: {name: provider.name, address: settings.MAIL_FROM ?? `no-reply@${host}`},
          to: email.recipient,
          subject: email.subject,
          text: `${email.body}\n\n${provider.name}\n${settings.PUBLIC_URL}\n`,
          // A kill between sending and deleting sends it again; mail programs fold the two by ID.
          messageId: `<${email.id}@${host}>`,
        });
      }
    } catch (err) {
      log.warn({err, id: email.id}, 'an email will be retried');
      const sendAt = backOff(clock(), email.createdAt, 5 * SECOND, 30 * MINUTE);
      await db.write(tx =>
        tx.updateTable('emails').set({sendAt}).where('id', '=', email.id).execute(),
      );
      return;
    }
    await db.write(tx => tx.deleteFrom('emails').where('id', '=', email.id).execute());
  },
});

export const unsentEmails: GaugeRule = {
  help: 'Emails waiting for the mail server.',
  async read({db}) {
    const {count} = await db.read
      .selectFrom('emails')
      .select(eb => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return count;
  },
};
