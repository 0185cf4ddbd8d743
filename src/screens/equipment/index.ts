import type {Domain} from '../../navigation/domain';
import {devicesQuery} from './api';
import {SupportTile} from './SupportTile';

declare module '../../navigation/routes' {
  interface Routes {
    Support: undefined;
    Equipment: undefined;
    /** With no device named, it checks the first that carries the service. */
    ConnectionCheck: {deviceId?: string; service?: string} | undefined;
  }
}

export const equipment: Domain = {
  screens: {
    Support: {
      title: 'Support',
      path: 'support',
      load: async () => (await import('./SupportScreen')).SupportScreen,
    },
    Equipment: {
      title: 'Equipment',
      path: 'equipment',
      menuIcon: 'router-wireless',
      load: async () => (await import('./EquipmentScreen')).EquipmentScreen,
    },
    ConnectionCheck: {
      title: 'Check my connection',
      path: 'connection-check',
      load: async () => (await import('./check/ConnectionCheckScreen')).ConnectionCheckScreen,
    },
  },
  HomeTile: SupportTile,
  prefetch: client => client.prefetchQuery(devicesQuery),
};
