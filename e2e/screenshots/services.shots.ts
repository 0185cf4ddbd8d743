import {walkDemo} from '../support/shots';

walkDemo('the other services', async (app, shoot) => {
  await app.signIn({email: 'due@example.com'});
  for (const path of [
    'outages',
    'appointments',
    'add-ons',
    'contact',
    'texts',
    'feedback',
    'profile',
    'password',
    'data-deletion',
    'notification-settings',
    'support',
  ]) {
    await app.open(`/${path}`);
    await app.button('Back').waitFor();
    await shoot(path);
  }
  await app.menu('Payment Center Finder');
  await app.field('ZIP code').fill('53703');
  await app.tap('Find centers');
  await shoot('centers');
  await app.open('/chat');
  await app.field('Message').fill('My Internet is slow in the evening.');
  await app.tap('Send');
  await app.sees('Your message arrived');
  await shoot('chat');
});
