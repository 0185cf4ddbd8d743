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
  await app.sees(/^\w+ \d+: 92 GB$/);
  await app.isAccessible();
  await app.tap('Day by day');
  await app.sees('Daily average');
  await app.isAccessible();
});
