import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RecognitionBanner } from '@/components/detail/RecognitionBanner';
import { TabMessage } from '@/components/detail/TabMessage';
import { useContentActions } from '@/components/detail/useContentActions';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import type { PageMatch } from '@/lib/features/reading/findInPages';
import { hasText, joinPageTexts, type PageText } from '@/lib/features/reading/pageText';
import { commonStrings } from '@/lib/i18n/common';
import { detailStrings as strings } from '@/lib/i18n/detail';
import { useListPageTextsQuery } from '@/lib/store/documentsApi';
import { GUTTER } from '@/lib/theme/metrics';

import { FindBar } from './FindBar';
import { PageTextRow } from './PageTextRow';
import { TextHeightProbe } from './TextHeightProbe';
import { useFindInPages, type FindRequest } from './useFindInPages';

// A match is scrolled to about two lines under the top edge, so that the keyboard cannot cover it.
const MATCH_SCROLL_MARGIN = 30;

interface TextTabProps {
  documentId: string;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  findRequest: FindRequest | null;
  onFindRequestChange: (findRequest: FindRequest | null) => void;
}

export function TextTab(props: TextTabProps): ReactNode {
  const { currentData: pages, isError, refetch } = useListPageTextsQuery(props.documentId);
  if (isError) return <LoadFailedState onRetry={refetch} />;
  if (!pages) return <LoadingState />;
  // FlashList only repositions reordered rows, and a screen reader would keep their old order.
  const pageOrder = pages.map(({ pageId }) => pageId).join();
  return <PageTextList key={pageOrder} {...props} pages={pages} />;
}

function PageTextList({
  documentId,
  pages,
  pageIndex,
  onPageChange,
  findRequest,
  onFindRequestChange,
}: TextTabProps & { pages: PageText[] }): ReactNode {
  const listRef = useRef<FlashListRef<PageText>>(null);
  const [initialPageIndex] = useState(Math.min(pageIndex, pages.length - 1));
  const [isListLoaded, setIsListLoaded] = useState(false);
  const scrolledPageIndexRef = useRef(pageIndex);
  const find = useFindInPages(pages, findRequest);
  const activeMatch = find?.activeMatch;
  const hasAnyText = pages.some(hasText);
  const copyAllButton = useMemo(() => <CopyAllButton documentId={documentId} />, [documentId]);

  useEffect(() => {
    if (scrolledPageIndexRef.current === pageIndex) return;
    scrolledPageIndexRef.current = pageIndex;
    // An animated scroll would measure the rows that it passes, which moves its target.
    void listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
  }, [pageIndex]);

  function scrollToMatch(match: PageMatch, precedingTextHeight: number): void {
    scrolledPageIndexRef.current = match.pageIndex;
    onPageChange(match.pageIndex);
    const viewOffset = Math.max(0, precedingTextHeight - MATCH_SCROLL_MARGIN);
    void listRef.current?.scrollToIndex({ index: match.pageIndex, viewOffset, animated: false });
  }

  return (
    <View style={styles.tab}>
      {/* The Library's words can match the title or the notes, and no text. */}
      {findRequest && (findRequest.mode === 'phrase' || activeMatch) && (
        <FindBar
          query={findRequest.text}
          find={find}
          onChangeQuery={(text) => onFindRequestChange({ ...findRequest, text, mode: 'phrase' })}
          onClose={() => onFindRequestChange(null)}
        />
      )}
      <FlashList
        ref={listRef}
        data={hasAnyText ? pages : []}
        initialScrollIndex={hasAnyText && initialPageIndex > 0 ? initialPageIndex : undefined}
        onLoad={() => setIsListLoaded(true)}
        keyExtractor={({ pageId }) => pageId}
        renderItem={({ item, index }) => (
          <PageTextRow
            page={item}
            pageNumber={index + 1}
            matches={find?.pageRanges[index]?.length ? find.pageRanges[index] : undefined}
            activeMatchStart={activeMatch?.pageIndex === index ? activeMatch.start : undefined}
            headerAction={index === 0 ? copyAllButton : undefined}
          />
        )}
        ListHeaderComponent={<RecognitionBanner documentId={documentId} step="ocr" />}
        ListEmptyComponent={
          pages.every((page) => page.status === 'done') ? (
            <TabMessage
              icon="text-recognition"
              title={commonStrings.noText}
              message={strings.noTextMessage}
            />
          ) : null
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {isListLoaded && activeMatch && (
        <TextHeightProbe
          key={`${activeMatch.pageIndex}:${activeMatch.start}`}
          text={pages[activeMatch.pageIndex]?.text.slice(0, activeMatch.end) ?? ''}
          onMeasure={(height) => scrollToMatch(activeMatch, height)}
        />
      )}
    </View>
  );
}

function CopyAllButton({ documentId }: { documentId: string }): ReactNode {
  const { currentData: pages = [] } = useListPageTextsQuery(documentId);
  const { copyText } = useContentActions();
  return (
    <Button
      label={strings.copyAll}
      icon="content-copy"
      variant="plain"
      isCompact
      onPress={() => copyText(joinPageTexts(pages))}
    />
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, overflow: 'hidden' },
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
