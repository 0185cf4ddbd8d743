import type {Domain} from '../../../navigation/domain';

declare module '../../../navigation/routes' {
  interface Routes {
    PaymentMethods: undefined;
    CardEntry: {purpose: 'save' | 'saveAndPay' | 'payOnce'};
    BankAccountEntry: {purpose: 'pay'} | undefined;
  }
}

export const methodScreens: Domain['screens'] = {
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
  BankAccountEntry: {
    title: 'Add a bank account',
    path: 'new-bank-account',
    load: async () => (await import('./BankAccountEntryScreen')).BankAccountEntryScreen,
  },
};
