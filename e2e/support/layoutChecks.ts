import type { Page } from '@playwright/test';

/** Returns the controls under 44 points. One of seven equal columns may be narrower. */
export function findSmallTargets(page: Page) {
  return page.evaluate(() => {
    const controls = document.querySelectorAll(
      'button, input, textarea, [role="radio"], [role="tab"], [role="switch"]',
    );
    return [...controls]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        const isGridColumn = control.parentElement!.childElementCount === 7;
        return Math.round(height) < 44 || (Math.round(width) < 44 && !isGridColumn);
      })
      .map((control) => control.getAttribute('aria-label') ?? control.textContent);
  });
}

/** Returns the texts that leave their parent sideways, or break inside a word. */
export function findClippedTexts(page: Page) {
  return page.evaluate(() => {
    function hasBrokenWord(element: Element) {
      const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
      return textNodes.some((node) =>
        [...node.data.matchAll(/[\p{L}\d:.’]+/gu)].some((word) => {
          const range = new Range();
          range.setStart(node, word.index);
          range.setEnd(node, word.index + word[0].length);
          return range.getClientRects().length > 1;
        }),
      );
    }

    function overflowsHorizontally(element: Element) {
      const { left, right } = element.getBoundingClientRect();
      const parentRectangle = element.parentElement!.getBoundingClientRect();
      return left < parentRectangle.left - 1 || right > parentRectangle.right + 1;
    }

    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => hasBrokenWord(element) || overflowsHorizontally(element))
      .map((element) => element.textContent);
  });
}
