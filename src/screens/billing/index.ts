import type {Domain} from '../../navigation/domain';
import {activityQuery, statementsQuery} from './api';
import {BillingTile} from './BillingTile';

declare module '../../navigation/routes' {
  interface Routes {
    Billing: undefined;
    Statement: {statementId: string};
    StatementPdf: {statementId: string; periodStart: string};
    Activity: undefined;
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
      load: async () => (await import('./StatementScreen')).StatementScreen,
    },
    StatementPdf: {
      title: 'Statement PDF',
      path: 'statements/:statementId/pdf/:periodStart',
      load: async () => (await import('./StatementPdfScreen')).StatementPdfScreen,
    },
    Activity: {
      title: 'Activity',
      path: 'activity',
      menuIcon: 'history',
      load: async () => (await import('./ActivityScreen')).ActivityScreen,
    },
  },
  HomeTile: BillingTile,
  prefetchFirst: client => client.prefetchQuery(statementsQuery),
  prefetch: client =>
    Promise.all([
      client.prefetchQuery(statementsQuery),
      client.prefetchInfiniteQuery(activityQuery),
    ]),
};
