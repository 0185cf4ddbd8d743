import {test as base} from '@playwright/test';
import {startDemo} from '../../server/src/cli/demo';
import {scratchDatabase} from '../../testing/database';
import {type App, driver} from './app';

type Shoot = (name: string) => Promise<void>;

const test = base.extend<{demo: Awaited<ReturnType<typeof startDemo>>}>({
  async demo({browserName: _}, provide) {
    const scratch = await scratchDatabase('sqlite');
    const demo = await startDemo({PORT: '0', DATA_DIR: scratch.settings.DATA_DIR});
    await provide(demo);
    await demo.stop();
    await scratch.drop();
  },
});

/** Walks a fresh demo in both themes. `shoot` saves docs/screenshots/<name>-<theme>.png. */
export function walkDemo(
  title: string,
  walk: (app: App, shoot: Shoot, demo: any) => Promise<void>,
) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${title}, ${colorScheme}`, async ({page, demo}) => {
      await page.emulateMedia({colorScheme});
      async function shoot(name: string) {
        await page.evaluate(() => document.fonts.ready);
        await page.waitForTimeout(400);
        await page.screenshot({path: `docs/screenshots/${name}-${colorScheme}.png`});
      }
      await walk(driver(page, demo.server.url), shoot, demo);
    });
  }
}
