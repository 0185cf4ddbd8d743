import {arrive, glance, type Visits} from './visit';

export const service: Visits = {
  async Usage(app, look) {
    await arrive(app, '/usage', 'Daily use');
    await look('usage');
    await app.page.getByRole('radio', {name: '12 cycles'}).click();
    await look('usage-past');
  },

  async Cycle(app, look) {
    await arrive(app, '/usage', 'Daily use');
    await app.tap(/: 781 GB/);
    await app.sees('Peak day');
    await look('usage-cycle');
  },

  async Outages(app, look) {
    await arrive(app, '/outages', 'A damaged line');
    await look('outages');
    await app.field('ZIP code').fill('99501');
    await app.tap('Check this ZIP code');
    await app.sees('We do not serve');
    await look('outages-not-served');
  },

  async Appointments(app, look) {
    await arrive(app, '/appointments', 'bedroom outlet');
    await look('appointments');
    await app.page.route('**/v1/appointments', route => route.fulfill({status: 503}));
    await app.page.reload();
    await app.sees('Last updated');
    await look('stale');
    await app.page.unrouteAll();
    await app.page.route('**/v1/appointments', async route => {
      const {items} = await (await route.fetch()).json();
      await route.fulfill({json: {items: [{...items[0], late: true}]}});
    });
    await app.page.reload();
    await app.sees('This visit is late');
    await look('appointments-late');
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

  OutsideLink: glance('outside-link', '/outside?url=https://example.com/', 'leaves the app'),

  Contact: glance('contact', '/contact', 'Call agent'),

  async Chat(app, look) {
    await arrive(app, '/chat', 'Message');
    await app.field('Message').fill('My Internet is slow in the evening.');
    await app.tap('Send');
    await app.sees('Your message arrived');
    await look('chat');
    await app.open(
      `/chat?context=${encodeURIComponent('I restarted the modem.\nIt is still slow.')}`,
    );
    await app.sees('has joined');
    await look('chat-context');
    await app.page.context().setOffline(true);
    await app.tap('Send');
    await app.sees('Not sent yet');
    await look('chat-offline');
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
    // The demo household is shared, so it is shown an order without being given one.
    await app.page.route('**/v1/add-ons', async route => {
      const [addOn] = (await (await route.fetch()).json()).items;
      const order = {...addOn, status: 'active', endRequestedAt: null};
      await route.fulfill({json: {items: [{...addOn, order}]}});
    });
    await app.page.reload();
    await app.tap('End Managed Wi-Fi');
    await look('add-on-end');
  },

  async Centers(app, look) {
    await arrive(app, '/payment-centers', 'Enter a ZIP code');
    await app.field('ZIP code').fill('53703');
    await app.tap('Find centers');
    await app.sees('Downtown Store');
    await look('centers');
  },
};
