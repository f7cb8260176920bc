import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import { AnimatedList } from '@/components/AnimatedList';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSettings } from '@/hooks/useSettings';
import type { LibraryItem } from '@/lib/features/library/libraryItems';
import { getViewKey, type LibraryView } from '@/lib/features/library/libraryView';
import { buildListRows, isCompleteSearch, type ListRow } from '@/lib/features/library/listRows';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { libraryStrings } from '@/lib/i18n/strings';
import { useListLibraryItemsInfiniteQuery } from '@/lib/store/libraryListApi';
import { GUTTER } from '@/lib/theme/metrics';
import { MAX_LIST_HEADER_FONT_SCALE } from '@/lib/theme/typography';

import { DocumentCard, type CardAction } from './DocumentCard';
import { LibraryHighlights } from './LibraryHighlights';
import { ListControls } from './ListControls';
import { MonthHeader } from './MonthHeader';
import { NoDocumentsState } from './NoDocumentsState';
import { SimilarMatchesHeader } from './SimilarMatchesHeader';
import { useResultCount } from './useResultCount';
import { useSimilarMatches } from './useSimilarMatches';

const PREFETCH_SCREEN_COUNT = 1.5;
// Small enough that a search reads its second page after a scroll, and not after each keystroke.
const SEARCH_PREFETCH_SCREEN_COUNT = 0.5;

interface DocumentListProps {
  view: LibraryView;
  today: CalendarDate;
  selectedIds: ReadonlySet<string> | undefined;
  /** Must keep its identity between renders. */
  onCardAction: (action: CardAction, item: LibraryItem) => void;
  onSelect: () => void;
  onClearFilter: () => void;
  onClearSearch: () => void;
}

function formatSearchAnnouncement(
  resultCount: number | null,
  similarCount: number | null,
): string | null {
  if (resultCount === null) return null;
  if (resultCount > 0 || similarCount === 0) return libraryStrings.formatResultCount(resultCount);
  return similarCount === null ? null : libraryStrings.formatSimilarCount(similarCount);
}

export function DocumentList({
  view,
  today,
  selectedIds,
  onCardAction,
  onSelect,
  onClearFilter,
  onClearSearch,
}: DocumentListProps): ReactNode {
  // `data` keeps the previous view's items until the new ones arrive, which prevents flicker.
  const { data, currentData, isError, hasNextPage, fetchNextPage, refetch } =
    useListLibraryItemsInfiniteQuery(view);
  const similarMatches = useSimilarMatches(view, isCompleteSearch(currentData?.pages));
  const resultCount = useResultCount(view, currentData?.pages[0]);
  const { libraryLayout: layout } = useSettings();
  const isLargeText = useIsLargeText();
  const columnCount = layout === 'grid' && !isLargeText ? 2 : 1;
  const listRef = useRef<FlatList<ListRow>>(null);
  const viewKey = getViewKey(view);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  const firstPage = data?.pages[0];
  const totalCount = firstPage?.totalCount ?? resultCount;
  useAnnouncement(
    firstPage?.isSearch ? formatSearchAnnouncement(totalCount, similarMatches.totalCount) : null,
  );

  if (isError) return <LoadFailedState onRetry={refetch} />;
  if (!data || !firstPage) return <LoadingState />;
  const { isSearch } = firstPage;
  const isFirstSearchPage = isSearch && data.pages.length === 1;
  const rows = buildListRows(data.pages, similarMatches.items, columnCount);
  if (rows.length === 0) {
    if (similarMatches.isError) return <LoadFailedState onRetry={similarMatches.retry} />;
    if (isSearch && similarMatches.totalCount !== 0) return <LoadingState />;
    return (
      <NoDocumentsState
        filter={view.filter}
        isSearch={isSearch}
        onClearFilter={onClearFilter}
        onClearSearch={onClearSearch}
      />
    );
  }

  function renderRow(row: ListRow): ReactElement {
    if (row.kind === 'similarHeader') return <SimilarMatchesHeader />;
    if (row.kind === 'month') return <MonthHeader month={row.month} summary={row.summary} />;
    return (
      <View style={styles.row}>
        {row.items.map((item) => (
          <View key={item.id} style={styles.cell}>
            <DocumentCard
              item={item}
              layout={layout}
              today={today}
              isGroupedByMonth={row.isGroupedByMonth}
              isSelected={selectedIds?.has(item.id)}
              onAction={onCardAction}
            />
          </View>
        ))}
        {row.items.length < columnCount && <View style={styles.cell} />}
      </View>
    );
  }

  const header = (
    <MaxFontScaleContext value={MAX_LIST_HEADER_FONT_SCALE}>
      {!isSearch && (
        <LibraryHighlights isUpNextShown={view.filter.kind === 'all' && !selectedIds} />
      )}
      <ListControls
        documentCount={totalCount ?? firstPage.items.length}
        isCountPartial={totalCount === null}
        isSearch={isSearch}
        isFiltered={view.filter.kind !== 'all'}
        isSelecting={selectedIds !== undefined}
        onSelect={onSelect}
        onClearFilter={onClearFilter}
      />
    </MaxFontScaleContext>
  );

  // FlashList recycles rows out of order, and screen readers and the Tab key follow the view order.
  return (
    <AnimatedList
      ref={listRef}
      testID="document-list"
      data={rows}
      renderItem={({ item: row }) => renderRow(row)}
      ListHeaderComponent={header}
      onEndReached={() => (hasNextPage ? void fetchNextPage() : similarMatches.loadNextPage())}
      onEndReachedThreshold={
        isFirstSearchPage ? SEARCH_PREFETCH_SCREEN_COUNT : PREFETCH_SCREEN_COUNT
      }
      initialNumToRender={layout === 'grid' ? 4 : 8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 6 },
  row: { flexDirection: 'row', gap: 10, marginBottom: 8 },
  cell: { flex: 1 },
});
