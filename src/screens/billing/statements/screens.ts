import type {Domain} from '../../../navigation/domain';

declare module '../../../navigation/routes' {
  interface Routes {
    Billing: undefined;
    Statement: {statementId: string};
    StatementPdf: {statementId: string; periodStart: string};
    Activity: undefined;
  }
}

export const statementScreens: Domain['screens'] = {
  Billing: {
    title: 'Billing',
    path: 'billing',
    menuIcon: 'receipt-text-outline',
    load: async () => (await import('../BillingScreen')).BillingScreen,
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
    load: async () => (await import('../activity/ActivityScreen')).ActivityScreen,
  },
};
