import type {Migration} from '../platform/db/schemaBuilder';

export const billing: Migration = async ({addTable}) => {
  await addTable(
    'statements',
    {
      id: 'id',
      accountId: 'id',
      periodStart: 'date',
      periodEnd: 'date',
      lineItems: 'text',
      taxCents: 'cents',
      totalCents: 'cents',
      dueDate: 'date',
      revision: 'int',
      remainingCents: 'cents',
      remainingDueDate: 'date?',
      remindAt: 'instant?',
    },
    {primary: ['id'], unique: [['accountId', 'periodStart']], indexes: [['remindAt']]},
  );
  await addTable(
    'ledger',
    {
      accountId: 'id',
      position: 'int',
      reference: 'key',
      kind: 'word',
      description: 'text',
      amountCents: 'cents',
      balanceCents: 'cents',
      date: 'date',
      postedAt: 'instant',
      dueDate: 'date?',
      statementId: 'id?',
      paymentId: 'id?',
      reverses: 'key?',
    },
    {primary: ['accountId', 'position'], unique: [['accountId', 'reference']]},
  );
  await addTable(
    'payment_methods',
    {
      id: 'id',
      accountId: 'id',
      slot: 'int?',
      standing: 'word',
      customerId: 'id',
      providerCardId: 'id',
      brand: 'id',
      last4: 'word',
      expMonth: 'int',
      expYear: 'int',
      isDefault: 'int',
      createdAt: 'instant',
      removeAt: 'instant?',
      remindAt: 'instant?',
    },
    {
      primary: ['id'],
      unique: [
        ['accountId', 'slot'],
        ['accountId', 'providerCardId'],
      ],
      indexes: [['removeAt'], ['remindAt']],
    },
  );
  await addTable(
    'card_forms',
    {
      id: 'id',
      accountId: 'id',
      customerId: 'id',
      save: 'int',
      link: 'text',
      status: 'word',
      methodId: 'id?',
      failureReason: 'text?',
      createdAt: 'instant',
      checkAt: 'instant?',
    },
    {primary: ['id'], indexes: [['accountId', 'status'], ['checkAt'], ['createdAt']]},
  );
  await addTable(
    'payments',
    {
      id: 'id',
      accountId: 'id',
      idempotencyKey: 'id',
      pendingAccountId: 'id?',
      amountCents: 'cents',
      methodId: 'id',
      customerId: 'id',
      providerCardId: 'id',
      brand: 'id',
      last4: 'word',
      status: 'word',
      providerPaymentId: 'id',
      confirmationId: 'word',
      failureReason: 'text?',
      appliedTo: 'text?',
      balanceAfterCents: 'cents?',
      reversedCents: 'cents',
      createdAt: 'instant',
      lastSentAt: 'instant',
      stuckSince: 'instant?',
      settledAt: 'instant?',
      recheckUntil: 'instant?',
      checkAt: 'instant?',
    },
    {
      primary: ['id'],
      unique: [
        ['accountId', 'idempotencyKey'],
        ['pendingAccountId'],
        ['providerPaymentId'],
        ['confirmationId'],
      ],
      indexes: [['accountId', 'createdAt'], ['checkAt']],
    },
  );
  await addTable(
    'operator_alerts',
    {id: 'id', paymentId: 'id', message: 'text', createdAt: 'instant'},
    {primary: ['id']},
  );
};
