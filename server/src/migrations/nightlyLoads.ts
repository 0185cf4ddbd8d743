import type {Migration} from '../platform/db/schemaBuilder';

export const nightlyLoads: Migration = async ({db, addTable}) => {
  await addTable(
    'nightly_load',
    {
      id: 'int',
      runId: 'id?',
      leasedUntil: 'instant?',
      succeededAt: 'instant?',
      succeededBeforeAt: 'instant?',
      nightBeganAt: 'instant?',
      incompleteSince: 'instant?',
    },
    {primary: ['id']},
  );
  await db.deleteFrom('nightly_load').execute();
  await db.insertInto('nightly_load').values({id: 1}).execute();
  await addTable(
    'loaded_files',
    {pathHash: 'id', digest: 'id', modifiedAt: 'instant', rejectedAt: 'instant?'},
    {primary: ['pathHash']},
  );
  await addTable(
    'left_out_money',
    {accountNumber: 'word', reference: 'key', leftOutAt: 'instant'},
    {primary: ['accountNumber', 'reference']},
  );
};
