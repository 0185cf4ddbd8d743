import type {Registration, Tokens} from '#common/auth';
import type {Reader} from '../../platform/db/database';
import {retryOnDuplicate} from '../../platform/db/retryOnDuplicate';
import {busy, Problem} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import type {Services} from '../../platform/services';
import {guessAt} from '../../platform/throttles';
import {withAccount} from '../records/lock';
import type {AccountRow} from '../records/tables';
import {findUserOfAccount} from '../records/users';
import {accountNotFound, findAccountByFacts} from './accountFacts';
import {claimEmail} from './claimEmail';
import {spendCode} from './codes';
import {sendAddressCode} from './loginAddress';
import {hashPassword, requireUncommon} from './passwords';
import {proofsNeeded, requireLastCode} from './registrationCodes';
import {openSession} from './sessions';
import {signInAsRepeat} from './signIn';

async function requireRegistrable(db: Reader, account: AccountRow) {
  if (account.status !== 'active') {
    throw new Problem(403, 'account_not_active', 'Account not active');
  }
  if (await findUserOfAccount(db, account.id)) {
    throw new Problem(409, 'account_already_registered', 'Account already registered');
  }
}

async function createLogin(
  services: Services,
  matched: AccountRow,
  input: Registration,
  ip: string,
) {
  const {email, code} = input;
  await requireRegistrable(services.db.read, matched);
  // Bounds the hashing, the mail, and the probing for taken emails, that one bill can buy.
  await services.throttles.count(['action', `register:${matched.id}`]);
  const proofs = await proofsNeeded(services, matched, email);
  await requireLastCode(services, matched, proofs, {code, ip});
  const lastProof = proofs.at(-1);
  const isProved = lastProof?.recipient === email;
  const passwordHash = await hashPassword(input.password);

  return retryOnDuplicate(() =>
    withAccount(services, matched.id, async locked => {
      const {tx, account, now} = locked;
      await requireRegistrable(tx, account);
      if (account.contactEmail !== matched.contactEmail) {
        throw busy('This account has just changed.');
      }
      if (lastProof) {
        await spendCode(services, locked, lastProof.subject, code ?? '');
      }
      await claimEmail(locked, email, {isProved});
      const id = newId();
      const emailProvedAt = isProved ? now : null;
      await tx
        .insertInto('users')
        .values({id, accountId: account.id, email, emailProvedAt, passwordHash, createdAt: now})
        .execute();
      if (!isProved) {
        await sendAddressCode(services, locked, id, email);
      }
      return openSession(services, tx, id);
    }),
  );
}

export async function register(
  services: Services,
  input: Registration,
  ip: string,
): Promise<Tokens> {
  const {db, throttles} = services;
  requireUncommon(input.password);
  const matched = await throttles.guess(guessAt(`register:${input.accountNumber}`, ip), () =>
    findAccountByFacts(db.read, input),
  );
  if (!matched) {
    throw accountNotFound();
  }
  return createLogin(services, matched, input, ip).catch(async refusal => {
    const user = await findUserOfAccount(db.read, matched.id);
    if (matched.status !== 'active' || user?.email !== input.email) {
      throw refusal;
    }
    return signInAsRepeat(services, input, ip, refusal);
  });
}
