// Saves docs/screenshots/<state>-<theme>.png for these states of the tour.
import {test} from './support/demo';
import {tour} from './tour';

const PICTURES = {
  SignIn: ['sign-in-light'],
  Home: ['home-light', 'home-dark', 'menu-light'],
  Billing: ['billing-light', 'billing-offline-dark'],
  BillingYear: ['year-light'],
  Activity: ['activity-light'],
  Pay: ['pay-light', 'confirm-light'],
  ScheduledPayments: ['pay-calendar-light'],
  Receipt: ['receipt-dark'],
  Autopay: ['autopay-light', 'autopay-on-dark', 'payment-methods-autopay-light'],
  Usage: ['usage-light', 'usage-past-dark'],
  Equipment: ['equipment-dark', 'equipment-confirm-light'],
  ConnectionCheck: ['check-light'],
  Help: ['help-light'],
  Guide: ['guide-step-light', 'guide-step-dark'],
  Outages: ['outages-light'],
  Appointments: ['appointments-dark'],
  Centers: ['centers-light'],
  Chat: ['chat-dark'],
  Inbox: ['inbox-light'],
};

for (const [route, pictures] of Object.entries(PICTURES)) {
  test(route, async ({app, page}) => {
    const missing = new Set(pictures);
    await tour[route](app, state =>
      app.inBothThemes(async theme => {
        if (missing.delete(`${state}-${theme}`)) {
          await page.screenshot({path: `docs/screenshots/${state}-${theme}.png`});
        }
      }),
    );
    test.expect([...missing]).toEqual([]);
  });
}
