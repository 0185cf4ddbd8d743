import {cpSync} from 'node:fs';
import {test as base} from '@playwright/test';
import {startDemo} from '../../server/src/cli/demo';
import {scratchDatabase} from '../../testing/database';
import {type App, drive} from './app';

/** Each worker seeds the demo once, and each test runs on its own copy. */
export const test = base.extend<{app: App}, {seededDir: string}>({
  seededDir: [
    async ({browserName: _}, provide) => {
      const {settings, drop} = await scratchDatabase('sqlite');
      await (await startDemo({PORT: '0', DATA_DIR: settings.DATA_DIR})).stop();
      await provide(settings.DATA_DIR);
      await drop();
    },
    {scope: 'worker'},
  ],
  async app({page, seededDir}, provide) {
    const {settings, drop} = await scratchDatabase('sqlite');
    cpSync(seededDir, settings.DATA_DIR, {recursive: true});
    const demo = await startDemo({PORT: '0', DATA_DIR: settings.DATA_DIR});
    await drive(page, demo.server.url, provide)
      .finally(() => page.close())
      .finally(demo.stop)
      .finally(drop);
  },
});
