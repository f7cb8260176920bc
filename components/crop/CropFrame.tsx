import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { usePalette } from '@/hooks/usePalette';
import { moveCropEdges, translateCrop, type CropEdge } from '@/lib/features/drafts/cropGeometry';
import type { Rectangle, Size } from '@/lib/services/geometry';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS } from '@/lib/theme/metrics';

// The corners come last, so that they are on top where handles overlap on a small crop.
const HANDLES: readonly (readonly CropEdge[])[] = [
  ['top'],
  ['bottom'],
  ['left'],
  ['right'],
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

/** The space around the image that the handles reach into. Android ignores touches outside a parent. */
export const CROP_MARGIN = MIN_TOUCH_SIZE / 2;

interface CropFrameProps {
  crop: Rectangle;
  imageSize: Size;
  /** Points on screen per image pixel. */
  scale: number;
  onChange: (crop: Rectangle) => void;
}

function getHandleStyle(frame: Rectangle, edges: readonly CropEdge[]): ViewStyle {
  const getFraction = (start: CropEdge, end: CropEdge): number => {
    if (edges.includes(start)) return 0;
    return edges.includes(end) ? 1 : 0.5;
  };
  return {
    left: frame.x + frame.width * getFraction('left', 'right'),
    top: frame.y + frame.height * getFraction('top', 'bottom'),
  };
}

/** Dims the image outside `crop`, and draws the handles. It fills the image plus `CROP_MARGIN`. */
export function CropFrame({ crop, imageSize, scale, onChange }: CropFrameProps): ReactNode {
  const palette = usePalette();
  const frame = {
    x: crop.x * scale,
    y: crop.y * scale,
    width: crop.width * scale,
    height: crop.height * scale,
  };

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View
        style={[
          styles.shade,
          {
            borderColor: palette.backdrop,
            borderLeftWidth: frame.x,
            borderTopWidth: frame.y,
            borderRightWidth: (imageSize.width - crop.x - crop.width) * scale,
            borderBottomWidth: (imageSize.height - crop.y - crop.height) * scale,
          },
        ]}
      />
      <DragArea
        testID="crop-frame"
        crop={crop}
        onDrag={(start, x, y) => onChange(translateCrop(start, imageSize, x / scale, y / scale))}
        style={[
          styles.frame,
          { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
          { borderColor: palette.primaryFill },
        ]}
      />
      {HANDLES.map((edges) => (
        <DragArea
          key={edges.join()}
          testID={`crop-handle-${edges.join('-')}`}
          crop={crop}
          onDrag={(start, x, y) =>
            onChange(moveCropEdges(start, imageSize, edges, x / scale, y / scale))
          }
          style={[styles.handle, getHandleStyle(frame, edges)]}
        >
          <View
            style={[
              styles.knob,
              edges.length === 1 && styles.edgeKnob,
              { backgroundColor: palette.paper, borderColor: palette.primaryFill },
            ]}
          />
        </DragArea>
      ))}
    </View>
  );
}

interface DragAreaProps {
  testID: string;
  crop: Rectangle;
  /** Receives the crop at the start of the drag, and the distance since then in points. */
  onDrag: (startCrop: Rectangle, translationX: number, translationY: number) => void;
  style: ViewStyle[];
  children?: ReactNode;
}

function DragArea({ testID, crop, onDrag, style, children }: DragAreaProps): ReactNode {
  const [startCrop, setStartCrop] = useState(crop);
  const gesture = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setStartCrop(crop))
    .onUpdate(({ translationX, translationY }) => onDrag(startCrop, translationX, translationY));

  return (
    <GestureDetector gesture={gesture}>
      <View testID={testID} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', inset: CROP_MARGIN },
  frame: { position: 'absolute', margin: CROP_MARGIN, borderWidth: 2 },
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.raised,
  },
  edgeKnob: { width: 16, height: 16 },
});
