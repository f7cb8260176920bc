import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';

import type { Rectangle, Rotation, Size } from '@/lib/services/geometry';
import type { ImageProcessor, ImageTransform, TiffDecoder } from '@/lib/services/imageProcessor';
import type { DecodedImage, ImageFilterModule, TiffModule } from '@/modules/image-filter';

import { assertStorageAvailable, runWrite } from './storageSpace';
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

/** On Android, the manipulator resolves with a truncated file when the disk fills up. */
function assertFileComplete(uri: string): void {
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
  const steps = {
    crop: scaleCrop(crop, sourceSize, image),
    size: scaledSize,
    rotation: transform.rotation,
  };
  const outputUri = await runWrite(() =>
    manipulateImage(image, steps, getSaveOptions(transform)),
  ).finally(() => image.release());
  assertFileComplete(outputUri);
  return outputUri;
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
  tiffModule?: TiffModule,
): ImageProcessor {
  // Limits memory to the bitmaps of one image, however many thumbnails a screen requests.
  const bitmapMutex = new Mutex();

  return {
    tiffDecoder: tiffModule && createTiffDecoder(tiffModule, bitmapMutex),
    getImageSize: (uri) => imageFilter.getImageSize(uri),
    transformImage: (uri, transform) =>
      bitmapMutex.runExclusive(async () =>
        transformBitmap(
          await imageFilter.getImageSize(uri),
          (sampleSize) => imageFilter.decodeImage(uri, sampleSize, transform.isGrayscale),
          transform,
        ),
      ),
  };
}
