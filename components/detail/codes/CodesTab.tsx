import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AddCodeButton } from '@/components/add-code/AddCodeButton';
import { RecognitionBanner } from '@/components/detail/RecognitionBanner';
import { TabMessage } from '@/components/detail/TabMessage';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { useToday } from '@/hooks/useToday';
import type { PageImage } from '@/lib/features/pages/page';
import { listCodeEntries, type CodeEntry } from '@/lib/features/passes/codeEntries';
import { codeCardStrings as strings } from '@/lib/i18n/strings';
import { getCodeRoute } from '@/lib/navigation/routes';
import { useGetRecognitionSummaryQuery } from '@/lib/store/documentsApi';
import { useGetDocumentCodesQuery } from '@/lib/store/passesApi';
import { GUTTER } from '@/lib/theme/metrics';

import { CodeCard } from './CodeCard';
import { PassRow } from './PassRow';
import { useInitialScroll } from './useInitialScroll';

interface CodesTabProps {
  documentId: string;
  pages: readonly PageImage[];
  /** The current page, which a typed code is added to. */
  pageIndex: number;
  /** The code that a search matched. The list opens at its card, which is highlighted. */
  initialCodeId?: string;
}

export function CodesTab({
  documentId,
  pages,
  pageIndex,
  initialCodeId,
}: CodesTabProps): ReactNode {
  const router = useRouter();
  const today = useToday();
  const { currentData, isError, refetch } = useGetDocumentCodesQuery(documentId);
  const entries = currentData && listCodeEntries(currentData.rankedCodes, today);
  const initialIndex = entries?.findIndex(({ id }) => id === initialCodeId) ?? -1;
  const initialScrollProps = useInitialScroll<CodeEntry>(initialIndex);
  if (isError) return <LoadFailedState onRetry={refetch} />;
  if (!entries) return <LoadingState />;

  function renderEntry({ id, code, pass }: CodeEntry): ReactElement {
    const props = {
      code,
      pageNumber: pages.findIndex((page) => page.id === code.pageId) + 1,
      isHighlighted: id === initialCodeId,
      onShow: () => router.navigate(getCodeRoute(documentId, id)),
    };
    return pass ? <PassRow {...props} pass={pass} today={today} /> : <CodeCard {...props} />;
  }

  return (
    <FlatList
      {...initialScrollProps}
      data={entries}
      initialNumToRender={4}
      windowSize={5}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={<RecognitionBanner documentId={documentId} step="codeScan" />}
      ListEmptyComponent={<NoCodesMessage documentId={documentId} />}
      ListFooterComponent={<AddCodeButton documentId={documentId} pageId={pages[pageIndex]?.id} />}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.list}
    />
  );
}

function NoCodesMessage({ documentId }: { documentId: string }): ReactNode {
  const { currentData: summary } = useGetRecognitionSummaryQuery(documentId);
  if (summary?.codeScanStatus !== 'done') return null;
  return <TabMessage icon="qrcode" title={strings.noCodesTitle} message={strings.noCodesMessage} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  footer: { marginTop: 10 },
});
