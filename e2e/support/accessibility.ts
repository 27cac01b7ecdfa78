import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Returns one line for each element that breaks a WCAG A or AA rule. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    // A phone scrolls by touch and by screen reader, without keyboard focus.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Multiplies the size of the visible text, as a phone's font setting does. The preview has no such setting, so a
 * component that changes its layout by fontScale keeps the layout for normal text, which is the harder case.
 */
export function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate((textScale) => {
    const sizedElements = Array.from(document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea'))
      // The app limits the scale of icons, avatars and the labels of the main tabs.
      .filter((element) => !element.closest('[aria-hidden="true"], [role="tablist"][aria-label="Main"]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    const rules = sizedElements.map(({ element, fontSize, lineHeight }, index) => {
      element.dataset.scaledText = String(index);
      const scaledLineHeight = Number.isNaN(lineHeight) ? 'normal' : `${lineHeight * textScale}px`;
      return `[data-scaled-text="${index}"] { font-size: ${fontSize * textScale}px !important; line-height: ${scaledLineHeight} !important }`;
    });
    document.head.append(
      Object.assign(document.createElement('style'), { id: 'scaled-text', textContent: rules.join('\n') }),
    );
  }, scale);
}

export function resetTextScale(page: Page): Promise<void> {
  return page.evaluate(() => {
    document.getElementById('scaled-text')?.remove();
    document
      .querySelectorAll<HTMLElement>('[data-scaled-text]')
      .forEach((element) => delete element.dataset.scaledText);
  });
}

/**
 * Returns each scaled text that the window or an ancestor clips at its left or right edge, and that no horizontal
 * scroll can reveal.
 */
export function listOverflowingText(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll<HTMLElement>('[data-scaled-text]'))
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const isOutside = (bounds: { left: number; right: number }) =>
          width > 0 && (left < bounds.left - 1 || right > bounds.right + 1);
        for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
          const { overflowX } = getComputedStyle(ancestor);
          if (overflowX === 'auto' || overflowX === 'scroll') {
            return false;
          }
          if (overflowX !== 'visible' && isOutside(ancestor.getBoundingClientRect())) {
            return true;
          }
        }
        return isOutside({ left: 0, right: window.innerWidth });
      })
      .map((element) => element.textContent ?? ''),
  );
}
