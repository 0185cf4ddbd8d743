import {expect, type Page} from '@playwright/test';

const USUAL_FONT_SIZE = 16;
const USUAL_TITLE_SIZE = '28px';

/** Runs `work` with the browser's font size setting at 200%, which the app follows as on a phone. */
export async function withLargeText(page: Page, work: () => Promise<unknown>) {
  const browser = await page.context().newCDPSession(page);
  const setScale = (scale: number) =>
    browser.send('Page.setFontSizes', {fontSizes: {standard: USUAL_FONT_SIZE * scale}});
  const title = page.locator('h1[tabindex] > *').last();
  await setScale(2);
  await expect(title).not.toHaveCSS('font-size', USUAL_TITLE_SIZE);
  await work();
  await setScale(1);
  await expect(title).toHaveCSS('font-size', USUAL_TITLE_SIZE);
}
