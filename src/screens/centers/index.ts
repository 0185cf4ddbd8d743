import type {Domain} from '../../navigation/domain';

declare module '../../navigation/routes' {
  interface Routes {
    Centers: undefined;
  }
}

export const centers: Domain = {
  screens: {
    Centers: {
      title: 'Payment Center Finder',
      path: 'payment-centers',
      audience: 'everyone',
      menuIcon: 'map-marker-outline',
      load: async () => (await import('./CentersScreen')).CentersScreen,
    },
  },
};
