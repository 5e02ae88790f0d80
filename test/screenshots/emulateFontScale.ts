import type { Page } from '@playwright/test';

/**
 * react-native-web ignores the system's font scale. This scales every text now on the page as a
 * phone would: by `fontScale`, up to the `maxFontSizeMultiplier` of its Text component.
 */
export function emulateFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    function getMaxScale(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      // The props sit on the Text component, between this DOM element and the next one above.
      for (fiber = fiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const texts = [...document.querySelectorAll('body [dir]:not([data-scaled])')]
      .filter((element) => /css-text/.test(element.className))
      .flatMap((element) => [element, ...element.querySelectorAll('span:not([data-scaled])')])
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });

    for (const { element, fontSize, lineHeight } of texts) {
      const textScale = Math.min(scale, getMaxScale(element));
      element.dataset.scaled = 'true';
      element.style.fontSize = `${fontSize * textScale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * textScale}px`;
    }
  }, fontScale);
}
