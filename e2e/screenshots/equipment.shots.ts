import {walkDemo} from '../support/shots';

walkDemo('equipment', async (app, shoot) => {
  await app.signIn({email: 'due@example.com'});
  await app.menu('Equipment');
  await app.tap('Refresh Modem');
  await shoot('equipment-confirm');
  await app.tap(/^Refresh (now|anyway)/);
  await app.sees('minutes left');
  await shoot('equipment');
  await app.sees('Did that fix it?');
  await shoot('equipment-done');
});
