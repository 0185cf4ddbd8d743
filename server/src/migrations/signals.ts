import type {Migration} from '../platform/db/schemaBuilder';

export const signals: Migration = async ({addTable, addColumn, addIndex}) => {
  await addTable(
    'device_signals',
    {deviceId: 'id', accountId: 'id', measuredAt: 'instant', levels: 'text'},
    {primary: ['deviceId']},
  );
  await addTable(
    'device_checks',
    {
      deviceId: 'id',
      accountId: 'id',
      checkedAt: 'instant',
      circumstances: 'key',
      cablesCheckedAt: 'instant?',
      result: 'text',
      baseline: 'text?',
    },
    {primary: ['deviceId']},
  );
  await addColumn('refreshes', 'healthBefore', 'word?');
  await addColumn('refreshes', 'recheckAt', 'instant?');
  await addColumn('refreshes', 'helped', 'int?');
  await addIndex('refreshes', ['recheckAt']);
  await addIndex('devices', ['online', 'managementAddress']);
};
