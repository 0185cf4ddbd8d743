import {MINUTE} from '#common/dates';
import {createClient} from '../server/src/sandbox/client';
import {startNetwork} from '../server/src/sandbox/network';
import {modemOwner} from '../testing/equipment';
import {SECRETS} from '../testing/secrets';
import {expect, test} from './support/test';

test.use({serviceWorkers: 'allow'});

test('acceptance check 9: a refresh finishes across going offline and a reload, then must wait', async ({
  app,
  world,
  stack,
  context,
  page,
}) => {
  const person = await modemOwner(world);
  await app.signIn(person);
  await app.installed();
  await app.menu('Equipment');
  await app.tap('Refresh Modem');
  await app.isAccessible();
  await app.tap('Refresh now');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('requestedAt'));
  await context.setOffline(true);
  await page.reload();
  await app.sees('picks up again');
  await app.isAccessible();

  const stopNetwork = startNetwork(createClient(`${stack.url}/admin/v1`, SECRETS.ADMIN_TOKEN));
  await expect.poll(person.status, {timeout: 30_000}).toBe('done').finally(stopNetwork);
  await stack.advance(5 * MINUTE);
  await context.setOffline(false);
  await app.sees('Did that fix it?');
  await app.sees('You can refresh again in 10 minutes');
  await expect(app.button('Refresh Modem')).toBeDisabled();
  await app.isAccessible();
});
