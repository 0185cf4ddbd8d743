import type {Domain} from '../../navigation/domain';
import {activityQuery, statementsQuery} from './api';
import {BillingTile} from './BillingTile';
import {methodsQuery} from './methods/methodsQuery';
import {methodScreens} from './methods/screens';
import {recentPaymentsQuery} from './payments/api';
import {PaymentWatcher} from './payments/PaymentWatcher';
import {statementScreens} from './statements/screens';

declare module '../../navigation/routes' {
  interface Routes {
    /** `cardFormId` names a card that has just been entered, and `methodId` a new bank account. */
    Pay: {cardFormId?: string; methodId?: string} | undefined;
    Receipt: {paymentId: string};
    Autopay: undefined;
    /** `addedId` is the payment that has just been scheduled. */
    ScheduledPayments: {addedId?: string} | undefined;
  }
}

export const billing: Domain = {
  screens: {
    ...statementScreens,
    Pay: {
      title: 'Pay',
      path: 'pay',
      menuIcon: 'credit-card-outline',
      load: async () => (await import('./payments/PayScreen')).PayScreen,
    },
    Receipt: {
      title: 'Receipt',
      path: 'receipts/:paymentId',
      load: async () => (await import('./payments/ReceiptScreen')).ReceiptScreen,
    },
    ScheduledPayments: {
      title: 'Scheduled Payments',
      path: 'scheduled-payments',
      load: async () =>
        (await import('./scheduled/ScheduledPaymentsScreen')).ScheduledPaymentsScreen,
    },
    ...methodScreens,
    // Not in the menu, since a provider may not offer it. Billing leads here when it does.
    Autopay: {
      title: 'AutoPay',
      path: 'autopay',
      load: async () => (await import('./autopay/AutopayScreen')).AutopayScreen,
    },
  },
  HomeTile: BillingTile,
  Background: PaymentWatcher,
  prefetchFirst: client =>
    Promise.all([client.prefetchQuery(statementsQuery), client.prefetchQuery(methodsQuery)]),
  prefetch: client =>
    Promise.all([
      client.prefetchInfiniteQuery(activityQuery),
      client.prefetchQuery(recentPaymentsQuery),
    ]),
};
