import { useMemo, useState } from 'react';

import type { PageImage } from '@/lib/features/pages/page';
import { isOutstanding } from '@/lib/features/recognition/recognitionStatus';
import { createClip, getClipArea, type Clip, type ClipKind } from '@/lib/features/watch/clip';
import {
  findAreaIndex,
  isAreaLargeEnough,
  listParagraphAreas,
} from '@/lib/features/watch/clipArea';
import { getClipText, widenClip } from '@/lib/features/watch/clipText';
import type { clipStrings } from '@/lib/i18n/strings';
import type { Point, Rectangle } from '@/lib/services/geometry';
import { useGetPageQuery } from '@/lib/store/watchApi';

/** Areas and points are in fractions of the page. */
interface ClipSelection {
  /** Its `kind` is `picture` if recognition has finished and the area has no text. */
  clip: Clip | null;
  /** The area that the user selected. */
  area: Rectangle | null;
  /** The area of `clip`. For a text clip, it is `area` widened to complete lines. */
  sentArea: Rectangle | null;
  text: string;
  status: keyof typeof clipStrings.notes;
  paragraphAreas: Rectangle[];
  /** The index of the last selected paragraph, or -1. */
  paragraphIndex: number;
  /** Ignores `area` unless `isAreaLargeEnough` accepts it. */
  selectArea: (area: Rectangle) => void;
  selectParagraph: (paragraphIndex: number) => void;
  selectParagraphAt: (point: Point) => void;
}

/** Keeps the selected area of `image`. The selection is empty when `image` is another page. */
export function useClipSelection(
  documentId: string,
  image: PageImage,
  kind: ClipKind,
): ClipSelection {
  const { currentData: page } = useGetPageQuery({ documentId, pageId: image.id });
  // A clip, unlike an area, stays on its content when recognition rotates the page.
  const [state, setState] = useState<{ chosenClip: Clip; paragraphIndex: number } | null>(null);
  const pageState = state?.chosenClip.pageId === image.id ? state : null;
  const chosenClip = pageState?.chosenClip ?? null;
  const paragraphIndex = pageState?.paragraphIndex ?? -1;
  const paragraphAreas = useMemo(() => (page ? listParagraphAreas(page) : []), [page]);
  const { sentClip, text } = useMemo(() => {
    if (!page || !chosenClip || kind === 'picture') return { sentClip: chosenClip, text: '' };
    const widenedClip = widenClip(chosenClip, page);
    return { sentClip: widenedClip, text: getClipText(widenedClip, page) };
  }, [page, chosenClip, kind]);

  function getStatus(): ClipSelection['status'] {
    if (!chosenClip) return 'noArea';
    if (sentClip !== chosenClip) return 'wholeLines';
    if (kind === 'picture' || text !== '') return 'ready';
    const isOcrOutstanding =
      isOutstanding(page?.ocrStatus) || isOutstanding(page?.backgroundOcrStatus);
    return !page || isOcrOutstanding ? 'recognizing' : 'noText';
  }

  function selectParagraph(index: number): void {
    const area = paragraphAreas[index];
    if (area) setState({ chosenClip: createClip(image, area, 'text'), paragraphIndex: index });
  }

  const status = getStatus();
  return {
    clip: sentClip && { ...sentClip, kind: status === 'noText' ? 'picture' : kind },
    area: chosenClip && getClipArea(chosenClip, image),
    sentArea: sentClip && getClipArea(sentClip, image),
    text,
    status,
    paragraphAreas,
    paragraphIndex,
    selectArea(area) {
      if (!isAreaLargeEnough(image, area)) return;
      setState({ chosenClip: createClip(image, area, 'text'), paragraphIndex });
    },
    selectParagraph,
    selectParagraphAt: (point) => selectParagraph(findAreaIndex(image, paragraphAreas, point)),
  };
}
