import {arrive, type Visits} from './visit';

export const help: Visits = {
  async Help(app, look) {
    await arrive(app, '/help', 'Not finding it?');
    await look('help');
    await app.field('Search').fill('what do the modem lights mean');
    await app.page.getByRole('heading', {name: 'Phone'}).waitFor({state: 'hidden'});
    await app.sees(/modem.* lights/i);
    await look('help-search');
    await app.field('Search').fill('turn off autopay');
    await app.sees('Do it in this app');
    await look('help-job');
    await app.page.getByRole('radio', {name: 'TV'}).click();
    await app.field('Search').fill('no dial tone');
    await app.sees('The best answer is under Phone');
    await look('help-elsewhere');
  },

  async Guide(app, look) {
    await arrive(app, '/help/modem-lights', 'Was this helpful?');
    await look('guide');
    await app.open('/help/no-internet');
    await app.tap('All of them');
    await app.tap(/^No, or/);
    await look('guide-step');
    await app.tap('They are all dark');
    await app.tap('It stays dark');
    await look('guide-agent');
    await app.open('/help/no-dial-tone');
    await app.tap('No');
    await look('guide-warning');
    await app.tap('Yes');
    await look('guide-fixed');
  },
};
