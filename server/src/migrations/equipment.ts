import type {Migration} from '../platform/db/schemaBuilder';

export const equipment: Migration = async ({addTable}) => {
  await addTable(
    'devices',
    {
      id: 'id',
      accountId: 'id',
      mac: 'word',
      type: 'word',
      model: 'key',
      label: 'key?',
      online: 'int',
      managementAddress: 'id?',
    },
    {primary: ['id'], unique: [['accountId', 'mac']]},
  );
  await addTable(
    'refreshes',
    {
      id: 'id',
      deviceId: 'id',
      accountId: 'id',
      status: 'word',
      failure: 'word?',
      managementAddress: 'id?',
      queued: 'int?',
      requestedAt: 'instant',
      orderedAt: 'instant?',
      uptimeBeforeMs: 'bigint?',
      finishedAt: 'instant?',
      fixed: 'int?',
      probeAt: 'instant?',
      expiresAt: 'instant?',
    },
    {
      primary: ['id'],
      indexes: [['deviceId', 'requestedAt'], ['queued', 'requestedAt'], ['probeAt'], ['expiresAt']],
    },
  );
};
