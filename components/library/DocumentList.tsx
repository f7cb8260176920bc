import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { LibraryItem, LibraryItemPage } from '@/lib/features/library/libraryItems';
import { getViewKey, type LibraryView } from '@/lib/features/library/libraryView';
import { commonStrings } from '@/lib/i18n/common';
import { libraryStrings } from '@/lib/i18n/library';
import { useListLibraryItemsInfiniteQuery } from '@/lib/store/libraryListApi';
import { GUTTER } from '@/lib/theme/metrics';

import { DocumentCard, type CardAction } from './DocumentCard';
import { LibraryHighlights } from './LibraryHighlights';
import { NoDocumentsState } from './NoDocumentsState';
import { SimilarMatchesHeader } from './SimilarMatchesHeader';
import { SortButton } from './SortButton';
import { useSimilarMatches } from './useSimilarMatches';

interface DocumentListProps {
  view: LibraryView;
  selectedIds: ReadonlySet<string> | undefined;
  /** Must keep its identity between renders. */
  onCardAction: (action: CardAction, item: LibraryItem) => void;
  onSelect: () => void;
  onClearFilter: () => void;
  onClearSearch: () => void;
}

const SIMILAR_HEADER_ROW = 'similarHeader';

type ListRow = LibraryItem | typeof SIMILAR_HEADER_ROW;

function isCompleteSearch(pages: readonly LibraryItemPage[] | undefined): boolean {
  return pages?.some(({ isSearch, nextOffset }) => isSearch && nextOffset === null) ?? false;
}

function listRows(pages: readonly LibraryItemPage[], similarItems: LibraryItem[]): ListRow[] {
  const items = pages.flatMap((page) => page.items);
  // The two lists are read at different times, so a document can be in both for a moment.
  const listedIds = new Set(items.map(({ id }) => id));
  const otherItems = similarItems.filter(({ id }) => !listedIds.has(id));
  if (!isCompleteSearch(pages) || otherItems.length === 0) return items;
  return [...items, SIMILAR_HEADER_ROW, ...otherItems];
}

function formatSearchOutcome(resultCount: number, similarCount: number | null): string | null {
  if (resultCount > 0 || similarCount === 0) return libraryStrings.resultCount(resultCount);
  return similarCount === null ? null : libraryStrings.formatSimilarCount(similarCount);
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
  const { data, currentData, isError, hasNextPage, fetchNextPage, refetch } =
    useListLibraryItemsInfiniteQuery(view);
  const similar = useSimilarMatches(view, isCompleteSearch(currentData?.pages));
  const listRef = useRef<FlatList<ListRow>>(null);
  const viewKey = getViewKey(view);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  const firstPage = data?.pages[0];
  useAnnouncement(
    firstPage?.isSearch ? formatSearchOutcome(firstPage.totalCount, similar.totalCount) : null,
  );

  if (isError) return <LoadFailedState onRetry={refetch} />;
  if (!data || !firstPage) return <LoadingState />;
  const { isSearch, totalCount } = firstPage;
  const rows = listRows(data.pages, similar.items);
  if (rows.length === 0) {
    if (similar.isError) return <LoadFailedState onRetry={similar.retry} />;
    if (isSearch && similar.totalCount !== 0) return <LoadingState />;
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
      {!isSearch && <LibraryHighlights />}
      {/* Not a SectionHeader: with large text, the actions need a line of their own. */}
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textSecondary" style={styles.count}>
          {totalCount > 0 ? formatCount(totalCount) : libraryStrings.noExactResults}
        </AppText>
        <View style={styles.headerActions}>
          {!isSearch && <SortButton />}
          {totalCount === 0 && view.filter.kind !== 'all' && (
            <Button
              label={libraryStrings.searchAllDocuments}
              variant="plain"
              isCompact
              onPress={onClearFilter}
            />
          )}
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
      data={rows}
      keyExtractor={(row) => (row === SIMILAR_HEADER_ROW ? row : row.id)}
      renderItem={({ item: row }) =>
        row === SIMILAR_HEADER_ROW ? (
          <SimilarMatchesHeader />
        ) : (
          <DocumentCard item={row} isSelected={selectedIds?.has(row.id)} onAction={onCardAction} />
        )
      }
      ListHeaderComponent={header}
      onEndReached={() => (hasNextPage ? void fetchNextPage() : similar.loadMore())}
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
