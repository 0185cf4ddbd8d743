import {expect, test} from './support/test';

// Names that each library uses as properties, which minifying leaves alone.
const MARKS = {
  charts: 'showHorizontalGridLines',
  html: 'enableUserAgentStyles',
  search: 'autoVacuum',
};

test('heavy libraries are fetched only when their screens are near', async ({app, world, page}) => {
  const scripts: Promise<string>[] = [];
  page.on('response', reply => reply.url().endsWith('.js') && scripts.push(reply.text()));
  async function libraries() {
    const code = (await Promise.all(scripts)).join();
    return Object.keys(MARKS).filter(name => code.includes(MARKS[name]));
  }

  await app.open('/sign-in');
  await app.sees('Forgot password');
  expect(await libraries()).toEqual([]);
  await app.submitLogin((await world.debtor()).email);
  await expect.poll(libraries).toEqual(['charts']);
  await app.menu('Help');
  await expect.poll(libraries).toEqual(['charts', 'search']);
  await app.tap(/^No Internet connection/);
  await app.sees('All of them');
  expect(await libraries()).toEqual(['charts', 'html', 'search']);
});

test('a screen whose code is slow to come says so, and then opens', async ({app, world, page}) => {
  await app.signIn(await world.subscriber());
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/assets/ProfileScreen-*', route => held.then(() => route.continue()));
  await app.menu('Profile');
  await app.sees('Loading this screen');
  await expect(app.button('Back')).toBeVisible();
  release();
  await app.sees('Change password');
});
