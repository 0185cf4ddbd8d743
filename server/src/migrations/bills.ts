import {sql} from 'kysely';
import type {Migration} from '../platform/db/schemaBuilder';

export const bills: Migration = async ({db, addTable, addColumn, addIndex}) => {
  await addColumn('statements', 'taxes', 'text?');
  await addColumn('statements', 'contractEnds', 'date?');
  await addColumn('statements', 'franchiseAuthority', 'text?');
  await addColumn('statements', 'promotionNoticeAt', 'instant?');
  await addIndex('statements', ['promotionNoticeAt']);
  // An account's `recentTotals` names its two newest periods.
  await sql`update statements set promotionNoticeAt = 0
    where instr(lineItems, '"promotionEnds"') > 0
    and instr((select recentTotals from accounts a where a.id = statements.accountId), periodStart) > 0`.execute(
    db,
  );

  await addTable(
    'pdf_parts',
    {statementId: 'id', position: 'int', revision: 'int', bytes: 'bytes'},
    {primary: ['statementId', 'position']},
  );
  await addTable(
    'seen_pdfs',
    {statementId: 'id', digest: 'id', revision: 'int'},
    {primary: ['statementId', 'digest']},
  );

  await addTable(
    'bill_questions',
    {
      id: 'id',
      accountId: 'id',
      idempotencyKey: 'id',
      statementId: 'id',
      invoiceNumber: 'id?',
      periodStart: 'date',
      label: 'text?',
      amountCents: 'cents',
      text: 'text',
      answer: 'text?',
      answeredAt: 'instant?',
      createdAt: 'instant',
      exportSequence: 'bigint?',
    },
    {
      primary: ['id'],
      unique: [['accountId', 'idempotencyKey']],
      indexes: [['exportSequence', 'id']],
    },
  );

  await addColumn('accounts', 'paperlessSince', 'date?');
  await addTable(
    'paperless_consents',
    {
      id: 'id',
      accountId: 'id',
      email: 'key',
      wording: 'text?',
      endedFor: 'word?',
      createdAt: 'instant',
      exportSequence: 'bigint?',
    },
    {primary: ['id'], indexes: [['accountId'], ['exportSequence', 'id']]},
  );
};
