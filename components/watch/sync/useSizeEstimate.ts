import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { PageImage } from '@/lib/features/pages/page';
import { getVariantPath } from '@/lib/features/pages/pageFiles';
import { MAX_ITEM_BYTES } from '@/lib/features/watch/messages';
import { estimatePayloadBytes } from '@/lib/features/watch/sizeEstimate';
import type { SyncOptions } from '@/lib/features/watch/syncOptions';
import { getWatchVariant, measureWatchCopy } from '@/lib/features/watch/watchCopies';
import type { WatchSelection } from '@/lib/features/watch/watchItem';
import { logError } from '@/lib/services/logger';

interface SizeEstimate {
  byteCount: number;
  /** The base64 size of each selected page whose watch copy was rendered, by page id. */
  measuredByteCounts: ReadonlyMap<string, number>;
}

/** Estimates at once, then measures the selected pages one by one, which also caches their copies. */
export function useSizeEstimate(options: SyncOptions, selection: WatchSelection): SizeEstimate {
  const runtime = useRuntime();
  const { quality } = selection;
  const [byteCountsByPath, setByteCountsByPath] = useState<Record<string, number>>({});

  const selectedPageIds = new Set(selection.pageIds);
  const measuredByteCounts = new Map<string, number>();
  let unmeasuredPage: PageImage | undefined;
  for (const page of options.pages.filter(({ id }) => selectedPageIds.has(id))) {
    const pageByteCount = byteCountsByPath[getVariantPath(page, getWatchVariant(quality))];
    if (pageByteCount === undefined) unmeasuredPage ??= page;
    else measuredByteCounts.set(page.id, pageByteCount);
  }
  const byteCount = estimatePayloadBytes(options, selection, measuredByteCounts);
  // A measurement can only raise the estimate, so there is nothing to learn past the budget.
  const nextPage = byteCount > MAX_ITEM_BYTES ? undefined : unmeasuredPage;

  useEffect(() => {
    if (!nextPage) return;
    const path = getVariantPath(nextPage, getWatchVariant(quality));
    void measureWatchCopy(runtime, nextPage, quality)
      .catch((error) => {
        logError(runtime.logger, 'measureWatchCopy', error);
        // The page then counts as the minimum. Sending it reports the cause.
        return 0;
      })
      .then((count) => setByteCountsByPath((counts) => ({ ...counts, [path]: count })));
  }, [runtime, nextPage, quality]);

  return { byteCount, measuredByteCounts };
}
