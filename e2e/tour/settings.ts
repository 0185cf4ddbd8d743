import {PASSWORD} from '../../testing/world';
import {arrive, glance, type Visits} from './visit';

export const settings: Visits = {
  Inbox: glance('inbox', '/notifications', 'Payment received'),
  NoticeSettings: glance('notification-settings', '/notification-settings', 'Due dates'),
  Profile: glance('profile', '/profile', 'due@example.com'),
  ChangePassword: glance('password', '/password', 'Current password'),
  Feedback: glance('feedback', '/feedback', 'Send feedback'),

  async ConfirmEmail(app, look) {
    await arrive(app, '/confirm-email', '6-digit code', 'typo');
    await look('confirm-email');
    await app.tap('Back');
    await app.sees('Confirm your email');
    await look('home-unconfirmed');
  },

  async ChangeEmail(app, look) {
    await arrive(app, '/email', 'New email');
    await look('change-email');
    await app.field('New email').fill('pat@example.com');
    await app.field('Password').fill(PASSWORD);
    await app.tap('Email me a code');
    await app.sees('Your email changes once');
    await look('change-email-code');
  },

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
