import type { Point, Size } from '@/lib/services/geometry';

/**
 * Each pixel is one integer: the luma in bits 16 to 23, then two chroma bytes. The greater of two
 * pixels is therefore the brighter one, and one morphological pass handles all three channels.
 */
export interface ColorImage extends Size {
  pixels: Int32Array;
}

/** A downscaled photo. */
export interface PhotoSample {
  original: ColorImage;
  /** `original` without dark marks under 5 pixels wide, such as print. */
  surface: ColorImage;
}

const NEUTRAL_CHROMA = 128;
// A smaller difference is noise. Replacing such a pixel would move an edge between two hues.
const MIN_MARK_CONTRAST = 8;

export function getLuma(color: number): number {
  return color >> 16;
}

function getRedChroma(color: number): number {
  return ((color >> 8) & 255) - NEUTRAL_CHROMA;
}

function getYellowChroma(color: number): number {
  return (color & 255) - NEUTRAL_CHROMA;
}

export function getColorDistance(first: number, second: number): number {
  return (
    Math.abs((first >> 16) - (second >> 16)) +
    2 * Math.abs(((first >> 8) & 255) - ((second >> 8) & 255)) +
    2 * Math.abs((first & 255) - (second & 255))
  );
}

/** Compares the chroma of `first` and `second` relative to luma, which a shadow does not change. */
export function getTintDistance(first: number, second: number): number {
  const firstLuma = getLuma(first) + 1;
  const secondLuma = getLuma(second) + 1;
  return (
    Math.abs(getRedChroma(first) / firstLuma - getRedChroma(second) / secondLuma) +
    Math.abs(getYellowChroma(first) / firstLuma - getYellowChroma(second) / secondLuma)
  );
}

/** Returns the pixel at `x` and `y`, which are clamped to the image. */
export function getColor({ pixels, width, height }: ColorImage, { x, y }: Point): number {
  const column = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
  const row = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
  return pixels[row * width + column] ?? 0;
}

export function containsPoint({ width, height }: Size, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

function packColors(rgba: Uint8Array, pixelCount: number): Int32Array {
  const pixels = new Int32Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const red = rgba[offset] ?? 0;
    const green = rgba[offset + 1] ?? 0;
    const blue = rgba[offset + 2] ?? 0;
    pixels[index] =
      (((red * 77 + green * 150 + blue * 29) >> 8) << 16) |
      ((((red - green) >> 1) + NEUTRAL_CHROMA) << 8) |
      (((red + green - 2 * blue) >> 2) + NEUTRAL_CHROMA);
  }
  return pixels;
}

/**
 * Takes the maximum of each 5 `pixels` in a row, and transposes, so that two calls dilate by a
 * square. The result is multiplied by `sign`: an erosion is a dilation of the negated image.
 */
function dilateRows({ pixels, width, height }: ColorImage, sign: 1 | -1): ColorImage {
  const output = new Int32Array(pixels.length);
  for (let row = 0; row < height; row++) {
    const lastIndex = (row + 1) * width - 1;
    let center = pixels[row * width] ?? 0;
    let farLeft = center;
    let left = center;
    let right = pixels[row * width + 1] ?? center;
    for (
      let index = row * width, outputIndex = row;
      index <= lastIndex;
      index++, outputIndex += height
    ) {
      const farRight = index + 2 > lastIndex ? right : (pixels[index + 2] ?? 0);
      let maximum = farLeft > left ? farLeft : left;
      if (center > maximum) maximum = center;
      if (right > maximum) maximum = right;
      output[outputIndex] = sign * (farRight > maximum ? farRight : maximum);
      farLeft = left;
      left = center;
      center = right;
      right = farRight;
    }
  }
  return { pixels: output, width: height, height: width };
}

function dilateAndNegate(image: ColorImage): ColorImage {
  return dilateRows(dilateRows(image, 1), -1);
}

/** `rgba` has `width * height * 4` bytes, in row-major order. */
export function createPhotoSample(rgba: Uint8Array, { width, height }: Size): PhotoSample {
  const pixels = packColors(rgba, width * height);
  const original = { pixels, width, height };
  const surface = dilateAndNegate(dilateAndNegate(original));
  const closedPixels = surface.pixels;
  for (let index = 0; index < pixels.length; index++) {
    const color = pixels[index] ?? 0;
    if (((closedPixels[index] ?? 0) - color) >> 16 < MIN_MARK_CONTRAST) closedPixels[index] = color;
  }
  return { original, surface };
}
