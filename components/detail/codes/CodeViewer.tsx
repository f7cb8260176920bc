import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useGoBack } from '@/hooks/useGoBack';
import type { CodeEntry } from '@/lib/features/passes/codeEntries';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { getFormatName } from '@/lib/i18n/codes';
import { codeCardStrings as strings, commonStrings, passStrings } from '@/lib/i18n/strings';
import { useGetDocumentQuery } from '@/lib/store/documentsApi';

import { CodePager } from './CodePager';

interface CodeViewerProps {
  /** A swipe stays within one of these lists. Undefined while they are loading. */
  entryLists: readonly (readonly CodeEntry[])[] | undefined;
  initialEntryId: string;
  today: CalendarDate;
  isError: boolean;
  onRetry: () => void;
}

function formatScanHint({ code, pass }: CodeEntry): string {
  return pass ? passStrings.scanHint : strings.formatScanHint(getFormatName(code.format));
}

/** Shows the list of `entryLists` that contains `initialEntryId`, or a loading or error state. */
export function CodeViewer({
  entryLists,
  initialEntryId,
  today,
  isError,
  onRetry,
}: CodeViewerProps): ReactNode {
  const goBack = useGoBack();
  const [entryId, setEntryId] = useState(initialEntryId);
  const isCurrentEntry = ({ id }: CodeEntry): boolean => id === entryId;
  const entries = entryLists?.find((list) => list.some(isCurrentEntry)) ?? [];
  const entry = entries.find(isCurrentEntry);
  const { data: document } = useGetDocumentQuery(entry?.code.documentId ?? '', { skip: !entry });

  function renderContent(): ReactNode {
    if (entry) {
      return (
        <CodePager
          entries={entries}
          index={entries.indexOf(entry)}
          today={today}
          onChange={({ id }) => setEntryId(id)}
        />
      );
    }
    if (isError) return <LoadFailedState onRetry={onRetry} />;
    if (!entryLists) return <LoadingState />;
    return (
      <EmptyState
        icon="qrcode-remove"
        title={strings.notFoundTitle}
        message={strings.notFoundMessage}
      >
        <Button label={commonStrings.back} onPress={goBack} />
      </EmptyState>
    );
  }

  return (
    <ScreenScaffold
      title={document?.title ?? strings.title}
      subtitle={entry && formatScanHint(entry)}
      leading="close"
    >
      {renderContent()}
    </ScreenScaffold>
  );
}
