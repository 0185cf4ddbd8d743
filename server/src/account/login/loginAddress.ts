import type {EmailChange} from '#common/profile';
import type {Reader} from '../../platform/db/database';
import {retryOnDuplicate} from '../../platform/db/retryOnDuplicate';
import {invalidField} from '../../platform/http/problem';
import type {Services} from '../../platform/services';
import type {LockedAccount} from '../records/lock';
import type {Subscriber} from '../records/subscriber';
import {isEmailConfirmed} from '../records/users';
import {claimEmail} from './claimEmail';
import {addressSubject, emailCode, findCode, sixDigits, spendCode, wrongCode} from './codes';
import {setProvedEmail} from './credentials';
import {findOwnPassword, withLogin} from './ownLogin';

export const sendAddressCode = (
  services: Services,
  locked: LockedAccount,
  userId: string,
  recipient: string,
) =>
  emailCode(services, locked, {
    subject: addressSubject(userId),
    code: sixDigits(),
    recipient,
    purpose: 'confirm this email address',
    screen: 'ConfirmEmail',
  });

/** Bounds the mail that one login can have sent to addresses of its choosing. */
const countCodeRequest = ({throttles}: Services, {userId}: Subscriber) =>
  throttles.count(['target', `address-code:${userId}`]);

export async function resendAddressCode(services: Services, caller: Subscriber) {
  await countCodeRequest(services, caller);
  await withLogin(services, caller, async (locked, user) => {
    if (!isEmailConfirmed(user, locked.account)) {
      await sendAddressCode(services, locked, user.id, user.email);
    }
  });
}

/** The login keeps its address until the code comes back. Only then is a taken one refused. */
export async function beginEmailChange(
  services: Services,
  caller: Subscriber,
  change: EmailChange,
) {
  if (!(await findOwnPassword(services, caller, [change.password]))) {
    throw invalidField('password', 'That is not your password.');
  }
  await countCodeRequest(services, caller);
  await withLogin(services, caller, (locked, user) =>
    sendAddressCode(services, locked, user.id, change.email),
  );
}

/** Gives the login the address that this code was sent to. */
export async function confirmAddress(services: Services, caller: Subscriber, code: string) {
  const subject = addressSubject(caller.userId);
  const find = (db: Reader) => findCode(services, db, subject, code);
  const email = (
    await services.throttles.guess([['target', subject]], () => find(services.db.read))
  )?.recipient;
  if (!email) {
    throw wrongCode();
  }
  await retryOnDuplicate(() =>
    withLogin(services, caller, async (locked, user) => {
      const isRepeat = user.email === email && (await find(locked.tx))?.spentAt;
      if (isRepeat) {
        return;
      }
      const codeId = await spendCode(services, locked, subject, code);
      if (user.email !== email) {
        await claimEmail(locked, email, {isProved: true});
      }
      await setProvedEmail(locked, user, email, codeId);
    }),
  );
}
