import {expect} from '@playwright/test';
import type {App} from './app';
import {withLargeText} from './largeText';
import {overflowingText} from './overflow';

/** The screen passes axe in both themes, and its text fits at 100% and 200%. */
export async function inspect({page, isAccessible, inBothThemes}: App) {
  const fits = () => expect.poll(() => overflowingText(page)).toEqual([]);
  await inBothThemes(isAccessible);
  await fits();
  await withLargeText(page, fits);
}
