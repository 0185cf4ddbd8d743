import {startAgent} from '../server/src/sandbox/agent';
import {addCenter, agentOf, offerWifi, reportOutage} from '../testing/services';
import {expect, test} from './support/test';

test('acceptance check 7: with location denied, a ZIP lists centers', async ({app, world}) => {
  await addCenter(world);
  await app.open();
  await app.tap('Payment Center Finder');
  await app.sees('Enter a ZIP code');
  await app.field('ZIP code').fill('00000');
  await app.tap('Find centers');
  await app.sees('We do not know that ZIP code');
  await app.field('ZIP code').fill('90012');
  await app.tap('Find centers');
  await app.sees('Main Street Store');
  await app.isAccessible();
});

test('acceptance check 8: an outage shows on Home, and its watcher hears of the restore', async ({
  app,
  world,
  page,
}) => {
  const person = await world.subscriber();
  await reportOutage(world, 'cut');
  await app.signIn(person);
  await app.tap(/^Internet outage in your area/);
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await app.isAccessible();
  await reportOutage(world, 'cut', 'resolved');
  await expect.poll(person.notices).toHaveLength(1);
  await app.menu('Notifications');
  await app.sees('Internet service is restored');
});

test("acceptance check 11: the agent's reply appears in the thread", async ({
  app,
  world,
  stack,
}) => {
  await app.signIn(await world.subscriber());
  await app.menu('Contact');
  await app.tap(/^Chat/);
  await app.field('Message').fill('My Internet is slow');
  await app.tap('Send');
  const stopAgent = startAgent(agentOf(stack.url));
  await app.sees('Your message arrived').finally(stopAgent);
  await app.isAccessible();
});

test('acceptance check 12: an add-on not offered at the ZIP is not listed', async ({
  app,
  world,
}) => {
  await offerWifi(world, ['10001']);
  await app.signIn(await world.subscriber());
  await app.tap(/^Add-ons/);
  await app.sees('No add-ons here yet');
});
