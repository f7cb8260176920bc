import { DERIVED_DIRECTORY } from '@/lib/features/storage/directories';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { Size } from '@/lib/services/geometry';
import type { ImageEdits, ImageTransform } from '@/lib/services/imageProcessor';

import type { PageImage } from './page';
import { getEditedSize, getEditKey, limitLongSide, limitPixelCount } from './pageGeometry';

export type PageVariant = 'thumbnail' | 'preview';

interface VariantFormat {
  limitSize: (size: Size) => Size;
  quality: number;
}

const VARIANT_FORMATS: Record<PageVariant, VariantFormat> = {
  thumbnail: { limitSize: (size) => limitLongSide(size, 400), quality: 0.75 },
  preview: { limitSize: (size) => limitPixelCount(size, 3e6), quality: 0.8 },
};

export function getDerivedDirectory(pageId: string): string {
  return `${DERIVED_DIRECTORY}/${pageId}`;
}

/**
 * Returns the path of `variant` for `page`. It contains the edit key, so an edit never overwrites a
 * file or hits a stale image cache.
 */
export function getVariantPath(page: PageImage, variant: PageVariant): string {
  return `${getDerivedDirectory(page.id)}/${getEditKey(page)}.${variant}.jpg`;
}

function getVariantSize(page: PageImage, variant: PageVariant): Size {
  return VARIANT_FORMATS[variant].limitSize(getEditedSize(page));
}

/** Writes `page`, with its edits applied and in the format of `output`, to `outputPath`. */
export async function renderPage(
  { fileStore, imageProcessor }: Dependencies<'fileStore' | 'imageProcessor'>,
  page: PageImage,
  output: Omit<ImageTransform, keyof ImageEdits>,
  outputPath: string,
): Promise<void> {
  const uri = await imageProcessor.transformImage(fileStore.getUri(page.sourcePath), {
    rotation: page.rotation,
    corners: page.corners,
    filter: page.filter,
    ...output,
  });
  await fileStore.moveIn(uri, outputPath);
}

/** Returns the path of `variant` for `page`, and renders it first if the file does not exist. */
export async function ensureVariant(
  dependencies: Dependencies<'fileStore' | 'imageProcessor'>,
  page: PageImage,
  variant: PageVariant,
): Promise<string> {
  const { fileStore } = dependencies;
  const path = getVariantPath(page, variant);
  if (await fileStore.exists(path)) return path;

  const { quality } = VARIANT_FORMATS[variant];
  const outputSize = getVariantSize(page, variant);
  await renderPage(
    dependencies,
    page,
    { outputSize, isGrayscale: false, encoding: { format: 'jpeg', quality } },
    path,
  );
  // A page's source is deleted before its derived images, so this detects a concurrent deletion.
  if (!(await fileStore.exists(page.sourcePath))) {
    await fileStore.delete(getDerivedDirectory(page.id));
    throw new Error(`Page ${page.id} was deleted while its ${variant} was rendered`);
  }
  return path;
}
