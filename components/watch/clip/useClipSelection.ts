import { useMemo, useState } from 'react';

import type { PageImage } from '@/lib/features/pages/page';
import { isOutstanding } from '@/lib/features/recognition/recognitionStatus';
import {
  createClip,
  getClipArea,
  getClipText,
  getClipTextArea,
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

// In fractions of the page. A box that misses less of its lines needs no explanation.
const MAX_SILENT_GROWTH = 0.02;

/** Areas and points are in fractions of the page. */
interface ClipSelection {
  /** Its `kind` is `picture` if the page is read and has no text there. */
  clip: Clip | null;
  /** As it was chosen. */
  area: Rectangle | null;
  /** Holds all that the watch gets. For text, that is whole lines. */
  sentArea: Rectangle | null;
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
  const area = textClip && getClipArea(textClip, image);
  const textArea = useMemo(
    () => page && textClip && getClipTextArea(textClip, page),
    [page, textClip],
  );
  const sentArea = text !== '' && textArea ? textArea : area;

  function getStatus(): ClipSelection['status'] {
    if (!area || !sentArea) return 'noArea';
    const growth = Math.max(sentArea.width - area.width, sentArea.height - area.height);
    if (growth > MAX_SILENT_GROWTH) return 'wholeLines';
    if (kind === 'picture' || text !== '') return 'ready';
    const isReadingDue = isOutstanding(page?.ocrStatus) || isOutstanding(page?.backgroundOcrStatus);
    return !page || isReadingDue ? 'recognizing' : 'noText';
  }

  function selectParagraph(index: number): void {
    const paragraphArea = paragraphAreas[index];
    if (!paragraphArea) return;
    setState({ textClip: createClip(image, paragraphArea, 'text'), paragraphIndex: index });
  }

  const status = getStatus();
  return {
    clip: textClip && { ...textClip, kind: status === 'noText' ? 'picture' : kind },
    area,
    sentArea,
    text,
    status,
    paragraphAreas,
    paragraphIndex,
    selectArea(newArea) {
      if (!isAreaLargeEnough(image, newArea)) return;
      setState({ textClip: createClip(image, newArea, 'text'), paragraphIndex });
    },
    selectParagraph,
    selectParagraphAt: (point) => selectParagraph(findAreaIndex(image, paragraphAreas, point)),
  };
}
