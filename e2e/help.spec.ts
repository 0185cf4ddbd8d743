import {expect, test} from './support/test';

test.use({serviceWorkers: 'allow'});

test('without ever opening Help, a guide can be found and read offline after a reload', async ({
  app,
  world,
  page,
  context,
}) => {
  await app.signIn(await world.subscriber());
  await app.installed();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('no-internet'));
  await context.setOffline(true);
  await page.reload();
  await app.menu('Help');
  await app.sees('Guides and answers');
  await app.isAccessible();
  await app.field('Search').fill('qzxv');
  await app.sees('Nothing fits that');
  await app.sees(/^Call /);
  await app.field('Search').fill('internet is out');
  await app.tap(/^No Internet connection/);
  await app.tap('All of them');
  await app.tap(/^No, or/);
  await expect(page.getByRole('img', {name: /^A modem's lights/})).toContainText('Downstream');
  await app.isAccessible();
  await page.reload();
  await app.tap('Previous step');
  await expect(page.getByRole('heading', {name: 'Check for an outage', level: 3})).toBeVisible();
});
