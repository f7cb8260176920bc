import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Easing } from 'react-native-reanimated';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type GalleryTransitionCallback,
} from 'react-native-zoom-toolkit';

import { PagePicture } from '@/components/PagePicture';
import type { PageImage } from '@/lib/features/pages/page';
import { getVariantPath } from '@/lib/features/pages/pageFiles';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import type { PageMatch } from '@/lib/features/reading/findInPages';
import { commonStrings, detailStrings } from '@/lib/i18n/strings';
import type { Size } from '@/lib/services/geometry';

import { MatchMark } from './MatchMark';
import { useGalleryIndex } from './useGalleryIndex';

// The current page and its neighbors. A decoded preview takes about 12 MB.
const WINDOW_PAGE_COUNT = 3;

// The gallery updates its index only when a snap ends, and ignores a swipe that starts earlier.
// Unlike the default duration, this one is shorter than the interval between two quick swipes.
const SNAP_TIMING = { duration: 140, easing: Easing.out(Easing.quad) };

interface PageGalleryProps {
  documentId: string;
  pages: PageImage[];
  pageIndex: number;
  /** The search match to mark on its page. */
  match: PageMatch | undefined;
  /** The largest size of a page before zooming. */
  maxPageSize: Size;
  transition?: GalleryTransitionCallback;
  /** Must be referentially stable: the gallery calls the function that it was mounted with. */
  onPageChange: (pageIndex: number) => void;
  onTap?: () => void;
}

export function fitPage(page: PageImage, maxPageSize: Size): Size {
  const { width, height } = getEditedSize(page);
  return fitContainer(width / height, maxPageSize);
}

/** Returns the scale of a double tap: 4, or more if `page` is narrow relative to `maxPageSize`. */
function getMaxScale(page: PageImage, maxPageSize: Size): number {
  return Math.max(4, (1.5 * maxPageSize.width) / fitPage(page, maxPageSize).width);
}

/**
 * Shows `pages` with swipe and pinch gestures. For a screen reader it is one adjustable control.
 */
export function PageGallery({
  documentId,
  pages,
  pageIndex,
  match,
  maxPageSize,
  transition,
  onPageChange,
  onTap,
}: PageGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const handleIndexChange = useGalleryIndex(galleryRef, pageIndex, onPageChange);
  const currentPage = pages[pageIndex];

  // Resets the zoom, because the new `match` can be outside the zoomed area.
  useEffect(() => {
    if (match?.start !== undefined) galleryRef.current?.reset(true);
  }, [match?.start]);

  const renderPage = useCallback(
    (page: PageImage, index: number) => {
      const pageSize = fitPage(page, maxPageSize);
      return (
        <View>
          <PagePicture page={page} variant="preview" style={pageSize} />
          {match?.pageIndex === index && (
            <MatchMark documentId={documentId} pageId={page.id} range={match} pageSize={pageSize} />
          )}
        </View>
      );
    },
    [documentId, match, maxPageSize],
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const { actionName } = nativeEvent;
    if (actionName === 'activate') onTap?.();
    if (actionName === 'increment' && pageIndex < pages.length - 1) onPageChange(pageIndex + 1);
    if (actionName === 'decrement' && pageIndex > 0) onPageChange(pageIndex - 1);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={detailStrings.pages}
      aria-valuemin={1}
      aria-valuemax={pages.length}
      aria-valuenow={pageIndex + 1}
      aria-valuetext={commonStrings.formatPagePosition(pageIndex + 1, pages.length)}
      accessibilityActions={[{ name: 'activate' }, { name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.frame}
    >
      <Gallery
        ref={galleryRef}
        data={pages}
        initialIndex={pageIndex}
        keyExtractor={(page) => getVariantPath(page, 'preview')}
        renderItem={renderPage}
        windowSize={WINDOW_PAGE_COUNT}
        maxScale={currentPage && getMaxScale(currentPage, maxPageSize)}
        snapTimingConfig={SNAP_TIMING}
        customTransition={transition}
        onIndexChange={handleIndexChange}
        onTap={onTap}
      />
    </View>
  );
}

// The gallery's gesture layer has the highest z-index. `isolation` keeps it below the siblings.
const styles = StyleSheet.create({ frame: { flex: 1, isolation: 'isolate' } });
