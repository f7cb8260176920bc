import type { Page, PageImage } from '@/lib/features/pages/page';
import { renderPage } from '@/lib/features/pages/pageFiles';
import type { Dependencies } from '@/lib/features/runtime/dependencies';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import type { Size } from '@/lib/services/geometry';

/** The most pixels that an engine is given at once: a whole 12-megapixel photo. */
export const MAX_ENGINE_PIXEL_COUNT = 12.5e6;

export type EngineImageDependencies = Dependencies<'fileStore' | 'idGenerator' | 'imageProcessor'>;

type EnginePage = PageImage & Pick<Page, 'embeddedText'>;

/** A rendered PDF page is opaque and has no EXIF orientation. An imported image can have both. */
function canReadSource(page: EnginePage, size: Size): boolean {
  return (
    page.embeddedText !== null &&
    page.rotation === 0 &&
    page.crop === null &&
    size.width === page.sourceWidth &&
    size.height === page.sourceHeight
  );
}

/** Calls `readImage` with the URI of the edited page at `size`, which exists only for that call. */
export async function withEngineImage<Result>(
  dependencies: EngineImageDependencies,
  page: EnginePage,
  size: Size,
  readImage: (uri: string) => Promise<Result>,
): Promise<Result> {
  const { fileStore, idGenerator } = dependencies;
  if (canReadSource(page, size)) return readImage(fileStore.getUri(page.sourcePath));

  const path = `${TEMPORARY_DIRECTORY}/${idGenerator.createId()}.png`;
  try {
    // The artifacts of a second JPEG encoding make small codes unreadable.
    const encoding = { format: 'png' } as const;
    await renderPage(dependencies, page, { outputSize: size, isGrayscale: false, encoding }, path);
    return await readImage(fileStore.getUri(path));
  } finally {
    await fileStore.delete(path);
  }
}
