import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { PagePicture } from '@/components/PagePicture';
import { WatchBadge } from '@/components/watch/WatchBadge';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePalette } from '@/hooks/usePalette';
import type { PageImage } from '@/lib/features/pages/page';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import { RADIUS } from '@/lib/theme/metrics';

import { CardDateAndAmount, CardSnippet, CardTitle, type CardBodyProps } from './CardTexts';

const PAGE_HEIGHT = 130;
const MIN_PAGE_SIDE_LENGTH = 32;

/** Returns the size at which `page` fits, uncropped, `PAGE_HEIGHT` and the card's width. */
function getPageStyle(page: PageImage): ViewStyle {
  const { width, height } = getEditedSize(page);
  const aspectRatio = width / height;
  return aspectRatio > 1
    ? { width: '100%', aspectRatio, minHeight: MIN_PAGE_SIDE_LENGTH, maxHeight: PAGE_HEIGHT }
    : {
        width: Math.max(MIN_PAGE_SIDE_LENGTH, PAGE_HEIGHT * aspectRatio),
        height: PAGE_HEIGHT,
        maxWidth: '100%',
      };
}

export function GridCardBody({ item, content }: CardBodyProps): ReactNode {
  const palette = usePalette();
  const isNarrowScreen = useIsNarrowScreen();
  // "Uncategorized" does not fit a narrow card, and its truncated form says nothing.
  const hasCategoryLabel = item.categoryName !== null || !isNarrowScreen;
  const { watchStatus, statusBadges } = content;
  // A tinted badge needs an opaque background over a page.
  const backgroundStyle = { backgroundColor: palette.surface };

  return (
    <>
      <View style={[styles.picture, { backgroundColor: palette.border }]}>
        <PagePicture
          page={item.firstPage}
          variant="thumbnail"
          style={getPageStyle(item.firstPage)}
        />
        {watchStatus === 'sent' && (
          <View testID="on-watch-icon" style={[styles.watchIcon, backgroundStyle]}>
            <Icon name="watch" size={18} color="success" />
          </View>
        )}
        {/* Over the picture, so that adding or removing a badge does not change the layout. */}
        <View style={styles.badges}>
          {watchStatus !== null && watchStatus !== 'sent' && (
            <View style={[styles.badge, backgroundStyle]}>
              <WatchBadge documentId={item.id} />
            </View>
          )}
          {/* Without icons, so that the labels fit a small phone. */}
          {statusBadges.map(({ label, color }) => (
            <View key={label} style={[styles.badge, backgroundStyle]}>
              <Badge label={label} color={color} />
            </View>
          ))}
        </View>
      </View>
      <View style={styles.text}>
        <CardTitle item={item} />
        <View style={styles.subtitle}>
          {hasCategoryLabel && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              style={styles.category}
            >
              {content.categoryName}
            </AppText>
          )}
          <AppText variant="secondary" color="textSecondary" style={styles.pageCount}>
            {hasCategoryLabel ? `· ${content.pageCountLabel}` : content.pageCountLabel}
          </AppText>
        </View>
        <CardDateAndAmount item={item} content={content} amountVariant="secondaryStrong" />
        <CardSnippet item={item} content={content} baseLineCount={4} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    height: PAGE_HEIGHT + 20,
    paddingHorizontal: 10,
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
  },
  watchIcon: { position: 'absolute', top: 42, right: 7, padding: 6, borderRadius: RADIUS.pill },
  badges: { position: 'absolute', right: 4, bottom: 4, left: 4, alignItems: 'flex-start', gap: 2 },
  badge: { maxWidth: '100%', padding: 1, borderRadius: RADIUS.page + 1 },
  text: { gap: 1, paddingHorizontal: 10, paddingVertical: 8 },
  subtitle: { flexDirection: 'row', gap: 4 },
  category: { flexShrink: 1 },
  pageCount: { flexShrink: 0 },
});
