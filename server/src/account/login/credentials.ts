// The only two changes to a login's credentials. Each ends its codes and is mailed to the holder.
import provider from '../../../../provider.json';
import {newId} from '../../platform/ids';
import {queueEmails} from '../../platform/mail/queue';
import {addressLetter} from '../notifications/letters';
import {type Notice, notify} from '../notifications/notify';
import type {LockedAccount} from '../records/lock';
import type {UserRow} from '../records/loginTables';
import {maskEmail} from '../records/users';
import {endCodesOfLogin} from './codes';

const IF_NOT_YOU = `If you did not do this, call ${provider.supportPhone} now.`;

const securityNotice = (title: string, what: string): Notice => ({
  key: `login:${newId()}`,
  type: 'account',
  title,
  body: `${what} ${IF_NOT_YOU}`,
  link: {screen: 'Profile'},
  isMandatory: true,
  isUrgent: true,
});

export async function setPassword(
  locked: LockedAccount,
  user: UserRow,
  passwordHash: string,
  spentCodeId?: string,
) {
  await locked.tx.updateTable('users').set({passwordHash}).where('id', '=', user.id).execute();
  await endCodesOfLogin(locked.tx, user.id, spentCodeId);
  const notice = securityNotice(
    'Your password was changed',
    'Your login has a new password, and every other device was signed out.',
  );
  await notify(locked, {...notice, bodyForUnconfirmed: notice.body});
}

/** Records that a code proved this address, which may be the one that the login already has. */
export async function setProvedEmail(
  locked: LockedAccount,
  user: UserRow,
  email: string,
  spentCodeId: string,
) {
  const {tx, now, account} = locked;
  await tx
    .updateTable('users')
    .set({email, emailProvedAt: now})
    .where('id', '=', user.id)
    .execute();
  if (email === user.email) {
    return;
  }
  await endCodesOfLogin(tx, user.id, spentCodeId);
  const notice = securityNotice(
    'Your email was changed',
    `You now sign in with ${maskEmail(email)}.`,
  );
  await notify(locked, notice);
  const farewells = addressLetter(account, user, {
    ...notice,
    bodyForUnconfirmed: `This address is no longer used to sign in. ${IF_NOT_YOU}`,
  });
  await queueEmails(
    locked,
    farewells.filter(({recipient}) => recipient !== email),
  );
}
