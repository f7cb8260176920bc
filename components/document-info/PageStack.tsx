import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagePicture } from '@/components/PagePicture';
import { PAGE_TILE_ASPECT_RATIO } from '@/components/SelectablePage';
import type { PageImage } from '@/lib/features/pages/page';
import { RADIUS, SHADOWS } from '@/lib/theme/metrics';

const PAGE_HEIGHT = 120;

/** Shows the first of `pages` in front of the next two. */
export function PageStack({ pages }: { pages: readonly PageImage[] }): ReactNode {
  const [firstPage, secondPage, thirdPage] = pages;
  const layers = [
    { page: thirdPage, style: styles.left },
    { page: secondPage, style: styles.right },
    { page: firstPage, style: styles.front },
  ];

  return (
    <View aria-hidden style={styles.stack}>
      {layers.map(
        ({ page, style }) =>
          page && (
            <View key={page.id} style={[styles.layer, style]}>
              <PagePicture
                page={page}
                variant="thumbnail"
                contentFit="cover"
                style={styles.picture}
              />
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { height: PAGE_HEIGHT + 12, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', borderRadius: RADIUS.page, boxShadow: SHADOWS.card },
  picture: { width: PAGE_HEIGHT * PAGE_TILE_ASPECT_RATIO, height: PAGE_HEIGHT },
  left: { transform: [{ translateX: -64 }, { rotate: '-8deg' }, { scale: 0.9 }] },
  right: { transform: [{ translateX: 64 }, { rotate: '8deg' }, { scale: 0.9 }] },
  front: { boxShadow: SHADOWS.raised },
});
