'worklet';

import type {
  BlendMode as SkBlendMode,
  ImageInfo,
  SkImage,
  SkShader,
  SkSurface,
} from '@shopify/react-native-skia';

import type { Size } from '@/lib/services/geometry';

import { CELL_SIDE_LENGTH, measureBackground } from './backgroundCells';
import { createFilterMaps, type FilterMaps } from './filterMaps';
import { findPaper } from './paperMask';
import { createSurface, runStep, type Context, type SkiaLibrary } from './skiaContext';
import type { Warp } from './warpPlan';

// The same at every output size, so that a thumbnail and the full page get the same correction.
const CELL_COUNT = 10_000;

function getImageInfo({ AlphaType, ColorType }: Context, { width, height }: Size): ImageInfo {
  return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
}

function createImageShader(context: Context, image: SkImage, matrix: number[]): SkShader {
  const { Skia, FilterMode, MipmapMode, TileMode, registerResource } = context;
  const { Clamp } = TileMode;
  const localMatrix = registerResource(Skia.Matrix(matrix), 'matrix');
  return registerResource(
    image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, localMatrix),
    'image shader',
  );
}

function stretchImage(context: Context, image: SkImage, { width, height }: Size): SkShader {
  const matrix = [width / image.width(), 0, 0, 0, height / image.height(), 0, 0, 0, 1];
  return createImageShader(context, image, matrix);
}

function drawShader(
  { Skia, registerResource }: Context,
  surface: SkSurface,
  shader: SkShader,
  blendMode?: SkBlendMode,
): void {
  const paint = registerResource(Skia.Paint(), 'paint');
  paint.setShader(shader);
  if (blendMode !== undefined) paint.setBlendMode(blendMode);
  surface.getCanvas().drawPaint(paint);
}

function drawInput(context: Context, surface: SkSurface, inputBytes: Uint8Array, warp: Warp): void {
  const { Skia, registerResource } = context;
  const data = registerResource(Skia.Data.fromBytes(inputBytes), 'input data');
  const input = registerResource(Skia.Image.MakeImageFromEncoded(data), 'input image');
  drawShader(context, surface, createImageShader(context, input, warp.matrix));
}

function getGridSize({ width, height }: Size): Size {
  const scale = Math.sqrt(CELL_COUNT / (width * height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Returns null if the page on `surface` has no paper. */
function measurePage(context: Context, surface: SkSurface, warp: Warp): FilterMaps | null {
  const gridSize = getGridSize(warp.outputSize);
  const size = {
    width: gridSize.width * CELL_SIDE_LENGTH,
    height: gridSize.height * CELL_SIDE_LENGTH,
  };
  const sampleSurface = createSurface(context, size);
  const page = context.registerResource(surface.makeImageSnapshot(), 'snapshot');
  drawShader(context, sampleSurface, stretchImage(context, page, size));
  // An image's own `readPixels` creates a GPU context.
  const pixels = sampleSurface.getCanvas().readPixels(0, 0, getImageInfo(context, size));
  if (!pixels) throw new Error(`Skia could not read ${size.width}x${size.height} pixels`);
  const background = measureBackground(pixels, gridSize);
  const paper = findPaper(background);
  return paper && createFilterMaps(background, paper, warp.filter);
}

/**
 * Blends `map` over `surface`. `blendMode` replaces a runtime shader, which is far slower on a CPU.
 */
function blendMap(
  context: Context,
  surface: SkSurface,
  map: Uint8Array,
  blendMode: SkBlendMode,
): void {
  const { Skia, registerResource } = context;
  const size = { width: surface.width(), height: surface.height() };
  const gridSize = getGridSize(size);
  const data = registerResource(Skia.Data.fromBytes(map), 'map data');
  const image = registerResource(
    Skia.Image.MakeImage(getImageInfo(context, gridSize), data, 4 * gridSize.width),
    'map',
  );
  drawShader(context, surface, stretchImage(context, image, size), blendMode);
}

/**
 * Applies `warp` to `inputBytes` and returns the encoded output. It blocks for up to seconds, so it
 * runs on a separate thread.
 */
export function drawWarp(library: SkiaLibrary, inputBytes: Uint8Array, warp: Warp): Uint8Array {
  const { Skia, BlendMode, ImageFormat } = library;
  const { filter, isGrayscale, encoding } = warp;
  return runStep(library, (context) => {
    const surface = createSurface(context, warp.outputSize);
    runStep(library, (stepContext) => drawInput(stepContext, surface, inputBytes, warp));
    const maps =
      filter === 'original'
        ? null
        : runStep(library, (stepContext) => measurePage(stepContext, surface, warp));

    if (maps) blendMap(context, surface, maps.dodgeMap, BlendMode.ColorDodge);
    if (isGrayscale || filter === 'gray' || filter === 'blackAndWhite') {
      surface.getCanvas().drawColor(Skia.Color('white'), BlendMode.Saturation);
    }
    if (maps) blendMap(context, surface, maps.burnMap, BlendMode.ColorBurn);

    const page = context.registerResource(surface.makeImageSnapshot(), 'snapshot');
    return encoding.format === 'jpeg'
      ? page.encodeToBytes(ImageFormat.JPEG, Math.round(100 * encoding.quality))
      : page.encodeToBytes(ImageFormat.PNG);
  });
}
