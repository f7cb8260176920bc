import { useEffect, useMemo, useState } from 'react';

import type { DraftPage } from '@/lib/features/drafts/draft';

// More tiles than fit in a phone's viewport.
const BATCH_SIZE = 24;

/**
 * Returns the leading `pages` to mount, and adds `BATCH_SIZE` more on each frame. The grid is not
 * virtualized and updates every tile when one is added, so while `isBatching` only complete batches
 * are added.
 */
export function useMountedPages(pages: readonly DraftPage[], isBatching: boolean): DraftPage[] {
  const [maxPageCount, setMaxPageCount] = useState(BATCH_SIZE);
  const hasNextBatch = pages.length >= maxPageCount + (isBatching ? BATCH_SIZE : 1);

  useEffect(() => {
    if (!hasNextBatch) return;
    const frameId = requestAnimationFrame(() => setMaxPageCount(maxPageCount + BATCH_SIZE));
    return () => cancelAnimationFrame(frameId);
  }, [hasNextBatch, maxPageCount]);

  return useMemo(() => pages.slice(0, maxPageCount), [pages, maxPageCount]);
}
