import {sql} from 'kysely';
import type {Migration} from '../platform/db/schemaBuilder';

export const alerts: Migration = async ({db, addTable}) => {
  await addTable(
    'alerts',
    {
      id: 'id',
      alertKey: 'key',
      kind: 'word',
      accountNumber: 'word?',
      paymentId: 'id?',
      confirmationId: 'word?',
      message: 'text',
      createdAt: 'instant',
    },
    {primary: ['id'], unique: [['alertKey']], indexes: [['createdAt']]},
  );
  await sql`delete from alerts`.execute(db);
  await sql`insert into alerts
    select o.id, o.id, 'payment_overruled', a.accountNumber, p.id, p.confirmationId, o.message, o.createdAt
    from operator_alerts o
    join payments p on p.id = o.paymentId
    join accounts a on a.id = p.accountId`.execute(db);
};

/** Its own step, so that the copy above is never repeated without its source. */
export const paymentAlertsMoved: Migration = ({db}) =>
  db.schema.dropTable('operator_alerts').ifExists().execute();
