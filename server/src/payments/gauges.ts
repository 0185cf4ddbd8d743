import {SECOND} from '../../../common/dates';
import type {Reader} from '../db/database';
import type {GaugeRule} from '../operation/metrics';

const readPending = (db: Reader) =>
  db
    .selectFrom('payments')
    .select(eb => [eb.fn.countAll<number>().as('count'), eb.fn.min('createdAt').as('oldest')])
    .where('pendingAccountId', '>', '')
    .executeTakeFirstOrThrow();

export const paymentGauges: Record<string, GaugeRule> = {
  pending_payments: {
    help: 'Payments that have no result yet.',
    read: async ({db}) => (await readPending(db.read)).count,
  },
  oldest_pending_payment_age_seconds: {
    help: 'The age of the oldest pending payment, or 0.',
    async read({db, clock}) {
      const {count, oldest} = await readPending(db.read);
      return count ? (clock() - oldest) / SECOND : 0;
    },
  },
};
