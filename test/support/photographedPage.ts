import { loadSkia } from '@/dev/engines/loadSkia';
import {
  applyHomography,
  createHomography,
  invertHomography,
} from '@/lib/foundation/math/homography';
import { getBoundingBox } from '@/lib/foundation/math/quadrilateral';
import { drawWarp } from '@/lib/imaging/drawWarp';
import { planWarp } from '@/lib/imaging/warpPlan';

export const PAGE_SIZE = { width: 480, height: 640 };
const PHOTO_SIZE = { width: 700, height: 860 };
const PAGE_CORNERS = [
  { x: 120, y: 60 },
  { x: 610, y: 90 },
  { x: 660, y: 800 },
  { x: 50, y: 770 },
];

const TABLE_COLOR = [70, 45, 30];
const PAPER_COLOR = [255, 255, 255];

/** Returns the RGB gains at a position on the page: warm, darker downwards, shadowed on the right. */
function getLight(xFraction, yFraction) {
  const shadowDepth = Math.min(1, Math.max(0, (xFraction - 0.62) / 0.06));
  const brightness = (0.88 - 0.2 * yFraction) * (1 - 0.4 * shadowDepth);
  return [brightness, 0.95 * brightness, 0.85 * brightness];
}

const PHOTO_TO_PAGE_HOMOGRAPHY = invertHomography(createHomography(PAGE_CORNERS));
const PAGE_BOX = getBoundingBox(PAGE_CORNERS);

/** For each pixel of the page's bounding box, its position on the page and the light there. */
const SAMPLES = Array.from({ length: PAGE_BOX.width * PAGE_BOX.height }, (_, index) => {
  const x = PAGE_BOX.x + (index % PAGE_BOX.width) + 0.5;
  const y = PAGE_BOX.y + index / PAGE_BOX.width;
  const point = applyHomography(PHOTO_TO_PAGE_HOMOGRAPHY, { x, y });
  const isOnPage = point.x >= 0 && point.x <= 1 && point.y >= 0 && point.y <= 1;
  if (!isOnPage) return null;
  const light = getLight(point.x, point.y);
  return { x: point.x * PAGE_SIZE.width, y: point.y * PAGE_SIZE.height, light };
});

function encodePageBox(library, getInk, { width, height }) {
  const { Skia, AlphaType, ColorType, FilterMode, ImageFormat, MipmapMode } = library;
  const pixels = new Uint8Array(4 * SAMPLES.length).fill(255);
  SAMPLES.forEach((sample, index) => {
    const color = sample ? getInk(sample.x, sample.y) || PAPER_COLOR : TABLE_COLOR;
    for (let channel = 0; channel < 3; channel++) {
      pixels[4 * index + channel] = color[channel] * (sample ? sample.light[channel] : 1);
    }
  });
  const info = { ...PAGE_BOX, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), 4 * PAGE_BOX.width);
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().scale(width / PAGE_BOX.width, height / PAGE_BOX.height);
  surface.getCanvas().drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 100);
}

/**
 * Photographs a tilted, shadowed page on a table, and returns the arguments of `drawWarp` that edit
 * it. `getInk(x, y)` gives the color at a pixel of the page, or nothing for paper.
 */
export async function photographPage(getInk, transform = {}) {
  const library = await loadSkia();
  const { inputTransform, warp } = planWarp(PHOTO_SIZE, {
    corners: PAGE_CORNERS,
    rotation: 0,
    filter: 'original',
    outputSize: PAGE_SIZE,
    isGrayscale: false,
    encoding: { format: 'png' },
    ...transform,
  });
  return [library, encodePageBox(library, getInk, inputTransform.outputSize), warp];
}

/** Returns the RGBA pixels that `drawWarp` makes of `photographPage(getInk, transform)`. */
export async function renderPhotographedPage(getInk, transform) {
  const [library, inputBytes, warp] = await photographPage(getInk, transform);
  const { Skia, ColorType, AlphaType } = library;
  const image = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(drawWarp(library, inputBytes, warp)),
  );
  const size = { width: image.width(), height: image.height() };
  const info = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const data = new Uint8ClampedArray(image.readPixels(0, 0, info));
  const getColor = (x, y) => [0, 1, 2].map((channel) => data[4 * (y * size.width + x) + channel]);
  return { ...size, data, getColor };
}

/** Returns a `getInk` that fills the rectangle with `color`. */
export function createRectangleInk({ x, y, width, height }, color) {
  return (inkX, inkY) => inkX >= x && inkX < x + width && inkY >= y && inkY < y + height && color;
}
