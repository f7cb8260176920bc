import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';

import { needsWarp, planWarp, type Warp } from '@/lib/imaging/warpPlan';
import type { Rectangle, Rotation, Size } from '@/lib/services/geometry';
import type { ImageProcessor, ImageTransform, TiffDecoder } from '@/lib/services/imageProcessor';
import type { CornerDetectorModule } from '@/modules/corner-detector';
import type { DecodedImage, ImageFilterModule, TiffModule } from '@/modules/image-filter';

import { createPixelEngine } from './cornerEngines';
import { assertStorageAvailable, runWrite, writeTemporaryFile } from './storageSpace';
import { planTransform, scaleCrop } from './transformPlan';

function getSaveOptions({ encoding }: ImageTransform): SaveOptions {
  return encoding.format === 'jpeg'
    ? { format: SaveFormat.JPEG, compress: encoding.quality }
    : { format: SaveFormat.PNG };
}

async function manipulateImage(
  image: DecodedImage,
  { crop, size, rotation }: { crop: Rectangle; size: Size; rotation: Rotation },
  saveOptions: SaveOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(image);
  try {
    context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    context.resize(size);
    if (rotation !== 0) context.rotate(rotation);
    const output = await context.renderAsync();
    const { uri } = await output.saveAsync(saveOptions).finally(() => output.release());
    return uri;
  } finally {
    context.release();
  }
}

/**
 * Deletes `uri` and throws if the disk is full. On Android, the manipulator then resolves with a
 * truncated file.
 */
function discardIfTruncated(uri: string): void {
  try {
    assertStorageAvailable();
  } catch (error) {
    new File(uri).delete();
    throw error;
  }
}

/** `decodeImage` receives the factor by which it divides each side of `sourceSize`. */
async function transformBitmap(
  sourceSize: Size,
  decodeImage: (sampleSize: number) => Promise<DecodedImage>,
  transform: ImageTransform,
): Promise<string> {
  const { sampleSize, crop, scaledSize } = planTransform(sourceSize, transform);
  const image = await decodeImage(sampleSize);
  const geometry = {
    crop: scaleCrop(crop, sourceSize, image),
    size: scaledSize,
    rotation: transform.rotation,
  };
  const outputUri = await runWrite(() =>
    manipulateImage(image, geometry, getSaveOptions(transform)),
  ).finally(() => image.release());
  discardIfTruncated(outputUri);
  return outputUri;
}

/** Replaces the input image at `inputUri` with the output of `warp`, and returns its new URI. */
async function warpFile(inputUri: string, warp: Warp): Promise<string> {
  const inputFile = new File(inputUri);
  const inputBytes = await inputFile.bytes().finally(() => inputFile.delete());
  // Skia loads with the first page that needs it, and not at launch.
  const { drawWarpOffThread } = await import('./skiaThread');
  const outputBytes = await drawWarpOffThread(inputBytes, warp);
  return writeTemporaryFile(new File(`${inputUri}.${warp.encoding.format}`), outputBytes);
}

function createTiffDecoder(tiffModule: TiffModule, bitmapMutex: Mutex): TiffDecoder {
  return {
    getPageCount: (uri) => tiffModule.getTiffPageCount(uri),
    getPageHeader: (uri, pageIndex) => tiffModule.getTiffPageHeader(uri, pageIndex),
    renderPage: (uri, pageIndex, outputSize, quality) =>
      bitmapMutex.runExclusive(async () =>
        transformBitmap(
          await tiffModule.getTiffPageHeader(uri, pageIndex),
          (sampleSize) => tiffModule.decodeTiffPage(uri, pageIndex, sampleSize),
          {
            rotation: 0,
            corners: null,
            filter: 'original',
            outputSize,
            isGrayscale: false,
            encoding: { format: 'jpeg', quality },
          },
        ),
      ),
  };
}

/** `imageFilter` decodes, because the manipulator decodes at full size and keeps transparency. */
export function createImageProcessor(
  imageFilter: ImageFilterModule,
  pixelModule: CornerDetectorModule,
  tiffModule?: TiffModule,
): ImageProcessor {
  // Limits memory to the bitmaps of one image, however many thumbnails a screen requests.
  const bitmapMutex = new Mutex();

  async function transformImage(uri: string, transform: ImageTransform): Promise<string> {
    const sourceSize = await imageFilter.getImageSize(uri);
    const transformSource = (sourceTransform: ImageTransform): Promise<string> =>
      transformBitmap(
        sourceSize,
        (sampleSize) => imageFilter.decodeImage(uri, sampleSize, sourceTransform.isGrayscale),
        sourceTransform,
      );
    if (!needsWarp(transform)) return transformSource(transform);

    const { inputTransform, warp } = planWarp(sourceSize, transform);
    return warpFile(await transformSource(inputTransform), warp);
  }

  return {
    tiffDecoder: tiffModule && createTiffDecoder(tiffModule, bitmapMutex),
    getImageSize: (uri) => imageFilter.getImageSize(uri),
    readPixels: createPixelEngine(pixelModule).readPixels,
    transformImage: (uri, transform) =>
      bitmapMutex.runExclusive(() => transformImage(uri, transform)),
  };
}
