import type { Page } from '@playwright/test';

/**
 * Emulates the system font scale, which react-native-web lacks. Each text's `allowFontScaling` and
 * `maxFontSizeMultiplier` never reach the DOM, so they are read from its React fiber.
 */
export function applyFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    function getScaleLimit(element: Element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'))!;
      let fiber = (element as any)[fiberKey].return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier)
          return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return 1;
    }

    const texts = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    );
    const measurements = [...texts].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, factor: Math.min(scale, getScaleLimit(element)) };
    });
    for (const { element, fontSize, lineHeight, factor } of measurements) {
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, fontScale);
}
