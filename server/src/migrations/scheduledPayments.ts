import {sql} from 'kysely';
import type {Migration} from '../platform/db/schemaBuilder';

/** AutoPay's endings move to the table of all that is noted at the processor, reported or not. */
const notedChanges: Migration = async ({db, addTable, dropIndex}) => {
  await addTable(
    'noted_changes',
    {
      id: 'id',
      accountId: 'id',
      kind: 'word',
      subjectId: 'id',
      isEnding: 'int',
      createdAt: 'instant',
      reportAt: 'instant?',
    },
    {primary: ['id'], indexes: [['accountId'], ['reportAt']]},
  );
  const tables = await db.introspection.getTables();
  const {columns} = tables.find(table => table.name === 'autopay_authorizations')!;
  if (columns.some(column => column.name === 'reportAt')) {
    await sql`replace into noted_changes
      select id, accountId, 'autopay', id, 1, endedAt, reportAt
      from autopay_authorizations where endedAt is not null`.execute(db);
    await dropIndex('autopay_authorizations', ['reportAt']);
    await db.schema.alterTable('autopay_authorizations').dropColumn('reportAt').execute();
  }
};

export const scheduledPayments: Migration = async schema => {
  await notedChanges(schema);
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
