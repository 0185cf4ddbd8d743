import {MINUTE} from '#common/dates';
import {SCREEN_PATHS} from '#common/screenPaths';
import provider from '../../../../provider.json';
import type {Reader, Tx} from '../../platform/db/database';
import {invalidField} from '../../platform/http/problem';
import {newId, randomCode} from '../../platform/ids';
import {queueEmails} from '../../platform/mail/queue';
import type {Services} from '../../platform/services';
import type {LockedAccount} from '../records/lock';
import {keyedHash} from './keyedHash';

const CODE_LIFETIME = 10 * MINUTE;
const RESEND_PAUSE = MINUTE;
/** A spent code is remembered this long, to recognize a request whose reply was lost. */
const REPEAT_WINDOW = 60 * MINUTE;

export const wrongCode = () =>
  invalidField('code', 'That code is wrong or has expired.', 'code_invalid');

export const sixDigits = () => randomCode(6, '0123456789');

export const resetSubject = (userId: string) => `reset:${userId}`;
export const addressSubject = (userId: string) => `address:${userId}`;

interface CodeEmail {
  subject: string;
  code: string;
  recipient: string;
  /** Completes "Enter this code in the app to …". */
  purpose: string;
  screen: keyof typeof SCREEN_PATHS;
}

/** Earlier codes stay valid, so a stranger who asks for one cannot spoil the owner's. */
export async function emailCode(services: Services, locked: LockedAccount, email: CodeEmail) {
  const {tx, now} = locked;
  const {subject, code, recipient, purpose} = email;
  const justSent = await tx
    .selectFrom('codes')
    .select('id')
    .where('subject', '=', subject)
    .where('recipient', '=', recipient)
    .where('spentAt', 'is', null)
    .where('createdAt', '>', now - RESEND_PAUSE)
    .executeTakeFirst();
  if (justSent) {
    return;
  }
  const codeHash = keyedHash(services.settings, subject, code);
  const expiresAt = now + CODE_LIFETIME;
  await tx
    .insertInto('codes')
    .values({id: newId(), subject, recipient, codeHash, createdAt: now, expiresAt})
    .execute();
  await queueEmails(locked, [
    {
      accountId: locked.account.id,
      lane: 'urgent',
      recipient,
      expiresAt,
      path: SCREEN_PATHS[email.screen],
      subject: `Your ${provider.name} code`,
      body:
        `Your code is ${code}\n\nEnter it in the app to ${purpose}. It works once, for 10 minutes. ` +
        'If you did not ask for it, ignore this email and share the code with no one.',
    },
  ]);
}

/** Finds a spent code too. Only `spendCode` may let one change anything. */
export function findCode(services: Services, db: Reader, subject: string, code: string) {
  return db
    .selectFrom('codes')
    .select(['id', 'recipient', 'spentAt'])
    .where('subject', '=', subject)
    .where('codeHash', '=', keyedHash(services.settings, subject, code))
    .where('expiresAt', '>', services.clock())
    .executeTakeFirst();
}

const endCodes = (tx: Tx, subjects: string[], keptId: string) =>
  tx.deleteFrom('codes').where('subject', 'in', subjects).where('id', '!=', keptId).execute();

export const endCodesOfLogin = (tx: Tx, userId: string, keptId = '') =>
  endCodes(tx, [resetSubject(userId), addressSubject(userId)], keptId);

/** Checks the code again under the lock, ends every other for its subject, and returns its ID. */
export async function spendCode(
  services: Services,
  {tx, now}: LockedAccount,
  subject: string,
  code: string,
): Promise<string> {
  const sent = await findCode(services, tx, subject, code);
  if (!sent || sent.spentAt) {
    throw wrongCode();
  }
  await endCodes(tx, [subject], sent.id);
  await tx
    .updateTable('codes')
    .set({spentAt: now, expiresAt: now + REPEAT_WINDOW})
    .where('id', '=', sent.id)
    .execute();
  return sent.id;
}
