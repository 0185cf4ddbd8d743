import {arrive, glance, type Visits} from './visit';

export const settings: Visits = {
  Inbox: glance('inbox', '/notifications', 'Payment received'),
  NoticeSettings: glance('notification-settings', '/notification-settings', 'Due dates'),
  Profile: glance('profile', '/profile', 'due@example.com'),
  ChangePassword: glance('password', '/password', 'Current password'),
  Feedback: glance('feedback', '/feedback', 'Send feedback'),

  async Texts(app, look) {
    await arrive(app, '/texts', 'Mobile number');
    await app.tap('Enroll');
    await app.sees('10-digit');
    await look('texts');
  },

  async DataDeletion(app, look) {
    await arrive(app, '/data-deletion', 'What is deleted');
    await look('data-deletion');
    await app.tap('Request deletion');
    await look('data-deletion-confirm');
  },
};
