import { useIsFocused, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { AnimatedList } from '@/components/AnimatedList';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { SectionHeader } from '@/components/SectionHeader';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { WatchItemStatus } from '@/lib/features/watch/watchItem';
import { commonStrings, watchStrings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';
import { useGetWatchOverviewQuery, type WatchOverview } from '@/lib/store/watchApi';
import { GUTTER } from '@/lib/theme/metrics';

import { RemovalAlert } from './RemovalAlert';
import { WatchItemCard } from './WatchItemCard';
import { WatchItemSheet } from './WatchItemSheet';
import { WatchSummaryTile } from './WatchSummaryTile';

export function WatchItemsScreen(): ReactNode {
  const { data: overview, isError, refetch } = useGetWatchOverviewQuery();
  return (
    <ScreenScaffold title={commonStrings.watchItems} leading="menu">
      {!overview && (isError ? <LoadFailedState onRetry={refetch} /> : <LoadingState />)}
      {overview &&
        (overview.items.length === 0 ? (
          <NoWatchItems {...overview} />
        ) : (
          <WatchItemList {...overview} />
        ))}
    </ScreenScaffold>
  );
}

function WatchSummary({ items, removals }: WatchOverview): ReactNode {
  const byteCount = [...items, ...removals].reduce((sum, entry) => sum + entry.storedBytes, 0);
  const hasPendingItems = items.some((item) => item.status === 'pending');
  return (
    <View style={styles.summary}>
      <WatchSummaryTile byteCount={byteCount} hasPendingItems={hasPendingItems} />
      <RemovalAlert removals={removals} />
    </View>
  );
}

function NoWatchItems({ items, removals }: WatchOverview): ReactNode {
  const router = useRouter();
  return (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <View style={styles.content}>
        <WatchSummary items={items} removals={removals} />
      </View>
      <EmptyState
        icon="watch"
        title={removals.length > 0 ? watchStrings.emptyTitleWhileRemoving : watchStrings.emptyTitle}
        message={
          Platform.OS === 'android' ? watchStrings.emptyMessageOnAndroid : watchStrings.emptyMessage
        }
      >
        <Button
          label={watchStrings.openLibrary}
          variant="tinted"
          onPress={() => router.navigate(routes.library)}
        />
      </EmptyState>
    </ScrollView>
  );
}

function WatchItemList({ items, removals }: WatchOverview): ReactNode {
  const isFocused = useIsFocused();
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const menuItem = items.find((item) => item.id === menuItemId);
  const countItems = (status: WatchItemStatus): number =>
    items.filter((item) => item.status === status).length;
  const statusCounts = watchStrings.formatStatusCounts(
    countItems('sent'),
    countItems('pending'),
    countItems('failed'),
  );
  // The drawer keeps this screen mounted behind the others.
  useAnnouncement(isFocused ? statusCounts : null);

  return (
    <>
      {/* Items are reordered, and a recycling list would give screen readers the old order. */}
      <AnimatedList
        data={items}
        keyExtractor={(item) => item.id}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <WatchSummary items={items} removals={removals} />
            <SectionHeader label={watchStrings.formatItemCount(items.length)} />
          </View>
        }
        renderItem={({ item }) => <WatchItemCard item={item} onOpenMenu={setMenuItemId} />}
      />
      {menuItem && <WatchItemSheet item={menuItem} onClose={() => setMenuItemId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 6 },
  emptyContent: { flexGrow: 1 },
  summary: { gap: 10 },
  header: { gap: 4 },
});
