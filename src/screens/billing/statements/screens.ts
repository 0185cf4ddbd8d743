import type {Domain} from '../../../navigation/domain';

declare module '../../../navigation/routes' {
  interface Routes {
    Billing: undefined;
    Statement: {statementId: string};
    StatementPdf: {statementId: string};
    /** With no `label`, about the whole bill. `cents` tells apart lines that share one. */
    BillQuestion: {statementId: string; label?: string; cents?: string};
    BillingYear: undefined;
    Paperless: undefined;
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
    path: 'statements/:statementId/pdf',
    load: async () => (await import('./StatementPdfScreen')).StatementPdfScreen,
  },
  BillQuestion: {
    title: 'Question a charge',
    path: 'statements/:statementId/question',
    load: async () => (await import('./questions/BillQuestionScreen')).BillQuestionScreen,
  },
  BillingYear: {
    title: 'Year at a glance',
    path: 'year',
    load: async () => (await import('./years/BillingYearScreen')).BillingYearScreen,
  },
  Paperless: {
    title: 'Paperless billing',
    path: 'paperless',
    load: async () => (await import('./paperless/PaperlessScreen')).PaperlessScreen,
  },
  Activity: {
    title: 'Activity',
    path: 'activity',
    menuIcon: 'history',
    load: async () => (await import('../activity/ActivityScreen')).ActivityScreen,
  },
};
