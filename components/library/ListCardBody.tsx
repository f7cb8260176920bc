import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { PagePicture } from '@/components/PagePicture';
import { WatchBadge } from '@/components/watch/WatchBadge';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getCategoryColor } from '@/lib/theme/categoryColor';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

import { CardDateAndAmount, CardSnippet, CardTitle, type CardBodyProps } from './CardTexts';

export function ListCardBody({ item, content }: CardBodyProps): ReactNode {
  const isLargeText = useIsLargeText();
  // No-break spaces keep the count and its noun on one line.
  const pageCountLabel = content.pageCountLabel.replaceAll(' ', '\u00a0');
  return (
    <View style={[styles.body, item.snippet && styles.resultBody]}>
      {!isLargeText && (
        <PagePicture page={item.firstPage} variant="thumbnail" style={styles.thumbnail} />
      )}
      <View style={styles.text}>
        <CardTitle item={item} />
        <CardDateAndAmount
          item={item}
          content={content}
          suffix={` · ${pageCountLabel}`}
          amountVariant="rowTitle"
        />
        <CardSnippet item={item} content={content} baseLineCount={2} />
        <View style={styles.badges}>
          <Badge label={content.categoryName} color={getCategoryColor(item.categoryColorIndex)} />
          <WatchBadge documentId={item.id} />
          {content.statusBadges.map((badge) => (
            <Badge key={badge.label} {...badge} icon={isLargeText ? undefined : badge.icon} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    paddingRight: MIN_TOUCH_SIZE,
  },
  resultBody: { alignItems: 'flex-start' },
  thumbnail: { width: 46, height: 64 },
  text: { flex: 1, gap: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 2 },
});
