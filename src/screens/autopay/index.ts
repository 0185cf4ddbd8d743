import type {Domain} from '../../navigation/domain';

declare module '../../navigation/routes' {
  interface Routes {
    Autopay: undefined;
  }
}

export const autopay: Domain = {
  screens: {
    // Not in the menu, since a provider may not offer it. Billing leads here when it does.
    Autopay: {
      title: 'AutoPay',
      path: 'autopay',
      load: async () => (await import('./AutopayScreen')).AutopayScreen,
    },
  },
};
