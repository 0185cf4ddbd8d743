import {LONG_BILL} from '../testing/bills';
import {inspect} from './support/inspect';
import {expect, test} from './support/test';

test.use({viewport: {width: 320, height: 640}});

test('a bill of 60 long lines and a dozen taxes fits 320 wide', async ({app, world}) => {
  const person = await world.subscriber();
  const {id} = await person.bill(0, LONG_BILL);
  await app.signIn(person);
  await app.open(`/statements/${id}`);
  await app.sees('Tax 12');
  await inspect(app);
});

test('a PDF that was seen opens offline, and is gone after signing out', async ({
  app,
  page,
  world,
}) => {
  await app.signIn(await world.debtor());
  await app.menu('Billing');
  for (const offline of [false, true]) {
    await page.context().setOffline(offline);
    await app.tap('PDF');
    await app.button('Share').waitFor();
    await app.tap('Back');
  }
  await page.context().setOffline(false);
  await app.menu('Sign out');
  await expect.poll(() => page.evaluate('caches.has("documents")')).toBe(false);
});
