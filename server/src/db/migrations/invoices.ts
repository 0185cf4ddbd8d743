import type {Migration} from '../schemaBuilder';

export const invoices: Migration = async ({addTable, addColumn, addIndex}) => {
  await addColumn('accounts', 'outOfStepCents', 'cents?');
  await addColumn('accounts', 'heldCredits', 'int?');
  await addColumn('accounts', 'reviewAt', 'instant?');
  await addIndex('accounts', ['reviewAt']);
  await addTable(
    'waiting_notices',
    {id: 'id', accountId: 'id', notice: 'text'},
    {primary: ['id'], indexes: [['accountId']]},
  );
};
