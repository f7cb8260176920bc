import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { Stepper } from '@/components/detail/Stepper';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { usePalette } from '@/hooks/usePalette';
import type { PageImage } from '@/lib/features/pages/page';
import { detailStrings as strings } from '@/lib/i18n/detail';
import type { Size } from '@/lib/services/geometry';

import { PageGallery } from './PageGallery';

const FADE_DURATION_MS = 160;
const PAGE_MARGIN = 8;

interface PageViewerProps {
  title: string;
  pages: PageImage[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  onGoToPage: () => void;
  onClose: () => void;
}

/** Covers Document Detail with its pages at full size. Both show the same current page. */
export function PageViewer({
  title,
  pages,
  pageIndex,
  onPageChange,
  onGoToPage,
  onClose,
}: PageViewerProps): ReactNode {
  const palette = usePalette();
  const [maxPageSize, setMaxPageSize] = useState<Size>();
  const counter = strings.pageCounter(pageIndex + 1, pages.length);

  const pageControls = pages.length > 1 && (
    <Stepper
      index={pageIndex}
      count={pages.length}
      previousLabel={strings.previousPage}
      nextLabel={strings.nextPage}
      onChange={onPageChange}
    >
      <Button
        label={counter}
        accessibilityLabel={strings.goToPageFrom(counter)}
        variant="tinted"
        isCompact
        onPress={onGoToPage}
      />
    </Stepper>
  );

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <ScreenScaffold
        title={title}
        subtitle={strings.zoomHint}
        leading="close"
        onLeadingPress={onClose}
        footer={pageControls}
      >
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setMaxPageSize({
              width: layout.width - 2 * PAGE_MARGIN,
              height: layout.height - 2 * PAGE_MARGIN,
            })
          }
          style={[styles.pages, { backgroundColor: palette.surfaceMuted }]}
        >
          {maxPageSize && (
            <PageGallery
              pages={pages}
              pageIndex={pageIndex}
              maxPageSize={maxPageSize}
              onPageChange={onPageChange}
            />
          )}
        </View>
      </ScreenScaffold>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
});
