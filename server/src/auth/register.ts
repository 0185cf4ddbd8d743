import type {Registration, Tokens} from '../../../common/auth';
import {findAccountByNumber, withAccount} from '../accounts/lock';
import type {AccountRow} from '../accounts/tables';
import type {Reader} from '../db/database';
import {retryOnDuplicate} from '../db/retryOnDuplicate';
import {Problem} from '../http/problem';
import {newId, randomCode} from '../ids';
import type {Services} from '../services';
import {emailCode, findCode, spendCode, wrongCode} from './codes';
import {hashPassword, requireUncommon} from './passwords';
import {openSession} from './sessions';
import type {Counter} from './throttles';
import {findUserByEmail, findUserOfAccount} from './users';

const codeSubject = (account: AccountRow) =>
  `register:${account.id}:${account.contactEmail}`.slice(0, 255);

const maskEmail = (email: string) => `${email[0]}•••${email.slice(email.lastIndexOf('@'))}`;

async function requireRegistrable(db: Reader, account: AccountRow) {
  if (account.status !== 'active') {
    throw new Problem(403, 'account_not_active', 'Account not active');
  }
  if (await findUserOfAccount(db, account.id)) {
    throw new Problem(409, 'account_already_registered', 'Account already registered');
  }
}

async function matchAccount(services: Services, input: Registration, address: Counter) {
  const target: Counter = ['target', `register:${input.accountNumber}`];
  const matched = await services.throttles.guess([address, target], async () => {
    const account = await findAccountByNumber(services.db.read, input.accountNumber);
    return account?.zip === input.zip && account.phoneLast4 === input.phoneLast4
      ? account
      : undefined;
  });
  if (!matched) {
    throw new Problem(404, 'account_not_found', 'Account not found');
  }
  return matched;
}

/** The three facts are printed on a bill, so an account with a contact email needs more. */
async function proveContactEmail(
  services: Services,
  account: AccountRow,
  code: string | undefined,
  address: Counter,
) {
  const recipient = account.contactEmail;
  if (!recipient) {
    return;
  }
  const subject = codeSubject(account);
  if (!code) {
    const email = {subject, recipient, code: randomCode(6, '0123456789')};
    await withAccount(services, account.id, locked =>
      emailCode(services, locked, {...email, purpose: 'register your account'}),
    );
    const sentTo = maskEmail(recipient);
    throw new Problem(403, 'code_required', `Enter the code that we emailed to ${sentTo}.`, {
      sentTo,
    });
  }
  const check = () => findCode(services, services.db.read, subject, code);
  if (!(await services.throttles.guess([address, ['target', subject]], check))) {
    throw wrongCode();
  }
}

export async function register(
  services: Services,
  input: Registration,
  ip: string,
): Promise<Tokens> {
  const address: Counter = ['address', ip];
  requireUncommon(input.password);
  const matched = await matchAccount(services, input, address);
  await requireRegistrable(services.db.read, matched);
  await proveContactEmail(services, matched, input.code, address);
  // Bounds the hashing, and the probing for taken emails, that one bill can buy.
  await services.throttles.count(['action', `register:${matched.id}`]);
  const passwordHash = await hashPassword(input.password);

  return retryOnDuplicate(() =>
    withAccount(services, matched.id, async locked => {
      const {tx, account, now} = locked;
      await requireRegistrable(tx, account);
      if (await findUserByEmail(tx, input.email)) {
        const message = 'That email already has a login. Sign in, or use another email.';
        throw new Problem(409, 'email_taken', message, {errors: [{field: 'email', message}]});
      }
      if (account.contactEmail) {
        await spendCode(services, locked, codeSubject(account), input.code ?? '');
      }
      const id = newId();
      await tx
        .insertInto('users')
        .values({id, accountId: account.id, email: input.email, passwordHash, createdAt: now})
        .execute();
      return openSession(services, tx, id);
    }),
  );
}
