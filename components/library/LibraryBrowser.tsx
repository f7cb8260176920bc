import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useShare } from '@/components/sharing/useShare';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import type { LibraryItem } from '@/lib/features/library/libraryItems';
import { isSearchView, listViewIds } from '@/lib/features/library/libraryView';
import { commonStrings, libraryStrings } from '@/lib/i18n/strings';
import { formatSums } from '@/lib/i18n/values';
import { getDocumentRoute } from '@/lib/navigation/routes';

import { getDetailParameters } from './detailParameters';
import { DocumentActionsSheet } from './DocumentActionsSheet';
import type { CardAction } from './DocumentCard';
import { DocumentList } from './DocumentList';
import { FilterChips } from './FilterChips';
import { LibraryScaffold } from './LibraryScaffold';
import { SearchBar } from './SearchBar';
import { SelectionToolbar } from './SelectionToolbar';
import { useDocumentSelection } from './useDocumentSelection';
import { useLibraryFilter } from './useLibraryFilter';
import { useRecentSearches } from './useRecentSearches';
import { useRevealAddedDocuments } from './useRevealAddedDocuments';
import { useStableCallback } from './useStableCallback';

/** The non-empty Library. `captureButtons` is its footer outside multi-select. */
export function LibraryBrowser({ captureButtons }: { captureButtons: ReactNode }): ReactNode {
  const router = useRouter();
  const runtime = useRuntime();
  const { runAction } = useAction();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [searchText, setSearchText] = useState('');
  const today = useToday();
  const { filter, expiringFilter, setFilter } = useLibraryFilter(today);
  const view = { filter, sort: useSettings().librarySort, query: searchText.trim() };
  const recentSearches = useRecentSearches();
  const selection = useDocumentSelection(view);
  const [menuItem, setMenuItem] = useState<LibraryItem | null>(null);
  const { openShareSheet, shareSheet } = useShare();
  useRevealAddedDocuments(view, () => {
    setFilter(ALL_DOCUMENTS);
    setSearchText('');
  });

  function openItem(item: LibraryItem): void {
    Keyboard.dismiss();
    if (!isSearchView(view)) return router.navigate(getDocumentRoute(item.id));
    recentSearches.addQuery(view.query);
    router.navigate(getDocumentRoute(item.id, getDetailParameters(item, view.query)));
  }

  function toggleFavorite({ id, isFavorite }: LibraryItem): void {
    runtime.haptics.play('selection');
    void runAction(() => updateDocuments(runtime, [id], { isFavorite: !isFavorite }));
  }

  const handleCardAction = useStableCallback((action: CardAction, item: LibraryItem) => {
    if (selection.selectedIds) return selection.toggleId(item.id);
    if (action === 'open') return openItem(item);
    if (action === 'toggleFavorite') return toggleFavorite(item);
    runtime.haptics.play('selection');
    setMenuItem(item);
  });

  async function selectAllDocuments(): Promise<void> {
    selection.addIds((await listViewIds(runtime.database, view)).primaryIds);
  }

  const { selectedIds, isViewSelected, unlistedCount, totals } = selection;
  const sumsLabel = totals.length > 0 ? formatSums(totals) : undefined;
  // The header has one short line. Several sums go above the toolbar, where they can wrap.
  const areSumsInHeader = totals.length === 1 && unlistedCount === 0;
  const headerSumsLabel = areSumsInHeader ? sumsLabel : undefined;
  const selectionHeader = selectedIds && {
    title: libraryStrings.formatSelectedCount(selectedIds.size),
    subtitle:
      unlistedCount > 0 ? libraryStrings.formatUnlistedCount(unlistedCount) : headerSumsLabel,
    onClose: selection.endSelection,
    actions: (
      <Button
        label={isViewSelected ? commonStrings.selectNone : commonStrings.selectAll}
        variant="plain"
        isCompact
        onPress={() =>
          isViewSelected ? selection.selectIds([]) : void runAction(selectAllDocuments)
        }
        style={styles.headerButton}
      />
    ),
  };
  const footer = selectedIds ? (
    <>
      {sumsLabel !== undefined && !areSumsInHeader && (
        <AppText variant="secondaryStrong" style={styles.total}>
          {libraryStrings.formatTotal(sumsLabel)}
        </AppText>
      )}
      <SelectionToolbar documentIds={selection.documentIds} onDone={selection.endSelection} />
    </>
  ) : (
    !isKeyboardVisible && captureButtons
  );

  return (
    <LibraryScaffold selectionHeader={selectionHeader} footer={footer}>
      <View style={styles.controls}>
        <SearchBar value={searchText} onChange={setSearchText} recentSearches={recentSearches} />
        <FilterChips value={filter} expiringFilter={expiringFilter} onChange={setFilter} />
      </View>
      <DocumentList
        view={view}
        today={today}
        selectedIds={selectedIds}
        onCardAction={handleCardAction}
        onSelect={() => selection.selectIds([])}
        onClearFilter={() => setFilter(ALL_DOCUMENTS)}
        onClearSearch={() => setSearchText('')}
      />
      {menuItem && (
        <DocumentActionsSheet
          item={menuItem}
          onToggleFavorite={() => toggleFavorite(menuItem)}
          onShare={() => openShareSheet({ documentIds: [menuItem.id] })}
          onSelect={() => selection.selectIds([menuItem.id])}
          onClose={() => setMenuItem(null)}
        />
      )}
      {shareSheet}
    </LibraryScaffold>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingTop: 12 },
  total: { textAlign: 'center' },
  headerButton: { marginRight: 8 },
});
