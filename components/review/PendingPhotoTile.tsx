import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/AppText';
import { PAGE_TILE_ASPECT_RATIO } from '@/components/SelectablePage';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import { importStrings } from '@/lib/i18n/strings';
import { RADIUS } from '@/lib/theme/metrics';

interface PendingPhotoTileProps {
  path: string;
  pageNumber: number;
}

/** Shows the uncorrected photo at `path` until the import has stored its page. */
export function PendingPhotoTile({ path, pageNumber }: PendingPhotoTileProps): ReactNode {
  const palette = usePalette();
  const { fileStore } = useRuntime();
  return (
    <Sortable.Handle mode="fixed-order">
      <View
        accessible
        role="img"
        aria-label={importStrings.formatPreparingPage(pageNumber)}
        style={styles.tile}
      >
        <View
          style={[styles.frame, { backgroundColor: palette.paper, borderColor: palette.border }]}
        >
          <Image
            source={{ uri: fileStore.getUri(path) }}
            cachePolicy="none"
            contentFit="contain"
            // iOS would otherwise decode every pixel of the photo.
            enforceEarlyResizing
            accessible={false}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          <View aria-hidden style={[styles.indicator, { backgroundColor: palette.overlay }]}>
            <ActivityIndicator color={palette.onFill} />
          </View>
        </View>
        <AppText variant="secondaryStrong" color="textSecondary" style={styles.number}>
          {pageNumber}
        </AppText>
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  frame: {
    width: '100%',
    aspectRatio: PAGE_TILE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.page,
  },
  indicator: { padding: 10, borderRadius: RADIUS.pill },
  number: { textAlign: 'center' },
});
