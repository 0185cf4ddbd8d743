import {type Kysely, sql} from 'kysely';
import type {Migration} from '../platform/db/schemaBuilder';
import type {Tables} from '../platform/db/tables';

/** A corrected statement's earlier totals are in its ledger entries. */
async function recordEarlierVersions(db: Kysely<Tables>) {
  const {rows} = await sql<{id: string; amountCents: number; date: string}>`
    select s.id, l.amountCents, l.date from statements s
    join ledger l on l.accountId = s.accountId and l.statementId = s.id
    where s.revision > 0 order by l.position`.execute(db);
  const histories = new Map<string, {totalCents: number; date: string; revisedAt: null}[]>();
  for (const {id, amountCents, date} of rows) {
    const versions = histories.get(id) ?? [];
    const totalCents = (versions.at(-1)?.totalCents ?? 0) + amountCents;
    histories.set(id, [...versions, {totalCents, date, revisedAt: null}]);
  }
  for (const [id, versions] of histories) {
    await sql`update statements set versions = ${JSON.stringify(versions)} where id = ${id}`.execute(
      db,
    );
  }
}

export const invoices: Migration = async ({db, addTable, addColumn, addIndex, dropIndex}) => {
  await addColumn('accounts', 'outOfStepCents', 'cents?');
  await addColumn('accounts', 'heldCredits', 'int?');
  await addColumn('accounts', 'reviewAt', 'instant?');
  await addIndex('accounts', ['reviewAt']);
  await addIndex('accounts', ['outOfStepCents']);

  await addColumn('statements', 'invoiceNumber', 'id?');
  await addColumn('statements', 'replaces', 'id?');
  await addColumn('statements', 'issuedOn', 'date?');
  await addColumn('statements', 'postedOn', 'date?');
  await addColumn('statements', 'amountDueCents', 'cents?');
  await addColumn('statements', 'versions', 'text?');
  await addColumn('statements', 'voided', 'text?');
  await addColumn('statements', 'withdrawn', 'word?');
  await addColumn('statements', 'isSupplement', 'int?');
  await addColumn('statements', 'predatesMatching', 'int?');
  await addIndex('statements', ['accountId', 'periodStart', 'id']);
  await dropIndex('statements', ['accountId', 'periodStart']);

  await addColumn('ledger', 'cancels', 'int?');
  await addColumn('ledger', 'reason', 'word?');
  await addColumn('ledger', 'isUndated', 'int?');
  await addColumn('ledger', 'isRecovered', 'int?');
  await addColumn('ledger', 'predatesMatching', 'int?');

  await addTable(
    'waiting_notices',
    {id: 'id', accountId: 'id', notice: 'text'},
    {primary: ['id'], indexes: [['accountId']]},
  );
  await addTable(
    'counted_records',
    {
      accountId: 'id',
      reference: 'key',
      countedAs: 'key',
      description: 'text',
      amountCents: 'cents',
      date: 'date',
    },
    {primary: ['accountId', 'reference']},
  );
  await addTable(
    'held_records',
    {
      id: 'id',
      accountId: 'id',
      kind: 'word',
      recordKey: 'key',
      record: 'text',
      code: 'word',
      message: 'text',
      lowersBalance: 'int',
      status: 'word',
      createdAt: 'instant',
    },
    {primary: ['id'], indexes: [['accountId'], ['status', 'id']]},
  );

  await sql`update ledger set predatesMatching = 1 where kind = 'adjustment'`.execute(db);
  await sql`update ledger set reason = case
      when description like 'Refund%' then 'refund'
      when description like 'Chargeback%' then 'chargeback'
      else 'returned' end
    where kind = 'reversal' and reverses is not null`.execute(db);
  await sql`update statements set predatesMatching = 1, postedOn = coalesce(
    (select min(l.date) from ledger l
      where l.accountId = statements.accountId and l.statementId = statements.id),
    periodEnd)`.execute(db);
  await recordEarlierVersions(db);
  // What is due when now follows the records' dates. Balances stay as they are.
  await sql`update accounts set reviewAt = 0`.execute(db);
};
