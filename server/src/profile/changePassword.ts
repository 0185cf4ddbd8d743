import type {PasswordChange} from '../../../common/profile';
import {withAccount} from '../accounts/lock';
import {hashPassword, passwordMatches, requireUncommon} from '../auth/passwords';
import type {Subscriber} from '../auth/subscriber';
import {findUserOfAccount} from '../auth/users';
import {invalidField} from '../http/problem';
import type {Services} from '../services';

/** Signs out every device but this one. */
export async function changePassword(
  services: Services,
  {account, userId, sessionId}: Subscriber,
  input: PasswordChange,
) {
  requireUncommon(input.password);
  const storedHash = (await findUserOfAccount(services.db.read, account.id))?.passwordHash ?? '';
  const wrongPassword = invalidField('currentPassword', 'That is not your current password.');
  if (
    !(await services.throttles.guess([['target', `password:${userId}`]], () =>
      passwordMatches(input.currentPassword, storedHash),
    ))
  ) {
    throw wrongPassword;
  }
  const passwordHash = await hashPassword(input.password);
  await withAccount(services, account.id, async ({tx}) => {
    const changed = await tx
      .updateTable('users')
      .set({passwordHash})
      .where('id', '=', userId)
      .where('passwordHash', '=', storedHash)
      .executeTakeFirst();
    if (!changed.numUpdatedRows) {
      throw wrongPassword;
    }
    await tx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '!=', sessionId)
      .execute();
  });
}
