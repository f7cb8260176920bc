import type { Page } from '@playwright/test';

import * as strings from '@/lib/i18n/strings';

function listConstantStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' ? Object.values(value).flatMap(listConstantStrings) : [];
}

/** Runs in the page. */
function filterClippedLabels(labels: string[]) {
  function isTruncated({ scrollWidth, clientWidth, scrollHeight, clientHeight }: Element) {
    // Descenders can exceed the line box by a few points.
    return scrollWidth > clientWidth + 1 || scrollHeight > clientHeight + 4;
  }

  function hasBrokenWord({ firstChild: textNode }: Element) {
    return [...textNode.textContent.matchAll(/\p{L}+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }

  function isPlaceholderTruncated(input: HTMLInputElement) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font });
    const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return context.measureText(input.placeholder).width > availableWidth;
  }

  function queryVisible<Match extends Element>(selector: string) {
    return [...document.querySelectorAll<Match>(`#root ${selector}`)].filter((element) =>
      element.checkVisibility(),
    );
  }

  const clippedTexts = queryVisible('[dir]')
    .filter(({ firstChild }) => firstChild instanceof Text && labels.includes(firstChild.data))
    .filter((element) => isTruncated(element) || hasBrokenWord(element))
    .map((element) => element.textContent);
  const clippedPlaceholders = queryVisible<HTMLInputElement>('input:placeholder-shown')
    .filter(isPlaceholderTruncated)
    .map((input) => input.placeholder);
  return [...clippedTexts, ...clippedPlaceholders];
}

/**
 * Lists the dictionary's constant strings on `page` that are truncated or break inside a word.
 * Strings with parameters are not checked, since they can hold a title of any length.
 */
export function listClippedLabels(page: Page) {
  return page.evaluate(filterClippedLabels, listConstantStrings(strings));
}
