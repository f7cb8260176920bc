import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { usePalette } from '@/hooks/usePalette';
import type { DraftPage } from '@/lib/features/drafts/draft';
import type { DraftEdit } from '@/lib/features/drafts/draftEdits';
import { commonStrings, pageEditorStrings as strings } from '@/lib/i18n/strings';
import type { Size } from '@/lib/services/geometry';
import { GUTTER } from '@/lib/theme/metrics';
import type { ColorName } from '@/lib/theme/palette';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

const SWIPE_START_DISTANCE = 16;
const SWIPE_DISTANCE = 60;
const SLIDE_DURATION_MS = 180;
// Keeps the corner handles clear of the system's back gesture at the screen's edges.
const HORIZONTAL_INSET = 36;
const VERTICAL_INSET = 24;

export interface ToolProps {
  page: DraftPage;
  pages: readonly DraftPage[];
  onShowPage: (pageIndex: number) => void;
  onEdit: (edit: DraftEdit) => void;
}

interface ToolLayoutProps extends Omit<ToolProps, 'onEdit'> {
  backgroundColor: ColorName;
  imageSize: Size;
  /** `scale` is in points per pixel of `imageSize`. The result is centered in `canvasSize`. */
  renderImage: (scale: number, canvasSize: Size) => ReactNode;
  /** The tool's controls. */
  children: ReactNode;
}

/**
 * Shows `renderImage` at the largest scale that fits above `children`. A swipe calls `onShowPage`
 * with the adjacent index.
 */
export function ToolLayout({
  page,
  pages,
  onShowPage,
  backgroundColor,
  imageSize,
  renderImage,
  children,
}: ToolLayoutProps): ReactNode {
  const palette = usePalette();
  const [canvasSize, setCanvasSize] = useState<Size>({ width: 0, height: 0 });
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pageIndex = pages.indexOf(page);
  const scale = Math.min(
    (canvasSize.width - 2 * HORIZONTAL_INSET) / imageSize.width,
    (canvasSize.height - 2 * VERTICAL_INSET) / imageSize.height,
  );

  function stepPage(step: number): void {
    if (step !== 0 && pages[pageIndex + step]) {
      onShowPage(pageIndex + step);
      offset.set(step * canvasSize.width);
    }
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('page-swipe')
    .runOnJS(true)
    .enabled(pages.length > 1)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, hasSucceeded) => {
      const isSwipe = hasSucceeded && Math.abs(translationX) > SWIPE_DISTANCE;
      stepPage(isSwipe ? -Math.sign(translationX) : 0);
    });

  return (
    <>
      <View
        testID="editor-canvas"
        onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
        style={[styles.canvas, { backgroundColor: palette[backgroundColor] }]}
      >
        {/* A sibling below the image, not its ancestor, so a touch on a handle starts no swipe. */}
        <GestureDetector gesture={swipeGesture}>
          <View
            accessible
            role="slider"
            aria-label={strings.pages}
            aria-valuemin={1}
            aria-valuemax={pages.length}
            aria-valuenow={pageIndex + 1}
            aria-valuetext={commonStrings.formatPagePosition(pageIndex + 1, pages.length)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
              stepPage(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
        <Animated.View aria-hidden pointerEvents="box-none" style={[styles.image, offsetStyle]}>
          {scale > 0 && renderImage(scale, canvasSize)}
        </Animated.View>
      </View>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <View style={styles.controls}>{children}</View>
      </MaxFontScaleContext>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  image: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  controls: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
});
