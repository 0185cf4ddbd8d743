import type {Migration} from '../platform/db/schemaBuilder';

interface Chat {
  id: string;
  status: string;
  ticket: string | null;
  seenSequence: number | null;
  lastSequence: number;
}

export const followUps: Migration = async ({db, addTable, addColumn, addIndex}) => {
  await addColumn('chats', 'ticket', 'id?');
  await addColumn('chats', 'seenSequence', 'int?');
  await addColumn('chats', 'presentUntil', 'instant?');
  await addColumn('chats', 'notifyAt', 'instant?');
  for (const column of ['ticket', 'presentUntil', 'notifyAt']) {
    await addIndex('chats', [column]);
  }
  await db
    .withTables<{chats: Chat}>()
    .updateTable('chats')
    .set(eb => ({ticket: eb.ref('id'), seenSequence: eb.ref('lastSequence')}))
    .where('status', '!=', 'ended')
    .where(eb => eb('status', '=', 'active').or('lastSequence', '>', 0))
    .execute();

  await addColumn('add_on_orders', 'endRequestedAt', 'instant?');
  await addTable(
    'add_on_end_requests',
    {
      id: 'id',
      accountId: 'id',
      orderId: 'id',
      addOnId: 'id',
      name: 'key',
      status: 'word',
      createdAt: 'instant',
      exportSequence: 'bigint?',
    },
    {primary: ['id'], unique: [['orderId']], indexes: [['exportSequence', 'id']]},
  );

  await addIndex('accounts', ['zip']);

  await addColumn('feedback', 'idempotencyKey', 'id?');
  await addIndex('feedback', ['accountId', 'idempotencyKey'], {unique: true});
};
