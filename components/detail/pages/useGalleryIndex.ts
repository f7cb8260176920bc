import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

/**
 * Keeps the gallery on `pageIndex`, and returns its `onIndexChange` handler, which calls
 * `onPageChange` for a swipe. The gallery reports both a swipe and a `setIndex` asynchronously. At
 * most one `setIndex` is pending, so its report is not mistaken for a swipe.
 */
export function useGalleryIndex(
  galleryRef: RefObject<GalleryRefType | null>,
  pageIndex: number,
  onPageChange: (pageIndex: number) => void,
): (index: number) => void {
  const [reportedIndex, setReportedIndex] = useState(pageIndex);
  const reportedIndexRef = useRef(pageIndex);
  const requestedIndexRef = useRef<number | null>(null);

  useEffect(() => {
    if (reportedIndex === pageIndex || requestedIndexRef.current !== null) return;
    requestedIndexRef.current = pageIndex;
    galleryRef.current?.setIndex(pageIndex);
  }, [galleryRef, pageIndex, reportedIndex]);

  return useCallback(
    (index: number) => {
      // The gallery also reports its initial index.
      if (index === reportedIndexRef.current) return;
      if (index !== requestedIndexRef.current) onPageChange(index);
      requestedIndexRef.current = null;
      reportedIndexRef.current = index;
      setReportedIndex(index);
    },
    [onPageChange],
  );
}
