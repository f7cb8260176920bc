import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RecognitionBanner } from '@/components/detail/RecognitionBanner';
import { TabMessage } from '@/components/detail/TabMessage';
import type { Find } from '@/components/detail/useFind';
import type { ReadingPosition } from '@/components/detail/useReadingPosition';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { hasText } from '@/lib/features/reading/pageText';
import { commonStrings, detailStrings as strings } from '@/lib/i18n/strings';
import { useListPageTextsQuery } from '@/lib/store/documentsApi';
import { GUTTER } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

import { CopyAllButton } from './CopyAllButton';
import { PageTextList } from './PageTextList';

interface TextTabProps {
  documentId: string;
  position: ReadingPosition;
  find: Find | null;
}

export function TextTab({ documentId, position, find }: TextTabProps): ReactNode {
  const { currentData: pages, isError, refetch } = useListPageTextsQuery(documentId);
  const [listHeight, setListHeight] = useState<number>();
  if (isError) return <LoadFailedState onRetry={refetch} />;
  if (!pages) return <LoadingState />;

  const hasAnyText = pages.some(hasText);
  const isListShown = hasAnyText || pages.some((page) => page.hasLinkAnnotations);
  // FlashList only repositions reordered rows, so a screen reader would keep their old order. This
  // key remounts the list instead.
  const pageOrder = pages.map(({ pageId }) => pageId).join();

  return (
    <View style={styles.fill}>
      <ScrollView
        alwaysBounceVertical={false}
        style={isListShown && styles.aboveList}
        contentContainerStyle={styles.status}
      >
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <RecognitionBanner documentId={documentId} step="ocr" />
        </MaxFontScaleContext>
        {!isListShown && pages.every((page) => page.status === 'done') && (
          <TabMessage
            icon="text-recognition"
            title={commonStrings.noText}
            message={strings.noTextMessage}
          />
        )}
      </ScrollView>
      {isListShown && (
        <View
          onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
          style={styles.fill}
        >
          {/* A match scrolls its page's text to the top edge, where the button would cover it. */}
          {hasAnyText && !find?.activeMatch && <CopyAllButton pages={pages} />}
          {/* A hidden screen can have no size. FlashList would then mount every row. */}
          {listHeight !== 0 && (
            <PageTextList
              key={pageOrder}
              documentId={documentId}
              pages={pages}
              position={position}
              find={find}
              height={listHeight ?? 0}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  aboveList: { flexGrow: 0, maxHeight: '70%' },
  status: { paddingHorizontal: GUTTER },
});
