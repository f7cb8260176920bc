import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { RecognitionBanner } from '@/components/detail/RecognitionBanner';
import { TabMessage } from '@/components/detail/TabMessage';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import type { LibraryDocument } from '@/lib/features/documents/document';
import type { PageImage } from '@/lib/features/pages/page';
import { codeCardStrings as strings } from '@/lib/i18n/codeCards';
import { useGetRecognitionSummaryQuery, useListCodesQuery } from '@/lib/store/documentsApi';
import { GUTTER } from '@/lib/theme/metrics';

import { CodeCard } from './CodeCard';
import { useInitialScroll } from './useInitialScroll';

interface CodesTabProps {
  document: LibraryDocument;
  pages: readonly PageImage[];
  /** The code that a search matched. The list opens at its card, which is highlighted. */
  initialCodeId?: string;
}

export function CodesTab({ document, pages, initialCodeId }: CodesTabProps): ReactNode {
  const { currentData: codes, isError, refetch } = useListCodesQuery(document.id);
  const initialIndex = codes?.findIndex(({ id }) => id === initialCodeId) ?? -1;
  const initialScrollProps = useInitialScroll<DetectedCode>(initialIndex);
  if (isError) return <LoadFailedState onRetry={refetch} />;
  if (!codes) return <LoadingState />;

  return (
    <FlatList
      {...initialScrollProps}
      data={codes}
      initialNumToRender={4}
      windowSize={5}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <CodeCard
          code={item}
          pageNumber={pages.findIndex((page) => page.id === item.pageId) + 1}
          referenceTime={document.createdAt}
          isHighlighted={item.id === initialCodeId}
        />
      )}
      ListHeaderComponent={<RecognitionBanner documentId={document.id} step="codeScan" />}
      ListEmptyComponent={<NoCodesMessage documentId={document.id} />}
      contentContainerStyle={styles.list}
    />
  );
}

function NoCodesMessage({ documentId }: { documentId: string }): ReactNode {
  const { currentData: summary } = useGetRecognitionSummaryQuery(documentId);
  if (summary?.codeScanStatus !== 'done') return null;
  return <TabMessage icon="qrcode" title={strings.noCodesTitle} message={strings.noCodesMessage} />;
}

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER } });
