import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { usePalette } from '@/hooks/usePalette';
import {
  CORNER_INDEXES,
  moveCorner,
  rotateVector,
  unrotateVector,
  type CornerIndex,
} from '@/lib/features/drafts/cornerMoves';
import type { PageImage } from '@/lib/features/pages/page';
import { getSourceSize } from '@/lib/features/pages/pageGeometry';
import { mapCorners } from '@/lib/foundation/math/quadrilateral';
import type { Point, Quadrilateral, Size } from '@/lib/services/geometry';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/metrics';
import { getTint } from '@/lib/theme/palette';

import { Magnifier } from './Magnifier';
import { SourcePicture } from './SourcePicture';

interface CornerFrameProps {
  page: PageImage;
  corners: Quadrilateral;
  /** The source corner to magnify while none is dragged. */
  selectedIndex: CornerIndex | null;
  /** Points per pixel of the source image. */
  scale: number;
  canvasSize: Size;
  /** Called at the end of a drag. */
  onChange: (corners: Quadrilateral) => void;
}

interface Drag {
  cornerIndex: CornerIndex;
  translationX: number;
  translationY: number;
}

/**
 * Shows the source image of `page` with a handle on each of `corners`. Each element is translated
 * from the center of `canvasSize`, because a right-to-left layout mirrors `left` but not
 * transforms.
 */
export function CornerFrame({
  page,
  corners,
  selectedIndex,
  scale,
  canvasSize,
  onChange,
}: CornerFrameProps): ReactNode {
  const palette = usePalette();
  const [drag, setDrag] = useState<Drag | null>(null);
  const size = getSourceSize(page);

  function applyDrag({ cornerIndex, translationX, translationY }: Drag): Quadrilateral {
    const offset = { x: translationX / scale, y: translationY / scale };
    return moveCorner(corners, cornerIndex, unrotateVector(offset, page.rotation), size);
  }

  function mapToCanvas({ x, y }: Point): Point {
    const offset = { x: (x - size.width / 2) * scale, y: (y - size.height / 2) * scale };
    return rotateVector(offset, page.rotation);
  }

  function createDragGesture(cornerIndex: CornerIndex): PanGesture {
    return Gesture.Pan()
      .withTestId(`corner-handle-${cornerIndex}`)
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => setDrag({ cornerIndex, translationX: 0, translationY: 0 }))
      .onUpdate((event) => setDrag({ ...event, cornerIndex }))
      .onEnd((event, hasSucceeded) => {
        if (hasSucceeded) onChange(applyDrag({ ...event, cornerIndex }));
      })
      .onFinalize(() => setDrag(null));
  }

  const outline = mapCorners(drag ? applyDrag(drag) : corners, mapToCanvas);
  const activeIndex = drag?.cornerIndex ?? selectedIndex;
  const pictureProps = { page, scale, outline };

  return (
    <>
      <SourcePicture {...pictureProps} offset={{ x: 0, y: 0 }} viewSize={canvasSize} />
      {CORNER_INDEXES.map((cornerIndex) => {
        const { x, y } = outline[cornerIndex];
        return (
          <GestureDetector key={cornerIndex} gesture={createDragGesture(cornerIndex)}>
            <View
              testID={`corner-handle-${cornerIndex}`}
              collapsable={false}
              style={[styles.handle, { transform: [{ translateX: x }, { translateY: y }] }]}
            >
              <View
                style={[
                  styles.knob,
                  cornerIndex === activeIndex && styles.activeKnob,
                  {
                    backgroundColor: getTint(palette.paper, 0.85),
                    borderColor: palette.primaryFill,
                  },
                ]}
              />
            </View>
          </GestureDetector>
        );
      })}
      {activeIndex !== null && (
        <Magnifier {...pictureProps} corner={outline[activeIndex]} canvasSize={canvasSize} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 24, height: 24, borderWidth: 3, borderRadius: RADIUS.pill },
  activeKnob: { width: 32, height: 32 },
});
