import type {Page} from '@playwright/test';

/**
 * Runs `work` with the page's text as a phone's 200% setting would leave it: fonts and lines
 * double while boxes stay, and icons and charts keep their size. Titles stop at 1.4, as in `Copy`.
 */
export async function withLargeText(page: Page, work: () => Promise<unknown>) {
  const enlargements = await page.evaluateHandle(() =>
    [...document.querySelectorAll('[dir], span, input, textarea')]
      .map(element => {
        const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
        return {element, fontFamily, size: parseFloat(fontSize), line: parseFloat(lineHeight)};
      })
      .filter(({fontFamily}) => !/icons/i.test(fontFamily))
      .map(({element, size, line}) => {
        const scale = size >= 28 ? 1.4 : 2;
        const large = {
          fontSize: `${size * scale}px`,
          lineHeight: line ? `${line * scale}px` : 'normal',
        };
        // An animation overrides styles without touching the ones that React manages.
        return element.animate([large, large], {fill: 'forwards'});
      }),
  );
  await work();
  await enlargements.evaluate(all => all.forEach(each => each.cancel()));
}
