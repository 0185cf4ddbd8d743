import type {SignIn, Tokens} from '#common/auth';
import {Problem} from '../../platform/http/problem';
import type {Services} from '../../platform/services';
import {guessAt} from '../../platform/throttles';
import {withAccount} from '../records/lock';
import {findUserByEmail} from '../records/users';
import {passwordMatches} from './passwords';
import {openSession} from './sessions';

export const signInTarget = (email: string) => `sign-in:${email}`;

const wrongLogin = () =>
  new Problem(401, 'invalid_credentials', 'That email or password is wrong.');

export async function signIn(services: Services, input: SignIn, ip: string): Promise<Tokens> {
  const user = await services.throttles.guess(guessAt(signInTarget(input.email), ip), async () => {
    const candidate = await findUserByEmail(services.db.read, input.email);
    return (await passwordMatches(input.password, candidate?.passwordHash)) ? candidate : undefined;
  });
  if (!user) {
    throw wrongLogin();
  }
  return withAccount(services, user.accountId, async ({tx}) => {
    // A reset that landed while the password was being checked must still shut this device out.
    if ((await findUserByEmail(tx, input.email))?.passwordHash !== user.passwordHash) {
      throw wrongLogin();
    }
    return openSession(services, tx, user.id);
  });
}

/** A request that already took effect, but whose reply was lost, carries the login's password. */
export const signInAsRepeat = (services: Services, input: SignIn, ip: string, refusal: unknown) =>
  signIn(services, input, ip).catch(error => {
    throw error instanceof Problem && error.code === 'invalid_credentials' ? refusal : error;
  });
