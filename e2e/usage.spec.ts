import {addDays} from '#common/dates';
import {meteredSubscriber} from '../testing/usage';
import {expect, test} from './support/test';

test('acceptance check 6: 92% shows in red, and touching a point gives its day', async ({
  app,
  world,
}) => {
  await app.signIn(await meteredSubscriber(world, Array(10).fill(92)));
  await app.isAccessible();
  await app.tap(/^Usage/);
  await app.sees('Daily use (GB)');
  await expect(app.page.getByText('92%', {exact: true}).last()).toHaveCSS(
    'color',
    'rgb(220, 38, 38)',
  );
  await app.page.getByLabel('Chart of daily use').click();
  await app.sees(/^\w+\s\d+: 92\sGB$/);
  await app.isAccessible();
  await app.tap('Day by day');
  await app.sees('Daily average');
  await app.isAccessible();
});

test("at 320 wide, touching a past cycle's bar opens that cycle", async ({app, world, page}) => {
  await page.setViewportSize({width: 320, height: 640});
  const person = await meteredSubscriber(world, [1]);
  const last = addDays(person.cycleStart, -30);
  await person.cycle(last);
  await person.read([400], last);
  await app.signIn(person);
  await app.tap(/^Usage/);
  await app.sees('Last 1 cycle');
  await app.isAccessible();
  await page.getByLabel("Chart of each cycle's total").click();
  await app.sees('Peak day');
  await expect(page).toHaveURL(new RegExp(`/usage/${last}$`));
});

test('upload is drawn apart, and its jump leads to a guide', async ({app, world, page}) => {
  const person = await meteredSubscriber(world, Array(10).fill([30, 12]));
  await person.earlierCycle(1, Array(30).fill([19, 1]));
  await app.signIn(person);
  await app.tap(/^Usage/);
  await page.getByLabel('Chart of daily use').click();
  await app.sees(/^18\sGB download, 12\sGB upload$/);
  await app.isAccessible();
  await app.tap(/^Upload jumped on/);
  await expect(page).toHaveURL(/high-upload$/);
});
