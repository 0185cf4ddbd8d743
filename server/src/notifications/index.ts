import type {Feature} from '../feature';
import {deviceRoutes} from './deviceRoutes';
import {sendEmails, unsentEmails} from './emails';
import {inboxRoutes} from './inboxRoutes';

export const notifications: Feature = {
  routes: [...inboxRoutes, ...deviceRoutes],
  sweeps: {sendEmails},
  gauges: {unsent_emails: unsentEmails},
};
