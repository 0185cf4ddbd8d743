import type {Migration} from '../platform/db/schemaBuilder';

export const accounts: Migration = async ({addTable}) => {
  await addTable(
    'accounts',
    {
      id: 'id',
      accountNumber: 'word',
      name: 'key',
      status: 'word',
      line1: 'key',
      city: 'key',
      state: 'word',
      zip: 'word',
      services: 'word',
      phoneLast4: 'word',
      timeZone: 'id',
      contactEmail: 'key?',
      balanceCents: 'cents',
      dues: 'text',
      recentTotals: 'text',
      lockCount: 'bigint',
    },
    {primary: ['id'], unique: [['accountNumber']]},
  );
  await addTable(
    'users',
    {id: 'id', accountId: 'id', email: 'key', passwordHash: 'key', createdAt: 'instant'},
    {primary: ['id'], unique: [['accountId'], ['email']]},
  );
  await addTable(
    'sessions',
    {id: 'id', userId: 'id', tokenHash: 'id', previousHash: 'id?', expiresAt: 'instant'},
    {primary: ['id'], indexes: [['userId'], ['expiresAt']]},
  );
  await addTable(
    'codes',
    {id: 'id', subject: 'key', codeHash: 'id', createdAt: 'instant', expiresAt: 'instant'},
    {primary: ['id'], indexes: [['subject'], ['expiresAt']]},
  );
  await addTable(
    'notifications',
    {
      id: 'id',
      userId: 'id',
      noticeKey: 'key',
      type: 'word',
      title: 'text',
      body: 'text',
      link: 'text?',
      isRead: 'int',
      createdAt: 'instant',
    },
    {
      primary: ['id'],
      unique: [['userId', 'noticeKey']],
      indexes: [
        ['userId', 'id'],
        ['userId', 'isRead'],
      ],
    },
  );
  await addTable(
    'emails',
    {
      id: 'id',
      accountId: 'id',
      recipient: 'key',
      subject: 'text',
      body: 'text',
      createdAt: 'instant',
      sendAt: 'instant',
      expiresAt: 'instant',
    },
    {primary: ['id'], indexes: [['sendAt'], ['accountId']]},
  );
};
