import {appRoute} from '#common/appRoutes';
import {DAY} from '#common/dates';
import {presentAccount} from '../../account/records/present';
import type {Subscriber} from '../../account/records/subscriber';
import type {Reader} from '../../platform/db/database';
import {PAGE_SIZE} from '../../platform/http/params';
import {found, Problem} from '../../platform/http/problem';
import {Content, route} from '../../platform/http/route';
import {aheadOfSweeps} from '../../platform/sweeps/turns';
import {pay} from './pay';
import {findPaymentBy, formsOfKey, presentPayment} from './read';

async function ownPayment(db: Reader, {account}: Subscriber, id: string) {
  const payment = await findPaymentBy(db, 'id', id);
  return presentPayment(
    found(payment?.accountId === account.id ? payment : null, 'payment'),
    account.timeZone,
  );
}

export const subscriberRoutes = [
  route({
    ...appRoute('POST /v1/payments'),
    summary:
      'Pay with a card or a bank account. Repeat the request, key and all, until it is answered',
    // An account that is not active is refused further in, after a known key is answered.
    access: 'anySubscriber',
    handle: async ({caller, body}, services) =>
      presentPayment(
        await aheadOfSweeps(services, pay(services, caller, body)),
        caller.account.timeZone,
      ),
  }),
  route({
    ...appRoute('GET /v1/payments'),
    summary: 'The attempt with this key, or else the latest payments',
    access: 'subscriber',
    async handle({caller: {account, now}, query: {idempotencyKey, status, withinDays}}, {db}) {
      const rows = await db.read
        .selectFrom('payments')
        .selectAll()
        .where('accountId', '=', account.id)
        .where('createdAt', '>', withinDays ? now - withinDays * DAY : 0)
        .$if(Boolean(idempotencyKey), query =>
          query.where('idempotencyKey', 'in', formsOfKey(idempotencyKey ?? '')),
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
    ...appRoute('GET /v1/payments/:id'),
    summary: 'One payment; poll it while it is pending',
    access: 'subscriber',
    handle: ({caller, params}, {db}) => ownPayment(db.read, caller, params.id),
  }),
  route({
    ...appRoute('GET /v1/payments/:id/pdf'),
    summary: "A completed payment's receipt as a PDF",
    access: 'subscriber',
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
