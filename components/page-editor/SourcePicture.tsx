import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PagePicture } from '@/components/PagePicture';
import { usePalette } from '@/hooks/usePalette';
import type { PageImage } from '@/lib/features/pages/page';
import { getUneditedPage } from '@/lib/features/pages/pageBounds';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import type { Point, Quadrilateral, Size } from '@/lib/services/geometry';

interface SourcePictureProps {
  page: PageImage;
  /** Points per pixel of the source image. */
  scale: number;
  /** From the center of `viewSize` to the center of the image, in points. */
  offset: Point;
  /** In points from the center of `viewSize`. */
  outline: Quadrilateral;
  viewSize: Size;
}

function formatPath(corners: Quadrilateral): string {
  return `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/**
 * Shows the uncropped source image of `page`, dimmed outside `outline`. A view transform rotates
 * it, so no file is written and it works when storage is full.
 */
export function SourcePicture({
  page,
  scale,
  offset,
  outline,
  viewSize: { width, height },
}: SourcePictureProps): ReactNode {
  const palette = usePalette();
  const viewBox = { x: -width / 2, y: -height / 2, width, height };
  return (
    <View style={[styles.view, { width, height }]}>
      <PagePicture
        page={getUneditedPage(page)}
        variant="preview"
        style={[
          styles.picture,
          {
            width: page.sourceWidth * scale,
            height: page.sourceHeight * scale,
            transform: [
              { translateX: offset.x },
              { translateY: offset.y },
              { rotate: `${page.rotation}deg` },
            ],
          },
        ]}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height} viewBox={`${viewBox.x} ${viewBox.y} ${width} ${height}`}>
          <Path
            d={formatPath(getRectangleCorners(viewBox)) + formatPath(outline)}
            fill={palette.canvas}
            fillOpacity={0.45}
            fillRule="evenodd"
          />
          <Path d={formatPath(outline)} fill="none" stroke={palette.cropOutline} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  picture: { position: 'absolute', borderWidth: 0, borderRadius: 0 },
});
