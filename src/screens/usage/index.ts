import type {Domain} from '../../navigation/domain';
import {usageQuery} from './api';
import {UsageTile} from './UsageTile';

declare module '../../navigation/routes' {
  interface Routes {
    Usage: undefined;
    Cycle: {cycleStart: string};
  }
}

export const usage: Domain = {
  screens: {
    Usage: {
      title: 'Usage',
      path: 'usage',
      menuIcon: 'chart-line',
      load: async () => (await import('./UsageScreen')).UsageScreen,
    },
    Cycle: {
      title: 'Day by day',
      path: 'usage/:cycleStart',
      load: async () => (await import('./CycleScreen')).CycleScreen,
    },
  },
  HomeTile: UsageTile,
  prefetchFirst: client => client.prefetchQuery(usageQuery),
};
