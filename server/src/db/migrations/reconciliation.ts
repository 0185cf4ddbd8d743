import {sql} from 'kysely';
import type {Migration} from '../schemaBuilder';

const paymentFacts: Migration = async ({db, addColumn, addIndex}) => {
  await addColumn('payment_methods', 'type', 'word?');
  await sql`update payment_methods set type = 'card'`.execute(db);

  await addColumn('payments', 'origin', 'word?');
  await addColumn('payments', 'failureCode', 'word?');
  await addColumn('payments', 'balanceBeforeCents', 'cents?');
  await addColumn('payments', 'failedAt', 'instant?');
  await addColumn('payments', 'billDueDate', 'date?');
  await addIndex('payments', ['accountId', 'failedAt']);
  // On MySQL a kill can bring us here again after the old column has gone.
  const table = (await db.introspection.getTables()).find(({name}) => name === 'payments');
  if (table?.columns.some(({name}) => name === 'isAutopay')) {
    await sql`update payments set
      origin = case when isAutopay = 1 then 'autopay' else 'manual' end,
      failureCode = case when status != 'failed' then null
        when recheckUntil is null then 'declined' else 'unconfirmed' end`.execute(db);
    await db.schema.alterTable('payments').dropColumn('isAutopay').execute();
  }
};

export const reconciliation: Migration = async schema => {
  await paymentFacts(schema);
};
