import {arrive, glance, type Visits} from './visit';

export const service: Visits = {
  async Usage(app, look) {
    await arrive(app, '/usage', 'Daily use');
    await look('usage');
    await app.button('Show earlier cycles').scrollIntoViewIfNeeded();
    await look('usage-past');
  },

  async Cycle(app, look) {
    await arrive(app, '/usage', 'Daily use');
    await app.tap(/: 781 GB/);
    await app.sees('Peak day');
    await look('usage-cycle');
  },

  Outages: glance('outages', '/outages', 'A damaged line'),

  async Appointments(app, look) {
    await arrive(app, '/appointments', 'bedroom outlet');
    await look('appointments');
    await app.page.route('**/v1/appointments', route => route.fulfill({status: 503}));
    await app.page.reload();
    await app.sees('Last updated');
    await look('stale');
  },

  Support: glance('support', '/support', 'Fix it without a call'),

  async Equipment(app, look) {
    await arrive(app, '/equipment', 'ARRIS');
    await app.tap('Refresh Modem');
    await look('equipment-confirm');
    await app.tap('Refresh anyway');
    await app.sees('minutes left');
    await look('equipment');
    await app.sees('Did that fix it?');
    await look('equipment-done');
  },

  async Help(app, look) {
    await arrive(app, '/help', 'Not finding it?');
    await look('help');
    await app.field('Search').fill('what do the modem lights mean');
    await app.page.getByRole('heading', {name: 'Phone'}).waitFor({state: 'hidden'});
    await app.sees(/modem.* lights/i);
    await look('help-search');
  },

  async Guide(app, look) {
    await arrive(app, '/help/modem-lights', 'Was this helpful?');
    await look('guide');
    await app.open('/help/no-internet');
    await app.tap('Go one step at a time');
    await app.tap('Next step');
    await look('guide-step');
  },

  OutsideLink: glance('outside-link', '/outside?url=https://example.com/', 'leaves the app'),

  Contact: glance('contact', '/contact', 'Call agent'),

  async Chat(app, look) {
    await arrive(app, '/chat', 'Message');
    await app.field('Message').fill('My Internet is slow in the evening.');
    await app.tap('Send');
    await app.sees('Your message arrived');
    await look('chat');
  },

  async AddOns(app, look) {
    await arrive(app, '/', '$120.00');
    let answer = () => {};
    const answered = new Promise<void>(resolve => (answer = resolve));
    await app.page.route('**/v1/add-ons', route => answered.then(() => route.abort()));
    await app.tap(/^Add-ons/);
    await app.sees('Loading add-ons');
    await look('loading');
    answer();
    await app.sees('That did not load');
    await look('error');
    await app.page.context().setOffline(true);
    await app.sees('No connection');
    await look('offline');
    await app.page.unrouteAll();
    await app.page.context().setOffline(false);
    await app.sees('Each month');
    await look('add-ons');
    await app.tap('Add Managed Wi-Fi');
    await look('add-on-confirm');
  },

  async Centers(app, look) {
    await arrive(app, '/payment-centers', 'Enter a ZIP code');
    await app.field('ZIP code').fill('53703');
    await app.tap('Find centers');
    await app.sees('Downtown Store');
    await look('centers');
  },
};
