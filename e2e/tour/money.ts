import {CARDS} from '../../testing/world';
import type {App} from '../support/app';
import {arrive, glance, type Visits} from './visit';

async function agreeToAutopay(app: App, action: string) {
  await app.check('I agree');
  await app.tap(action);
  await app.button('Turn off AutoPay').waitFor();
}

export const money: Visits = {
  async Home(app, look) {
    await arrive(app, '/', '$120.00');
    await look('home');
    await app.tap('Menu');
    await look('menu');
    await app.tap('Sign out');
    await arrive(app, '/', 'overdue since', 'overdue');
    await look('home-overdue');
    await app.tap('Pay');
    await app.sees('is past due');
    await look('pay-overdue');
  },

  async ScheduledPayments(app, look) {
    await arrive(app, '/scheduled-payments', 'Nothing is scheduled');
    await look('scheduled-none');
    await app.tap('Go to Pay');
    await app.page.getByRole('radio', {name: 'Later'}).click();
    const days = app.page.getByRole('radio', {name: /day, /, disabled: false});
    await days.first().click();
    await look('pay-calendar');
    await app.tap('Next month');
    await days.last().click();
    await look('pay-calendar-late');
    await app.button(/^Choose \w+ \d/).click();
    await look('pay-later');
    await app.tap('Review payment');
    await look('pay-schedule');
    await app.tap('Schedule $120.00');
    await app.sees('Payment scheduled');
    await look('scheduled');
    await app.menu('Home');
    await app.sees(/^Scheduled: /);
    await look('home-scheduled');
  },

  async Billing(app, look) {
    await arrive(app, '/billing', 'This statement');
    await look('billing');
    await app.page.context().setOffline(true);
    await app.sees('Last updated');
    await look('billing-offline');
  },

  async Statement(app, look) {
    await arrive(app, '/billing', 'Past statements');
    await app
      .button(/\. Paid$/)
      .first()
      .click();
    await app.button('Billing').waitFor();
    await look('statement');
  },

  async StatementPdf(app, look) {
    await arrive(app, '/billing', 'This statement');
    await app.tap('PDF');
    await app.button('Share').waitFor();
    await look('statement-pdf');
  },

  async Activity(app, look) {
    await arrive(app, '/activity', 'Your balance is');
    await look('activity');
    await app.menu('Pay');
    await app.tap('Use a new card');
    await app.enterCard('Enter card', CARDS.declined);
    await app.tap('Review payment');
    await app.tap('Pay $120.00');
    await app.sees('declined');
    await look('pay-declined');
    await app.menu('Home');
    await app.sees('did not go through');
    await look('home-failed');
    await app.menu('Activity');
    await app.button(/Failed$/).waitFor();
    await look('activity-failed');
  },

  async Pay(app, look) {
    await arrive(app, '/pay', 'Pay with');
    await look('pay');
    await app.tap('Review payment');
    await look('confirm');
    await app.tap('Cancel');
    await app.tap('Use a new card');
    await look('new-card');
    await app.tap('Cancel');
    await app.field('Amount').fill('0.50');
    await app.tap('Review payment');
    await app.sees('$1.00');
    await look('pay-error');
    await app.field('Amount').fill('1200');
    await app.tap('Review payment');
    await look('confirm-over-balance');
    await app.page.route('**/v1/payments', route => route.abort());
    await app.tap('Pay $1,200.00');
    await app.sees('did not reach us');
    await look('pay-unsent');
  },

  async Receipt(app, look) {
    await arrive(app, '/pay', 'Pay with');
    await app.tap('Review payment');
    await app.tap('Pay $120.00');
    await app.sees('Confirmation ID');
    await look('receipt');
  },

  PaymentMethods: glance('payment-methods', '/payment-methods', 'Make default'),

  async CardEntry(app, look) {
    await arrive(app, '/payment-methods', 'No saved cards', 'credit');
    await app.tap('Add a card');
    await app.sees('secure window');
    await look('card-entry');
    await app.tap('Back');
    await look('payment-methods-empty');
    await app.tap(/^AutoPay/);
    await app.sees('needs a way to pay');
    await look('autopay-no-card');
    await app.menu('Pay');
    await app.sees('no saved cards');
    await look('pay-no-card');
  },

  async Autopay(app, look) {
    await arrive(app, '/autopay', 'Pay with');
    await look('autopay');
    await agreeToAutopay(app, 'Turn on AutoPay');
    await look('autopay-on');
    await app.menu('Home');
    await look('home-autopay');
    await app.tap('Pay');
    await app.sees('Pay with');
    await look('pay-autopay');
    await app.tap('Review payment');
    await look('confirm-autopay');
    await app.tap('Cancel');
    await app.menu('Payment Methods');
    await app.sees('Make default');
    await look('payment-methods-autopay');
    await app.tap('Delete Visa ending in 4242');
    await look('delete-card');
    await app.tap('Cancel');
    await app.tap(/^AutoPay/);
    await app.tap('Change card or limit');
    await app.field('Limit (optional)').fill('100');
    await look('autopay-change');
    await agreeToAutopay(app, 'Save changes');
    await app.menu('Billing');
    await app.sees('This statement');
    await look('billing-over-limit');
  },
};
