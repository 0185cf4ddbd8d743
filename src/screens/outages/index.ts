import type {Domain} from '../../navigation/domain';
import {OutageBanner} from './OutageBanner';
import {OutagesTile} from './OutagesTile';

declare module '../../navigation/routes' {
  interface Routes {
    Outages: undefined;
  }
}

export const outages: Domain = {
  screens: {
    Outages: {
      title: 'Outages',
      path: 'outages',
      audience: 'everyone',
      menuIcon: 'transmission-tower',
      load: async () => (await import('./OutagesScreen')).OutagesScreen,
    },
  },
  HomeBanner: OutageBanner,
  HomeTile: OutagesTile,
};
