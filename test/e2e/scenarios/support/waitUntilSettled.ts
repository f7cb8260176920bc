import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 5;

/** Resolves once the images in the viewport of `page` have loaded and its DOM has stopped changing. */
export function waitUntilSettled(page: Page) {
  return page.evaluate(async (stableFrameCount) => {
    function isLoading(image: HTMLImageElement) {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      const isInViewport = bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
      return isInViewport && !image.complete;
    }
    // A spinner's animation never ends.
    const isFinite = (animation: Animation) =>
      animation.playState === 'running' && animation.effect.getTiming().iterations !== Infinity;

    let previousMarkup = '';
    for (let frameCount = 0; frameCount < stableFrameCount; frameCount++) {
      await new Promise(requestAnimationFrame);
      const markup = document.body.innerHTML;
      const isBusy =
        [...document.images].some(isLoading) ||
        document.getAnimations().some(isFinite) ||
        document.querySelector(':is([role="img"], [role="dialog"])[aria-busy="true"]') !== null;
      if (isBusy || markup !== previousMarkup) frameCount = 0;
      previousMarkup = markup;
    }
  }, STABLE_FRAME_COUNT);
}
