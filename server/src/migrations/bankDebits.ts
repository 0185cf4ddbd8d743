import {sql} from 'kysely';
import type {Migration} from '../platform/db/schemaBuilder';

export const bankDebits: Migration = async ({db, addColumn}) => {
  await addColumn('payment_methods', 'disabledReason', 'text?');
  await addColumn('payment_methods', 'mayAuthorizeAgain', 'int?');
  await addColumn('payments', 'methodType', 'word?');
  await addColumn('payments', 'debitOn', 'date?');
  await sql`update payments set methodType = 'card' where methodType is null`.execute(db);
};
