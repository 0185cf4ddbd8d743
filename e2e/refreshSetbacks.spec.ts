import {MINUTE} from '#common/dates';
import {modemOwner} from '../testing/equipment';
import {inspect} from './support/inspect';
import {expect, test} from './support/test';

test.use({viewport: {width: 320, height: 640}});

test('a refresh that waits, on a phone that then stays offline, ends in steps and Call', async ({
  app,
  world,
  stack,
  context,
  page,
}) => {
  const person = await modemOwner(world);
  await person.refresh();
  await stack.advance(2 * MINUTE);
  await page.clock.install();
  await app.signIn(person);
  await app.menu('Equipment');
  await app.sees('Cancel before you unplug it');
  await inspect(app);

  await context.setOffline(true);
  await app.sees('picks up again');
  await page.clock.fastForward(9 * MINUTE);
  await app.hears('This phone still cannot reach us');
  await expect(app.button(/^Call /)).toBeEnabled();
  await inspect(app);
});
