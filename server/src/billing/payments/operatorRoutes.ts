import type {NotNull} from 'kysely';
import {z} from 'zod';
import {HOUR} from '#common/dates';
import {byId, line, listOf} from '#common/fields';
import {paymentSchema} from '#common/payments';
import {withAccount} from '../../account/records/lock';
import {found, notFound, Problem} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {retrievePayment} from './follow';
import {findPaymentBy, presentPayment, readPayment} from './read';
import {settle} from './settle';
import {selectUnreconciled} from './watchList';

const MAX_LISTED = 1000;

export const operatorRoutes = [
  route({
    method: 'get',
    path: '/admin/v1/payments/stuck',
    summary: 'Payments pending for over an hour, oldest first',
    access: 'admin',
    reply: listOf(paymentSchema.extend({accountNumber: z.string()})),
    async handle(_, {db, clock}) {
      const rows = await db.read
        .selectFrom('payments')
        // Given an inner join, SQLite would start from every account.
        .leftJoin('accounts', 'accounts.id', 'payments.accountId')
        .selectAll('payments')
        .select(['accountNumber', 'timeZone'])
        .where('pendingAccountId', '>', '')
        .where('createdAt', '<', clock() - HOUR)
        .orderBy('createdAt')
        .limit(MAX_LISTED)
        .$narrowType<{accountNumber: NotNull; timeZone: NotNull}>()
        .execute();
      return {
        items: rows.map(row => ({
          ...presentPayment(row, row.timeZone),
          accountNumber: row.accountNumber,
        })),
      };
    },
  }),
  route({
    method: 'get',
    path: '/admin/v1/payments/unreconciled',
    summary: 'What the processor has that the ledger could not take in by itself',
    access: 'admin',
    reply: listOf(z.object({providerPaymentId: z.string(), problem: z.string()})),
    handle: async (_, {db}) => ({
      items: await selectUnreconciled(db.read).limit(MAX_LISTED).execute(),
    }),
  }),
  route({
    method: 'delete',
    path: '/admin/v1/payments/unreconciled/:id',
    summary: "Dismiss a difference that was dealt with another way, by the processor's ID",
    access: 'admin',
    params: byId,
    handle: ({params}, {db}) =>
      db.write(async tx => {
        const {numUpdatedRows} = await tx
          .updateTable('watched_charges')
          .set(eb => ({dismissed: eb.ref('problem')}))
          .where('id', '=', params.id)
          .executeTakeFirst();
        if (!numUpdatedRows) {
          throw notFound('charge');
        }
      }),
  }),
  route({
    method: 'put',
    path: '/admin/v1/payments/:id/resolution',
    summary: "Settle a pending payment by hand; the processor's record still wins for 7 days",
    access: 'admin',
    params: byId,
    body: z.object({
      status: z.enum(['completed', 'failed']),
      reason: line(200).default('We could not confirm this payment.'),
    }),
    reply: paymentSchema,
    async handle({params, body}, services) {
      const stored = found(await findPaymentBy(services.db.read, 'id', params.id), 'payment');
      if (stored.methodType !== 'card') {
        throw new Problem(409, 'not_a_card_payment', 'Only a card payment can be settled by hand.');
      }
      // The processor is often unreachable just when this route is needed.
      const retrieved = await retrievePayment(services, stored).catch(err => {
        services.log.warn({err, paymentId: stored.id}, 'resolving without the processor');
        return null;
      });
      // The processor will never learn of a charge that its connector made after timing out.
      const certain = retrieved?.record.state === 'timed_out' && body.status === 'completed';
      return withAccount(services, stored.accountId, async locked => {
        const current = await readPayment(locked.tx, stored.id);
        const payment = await settle(locked, current, {
          ...body,
          code: 'unconfirmed',
          certain,
        });
        if (payment.status !== body.status) {
          throw new Problem(409, 'already_settled', `That payment has already ${payment.status}.`);
        }
        return presentPayment(payment, locked.account.timeZone);
      });
    },
  }),
];
