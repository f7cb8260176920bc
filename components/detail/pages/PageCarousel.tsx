import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { GalleryTransitionCallback } from 'react-native-zoom-toolkit';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import type { PageImage } from '@/lib/features/pages/page';
import type { PageMatch } from '@/lib/features/reading/findInPages';
import { clamp } from '@/lib/foundation/math/clamp';
import { detailStrings as strings } from '@/lib/i18n/strings';
import { RADIUS } from '@/lib/theme/metrics';
import { getTint } from '@/lib/theme/palette';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

import { fitPage, PageGallery } from './PageGallery';

const MIN_HEIGHT = 132;
const MAX_HEIGHT = 320;
// The approximate height of the bars and tabs, in points. The carousel gets half of the remainder.
const RESERVED_HEIGHT = 290;
const PAGE_MARGIN = { horizontal: 40, vertical: 14 };
const NEIGHBOR_VISIBLE_WIDTH = 26;

interface PageCarouselProps {
  documentId: string;
  pages: PageImage[];
  pageIndex: number;
  match: PageMatch | undefined;
  onPageChange: (pageIndex: number) => void;
  onGoToPage: () => void;
  onOpenViewer: () => void;
}

/**
 * Creates a transition that keeps `NEIGHBOR_VISIBLE_WIDTH` of each adjacent page visible within
 * `galleryWidth`, for any `pageWidths`.
 */
function createTransition(pageWidths: number[], galleryWidth: number): GalleryTransitionCallback {
  return ({ index, activeIndex, scroll, gallerySize }) => {
    'worklet';
    const position = gallerySize.width > 0 ? scroll / gallerySize.width : activeIndex;
    const distance = index - position;
    const neighborOffset = (galleryWidth + (pageWidths[index] ?? 0)) / 2 - NEIGHBOR_VISIBLE_WIDTH;
    return {
      transform: [{ translateX: distance * neighborOffset }],
      opacity: 1 - Math.min(1, Math.abs(distance)) * 0.45,
      // A zoomed page covers its neighbors.
      zIndex: index === activeIndex ? 1 : 0,
    };
  };
}

export const PageCarousel = memo(function PageCarousel({
  documentId,
  pages,
  pageIndex,
  match,
  onPageChange,
  onGoToPage,
  onOpenViewer,
}: PageCarouselProps): ReactNode {
  const palette = usePalette();
  const { width, height: windowHeight } = useWindowDimensions();
  const height = clamp((windowHeight - RESERVED_HEIGHT) / 2, MIN_HEIGHT, MAX_HEIGHT);
  const maxPageSize = useMemo(
    () => ({
      width: width - 2 * PAGE_MARGIN.horizontal,
      height: height - 2 * PAGE_MARGIN.vertical,
    }),
    [width, height],
  );
  const transition = useMemo(() => {
    const pageWidths = pages.map((page) => fitPage(page, maxPageSize).width);
    return createTransition(pageWidths, width);
  }, [pages, maxPageSize, width]);
  const pillStyle = [styles.pill, { backgroundColor: palette.overlay }];
  // On Android, a touch reaches the gallery's gestures through a view that has no background, and
  // a fully transparent one counts as none.
  const controlStyle = [styles.control, { backgroundColor: getTint(palette.surfaceMuted, 0.01) }];
  const counter = strings.formatPageCounter(pageIndex + 1, pages.length);

  return (
    <View style={{ height, backgroundColor: palette.surfaceMuted }}>
      <PageGallery
        documentId={documentId}
        pages={pages}
        pageIndex={pageIndex}
        match={match}
        maxPageSize={maxPageSize}
        transition={transition}
        onPageChange={onPageChange}
        onTap={onOpenViewer}
      />
      {pages.length > 1 && (
        <Touchable
          label={strings.formatGoToPageLabel(counter)}
          onPress={onGoToPage}
          style={[controlStyle, styles.counter]}
        >
          <View style={pillStyle}>
            <AppText variant="caption" color="onFill" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {counter}
            </AppText>
          </View>
        </Touchable>
      )}
      <Touchable
        label={strings.openViewer}
        onPress={onOpenViewer}
        style={[controlStyle, styles.expand]}
      >
        <View style={pillStyle}>
          <Icon name="arrow-expand" size={16} color="onFill" />
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  control: { position: 'absolute', bottom: 4, alignItems: 'center', justifyContent: 'center' },
  counter: { left: 16 },
  expand: { right: 12 },
  pill: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.pill },
});
