import type {PasswordReset, Tokens} from '#common/auth';
import provider from '../../../../provider.json';
import {Problem} from '../../platform/http/problem';
import {randomCode} from '../../platform/ids';
import type {Services} from '../../platform/services';
import {withAccount} from '../records/lock';
import type {UserRow} from '../records/loginTables';
import {findUserByEmail, isEmailConfirmed} from '../records/users';
import {accountNotFound, findAccountByFacts} from './accountFacts';
import {emailCode, findCode, resetSubject, spendCode, wrongCode} from './codes';
import {setPassword, setProvedEmail} from './credentials';
import {hashPassword, passwordMatches, passwordUnchanged, requireUncommon} from './passwords';
import {closeSessionsOf, openSession} from './sessions';
import {signInAsRepeat, signInTarget} from './signIn';

// Too many to guess from any number of addresses, so no count need be kept against the
// email alone, where a stranger could run it up and block the owner.
const CODE_LENGTH = 8;

// An older app has no fields for them, and shows this as it stands.
const FACTS_REQUIRED = `This email was never confirmed, so we also need your account number, service ZIP code and the last 4 digits of your phone. If you see no place for them, update the app or call ${provider.supportPhone}.`;

export async function requestReset(services: Services, email: string, ip: string): Promise<void> {
  await services.throttles.count(['action', `reset-request:${ip}`]);
  const user = await findUserByEmail(services.db.read, email);
  if (!user) {
    return;
  }
  await withAccount(services, user.accountId, async locked => {
    // The login may have left this address while the lock was awaited.
    if ((await findUserByEmail(locked.tx, email))?.id === user.id) {
      await emailCode(services, locked, {
        subject: resetSubject(user.id),
        code: randomCode(CODE_LENGTH),
        recipient: email,
        purpose: 'choose a new password',
        screen: 'ForgotPassword',
      });
    }
  });
}

/** A code proves only the mailbox, and an unconfirmed one may be a stranger's. */
async function requireHolder({db, throttles}: Services, user: UserRow, input: PasswordReset) {
  const account = await db.read
    .selectFrom('accounts')
    .select('contactEmail')
    .where('id', '=', user.accountId)
    .executeTakeFirstOrThrow();
  if (isEmailConfirmed(user, account)) {
    return;
  }
  const {accountNumber, zip, phoneLast4} = input;
  if (!accountNumber || !zip || !phoneLast4) {
    throw new Problem(403, 'account_facts_required', FACTS_REQUIRED);
  }
  const isHolder = await throttles.guess(
    [['target', `reset-facts:${user.id}`]],
    async () =>
      (await findAccountByFacts(db.read, {accountNumber, zip, phoneLast4}))?.id === user.accountId,
  );
  if (!isHolder) {
    throw accountNotFound();
  }
}

async function replacePassword(services: Services, user: UserRow, input: PasswordReset) {
  await requireHolder(services, user, input);
  // Only after that, or this refusal would let a stranger test passwords.
  if (await passwordMatches(input.password, user.passwordHash)) {
    throw passwordUnchanged();
  }
  const passwordHash = await hashPassword(input.password);
  const tokens = await withAccount(services, user.accountId, async locked => {
    const codeId = await spendCode(services, locked, resetSubject(user.id), input.code);
    await setPassword(locked, user, passwordHash, codeId);
    await setProvedEmail(locked, user, user.email, codeId);
    await closeSessionsOf(locked.tx, user.id);
    return openSession(services, locked.tx, user.id);
  });
  await services.throttles.forgive(['target', signInTarget(user.email)]);
  return tokens;
}

export async function resetPassword(
  services: Services,
  input: PasswordReset,
  ip: string,
): Promise<Tokens> {
  const {db, throttles} = services;
  requireUncommon(input.password);
  const user = await findUserByEmail(db.read, input.email);
  const find = () => findCode(services, db.read, resetSubject(user?.id ?? ''), input.code);
  const sent = await throttles.guess([['address', `reset:${ip}`, input.email]], find);
  if (!user || !sent) {
    throw wrongCode();
  }
  const repeat = () => signInAsRepeat(services, input, ip, wrongCode());
  return sent.spentAt
    ? repeat()
    : replacePassword(services, user, input).catch(async refusal =>
        (await find())?.spentAt ? repeat() : Promise.reject(refusal),
      );
}
