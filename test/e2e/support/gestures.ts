import { expect, type Locator } from '@playwright/test';

const POINTER_STEP_COUNT = 12;
const HOLD_TIMEOUT_MS = 5000;

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses `locator` until a sheet opens. */
export async function longPress(locator: Locator) {
  const page = locator.page();
  await locator.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

/**
 * Holds `tile` until it scales up. The grid ignores a touch that starts before it has measured and
 * positioned the tile, and exposes no state for that, so an ignored hold is released and repeated.
 */
async function activateDrag(tile: Locator) {
  const { mouse } = tile.page();
  const isScaledUp = (element: HTMLElement) =>
    element.getBoundingClientRect().width > element.offsetWidth + 1;

  await expect(async () => {
    await mouse.up();
    await tile.hover();
    await mouse.down();
    await expect.poll(() => tile.evaluate(isScaledUp), { timeout: HOLD_TIMEOUT_MS }).toBe(true);
  }).toPass();
}

/** Drags `tile` onto `targetTile`, and drops it once that has moved. */
export async function dragTile(tile: Locator, targetTile: Locator) {
  const { mouse } = tile.page();
  await activateDrag(tile);
  const target = await getCenter(targetTile);
  const targetElement = await targetTile.elementHandle();
  const targetBox = await targetElement.boundingBox();

  await mouse.move(target.x, target.y, { steps: POINTER_STEP_COUNT });
  await expect.poll(() => targetElement.boundingBox()).not.toEqual(targetBox);
  await mouse.up();
}

export async function dragBy(locator: Locator, deltaX: number, deltaY: number) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y } = await getCenter(locator);
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: POINTER_STEP_COUNT });
  await mouse.up();
}

/** Swipes the carousel `locator` by one page, and resolves once it reports the next page number. */
export async function swipeLeft(locator: Locator) {
  const pageNumber = Number(await locator.getAttribute('aria-valuenow'));
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + width * 0.9, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * 0.05, y + height / 2, { steps: POINTER_STEP_COUNT });
  await mouse.up();
  await expect(locator).toHaveAttribute('aria-valuenow', String(pageNumber + 1));
}

/** Returns the values of the codes in a screenshot of `locator`. */
export async function scanCodes(locator: Locator): Promise<string[]> {
  const screenshot = new Uint8Array(await locator.screenshot());
  return locator.page().evaluate(async (png) => {
    const uri = URL.createObjectURL(new Blob([png]));
    const detections = await window.preview.runtime.codeDetector.detectCodes(uri);
    return detections.map((detection) => detection.value);
  }, screenshot);
}
