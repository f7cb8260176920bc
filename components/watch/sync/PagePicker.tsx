import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { SelectablePage } from '@/components/SelectablePage';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { PageImage } from '@/lib/features/pages/page';
import type { PageRange } from '@/lib/features/watch/pageRange';
import { clipStrings, commonStrings, watchStrings } from '@/lib/i18n/strings';
import { GUTTER } from '@/lib/theme/metrics';

import { PageRangeSheet } from './PageRangeSheet';

const TILE_WIDTH = 76;
const TILE_GAP = 10;
const MIN_PAGE_COUNT_FOR_RANGE = 4;

interface PagePickerProps {
  pages: readonly PageImage[];
  selectedPageIds: readonly string[];
  onChange: (pageIds: readonly string[]) => void;
  onAddClip: () => void;
}

/**
 * Shows `pages` in one horizontal list, so that a long document does not move the other options out
 * of the viewport.
 */
export function PagePicker({
  pages,
  selectedPageIds,
  onChange,
  onAddClip,
}: PagePickerProps): ReactNode {
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlashListRef<PageImage>>(null);
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const pageIds = pages.map((page) => page.id);
  const [initialIndex] = useState(() => pageIds.findIndex((id) => selectedPageIds.includes(id)));
  const areAllSelected = selectedPageIds.length === pages.length;

  function selectRange({ firstPageNumber, lastPageNumber }: PageRange, isAdded: boolean): void {
    const rangeIds = pageIds.slice(firstPageNumber - 1, lastPageNumber);
    onChange(isAdded ? [...selectedPageIds, ...rangeIds] : rangeIds);
    setIsRangeSheetOpen(false);
    const offset = (firstPageNumber - 1) * (TILE_WIDTH + TILE_GAP);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function renderPage({ item: page, index }: { item: PageImage; index: number }): ReactElement {
    const isSelected = selectedPageIds.includes(page.id);
    const otherIds = selectedPageIds.filter((id) => id !== page.id);
    return (
      <Touchable
        label={commonStrings.formatPageNumber(index + 1)}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? otherIds : [...otherIds, page.id])}
        style={styles.tile}
      >
        <SelectablePage page={page} pageNumber={index + 1} isSelected={isSelected} />
      </Touchable>
    );
  }

  const addClipButton = (
    <Button
      label={clipStrings.addClip}
      icon="selection-drag"
      variant="plain"
      isCompact
      onPress={onAddClip}
    />
  );

  return (
    <>
      <SectionHeader
        label={watchStrings.formatPagesHeader(selectedPageIds.length, pages.length)}
        trailing={!isLargeText && addClipButton}
      />
      <View style={styles.strip}>
        <FlashList
          ref={listRef}
          horizontal
          data={pages}
          initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
          keyExtractor={(page) => page.id}
          renderItem={renderPage}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.stripContent}
        />
      </View>
      <View style={styles.actions}>
        {pages.length > 1 && (
          <Button
            label={areAllSelected ? commonStrings.selectNone : commonStrings.selectAll}
            variant="plain"
            isCompact
            onPress={() => onChange(areAllSelected ? [] : pageIds)}
          />
        )}
        {pages.length >= MIN_PAGE_COUNT_FOR_RANGE && (
          <Button
            label={watchStrings.range}
            accessibilityLabel={watchStrings.rangeTitle}
            variant="plain"
            isCompact
            onPress={() => setIsRangeSheetOpen(true)}
          />
        )}
        {isLargeText && addClipButton}
      </View>
      {isRangeSheetOpen && (
        <PageRangeSheet
          pageCount={pages.length}
          canAdd={selectedPageIds.length > 0 && !areAllSelected}
          onSelect={selectRange}
          onClose={() => setIsRangeSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, minHeight: 12 },
  strip: { marginHorizontal: -GUTTER },
  stripContent: { paddingLeft: GUTTER - TILE_GAP, paddingRight: GUTTER },
  tile: { width: TILE_WIDTH, marginLeft: TILE_GAP },
});
