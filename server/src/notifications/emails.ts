import {DAY, MINUTE, SECOND} from '../../../common/dates';
import provider from '../../../provider.json';
import type {LockedAccount} from '../accounts/lock';
import {newId} from '../ids';
import {backOff, sweepDueRows} from '../sweeps/sweep';

interface Email {
  recipient: string;
  subject: string;
  body: string;
  /** When it stops being worth sending. */
  expiresAt?: number;
}

export async function queueEmail({tx, account, now}: LockedAccount, email: Email): Promise<void> {
  const {expiresAt = now + 3 * DAY} = email;
  await tx
    .insertInto('emails')
    .values({...email, id: newId(), accountId: account.id, createdAt: now, sendAt: now, expiresAt})
    .execute();
}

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
