import {SECOND} from '#common/dates';
import type {Reader} from '../../platform/db/database';
import type {GaugeRule} from '../../platform/metrics';
import {readProcessorState} from '../processor/state';
import {selectUnreconciled} from './watchList';

const readPending = (db: Reader) =>
  db
    .selectFrom('payments')
    .select(eb => [eb.fn.countAll<number>().as('count'), eb.fn.min('createdAt').as('oldest')])
    .where('pendingAccountId', '>', '')
    .executeTakeFirstOrThrow();

export const paymentGauges: Record<string, GaugeRule> = {
  processor_up: {
    help: '0 while the card processor cannot be reached, or refuses our key.',
    read: async ({db}) => Number((await readProcessorState(db.read)).downSince === null),
  },
  unreconciled_charges: {
    help: 'Charges at the processor that differ from the ledger in a way that needs the operator.',
    read: async ({db}) => (await selectUnreconciled(db.read).execute()).length,
  },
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
