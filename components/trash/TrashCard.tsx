import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PagePicture } from '@/components/PagePicture';
import { RowButton } from '@/components/RowButton';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TrashItem } from '@/lib/features/trash/trashItems';
import { commonStrings, trashStrings } from '@/lib/i18n/strings';

import { useRestoreDocuments } from './useRestoreDocuments';

const WARNING_DAY_COUNT = 3;

interface TrashCardProps {
  item: TrashItem;
  onShowActions: (item: TrashItem) => void;
}

export const TrashCard = memo(function TrashCard({
  item,
  onShowActions,
}: TrashCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const restoreDocuments = useRestoreDocuments();
  const { id, title, pageCount, remainingDayCount, firstPage } = item;

  return (
    <Card testID="trash-card" style={[styles.card, !isLargeText && styles.row]}>
      {!isLargeText && (
        <PagePicture page={firstPage} variant="thumbnail" style={styles.thumbnail} />
      )}
      <View style={[styles.text, !isLargeText && styles.fill]}>
        <AppText variant="rowTitle" numberOfLines={isLargeText ? 4 : 2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {commonStrings.formatPageCount(pageCount)}
        </AppText>
        <Badge
          label={trashStrings.formatDaysLeft(remainingDayCount)}
          color={remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'textSecondary'}
        />
      </View>
      <View style={[styles.row, styles.actions]}>
        <RowButton
          label={trashStrings.restore}
          accessibilityLabel={trashStrings.formatRestoreLabel(title)}
          icon="restore"
          onPress={() => restoreDocuments([id])}
        />
        <IconButton
          label={trashStrings.formatActionsLabel(title)}
          icon="dots-vertical"
          color="textSecondary"
          onPress={() => onShowActions(item)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 4, marginBottom: 10, paddingVertical: 8, paddingLeft: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  thumbnail: { width: 46, height: 64, marginRight: 6 },
  text: { alignItems: 'flex-start', gap: 2 },
  title: { alignSelf: 'stretch' },
  actions: { justifyContent: 'space-between' },
});
