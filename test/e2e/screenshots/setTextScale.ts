import type { Page } from '@playwright/test';

import { waitUntilSettled } from '../scenarios/support/waitUntilSettled';

/**
 * Runs in the page. react-native-web ignores `allowFontScaling` and `maxFontSizeMultiplier`, so they
 * are read from the React tree above each text element.
 */
function scaleTextElements(scale: number) {
  function getMaxScale(element: HTMLElement) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  document.querySelector('#text-scale')?.remove();
  if (scale === 1) return;

  const rules = new Set<string>();
  for (const element of document.querySelectorAll<HTMLElement>(
    '[dir], [dir] span, input, textarea',
  )) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, getMaxScale(element));
    const declarations = [
      `font-size: calc(${fontSize} * ${factor}) !important`,
      `line-height: ${lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${factor})`} !important`,
    ].join(';');
    element.dataset.textStyle = declarations;
    rules.add(`[data-text-style="${declarations}"] { ${declarations} }`);
  }
  const style = Object.assign(document.createElement('style'), { id: 'text-scale' });
  style.textContent = [...rules].join('\n');
  document.head.append(style);
}

/** Emulates the system's font `scale` for the elements that are mounted. */
export async function setTextScale(page: Page, scale: number) {
  await page.evaluate((fontScale) => window.preview?.setFontScale(fontScale), scale);
  await waitUntilSettled(page);
  await page.evaluate(scaleTextElements, scale);
}
