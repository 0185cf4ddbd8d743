import type {Reader} from '../../platform/db/database';
import type {UserRow} from './loginTables';
import type {AccountRow} from './tables';

export const findUserByEmail = (db: Reader, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const findUserOfAccount = (db: Reader, accountId: string) =>
  db.selectFrom('users').selectAll().where('accountId', '=', accountId).executeTakeFirst();

/** Whether the login's address is known to be the holder's: by a code, or as the provider's contact. */
export const isEmailConfirmed = (
  user: Pick<UserRow, 'email' | 'emailProvedAt'>,
  account: Pick<AccountRow, 'contactEmail'>,
) => user.emailProvedAt !== null || user.email === account.contactEmail;

export const maskEmail = (email: string) => `${email[0]}•••${email.slice(email.lastIndexOf('@'))}`;
