import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { PagePicture } from '@/components/PagePicture';
import { usePalette } from '@/hooks/usePalette';
import type { PageImage } from '@/lib/features/pages/page';
import { scaleBounds } from '@/lib/features/pages/pageBounds';
import { getAreaBetween } from '@/lib/features/watch/clipArea';
import { clamp } from '@/lib/foundation/math/clamp';
import type { Point, Rectangle, Size } from '@/lib/services/geometry';
import { getTint } from '@/lib/theme/palette';

import { anchorViewport, getPageFrame, getZoomScales, mapToPage, type Viewport } from './viewport';

// In points. A pan activates early, so that its rectangle shows immediately. A pan of at most
// `MAX_TAP_DISTANCE` counts as a tap.
const MIN_PAN_DISTANCE = 2;
const MAX_TAP_DISTANCE = 10;

/** Areas and points are in fractions of the page. */
interface ClipCanvasProps {
  page: PageImage;
  size: Size;
  viewport: Viewport;
  area: Rectangle | null;
  /** If true, a one-finger drag pans the page instead of drawing an area. */
  isMoving: boolean;
  onTap: (point: Point) => void;
  onDraw: (area: Rectangle) => void;
  onViewportChange: (viewport: Viewport) => void;
}

/** The point of the page that a gesture keeps under the fingers. */
interface Anchor {
  pagePoint: Point;
  scale: number;
  isPinch: boolean;
}

function getRectanglePath({ x, y, width, height }: Rectangle): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/**
 * Shows `page` with `area` highlighted. One finger calls `onTap` or `onDraw`, and a pinch calls
 * `onViewportChange`.
 */
export function ClipCanvas({
  page,
  size,
  viewport,
  area,
  isMoving,
  onTap,
  onDraw,
  onViewportChange,
}: ClipCanvasProps): ReactNode {
  const [draggedArea, setDraggedArea] = useState<Rectangle | null>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  // A pan's translation is relative to its activation point, which a fast drag puts far from the
  // touch-down point.
  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });
  const frame = getPageFrame(page, viewport, size);
  const isDrawing = !isMoving && !anchor?.isPinch;

  function startGesture(point: Point, isPinch: boolean): void {
    setAnchor({ pagePoint: mapToPage(point, frame), scale: viewport.scale, isPinch });
    setDraggedArea(null);
  }

  function moveAnchor(canvasPoint: Point, scaleFactor: number): void {
    if (!anchor) return;
    const [, maxScale] = getZoomScales(page);
    const scale = clamp(anchor.scale * scaleFactor, 1, maxScale);
    onViewportChange(anchorViewport(page, size, { ...anchor, scale, canvasPoint }));
  }

  function getDraggedArea(end: Point): Rectangle {
    return getAreaBetween(mapToPage(touchStart.get(), frame), mapToPage(end, frame));
  }

  const tap = Gesture.Tap()
    .withTestId('clip-tap')
    .runOnJS(true)
    .onEnd((event, hasSucceeded) => {
      if (hasSucceeded) onTap(mapToPage(event, frame));
    });
  const pan = Gesture.Pan()
    .withTestId('clip-pan')
    .runOnJS(true)
    .minDistance(MIN_PAN_DISTANCE)
    .onBegin(({ x, y }) => {
      touchStart.set({ x, y });
      startGesture({ x, y }, false);
    })
    .onUpdate((event) => {
      if (isDrawing) setDraggedArea(getDraggedArea(event));
      else if (!anchor?.isPinch) moveAnchor(event, 1);
    })
    .onEnd((event, hasSucceeded) => {
      if (!hasSucceeded || anchor?.isPinch) return;
      const start = touchStart.get();
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (distance <= MAX_TAP_DISTANCE) onTap(mapToPage(event, frame));
      else if (isDrawing) onDraw(getDraggedArea(event));
    })
    .onFinalize(() => setDraggedArea(null));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => startGesture({ x: focalX, y: focalY }, true))
    .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers > 1 && anchor?.isPinch) moveAnchor({ x: focalX, y: focalY }, scale);
    });

  // The page is translated from the center, because a right-to-left layout mirrors `left`.
  const pageStyle = {
    width: frame.width / viewport.scale,
    height: frame.height / viewport.scale,
    transform: [
      { translateX: frame.x + (frame.width - size.width) / 2 },
      { translateY: frame.y + (frame.height - size.height) / 2 },
      { scale: viewport.scale },
    ],
  };
  const shownArea = draggedArea ?? area;

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, Gesture.Race(pan, tap))}>
      <View collapsable={false} style={[styles.canvas, size]}>
        <PagePicture page={page} variant="preview" style={[styles.page, pageStyle]} />
        {shownArea && <AreaMask area={shownArea} frame={frame} size={size} />}
      </View>
    </GestureDetector>
  );
}

interface AreaMaskProps {
  area: Rectangle;
  frame: Rectangle;
  size: Size;
}

/** Dims the canvas, except for `area` of the page at `frame`. */
function AreaMask({ area, frame, size }: AreaMaskProps): ReactNode {
  const palette = usePalette();
  const bounds = scaleBounds(area, frame.width, frame.height);
  const areaPath = getRectanglePath({ ...bounds, x: frame.x + bounds.x, y: frame.y + bounds.y });
  return (
    <Svg {...size} style={styles.mask}>
      <Path
        d={getRectanglePath({ x: 0, y: 0, ...size }) + areaPath}
        fillRule="evenodd"
        fill={getTint(palette.canvas, 0.42)}
      />
      <Path
        d={areaPath}
        fill="none"
        stroke={palette.primaryFill}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  page: { position: 'absolute', borderWidth: 0, borderRadius: 0 },
  mask: { position: 'absolute', pointerEvents: 'none' },
});
