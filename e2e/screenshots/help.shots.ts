import {walkDemo} from '../support/shots';

walkDemo('help', async (app, shoot) => {
  await app.signIn({email: 'due@example.com'});
  await app.menu('Help');
  await app.sees('Guides and answers');
  await shoot('help');
  await app.field('Search').fill('what do the modem lights mean');
  await shoot('help-search');
  await app
    .button(/lights/i)
    .first()
    .click();
  await shoot('guide');
  await app.open('/help/no-internet');
  await app.tap('Go one step at a time');
  await app.tap('Next step');
  await shoot('guide-step');
});
