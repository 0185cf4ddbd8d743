import type {Page} from '@playwright/test';

/** The text that runs past the side of the window, or of any box that it is in. */
export const overflowingText = (page: Page) =>
  page.evaluate(() => {
    const SLACK = 1;
    function sticksOut(words: Element) {
      const {left, right, width} = words.getBoundingClientRect();
      for (let box = words.parentElement; width > 0 && box; box = box.parentElement) {
        const sides = box.getBoundingClientRect();
        if (sides.width > 0 && (left < sides.left - SLACK || right > sides.right + SLACK)) {
          return true;
        }
      }
      return words.scrollWidth > words.clientWidth + SLACK;
    }
    return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter(sticksOut)
      .map(words => words.textContent);
  });
