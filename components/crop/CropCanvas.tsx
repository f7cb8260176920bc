import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagePicture } from '@/components/PagePicture';
import { usePalette } from '@/hooks/usePalette';
import type { PageImage } from '@/lib/features/pages/page';
import { getRotatedSize } from '@/lib/features/pages/pageGeometry';
import type { Rectangle, Size } from '@/lib/services/geometry';

import { CROP_MARGIN, CropFrame } from './CropFrame';

// Keeps the handles clear of the system's back gesture at the screen's edges.
const HORIZONTAL_INSET = 44;

interface CropCanvasProps {
  page: PageImage;
  crop: Rectangle;
  onChange: (crop: Rectangle) => void;
}

/** Shows the whole page, as large as fits, under the crop frame. */
export function CropCanvas({ page, crop, onChange }: CropCanvasProps): ReactNode {
  const palette = usePalette();
  const [canvasSize, setCanvasSize] = useState<Size>({ width: 0, height: 0 });
  const imageSize = getRotatedSize(page);
  const scale = Math.min(
    (canvasSize.width - 2 * HORIZONTAL_INSET) / imageSize.width,
    (canvasSize.height - 2 * CROP_MARGIN) / imageSize.height,
  );

  return (
    <View
      testID="crop-canvas"
      onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
      style={[styles.canvas, { backgroundColor: palette.surfaceMuted }]}
    >
      {scale > 0 && (
        <View style={styles.page}>
          <PagePicture
            page={{ ...page, corners: null }}
            variant="preview"
            style={[
              styles.picture,
              { width: imageSize.width * scale, height: imageSize.height * scale },
            ]}
          />
          <CropFrame crop={crop} imageSize={imageSize} scale={scale} onChange={onChange} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: { position: 'absolute', padding: CROP_MARGIN },
  picture: { borderWidth: 0, borderRadius: 0 },
});
