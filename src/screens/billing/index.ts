import type {Domain} from '../../navigation/domain';
import {activityQuery, statementsQuery} from './api';
import {BillingTile} from './BillingTile';
import {cardsQuery} from './methods/api';
import {recentPaymentsQuery} from './payments/api';
import {PaymentWatcher} from './payments/PaymentWatcher';

declare module '../../navigation/routes' {
  interface Routes {
    Billing: undefined;
    Statement: {statementId: string};
    StatementPdf: {statementId: string; periodStart: string};
    Activity: undefined;
    /** `cardFormId` is the form through which a new card has just been entered. */
    Pay: {cardFormId?: string} | undefined;
    Receipt: {paymentId: string};
    PaymentMethods: undefined;
    CardEntry: {purpose: 'save' | 'saveAndPay' | 'payOnce'};
    Autopay: undefined;
  }
}

export const billing: Domain = {
  screens: {
    Billing: {
      title: 'Billing',
      path: 'billing',
      menuIcon: 'receipt-text-outline',
      load: async () => (await import('./BillingScreen')).BillingScreen,
    },
    Statement: {
      title: 'Statement',
      path: 'statements/:statementId',
      load: async () => (await import('./statements/StatementScreen')).StatementScreen,
    },
    StatementPdf: {
      title: 'Statement PDF',
      path: 'statements/:statementId/pdf/:periodStart',
      load: async () => (await import('./statements/StatementPdfScreen')).StatementPdfScreen,
    },
    Activity: {
      title: 'Activity',
      path: 'activity',
      menuIcon: 'history',
      load: async () => (await import('./activity/ActivityScreen')).ActivityScreen,
    },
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
    PaymentMethods: {
      title: 'Payment Methods',
      path: 'payment-methods',
      menuIcon: 'wallet-outline',
      load: async () => (await import('./methods/PaymentMethodsScreen')).PaymentMethodsScreen,
    },
    CardEntry: {
      title: 'Add a card',
      path: 'new-card/:purpose',
      load: async () => (await import('./methods/CardEntryScreen')).CardEntryScreen,
    },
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
    Promise.all([client.prefetchQuery(statementsQuery), client.prefetchQuery(cardsQuery)]),
  prefetch: client =>
    Promise.all([
      client.prefetchQuery(statementsQuery),
      client.prefetchInfiniteQuery(activityQuery),
      client.prefetchQuery(cardsQuery),
      client.prefetchQuery(recentPaymentsQuery),
    ]),
};
