import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useToday } from '@/hooks/useToday';
import { listCodeEntries } from '@/lib/features/passes/codeEntries';
import { useGetDocumentCodesQuery } from '@/lib/store/passesApi';

import { CodeViewer } from './CodeViewer';

/**
 * Pages through one document's codes. Passes and other codes are separate lists, so that a swipe
 * from a pass never shows an advertisement's code.
 */
export function CodeScreen(): ReactNode {
  const today = useToday();
  const { documentId, codeId } = useLocalSearchParams<{ documentId: string; codeId: string }>();
  const { currentData, isError, refetch } = useGetDocumentCodesQuery(documentId);
  const entries = currentData && listCodeEntries(currentData.rankedCodes, today);
  const entryLists = entries && [
    entries.filter(({ pass }) => pass !== null),
    entries.filter(({ pass }) => pass === null),
  ];

  return (
    <CodeViewer
      key={codeId}
      entryLists={entryLists}
      initialEntryId={codeId}
      today={today}
      isError={isError}
      onRetry={refetch}
    />
  );
}
