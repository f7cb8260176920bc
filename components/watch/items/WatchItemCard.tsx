import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PagePicture } from '@/components/PagePicture';
import { Touchable } from '@/components/Touchable';
import { ItemMessage } from '@/components/watch/ItemMessage';
import { STATUS_STYLES } from '@/components/watch/statusStyles';
import { useRemoveFromWatch } from '@/components/watch/useRemoveFromWatch';
import { useAction } from '@/hooks/useAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRuntime } from '@/hooks/useRuntime';
import { getDisplayStatus } from '@/lib/features/watch/itemStatus';
import type { SyncError } from '@/lib/features/watch/watchItem';
import type { WatchItemSummary } from '@/lib/features/watch/watchItemSummaries';
import { joinFields } from '@/lib/i18n/format';
import { commonStrings, watchStrings } from '@/lib/i18n/strings';
import { describeSelection } from '@/lib/i18n/watchSelection';
import { getSyncToWatchRoute } from '@/lib/navigation/routes';

interface WatchItemCardProps {
  item: WatchItemSummary;
  onOpenMenu: (itemId: string) => void;
}

export const WatchItemCard = memo(function WatchItemCard({
  item,
  onOpenMenu,
}: WatchItemCardProps): ReactNode {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const status = getDisplayStatus(item);
  const statusName = watchStrings.status[status];
  // `payloadBytes` is 0 until the payload has been built.
  const size = item.payloadBytes > 0 ? commonStrings.formatByteCount(item.payloadBytes) : null;
  const contents = joinFields([describeSelection(item), size]);

  return (
    <Card testID="watch-item" style={styles.card}>
      <View style={styles.row}>
        <Touchable
          label={[
            item.title,
            ...(item.isPinned ? [watchStrings.pinned] : []),
            contents,
            statusName,
          ].join(', ')}
          accessibilityHint={watchStrings.changeSelection}
          onPress={() => router.navigate(getSyncToWatchRoute(item.documentId))}
          style={styles.summary}
        >
          {!isLargeText && (
            <PagePicture
              page={item.firstPage}
              variant="thumbnail"
              contentFit="cover"
              style={styles.thumbnail}
            />
          )}
          <View style={styles.text}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {item.title}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {contents}
            </AppText>
            <View style={styles.status}>
              <Badge label={statusName} {...STATUS_STYLES[status]} />
              {item.isPinned && (
                <Badge label={watchStrings.pinned} icon="pin-outline" color="pink" />
              )}
            </View>
          </View>
        </Touchable>
        <IconButton
          label={watchStrings.formatActionsLabel(item.title)}
          icon="dots-vertical"
          color="textSecondary"
          onPress={() => onOpenMenu(item.id)}
        />
      </View>
      <ItemMessage item={item} style={styles.message} />
      {item.error && <FailureActions item={item} error={item.error} />}
    </Card>
  );
});

function FailureActions({ item, error }: { item: WatchItemSummary; error: SyncError }): ReactNode {
  const router = useRouter();
  const { watchSync } = useRuntime();
  const { runAction } = useAction();
  const removeFromWatch = useRemoveFromWatch();
  // A retry would exceed the size limit again, so the selection has to change.
  const recoveryAction =
    error === 'itemOverBudget' || error === 'tooLarge'
      ? {
          label: watchStrings.change,
          accessibilityLabel: watchStrings.formatChangeLabel(item.title),
          icon: 'tune' as const,
          onPress: () => router.navigate(getSyncToWatchRoute(item.documentId)),
        }
      : {
          label: commonStrings.retry,
          accessibilityLabel: watchStrings.formatRetryLabel(item.title),
          icon: 'refresh' as const,
          onPress: () => runAction(() => watchSync.retryItem(item.documentId)),
        };

  return (
    <View style={styles.buttons}>
      <Button {...recoveryAction} variant="tinted" isCompact style={styles.button} />
      <Button
        label={watchStrings.remove}
        accessibilityLabel={watchStrings.formatRemoveLabel(item.title)}
        variant="outlined"
        isCompact
        onPress={() => removeFromWatch(item)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 0,
  },
  thumbnail: { width: 50, height: 68 },
  text: { flex: 1, gap: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
  message: { gap: 4, paddingHorizontal: 12, paddingBottom: 10 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: 12,
    paddingBottom: 12,
  },
  button: { flexGrow: 1 },
});
