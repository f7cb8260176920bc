import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { usePalette } from '@/hooks/usePalette';
import type { PageImage } from '@/lib/features/pages/page';
import { clamp } from '@/lib/foundation/math/clamp';
import { mapCorners } from '@/lib/foundation/math/quadrilateral';
import type { Point, Quadrilateral, Size } from '@/lib/services/geometry';
import { RADIUS, SHADOWS } from '@/lib/theme/metrics';

import { SourcePicture } from './SourcePicture';

const DIAMETER = 104;
const ZOOM_FACTOR = 2.5;
// The distance from the corner to the magnifier's center, in points. It keeps the magnifier clear
// of the finger.
const CORNER_DISTANCE = 100;

interface MagnifierProps {
  page: PageImage;
  scale: number;
  /** `corner` and `outline` are in points from the center of `canvasSize`. */
  corner: Point;
  outline: Quadrilateral;
  canvasSize: Size;
}

/** Returns a center above `corner`, or beside it if it would be outside the canvas. */
function getCenter(corner: Point, { width, height }: Size): Point {
  const maxX = (width - DIAMETER) / 2;
  const y = Math.max(corner.y - CORNER_DISTANCE, (DIAMETER - height) / 2);
  const sideDistance = Math.sqrt(Math.max(0, CORNER_DISTANCE ** 2 - (corner.y - y) ** 2));
  return { x: clamp(corner.x + (corner.x > 0 ? -sideDistance : sideDistance), -maxX, maxX), y };
}

export function Magnifier({ page, scale, corner, outline, canvasSize }: MagnifierProps): ReactNode {
  const palette = usePalette();
  const center = getCenter(corner, canvasSize);
  const magnifyPoint = ({ x, y }: Point): Point => ({
    x: (x - corner.x) * ZOOM_FACTOR,
    y: (y - corner.y) * ZOOM_FACTOR,
  });

  return (
    <View
      testID="magnifier"
      style={[
        styles.magnifier,
        { backgroundColor: palette.canvas, borderColor: palette.paper },
        { transform: [{ translateX: center.x }, { translateY: center.y }] },
      ]}
    >
      <SourcePicture
        page={page}
        scale={scale * ZOOM_FACTOR}
        offset={magnifyPoint({ x: 0, y: 0 })}
        outline={mapCorners(outline, magnifyPoint)}
        viewSize={{ width: DIAMETER, height: DIAMETER }}
      />
      <View style={styles.crosshair}>
        <Icon name="plus" size={22} color="primaryFill" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.raised,
  },
  crosshair: { position: 'absolute' },
});
