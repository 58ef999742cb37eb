import type { Page } from '@playwright/test';

/**
 * Doubles the font size and line height of every text, as Android's largest font setting does.
 * Headings stop at 32 px: the app caps them with `maxFontSizeMultiplier`, which the browser ignores.
 * Icons keep their size there too. It affects only the elements that exist when it is called.
 */
export function doubleTextSize(page: Page): Promise<void> {
  return page.evaluate(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
    const textStyles = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of textStyles) {
      if (fontFamily.includes('ionicons')) continue;
      const scale = Math.min(2, 32 / parseFloat(fontSize));
      element.style.fontSize = `calc(${scale} * ${fontSize})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${scale} * ${lineHeight})`;
    }
  });
}

/** Lists the texts and controls that the left or right edge of the window cuts through. */
export function listClippedElements(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, button, [role="switch"]')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isCut = (left < -1 && right > 1) || (left < innerWidth - 1 && right > innerWidth + 1);
        return isCut && element.checkVisibility() && !element.closest('[aria-hidden="true"]');
      })
      .map((element) => element.getAttribute('aria-label') ?? element.innerText),
  );
}
