import type {Feature} from '../../platform/feature';
import {countUnsent} from '../../platform/mail/queue';
import {sendLane} from '../../platform/mail/sendLane';
import {pruneRows} from '../../platform/sweeps/prune';
import {deviceRoutes} from './deviceRoutes';
import {unreadSection} from './homeSection';
import {inboxRoutes} from './inboxRoutes';
import {onUndeliveredMail} from './refusedMail';

export const notifications: Feature = {
  routes: [...inboxRoutes, ...deviceRoutes],
  sweeps: {
    oldNotices: pruneRows('notifications', 'createdAt', 400),
    sendEmails: sendLane('bulk', onUndeliveredMail),
    sendUrgentEmails: sendLane('urgent', onUndeliveredMail),
  },
  homeSections: {unreadCount: unreadSection},
  gauges: {unsent_emails: {help: 'Emails waiting for the mail server.', read: countUnsent}},
};
