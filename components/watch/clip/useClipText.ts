import { useMemo } from 'react';

import type { Clip } from '@/lib/features/watch/clip';
import { getClipText } from '@/lib/features/watch/clipText';
import { useGetPageQuery } from '@/lib/store/watchApi';

/**
 * Returns the text that is sent for `clip`. It is empty for a picture, and while the page loads.
 */
export function useClipText(documentId: string, clip: Clip): string {
  const { currentData: page } = useGetPageQuery({ documentId, pageId: clip.pageId });
  return useMemo(() => (page ? getClipText(clip, page) : ''), [clip, page]);
}
