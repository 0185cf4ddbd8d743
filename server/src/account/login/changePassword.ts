import type {PasswordChange} from '#common/profile';
import {invalidField} from '../../platform/http/problem';
import type {Services} from '../../platform/services';
import type {Subscriber} from '../records/subscriber';
import {setPassword} from './credentials';
import {findOwnPassword, withLogin} from './ownLogin';
import {hashPassword, isSamePassword, passwordUnchanged, requireUncommon} from './passwords';
import {closeSessionsOf} from './sessions';

/** Signs out every device but this one. */
export async function changePassword(
  services: Services,
  caller: Subscriber,
  {currentPassword, password}: PasswordChange,
) {
  requireUncommon(password);
  // After a lost reply, the new password is already the one in force.
  const inForce = await findOwnPassword(services, caller, [currentPassword, password]);
  if (!inForce) {
    throw invalidField('currentPassword', 'That is not your current password.');
  }
  if (isSamePassword(currentPassword, password)) {
    throw passwordUnchanged();
  }
  const passwordHash = await hashPassword(password);
  let wasOvertaken = false;
  await withLogin(services, caller, async (locked, user) => {
    wasOvertaken = user.passwordHash !== inForce.storedHash;
    if (!wasOvertaken && inForce.password !== password) {
      await setPassword(locked, user, passwordHash);
    }
    await closeSessionsOf(locked.tx, user.id, caller.sessionId);
  });
  if (wasOvertaken) {
    await changePassword(services, caller, {currentPassword, password});
  }
}
