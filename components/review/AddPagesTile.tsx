import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PAGE_TILE_ASPECT_RATIO } from '@/components/SelectablePage';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { captureStrings } from '@/lib/i18n/strings';
import { RADIUS } from '@/lib/theme/metrics';

// At a larger scale, the longest word of the German label is wider than the tile.
const MAX_LABEL_FONT_SCALE = 1.15;

/**
 * The grid's last cell. Its `fixed-order` handle prevents dragging it, and dropping a page after
 * it.
 */
export function AddPagesTile({ onPress }: { onPress: () => void }): ReactNode {
  const palette = usePalette();
  return (
    <Sortable.Handle mode="fixed-order">
      <Touchable
        label={captureStrings.addPages}
        onPress={onPress}
        style={[
          styles.tile,
          { backgroundColor: palette.primaryTint, borderColor: palette.primaryText },
        ]}
      >
        <Icon name="plus" size={26} color="primaryText" />
        <AppText
          variant="secondaryStrong"
          color="primaryText"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {captureStrings.addPages}
        </AppText>
      </Touchable>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '100%',
    aspectRatio: PAGE_TILE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.page,
  },
  label: { textAlign: 'center' },
});
