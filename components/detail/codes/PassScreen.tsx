import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useToday } from '@/hooks/useToday';
import { useListDayPassesQuery } from '@/lib/store/passesApi';

import { CodeViewer } from './CodeViewer';

/**
 * Pages through the passes of one Up next card, across documents. The query uses the route's
 * `date`, so the passes stay on screen after midnight.
 */
export function PassScreen(): ReactNode {
  const today = useToday();
  const { date, entryId } = useLocalSearchParams<{ date: string; entryId: string }>();
  const { currentData: groups, isError, refetch } = useListDayPassesQuery(date);

  return (
    <CodeViewer
      key={entryId}
      entryLists={groups}
      initialEntryId={entryId}
      today={today}
      isError={isError}
      onRetry={refetch}
    />
  );
}
