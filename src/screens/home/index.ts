import type {Domain} from '../../navigation/domain';

declare module '../../navigation/routes' {
  interface Routes {
    Home: undefined;
  }
}

export const home: Domain = {
  screens: {
    Home: {
      title: 'Home',
      path: '',
      menuIcon: 'home-outline',
    },
  },
};
