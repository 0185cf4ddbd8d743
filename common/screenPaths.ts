import type {NoticeLink} from './notifications';

/** The browser path of each screen that mail links to. A test holds the app to these. */
export const SCREEN_PATHS = {
  Home: '',
  Billing: 'billing',
  Statement: 'statements/:statementId',
  Activity: 'activity',
  Paperless: 'paperless',
  Pay: 'pay',
  Receipt: 'receipts/:paymentId',
  PaymentMethods: 'payment-methods',
  Autopay: 'autopay',
  Usage: 'usage',
  Outages: 'outages',
  Appointments: 'appointments',
  Equipment: 'equipment',
  AddOns: 'add-ons',
  Contact: 'contact',
  Chat: 'chat',
  Inbox: 'notifications',
  Profile: 'profile',
  ConfirmEmail: 'confirm-email',
  Register: 'register',
  ForgotPassword: 'forgot-password',
};

export const fillPath = (pattern: string, params?: Record<string, string>) =>
  pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params?.[name] ?? ''));

/** A notice with no screen of its own is read in the inbox. */
export function pathOf(link?: NoticeLink): string {
  const pattern = SCREEN_PATHS[link?.screen as keyof typeof SCREEN_PATHS] ?? SCREEN_PATHS.Inbox;
  return fillPath(pattern, link?.params);
}

/** The screen that a link from outside may open. Its query is dropped, so it can fill nothing in. */
export function linkAt(path: string): NoticeLink | undefined {
  for (const [screen, pattern] of Object.entries(SCREEN_PATHS)) {
    const found = new RegExp(`^/${pattern.replace(/:\w+/, '([\\w-]+)')}/?(?:[?#]|$)`).exec(path);
    if (found) {
      const name = pattern.split(':')[1];
      return {screen, params: name && found[1] ? {[name]: found[1]} : undefined};
    }
  }
  return undefined;
}
