import type {Migration} from '../platform/db/schemaBuilder';

export const logins: Migration = async ({db, addColumn, addIndex, dropIndex}) => {
  await addColumn('users', 'emailProvedAt', 'instant?');
  await addColumn('codes', 'recipient', 'key?');
  await addColumn('codes', 'spentAt', 'instant?');
  await addColumn('emails', 'lane', 'word?');
  await addColumn('emails', 'path', 'text?');
  await addIndex('emails', ['lane', 'sendAt']);
  await dropIndex('emails', ['sendAt']);
  await db.updateTable('emails').set({lane: 'bulk'}).where('lane', 'is', null).execute();
};
