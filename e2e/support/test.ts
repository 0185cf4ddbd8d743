import {test as base, expect} from '@playwright/test';
import {type Stack, startStack} from '../../testing/stack';
import {createWorld, type World} from '../../testing/world';
import {type App, drive} from './app';

export {expect};

/** Each worker has a live stack, and each test makes its own accounts in it. */
export const test = base.extend<{app: App; otherApp: App; world: World}, {stack: Stack}>({
  stack: [
    async ({browserName: _}, provide) => {
      const stack = await startStack({live: true});
      await provide(stack);
      await stack.stop();
    },
    {scope: 'worker'},
  ],
  async world({stack}, provide) {
    const world = createWorld(stack);
    await provide(world);
    await stack.setTime();
    await world.chargesWill('by_card');
    await world.sandbox.put('/control/outage', {kind: 'none'});
  },
  app: ({page, stack}, provide) => drive(page, stack.url, provide),
  /** A second browser, which shares nothing with the first but the server. */
  async otherApp({browser, stack}, provide) {
    const context = await browser.newContext();
    await drive(await context.newPage(), stack.url, provide).finally(() => context.close());
  },
});
