import { useMemo, useState } from 'react';

import type { PageImage } from '@/lib/features/pages/page';
import { isOutstanding } from '@/lib/features/recognition/recognitionStatus';
import {
  createClip,
  getClipArea,
  getClipText,
  type Clip,
  type ClipKind,
} from '@/lib/features/watch/clip';
import {
  findAreaIndex,
  isAreaLargeEnough,
  listParagraphAreas,
} from '@/lib/features/watch/clipArea';
import type { clipStrings } from '@/lib/i18n/clips';
import type { Point, Rectangle } from '@/lib/services/geometry';
import { useGetPageQuery } from '@/lib/store/watchApi';

/** Areas and points are in fractions of the page. */
interface ClipSelection {
  /** Its `kind` is `picture` if the page is read and has no text there. */
  clip: Clip | null;
  area: Rectangle | null;
  text: string;
  status: keyof typeof clipStrings.notes;
  paragraphAreas: Rectangle[];
  /** The paragraph that was selected last, or -1. */
  paragraphIndex: number;
  /** Ignores an `area` that is too small to show anything. */
  selectArea: (area: Rectangle) => void;
  selectParagraph: (paragraphIndex: number) => void;
  selectParagraphAt: (point: Point) => void;
}

/** Holds the part of `image` that is selected. Another page starts without one. */
export function useClipSelection(
  documentId: string,
  image: PageImage,
  kind: ClipKind,
): ClipSelection {
  const { currentData: page } = useGetPageQuery({ documentId, pageId: image.id });
  // A clip, unlike an area, stays on its content when recognition turns the page upright.
  const [state, setState] = useState<{ textClip: Clip; paragraphIndex: number } | null>(null);
  const { textClip = null, paragraphIndex = -1 } = state?.textClip.pageId === image.id ? state : {};
  const paragraphAreas = useMemo(() => (page ? listParagraphAreas(page) : []), [page]);
  const text = useMemo(
    () => (page && textClip && kind === 'text' ? getClipText(textClip, page) : ''),
    [page, textClip, kind],
  );

  function getStatus(): ClipSelection['status'] {
    if (!textClip) return 'noArea';
    if (kind === 'picture' || text !== '') return 'ready';
    const isReadingDue = isOutstanding(page?.ocrStatus) || isOutstanding(page?.backgroundOcrStatus);
    return !page || isReadingDue ? 'recognizing' : 'noText';
  }

  function selectParagraph(index: number): void {
    const area = paragraphAreas[index];
    if (area) setState({ textClip: createClip(image, area, 'text'), paragraphIndex: index });
  }

  const status = getStatus();
  return {
    clip: textClip && { ...textClip, kind: status === 'noText' ? 'picture' : kind },
    area: textClip && getClipArea(textClip, image),
    text,
    status,
    paragraphAreas,
    paragraphIndex,
    selectArea(area) {
      if (!isAreaLargeEnough(image, area)) return;
      setState({ textClip: createClip(image, area, 'text'), paragraphIndex });
    },
    selectParagraph,
    selectParagraphAt: (point) => selectParagraph(findAreaIndex(image, paragraphAreas, point)),
  };
}
