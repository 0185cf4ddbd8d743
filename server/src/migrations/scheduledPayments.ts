import {sql} from 'kysely';
import type {Migration} from '../platform/db/schemaBuilder';

/** AutoPay's endings move to a table that scheduled payments share, reported or not. */
const sharedEndings: Migration = async ({db, addTable, dropIndex}) => {
  await addTable(
    'mandate_endings',
    {
      id: 'id',
      accountId: 'id',
      origin: 'word',
      mandateId: 'id',
      createdAt: 'instant',
      reportAt: 'instant?',
    },
    {primary: ['id'], indexes: [['accountId'], ['reportAt']]},
  );
  const tables = await db.introspection.getTables();
  const {columns} = tables.find(table => table.name === 'autopay_authorizations')!;
  if (columns.some(column => column.name === 'reportAt')) {
    await sql`replace into mandate_endings
      select id, accountId, 'autopay', id, endedAt, reportAt
      from autopay_authorizations where endedAt is not null`.execute(db);
    await dropIndex('autopay_authorizations', ['reportAt']);
    await db.schema.alterTable('autopay_authorizations').dropColumn('reportAt').execute();
  }
};

export const scheduledPayments: Migration = async schema => {
  await sharedEndings(schema);
  await schema.addTable(
    'scheduled_payments',
    {
      id: 'id',
      accountId: 'id',
      idempotencyKey: 'id',
      amountCents: 'cents',
      dueDate: 'date',
      methodId: 'id',
      brand: 'key',
      last4: 'word',
      wording: 'text',
      createdAt: 'instant',
      endedAs: 'word?',
      waitingFor: 'word?',
      paymentId: 'id?',
      runAt: 'instant?',
    },
    {
      primary: ['id'],
      unique: [['accountId', 'idempotencyKey']],
      indexes: [['accountId', 'runAt'], ['runAt'], ['waitingFor']],
    },
  );
};
