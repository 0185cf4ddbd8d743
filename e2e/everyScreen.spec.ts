import {expect} from '@playwright/test';
import provider from '../provider.json';
import {test} from './support/demo';
import {inspect} from './support/inspect';
import {readRouteTable} from './support/routeTable';
import {tour} from './tour';

test.use({viewport: {width: 320, height: 640}});

test("the tour has a visit for every route in the app's table", async () => {
  expect(Object.keys(tour).sort()).toEqual(Object.keys(await readRouteTable()).sort());
});

for (const [route, visit] of Object.entries(tour)) {
  test(`${route} passes axe in both themes, and fits 320 wide at 100% and 200% text`, async ({
    app,
    page,
  }) => {
    const {title} = (await readRouteTable())[route];
    let hasArrived = false;
    await visit(app, async state => {
      if (!hasArrived) {
        // The saved Home shows before the navigator, which names the page, has loaded.
        await expect(page).toHaveTitle(`${title} · ${provider.name}`);
        hasArrived = true;
      }
      await test.step(state, () => inspect(app));
    });
  });
}
