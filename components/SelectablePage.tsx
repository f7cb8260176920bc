import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { PageImage } from '@/lib/features/pages/page';
import { RADIUS } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PagePicture } from './PagePicture';

export const PAGE_TILE_ASPECT_RATIO = 110 / 152;

interface SelectablePageProps {
  page: PageImage;
  pageNumber: number;
  isSelected: boolean;
}

/**
 * Shows the thumbnail of `page` with `pageNumber` and a check mark if `isSelected`. The enclosing
 * control handles the press.
 */
export function SelectablePage({ page, pageNumber, isSelected }: SelectablePageProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.tile}>
      <PagePicture
        page={page}
        variant="thumbnail"
        style={[styles.picture, isSelected && { borderWidth: 3, borderColor: palette.primaryFill }]}
      />
      <View
        style={[
          styles.mark,
          isSelected
            ? { backgroundColor: palette.primaryFill, borderColor: palette.paper }
            : { backgroundColor: palette.paper, borderColor: palette.control },
        ]}
      >
        {isSelected && <Icon name="check" size={15} color="onFill" />}
      </View>
      <AppText variant="secondaryStrong" color="textSecondary" style={styles.number}>
        {pageNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  picture: { width: '100%', aspectRatio: PAGE_TILE_ASPECT_RATIO },
  mark: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  number: { textAlign: 'center' },
});
