import {sql} from 'kysely';
import type {Migration} from '../platform/db/schemaBuilder';

export const bankDebits: Migration = async ({db, addColumn, addTable}) => {
  await addColumn('payment_methods', 'disabledReason', 'text?');
  await addColumn('payment_methods', 'mayAuthorizeAgain', 'int?');
  await addColumn('payments', 'methodType', 'word?');
  await addColumn('payments', 'debitOn', 'date?');
  await addColumn('payments', 'returnReason', 'text?');
  await sql`update payments set methodType = 'card' where methodType is null`.execute(db);

  await addTable(
    'bank_accounts',
    {
      id: 'id',
      accountId: 'id',
      routingNumber: 'word',
      sealedNumber: 'key',
      accountType: 'word',
      holderName: 'text',
      debitFrom: 'date?',
      forgetAt: 'instant?',
    },
    {primary: ['id'], indexes: [['accountId'], ['forgetAt']]},
  );
  await addTable(
    'bank_authorizations',
    {
      id: 'id',
      accountId: 'id',
      bankAccountId: 'id',
      methodName: 'word',
      wording: 'text',
      givenAt: 'instant',
      endedAt: 'instant?',
    },
    {primary: ['id'], indexes: [['accountId']]},
  );
  await addTable(
    'bank_entries',
    {
      id: 'id',
      accountId: 'id',
      bankAccountId: 'id',
      paymentId: 'id?',
      reference: 'word',
      amountCents: 'cents',
      state: 'word',
      createdAt: 'instant',
      fileName: 'key?',
      traceNumber: 'word?',
      effectiveOn: 'date?',
      returnCode: 'word?',
      changeCodes: 'word?',
    },
    {primary: ['id'], unique: [['traceNumber']], indexes: [['accountId'], ['state', 'fileName']]},
  );
  await addTable(
    'bank_files',
    {name: 'key', writtenOn: 'date'},
    {primary: ['name'], indexes: [['writtenOn']]},
  );
  await addTable(
    'bank_state',
    {
      id: 'int',
      lockCount: 'bigint',
      lastTrace: 'int',
      folder: 'text?',
      runId: 'id?',
      unnotedFileAt: 'instant?',
      lostFileAt: 'instant?',
      mayLackFiles: 'int?',
    },
    {primary: ['id']},
  );
  await sql`replace into bank_state (id, lockCount, lastTrace) values (1, 0, 0)`.execute(db);
};
