import type { Page } from '@/lib/features/pages/page';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import { getPage } from '@/lib/features/pages/pageRows';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';

import { withScratchDirectory } from './exportedFile';
import type { ExportOptions } from './exportSelection';
import { renderPageJpegs, sumByteCounts } from './pageJpegs';
import type { ExportDependencies } from './preparePages';
import { findReusableOriginal } from './reusableOriginal';
import type { SharedDocument, ShareSelection } from './shareSelection';

const MAX_INSPECTED_PAGE_COUNT = 60;
const MAX_RENDERED_PAGE_COUNT = 4;
// The objects of one page, and the compressed text layer.
const PAGE_OVERHEAD_BYTE_COUNT = 1000;
const BYTES_PER_CHARACTER = 1.2;

type EstimateOptions = Omit<ExportOptions, 'onProgress'>;

interface InspectedPage {
  page: Page;
  /** Roughly proportional to the bytes of the page at full quality. */
  weight: number;
}

/** Splits `items` into at most `maxGroupCount` runs of about equal length. */
function splitEvenly<Item>(items: readonly Item[], maxGroupCount: number): Item[][] {
  const groupCount = Math.min(items.length, maxGroupCount);
  const getStart = (index: number): number => Math.round((index * items.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) =>
    items.slice(getStart(index), getStart(index + 1)),
  );
}

function getMiddleItem<Item>(items: readonly Item[]): Item | undefined {
  return items[Math.floor(items.length / 2)];
}

async function inspectPage(
  { database, fileStore }: ExportDependencies,
  pageId: string,
): Promise<InspectedPage | null> {
  const page = await getPage(database, pageId);
  if (!page) return null;
  const { width, height } = getEditedSize(page);
  const areaRatio = (width * height) / (page.sourceWidth * page.sourceHeight);
  const sourceByteCount = (await fileStore.getByteCount(page.sourcePath)) * areaRatio;
  // The byte count depends on the source's format, and the pixel count ignores its detail.
  const weight = Math.sqrt(sourceByteCount * width * height);
  return weight > 0 ? { page, weight } : null;
}

/** Groups `pages` by weight, renders the median page of each group, and extrapolates from it. */
function estimatePages(
  dependencies: ExportDependencies,
  pages: readonly InspectedPage[],
  { quality, signal }: EstimateOptions,
): Promise<number> {
  const sortedPages = [...pages].sort((first, second) => first.weight - second.weight);
  return withScratchDirectory(dependencies, async (directory) => {
    let byteCount = 0;
    for (const group of splitEvenly(sortedPages, MAX_RENDERED_PAGE_COUNT)) {
      throwIfCancelled(signal);
      const sample = getMiddleItem(group);
      if (!sample) continue;
      const jpegs = await renderPageJpegs(
        dependencies,
        sample.page,
        quality,
        `${directory}/sample`,
      );
      for (const { page, weight } of group) {
        // At `small` quality, the byte budget makes the size independent of the source.
        byteCount += sumByteCounts(jpegs) * (quality === 'full' ? weight / sample.weight : 1);
        byteCount += PAGE_OVERHEAD_BYTE_COUNT + BYTES_PER_CHARACTER * page.ocrText.length;
      }
    }
    return byteCount;
  });
}

/** Estimates the export's size from a sample of the pages of `documents`, in bounded time. */
export async function estimateByteCount(
  dependencies: ExportDependencies,
  { documents, originalPath }: ShareSelection,
  options: EstimateOptions,
): Promise<number> {
  const { format, quality, signal } = options;
  if (format === 'original' && originalPath !== null) {
    return dependencies.fileStore.getByteCount(originalPath);
  }

  const allPages = documents.flatMap((document) =>
    document.pages.map(({ id }) => ({ id, document })),
  );
  const sampledPages = splitEvenly(allPages, MAX_INSPECTED_PAGE_COUNT).flatMap(
    (group) => getMiddleItem(group) ?? [],
  );
  const originalByteCounts = new Map<SharedDocument, number>();
  const renderedPages: InspectedPage[] = [];
  let byteCount = 0;
  for (const { id, document } of sampledPages) {
    throwIfCancelled(signal);
    if (format === 'zip' && !originalByteCounts.has(document)) {
      const original = await findReusableOriginal(dependencies, document, quality);
      originalByteCounts.set(document, original?.byteCount ?? 0);
    }
    const originalByteCount = originalByteCounts.get(document) ?? 0;
    byteCount += originalByteCount / document.pages.length;
    const page = originalByteCount === 0 && (await inspectPage(dependencies, id));
    if (page) renderedPages.push(page);
  }
  byteCount += await estimatePages(dependencies, renderedPages, options);
  return Math.round((byteCount * allPages.length) / sampledPages.length);
}
