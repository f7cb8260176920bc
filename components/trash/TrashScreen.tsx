import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AnimatedList } from '@/components/AnimatedList';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { RETENTION_DAY_COUNT } from '@/lib/features/trash/retention';
import { listTrashedIds, type TrashItem } from '@/lib/features/trash/trashItems';
import { shellStrings, trashStrings as strings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';
import { useListTrashItemsInfiniteQuery } from '@/lib/store/trashApi';
import { GUTTER } from '@/lib/theme/metrics';

import { PermanentDeletionSheet } from './PermanentDeletionSheet';
import { TrashCard } from './TrashCard';
import { TrashItemSheet } from './TrashItemSheet';
import { useRestoreDocuments } from './useRestoreDocuments';

// With fewer documents, every card's Restore button is visible without scrolling.
const MIN_RESTORE_ALL_COUNT = 4;

export function TrashScreen(): ReactNode {
  const router = useRouter();
  const { database } = useRuntime();
  const { runAction } = useAction();
  const restoreDocuments = useRestoreDocuments();
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useListTrashItemsInfiniteQuery();
  const [menuItem, setMenuItem] = useState<TrashItem | null>(null);
  const [idsToDelete, setIdsToDelete] = useState<readonly string[] | null>(null);
  const totalCount = data?.pages[0]?.totalCount ?? 0;

  function applyToAllDocuments(action: (documentIds: readonly string[]) => void): void {
    void runAction(async () => action(await listTrashedIds(database)));
  }

  function renderContent(): ReactNode {
    if (isError) return <LoadFailedState onRetry={refetch} />;
    if (!data) return <LoadingState />;
    if (totalCount === 0) {
      return (
        <EmptyState
          icon="trash-can-outline"
          title={strings.emptyTitle}
          message={strings.formatEmptyMessage(RETENTION_DAY_COUNT)}
        >
          <Button
            label={shellStrings.backToLibrary}
            variant="tinted"
            onPress={() => router.navigate(routes.library)}
          />
        </EmptyState>
      );
    }
    return (
      <AnimatedList
        data={data.pages.flatMap((page) => page.items)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TrashCard item={item} onShowActions={setMenuItem} />}
        ListHeaderComponent={
          <AppText variant="secondary" color="textSecondary" style={styles.retention}>
            {strings.formatRetention(RETENTION_DAY_COUNT)}
          </AppText>
        }
        onEndReached={() => {
          if (hasNextPage) void fetchNextPage();
        }}
        onEndReachedThreshold={1.5}
        windowSize={7}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <ScreenScaffold
      title={strings.title}
      leading="menu"
      actions={
        totalCount > 0 && (
          <Button
            label={strings.emptyTrash}
            accessibilityLabel={strings.emptyTrashLabel}
            variant="dangerPlain"
            isCompact
            onPress={() => applyToAllDocuments(setIdsToDelete)}
            style={styles.headerButton}
          />
        )
      }
      footer={
        totalCount >= MIN_RESTORE_ALL_COUNT && (
          <Button
            label={strings.restoreAll}
            icon="restore"
            variant="tinted"
            onPress={() => applyToAllDocuments(restoreDocuments)}
          />
        )
      }
    >
      {renderContent()}
      {menuItem && <TrashItemSheet item={menuItem} onClose={() => setMenuItem(null)} />}
      {idsToDelete && (
        <PermanentDeletionSheet
          documentIds={idsToDelete}
          title={strings.emptyTrashTitle}
          message={strings.formatEmptyTrashMessage(idsToDelete.length)}
          onClose={() => setIdsToDelete(null)}
        />
      )}
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingTop: 12 },
  retention: { marginBottom: 10 },
  headerButton: { marginRight: 8 },
});
