import type {Migration} from '../platform/db/schemaBuilder';

export const autopay: Migration = async ({addTable, addColumn, addIndex}) => {
  await addColumn('accounts', 'autopayId', 'id?');
  await addIndex('accounts', ['autopayId']);
  await addColumn('accounts', 'autopayElsewhere', 'int?');
  await addColumn('payments', 'isAutopay', 'int?');
  await addTable(
    'autopay_authorizations',
    {
      id: 'id',
      accountId: 'id',
      methodId: 'id',
      maxCents: 'cents?',
      wording: 'text',
      createdAt: 'instant',
      endedAt: 'instant?',
    },
    {primary: ['id'], indexes: [['accountId']]},
  );
  await addTable(
    'autopay_runs',
    {
      id: 'id',
      accountId: 'id',
      dueDate: 'date',
      amountCents: 'cents',
      statementIds: 'text',
      runAt: 'instant?',
    },
    {primary: ['id'], unique: [['accountId', 'dueDate']], indexes: [['runAt']]},
  );
};
