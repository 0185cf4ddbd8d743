import {randomUUID} from 'node:crypto';
import {type Kysely, sql} from 'kysely';
import type {Migration} from '../platform/db/schemaBuilder';
import type {Tables} from '../platform/db/tables';

/** On MySQL a kill can bring a step round again after its old column has gone. */
const hasColumn = async (db: Kysely<Tables>, table: string, column: string) =>
  (await db.introspection.getTables()).some(
    each => each.name === table && each.columns.some(({name}) => name === column),
  );

const paymentFacts: Migration = async ({db, addColumn, addIndex}) => {
  await addColumn('payment_methods', 'type', 'word?');
  await sql`update payment_methods set type = 'card'`.execute(db);

  await addColumn('payments', 'origin', 'word?');
  await addColumn('payments', 'failureCode', 'word?');
  await addColumn('payments', 'balanceBeforeCents', 'cents?');
  await addColumn('payments', 'failedAt', 'instant?');
  await addColumn('payments', 'billDueDate', 'date?');
  await addIndex('payments', ['accountId', 'failedAt']);
  if (await hasColumn(db, 'payments', 'isAutopay')) {
    await sql`update payments set
      origin = case when isAutopay = 1 then 'autopay' else 'manual' end,
      failureCode = case when status != 'failed' then null
        when recheckUntil is null then 'declined' else 'unconfirmed' end`.execute(db);
    await db.schema.alterTable('payments').dropColumn('isAutopay').execute();
  }
};

const readingBack: Migration = async ({db, addTable}) => {
  await addTable(
    'watched_charges',
    {
      id: 'id',
      problem: 'text?',
      dismissed: 'text?',
      uncreditedAccountId: 'id?',
      createdAt: 'instant',
      checkAt: 'instant',
    },
    {primary: ['id'], indexes: [['checkAt'], ['uncreditedAccountId']]},
  );
  await addTable(
    'processor_state',
    {
      installationId: 'id',
      readThrough: 'instant',
      reversalsReadThrough: 'instant',
      postsReversalsFrom: 'instant',
      downSince: 'instant?',
    },
    {primary: ['installationId']},
  );
  await sql`delete from processor_state`.execute(db);
  await sql`insert into processor_state
    select ${randomUUID()}, coalesce(max(createdAt), 0), 0, ${Date.now()}, null from payments`.execute(
    db,
  );
};

/** What was announced before the upgrade stands as it is: its amount, and its date. */
const autopayNotices: Migration = async ({db, addColumn, addIndex}) => {
  await addColumn('autopay_authorizations', 'plannedThrough', 'int?');
  await addColumn('autopay_authorizations', 'reportAt', 'instant?');
  await addIndex('autopay_authorizations', ['reportAt']);
  await sql`update autopay_authorizations set reportAt = endedAt, plannedThrough =
    (select coalesce(max(position), 0) from ledger
      where ledger.accountId = autopay_authorizations.accountId)`.execute(db);

  await addColumn('autopay_runs', 'announcedCents', 'cents?');
  await addColumn('autopay_runs', 'noticeEndsOn', 'date?');
  await addColumn('autopay_runs', 'bills', 'text?');
  await addColumn('autopay_runs', 'lateFrom', 'date?');
  await addColumn('autopay_runs', 'waitingFor', 'word?');
  await addColumn('autopay_runs', 'paymentId', 'id?');
  await addColumn('autopay_runs', 'reconsiderAt', 'instant?');
  await addIndex('autopay_runs', ['reconsiderAt']);
  await addIndex('autopay_runs', ['lateFrom']);
  await addIndex('autopay_runs', ['waitingFor']);
  if (await hasColumn(db, 'autopay_runs', 'statementIds')) {
    // Turns ["a","b"] into ["a 2027-03-15","b 2027-03-15"].
    await sql`update autopay_runs set announcedCents = amountCents, noticeEndsOn = dueDate,
      bills = replace(replace(replace(statementIds, '",', ' @",'), '"]', ' @"]'), '@', dueDate),
      paymentId = (select id from payments where payments.accountId = autopay_runs.accountId
        and idempotencyKey = autopay_runs.id)`.execute(db);
    await db.schema.alterTable('autopay_runs').dropColumn('statementIds').execute();
  }
};

const readiness: Migration = async ({db, addTable}) => {
  await addTable('heartbeat', {id: 'int', beats: 'bigint'}, {primary: ['id']});
  await sql`replace into heartbeat values (1, 0)`.execute(db);
};

export const reconciliation: Migration = async schema => {
  await paymentFacts(schema);
  await readingBack(schema);
  await autopayNotices(schema);
  await readiness(schema);
};
