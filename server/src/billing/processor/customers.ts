import type {Reader} from '../../platform/db/database';
import {newId} from '../../platform/ids';

/** The processor's customer that holds an account's saved cards. */
export const customerIdOf = (accountId: string) => `account_${accountId}`;

export const accountIdOfCustomer = (customerId: string) => customerId.replace(/^account_/, '');

/** One customer and card always get one ID, so a one-time card needs a customer of its own. */
export const newOneTimeCustomerId = () => `once_${newId()}`;

/** The provider's other systems may charge through the same merchant. */
export const isAppCustomer = (customerId: string) => /^(account|once)_/.test(customerId);

/** The processor may name an account that a restored backup lacks. */
export const findAccountById = (db: Reader, id: string) =>
  db.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirst();
