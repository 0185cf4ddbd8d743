import {MINUTE} from '../../../common/dates';
import provider from '../../../provider.json';
import type {LockedAccount} from '../accounts/lock';
import type {Reader} from '../db/database';
import {invalidField} from '../http/problem';
import {newId} from '../ids';
import {queueEmail} from '../notifications/emails';
import type {Services} from '../services';
import {keyedHash} from './keyedHash';

const CODE_LIFETIME = 10 * MINUTE;
const RESEND_PAUSE = MINUTE;

export const wrongCode = () =>
  invalidField('code', 'That code is wrong or has expired.', 'code_invalid');

interface CodeEmail {
  subject: string;
  code: string;
  recipient: string;
  /** Completes "Enter this code in the app to …". */
  purpose: string;
}

/** Earlier codes stay valid, so a stranger who asks for one cannot spoil the owner's. */
export async function emailCode(services: Services, locked: LockedAccount, email: CodeEmail) {
  const {tx, now} = locked;
  const {subject, code, recipient, purpose} = email;
  const justSent = await tx
    .selectFrom('codes')
    .select('id')
    .where('subject', '=', subject)
    .where('createdAt', '>', now - RESEND_PAUSE)
    .executeTakeFirst();
  if (justSent) {
    return;
  }
  const codeHash = keyedHash(services.settings, subject, code);
  const expiresAt = now + CODE_LIFETIME;
  await tx
    .insertInto('codes')
    .values({id: newId(), subject, codeHash, createdAt: now, expiresAt})
    .execute();
  await queueEmail(locked, {
    recipient,
    expiresAt,
    subject: `Your ${provider.name} code`,
    body:
      `Your code is ${code}\n\nEnter it in the app to ${purpose}. It works once, for 10 minutes. ` +
      'If you did not ask for it, ignore this email and share the code with no one.',
  });
}

export function findCode(services: Services, db: Reader, subject: string, code: string) {
  return db
    .selectFrom('codes')
    .select('id')
    .where('subject', '=', subject)
    .where('codeHash', '=', keyedHash(services.settings, subject, code))
    .where('expiresAt', '>', services.clock())
    .executeTakeFirst();
}

/** Checks the code again under the lock, and ends it with every other for the same subject. */
export async function spendCode(
  services: Services,
  {tx}: LockedAccount,
  subject: string,
  code: string,
) {
  if (!(await findCode(services, tx, subject, code))) {
    throw wrongCode();
  }
  await tx.deleteFrom('codes').where('subject', '=', subject).execute();
}
