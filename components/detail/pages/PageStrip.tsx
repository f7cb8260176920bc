import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PagePicture } from '@/components/PagePicture';
import { Touchable } from '@/components/Touchable';
import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import type { PageImage } from '@/lib/features/pages/page';
import { detailStrings as strings } from '@/lib/i18n/strings';
import { GUTTER, MIN_TOUCH_SIZE } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

const THUMBNAIL_WIDTH = 36;

interface PageStripProps {
  pages: PageImage[];
  onOpenPage: (pageIndex: number) => void;
  onExpand: () => void;
}

/**
 * A row of thumbnails of `pages`. It replaces the carousel on a ticket or a card, whose code needs
 * the height.
 */
export const PageStrip = memo(function PageStrip({
  pages,
  onOpenPage,
  onExpand,
}: PageStripProps): ReactNode {
  return (
    <View style={styles.strip}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={pages}
        windowSize={3}
        renderItem={({ item, index }) => (
          <Touchable label={strings.formatViewPage(index + 1)} onPress={() => onOpenPage(index)}>
            <PagePicture page={item} variant="thumbnail" style={styles.thumbnail} />
          </Touchable>
        )}
      />
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <Button
          label={strings.pages}
          accessibilityLabel={strings.showPages}
          icon="chevron-down"
          variant="plain"
          isCompact
          onPress={onExpand}
        />
      </MaxFontScaleContext>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
  },
  thumbnail: { width: THUMBNAIL_WIDTH, height: MIN_TOUCH_SIZE + 4 },
});
