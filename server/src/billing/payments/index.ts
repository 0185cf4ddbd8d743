import type {Feature} from '../../platform/feature';
import {serviceTime} from '../../platform/time';
import {paymentsExport} from './export';
import {cardCollector, unsettledPayments} from './follow';
import {paymentGauges} from './gauges';
import {failedPaymentSection, pendingPaymentSection} from './homeSection';
import {operatorRoutes} from './operatorRoutes';
import {findPaymentBy} from './read';
import {processorReadBack} from './readBack';
import {watchedCharges} from './reconcileCharge';
import {restoredNotes} from './restoredNotes';
import {subscriberRoutes} from './subscriberRoutes';
import {findPaymentFaults} from './verify';
import {webhookRoute} from './webhook';

export const payments: Feature = {
  routes: [...subscriberRoutes, ...operatorRoutes, webhookRoute],
  sweeps: {unsettledPayments, processorReadBack, watchedCharges, restoredNotes},
  collectors: {card: cardCollector},
  gauges: paymentGauges,
  exports: {payments: paymentsExport},
  homeSections: {pendingPayment: pendingPaymentSection, failedPayment: failedPaymentSection},
  documents: {receiptPdf: 'billing/payments/receiptPdf.ts'},
  findFaults: findPaymentFaults,
  stillNeedsMethod: async ({tx, account}, methodId) =>
    (await findPaymentBy(tx, 'pendingAccountId', account.id))?.methodId === methodId,
  staffLists: {
    payments: async (db, {account}) =>
      (
        await db
          .selectFrom('payments')
          .select([
            'createdAt',
            'confirmationId',
            'amountCents',
            'reversedCents',
            'status',
            'origin',
            'brand',
            'last4',
            'failureReason',
            'returnReason',
          ])
          .where('accountId', '=', account.id)
          .orderBy('createdAt', 'desc')
          .execute()
      ).map(row => ({...row, createdAt: serviceTime(row.createdAt, account.timeZone)})),
  },
};
