import {Problem} from '../../platform/http/problem';
import type {Services} from '../../platform/services';
import {guessAt} from '../../platform/throttles';
import {withAccount} from '../records/lock';
import type {AccountRow} from '../records/tables';
import {maskEmail} from '../records/users';
import {isHeldByClosedAccount} from './claimEmail';
import {emailCode, findCode, sixDigits, wrongCode} from './codes';
import {keyedHash} from './keyedHash';

interface Proof {
  subject: string;
  recipient: string;
}

/**
 * The addresses that registering must prove, in order: the provider's contact email, since the
 * three facts are printed on a bill, and the login's own if it comes from a closed account.
 */
export async function proofsNeeded(
  services: Services,
  account: AccountRow,
  email: string,
): Promise<Proof[]> {
  const isMoving = await isHeldByClosedAccount(services.db.read, email);
  const recipients = [...new Set([account.contactEmail, isMoving ? email : null])];
  return recipients
    .filter(recipient => recipient !== null)
    .map(recipient => ({
      recipient,
      subject: `register:${account.id}:${keyedHash(services.settings, `${account.contactEmail}`, recipient)}`,
    }));
}

async function askFor(services: Services, account: AccountRow, proof: Proof): Promise<never> {
  await withAccount(services, account.id, locked =>
    emailCode(services, locked, {
      ...proof,
      code: sixDigits(),
      purpose: 'register your account',
      screen: 'Register',
    }),
  );
  const sentTo = maskEmail(proof.recipient);
  throw new Problem(403, 'code_required', `Enter the code that we emailed to ${sentTo}.`, {sentTo});
}

/** Each code is sent only in return for the one before it, so the last one proves them all. */
export async function requireLastCode(
  services: Services,
  account: AccountRow,
  proofs: Proof[],
  {code, ip}: {code?: string; ip: string},
): Promise<void> {
  async function countProved(given: string) {
    const matches = await Promise.all(
      proofs.map(({subject}) => findCode(services, services.db.read, subject, given)),
    );
    return matches.findLastIndex(sent => sent && !sent.spentAt) + 1;
  }

  let proved = 0;
  if (code && proofs.length > 0) {
    const counters = guessAt(`register-code:${account.id}`, ip);
    proved = (await services.throttles.guess(counters, () => countProved(code))) ?? 0;
    if (proved === 0) {
      throw wrongCode();
    }
  }
  const next = proofs[proved];
  if (next) {
    await askFor(services, account, next);
  }
}
