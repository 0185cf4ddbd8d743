import type {Domain} from '../../navigation/domain';
import {AddOnsTile} from './AddOnsTile';

declare module '../../navigation/routes' {
  interface Routes {
    AddOns: undefined;
  }
}

export const addOns: Domain = {
  screens: {
    AddOns: {
      title: 'Add-ons',
      path: 'add-ons',
      menuIcon: 'plus-box-outline',
      load: async () => (await import('./AddOnsScreen')).AddOnsScreen,
    },
  },
  HomeTile: AddOnsTile,
};
