import type {Migration} from '../platform/db/schemaBuilder';

const EXPORTED = ['payments', 'add_on_orders', 'text_consents', 'feedback', 'deletion_requests'];

export const operator: Migration = async ({db, addTable, addColumn, addIndex}) => {
  await addColumn('accounts', 'openedOn', 'date?');
  await addColumn('statements', 'inOpening', 'int?');
  for (const table of EXPORTED) {
    await addColumn(table, 'exportSequence', 'bigint?');
    await addIndex(table, ['exportSequence', 'id']);
  }
  await addTable('export_counter', {id: 'int', sequence: 'bigint'}, {primary: ['id']});
  await db.deleteFrom('export_counter').execute();
  await db.insertInto('export_counter').values({id: 1, sequence: 0}).execute();
};
