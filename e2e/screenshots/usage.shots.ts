import {meteredSubscriber} from '../../testing/usage';
import {walkDemo} from '../support/shots';
import {test} from '../support/test';

walkDemo('usage', async (app, shoot) => {
  await app.signIn({email: 'due@example.com'});
  await app.tap(/^Usage/);
  await app.sees('Daily use');
  await shoot('usage');
  await app.button('Show earlier cycles').scrollIntoViewIfNeeded();
  await shoot('usage-lower');
  await app.tap(/: 781 GB/);
  await app.sees('Peak day');
  await shoot('usage-cycle');
});

const SHARES = [0.08, 0.12, 0.07, 0.15, null, 0.1, 0.3, 0.06, 0.05, 0.07];
const STATES = {
  normal: [240, 1000],
  amber: [780, 1000],
  red: [920, 1000],
  over: [1200, 1024],
  unlimited: [1430, 0],
  empty: [0, 1000],
};

for (const [state, [usedGb, allowanceGb]] of Object.entries(STATES)) {
  test(`usage, ${state}, at 320 wide`, async ({app, world, page}) => {
    await page.setViewportSize({width: 320, height: 640});
    const amounts = usedGb ? SHARES.map(share => share && share * usedGb) : [];
    await app.signIn(await meteredSubscriber(world, amounts, {allowanceGb}));
    await app.tap(/^Usage/);
    await app.sees('Daily use');
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(300);
      await page.screenshot({path: `docs/screenshots/usage-${state}-320-${colorScheme}.png`});
    }
  });
}
