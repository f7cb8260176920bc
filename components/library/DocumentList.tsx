import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { DraftBanner } from '@/components/review/DraftBanner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { LibraryItem } from '@/lib/features/library/libraryItems';
import { getViewKey, type LibraryView } from '@/lib/features/library/libraryView';
import { commonStrings } from '@/lib/i18n/common';
import { libraryStrings } from '@/lib/i18n/library';
import { useListLibraryItemsInfiniteQuery } from '@/lib/store/libraryListApi';
import { GUTTER } from '@/lib/theme/metrics';

import { DocumentCard, type CardAction } from './DocumentCard';
import { NoDocumentsState } from './NoDocumentsState';
import { SortButton } from './SortButton';

interface DocumentListProps {
  view: LibraryView;
  selectedIds: ReadonlySet<string> | undefined;
  /** Must keep its identity between renders. */
  onCardAction: (action: CardAction, item: LibraryItem) => void;
  onSelect: () => void;
  onClearFilter: () => void;
  onClearSearch: () => void;
}

export function DocumentList({
  view,
  selectedIds,
  onCardAction,
  onSelect,
  onClearFilter,
  onClearSearch,
}: DocumentListProps): ReactNode {
  // `data` keeps the previous view's items until the new ones arrive, so the list never flashes.
  const { data, isError, hasNextPage, fetchNextPage, refetch } =
    useListLibraryItemsInfiniteQuery(view);
  const listRef = useRef<FlatList<LibraryItem>>(null);
  const viewKey = getViewKey(view);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  const firstPage = data?.pages[0];
  useAnnouncement(firstPage?.isSearch ? libraryStrings.resultCount(firstPage.totalCount) : null);

  if (isError) return <LoadFailedState onRetry={refetch} />;
  if (!data || !firstPage) return <LoadingState />;
  const { isSearch, totalCount } = firstPage;
  if (totalCount === 0) {
    return (
      <NoDocumentsState
        filter={view.filter}
        isSearch={isSearch}
        onClearFilter={onClearFilter}
        onClearSearch={onClearSearch}
      />
    );
  }

  const formatCount = isSearch ? libraryStrings.resultCount : commonStrings.documentCount;
  const header = (
    <>
      {!isSearch && <DraftBanner />}
      {/* Not a SectionHeader: with large text, the actions need a line of their own. */}
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textSecondary" style={styles.count}>
          {formatCount(totalCount)}
        </AppText>
        <View style={styles.headerActions}>
          {!isSearch && <SortButton />}
          <IconButton
            label={libraryStrings.selectDocuments}
            icon="check-circle-outline"
            color="primaryText"
            isDisabled={selectedIds !== undefined}
            onPress={onSelect}
          />
        </View>
      </View>
    </>
  );

  // FlashList recycles rows out of order, and screen readers and the Tab key follow the view order.
  return (
    <Animated.FlatList
      itemLayoutAnimation={LinearTransition}
      ref={listRef}
      data={data.pages.flatMap((page) => page.items)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <DocumentCard item={item} isSelected={selectedIds?.has(item.id)} onAction={onCardAction} />
      )}
      ListHeaderComponent={header}
      onEndReached={() => hasNextPage && void fetchNextPage()}
      onEndReachedThreshold={1.5}
      initialNumToRender={7}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 6 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  count: { paddingVertical: 8 },
  headerActions: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginLeft: 'auto',
    marginRight: -8,
  },
});
