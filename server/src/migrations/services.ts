import type {Migration} from '../platform/db/schemaBuilder';

export const services: Migration = async ({db, addTable, addColumn}) => {
  await addColumn('accounts', 'textNumber', 'word?');
  await addColumn('users', 'notificationPrefs', 'key?');
  await addTable(
    'outage_watches',
    {id: 'id', outageId: 'id', accountId: 'id', notifyAt: 'instant?'},
    {primary: ['id'], unique: [['outageId', 'accountId']], indexes: [['accountId'], ['notifyAt']]},
  );
  await addTable(
    'appointments',
    {
      id: 'id',
      accountId: 'id',
      reference: 'id',
      windowStart: 'instant',
      windowEnd: 'instant',
      reason: 'key',
      status: 'word',
      shownUntil: 'instant?',
      remindAt: 'instant?',
    },
    {
      primary: ['id'],
      unique: [['accountId', 'reference']],
      indexes: [['accountId', 'shownUntil'], ['remindAt']],
    },
  );
  await addTable('payment_centers', {id: 'id', facts: 'text'}, {primary: ['id']});
  await addTable(
    'add_ons',
    {id: 'id', name: 'key', monthlyCents: 'cents', terms: 'text'},
    {primary: ['id']},
  );
  await addTable(
    'add_on_zips',
    {zip: 'word', addOnId: 'id'},
    {primary: ['zip', 'addOnId'], indexes: [['addOnId']]},
  );
  await addTable(
    'add_on_orders',
    {
      id: 'id',
      accountId: 'id',
      addOnId: 'id',
      heldAddOnId: 'id?',
      status: 'word',
      name: 'key',
      monthlyCents: 'cents',
      terms: 'text',
      createdAt: 'instant',
    },
    {primary: ['id'], unique: [['accountId', 'heldAddOnId']]},
  );
  await addTable(
    'text_consents',
    {
      id: 'id',
      accountId: 'id',
      number: 'word',
      status: 'word',
      wording: 'text',
      createdAt: 'instant',
    },
    {primary: ['id']},
  );
  await addTable(
    'feedback',
    {
      id: 'id',
      accountId: 'id',
      rating: 'int',
      category: 'word',
      comment: 'text',
      createdAt: 'instant',
    },
    {primary: ['id']},
  );
  await addTable(
    'deletion_requests',
    {id: 'id', accountId: 'id', openAccountId: 'id?', status: 'word', createdAt: 'instant'},
    {primary: ['id'], unique: [['openAccountId']]},
  );
  await addTable(
    'chats',
    {
      id: 'id',
      accountId: 'id',
      openAccountId: 'id?',
      status: 'word',
      agentName: 'key?',
      lastSequence: 'int',
      idleAt: 'instant?',
    },
    {
      primary: ['id'],
      unique: [['openAccountId']],
      indexes: [['accountId'], ['status', 'id'], ['idleAt']],
    },
  );
  await addTable(
    'chat_messages',
    {chatId: 'id', sequence: 'int', id: 'id', sender: 'word', text: 'text'},
    {primary: ['chatId', 'sequence'], unique: [['chatId', 'sender', 'id']]},
  );
  await addTable('agent_presence', {id: 'int', seenAt: 'instant'}, {primary: ['id']});
  const presence = db.withTables<{agent_presence: {id: number; seenAt: number}}>();
  await presence.deleteFrom('agent_presence').execute();
  await presence.insertInto('agent_presence').values({id: 1, seenAt: 0}).execute();
};
