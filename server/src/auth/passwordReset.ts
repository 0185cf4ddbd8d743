import type {PasswordReset, Tokens} from '../../../common/auth';
import {withAccount} from '../accounts/lock';
import {randomCode} from '../ids';
import type {Services} from '../services';
import {emailCode, findCode, spendCode, wrongCode} from './codes';
import {hashPassword, requireUncommon} from './passwords';
import {openSession} from './sessions';
import {signInCounter} from './signIn';
import {findUserByEmail} from './users';

// Too many to guess from any number of addresses, so no count need be kept against the
// email alone, where a stranger could run it up and block the owner.
const CODE_LENGTH = 8;

const codeSubject = (userId: string) => `reset:${userId}`;

export async function requestReset(services: Services, email: string, ip: string): Promise<void> {
  await services.throttles.count(['action', `reset-request:${ip}`]);
  const user = await findUserByEmail(services.db.read, email);
  if (user) {
    await withAccount(services, user.accountId, locked =>
      emailCode(services, locked, {
        subject: codeSubject(user.id),
        code: randomCode(CODE_LENGTH),
        recipient: user.email,
        purpose: 'choose a new password',
      }),
    );
  }
}

export async function resetPassword(
  services: Services,
  {email, code, password}: PasswordReset,
  ip: string,
): Promise<Tokens> {
  const {db, throttles} = services;
  requireUncommon(password);
  const user = await throttles.guess([['address', `reset:${ip}`]], async () => {
    const candidate = await findUserByEmail(db.read, email);
    const valid = await findCode(services, db.read, codeSubject(candidate?.id ?? ''), code);
    return valid && candidate;
  });
  if (!user) {
    throw wrongCode();
  }
  const passwordHash = await hashPassword(password);
  const tokens = await withAccount(services, user.accountId, async locked => {
    const {tx} = locked;
    await spendCode(services, locked, codeSubject(user.id), code);
    await tx.updateTable('users').set({passwordHash}).where('id', '=', user.id).execute();
    await tx.deleteFrom('sessions').where('userId', '=', user.id).execute();
    return openSession(services, tx, user.id);
  });
  await throttles.forgive(signInCounter(email));
  return tokens;
}
