import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Find } from '@/components/detail/useFind';
import type { ReadingPosition } from '@/components/detail/useReadingPosition';
import type { PageText } from '@/lib/features/reading/pageText';
import { GUTTER } from '@/lib/theme/metrics';

import { PageTextRow, TEXT_TOP } from './PageTextRow';
import { TextHeightProbe } from './TextHeightProbe';
import { ROW_INSET, usePinnedScroll } from './usePinnedScroll';

// The minimum distance from the list's top edge to the bottom of the active match, which keeps its
// line visible in a short list at a large font scale.
const MIN_MATCH_BOTTOM = 56;

interface PageTextListProps {
  documentId: string;
  pages: readonly PageText[];
  position: ReadingPosition;
  find: Find | null;
  /** The height that the list fills. */
  height: number;
}

/** Lists the text of `pages`. The row at the top edge is always `position.pageIndex`. */
export function PageTextList({
  documentId,
  pages,
  position,
  find,
  height,
}: PageTextListProps): ReactNode {
  const { pageIndex, textOffset, jumpId } = position;
  const listRef = useRef<FlashListRef<PageText>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const { pinRow, listProps } = usePinnedScroll(listRef, position.setScrolledPage);
  const activeMatch = find?.activeMatch;

  // If `textOffset` is positive, `TextHeightProbe` scrolls after it has measured the text.
  const scrollToPage = useEffectEvent(() => {
    if (textOffset === 0) pinRow(pageIndex);
  });
  useEffect(() => {
    if (isLoaded) scrollToPage();
  }, [isLoaded, jumpId]);

  // The last page is as tall as the list, so that it too can reach the top edge.
  const lastRowStyle = [styles.lastRow, pages.length > 1 && { minHeight: height + ROW_INSET }];

  return (
    <View
      // Until `isLoaded`, the list can show only the first page.
      style={[styles.frame, !isLoaded && pageIndex > 0 && styles.hidden]}
    >
      <FlashList
        {...listProps}
        ref={listRef}
        testID="page-text-list"
        data={pages}
        onLoad={() => setIsLoaded(true)}
        keyExtractor={({ pageId }) => pageId}
        renderItem={({ item, index }) => (
          <View style={index === pages.length - 1 && lastRowStyle}>
            <PageTextRow
              documentId={documentId}
              page={item}
              pageNumber={index + 1}
              isCopyShown={pages.length > 1}
              matches={find?.pageRanges[index]?.length ? find.pageRanges[index] : undefined}
              activeMatchStart={activeMatch?.pageIndex === index ? activeMatch.start : undefined}
            />
          </View>
        )}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isLoaded && textOffset > 0 && (
        <TextHeightProbe
          key={jumpId}
          text={pages[pageIndex]?.text.slice(0, textOffset) ?? ''}
          onMeasure={(textHeight) =>
            pinRow(pageIndex, TEXT_TOP + textHeight - Math.max(height / 2, MIN_MATCH_BOTTOM))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
  content: { paddingHorizontal: GUTTER },
  lastRow: { paddingBottom: GUTTER },
});
