import type {Domain} from '../../navigation/domain';
import {recentPaymentsQuery} from './api';
import {cardsQuery} from './cardsApi';
import {PaymentWatcher} from './PaymentWatcher';

declare module '../../navigation/routes' {
  interface Routes {
    /** `cardFormId` is the form through which a new card has just been entered. */
    Pay: {cardFormId?: string} | undefined;
    Receipt: {paymentId: string};
    PaymentMethods: undefined;
    CardEntry: {purpose: 'save' | 'saveAndPay' | 'payOnce'};
  }
}

export const payments: Domain = {
  screens: {
    Pay: {
      title: 'Pay',
      path: 'pay',
      menuIcon: 'credit-card-outline',
      load: async () => (await import('./PayScreen')).PayScreen,
    },
    Receipt: {
      title: 'Receipt',
      path: 'receipts/:paymentId',
      load: async () => (await import('./ReceiptScreen')).ReceiptScreen,
    },
    PaymentMethods: {
      title: 'Payment Methods',
      path: 'payment-methods',
      menuIcon: 'wallet-outline',
      load: async () => (await import('./PaymentMethodsScreen')).PaymentMethodsScreen,
    },
    CardEntry: {
      title: 'Add a card',
      path: 'new-card/:purpose',
      load: async () => (await import('./CardEntryScreen')).CardEntryScreen,
    },
  },
  Background: PaymentWatcher,
  prefetchFirst: client => client.prefetchQuery(cardsQuery),
  prefetch: client =>
    Promise.all([client.prefetchQuery(cardsQuery), client.prefetchQuery(recentPaymentsQuery)]),
};
