import type {Reader} from '../db/database';

export const findUserByEmail = (db: Reader, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const findUserOfAccount = (db: Reader, accountId: string) =>
  db.selectFrom('users').selectAll().where('accountId', '=', accountId).executeTakeFirst();
