import {z} from 'zod';
import {DAY} from '../../../common/dates';
import {listOf} from '../../../common/fields';
import {idempotencyKeyField, paymentRequestSchema, paymentSchema} from '../../../common/payments';
import {presentAccount} from '../accounts/present';
import type {Subscriber} from '../auth/subscriber';
import type {Reader} from '../db/database';
import {byId, PAGE_SIZE} from '../http/params';
import {found, Problem} from '../http/problem';
import {Content, route} from '../http/route';
import {pay} from './pay';
import {findPaymentBy, presentPayment} from './read';

async function ownPayment(db: Reader, {account}: Subscriber, id: string) {
  const payment = await findPaymentBy(db, 'id', id);
  return presentPayment(
    found(payment?.accountId === account.id ? payment : null, 'payment'),
    account.timeZone,
  );
}

export const subscriberRoutes = [
  route({
    method: 'post',
    path: '/v1/payments',
    summary: 'Pay with a card. Repeat the request, key and all, until it is answered',
    // An account that is not active is refused further in, after a known key is answered.
    access: 'anySubscriber',
    body: paymentRequestSchema,
    reply: paymentSchema,
    handle: async ({caller, body}, services) =>
      presentPayment(await pay(services, caller, body), caller.account.timeZone),
  }),
  route({
    method: 'get',
    path: '/v1/payments',
    summary: 'The attempt with this key, or else the latest payments',
    access: 'subscriber',
    query: z.object({
      idempotencyKey: idempotencyKeyField.optional(),
      status: paymentSchema.shape.status.optional(),
      withinDays: z.coerce.number().int().min(1).max(3650).optional(),
    }),
    reply: listOf(paymentSchema),
    async handle({caller: {account, now}, query: {idempotencyKey, status, withinDays}}, {db}) {
      const rows = await db.read
        .selectFrom('payments')
        .selectAll()
        .where('accountId', '=', account.id)
        .where('createdAt', '>', withinDays ? now - withinDays * DAY : 0)
        .$if(Boolean(idempotencyKey), query =>
          query.where('idempotencyKey', '=', idempotencyKey ?? ''),
        )
        .$if(Boolean(status), query => query.where('status', '=', status!))
        // An automatic charge that met an outage is simply made again.
        .where(eb =>
          eb.or([
            eb('origin', '=', 'manual'),
            eb('status', '!=', 'failed'),
            eb('failureCode', '!=', 'processor_unavailable'),
          ]),
        )
        .orderBy('createdAt', 'desc')
        .limit(PAGE_SIZE)
        .execute();
      return {items: rows.map(row => presentPayment(row, account.timeZone))};
    },
  }),
  route({
    method: 'get',
    path: '/v1/payments/:id',
    summary: 'One payment; poll it while it is pending',
    access: 'subscriber',
    params: byId,
    reply: paymentSchema,
    handle: ({caller, params}, {db}) => ownPayment(db.read, caller, params.id),
  }),
  route({
    method: 'get',
    path: '/v1/payments/:id/pdf',
    summary: "A completed payment's receipt as a PDF",
    access: 'subscriber',
    params: byId,
    reply: 'application/pdf',
    async handle({caller, params}, {db, throttles, printer}) {
      const payment = await ownPayment(db.read, caller, params.id);
      if (payment.status !== 'completed') {
        throw new Problem(409, 'no_receipt', 'Only a completed payment has a receipt.');
      }
      await throttles.count(['action', `pdf:${caller.account.id}`]);
      const pdf = await printer.print('receiptPdf', {
        account: presentAccount(caller.account),
        payment,
      });
      return new Content(pdf, `receipt-${payment.confirmationId}.pdf`);
    },
  }),
];
