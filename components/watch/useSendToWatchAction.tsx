import { useState, type ReactNode } from 'react';

import type { ToolbarAction } from '@/components/Toolbar';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppSelector } from '@/hooks/useStore';
import {
  MAX_SENT_DOCUMENT_COUNT,
  sendDocuments,
  type SendResult,
} from '@/lib/features/watch/sendDocuments';
import { watchStrings } from '@/lib/i18n/strings';
import { isLinkUnavailable, selectLinkStatus } from '@/lib/store/watchSlice';

import { SendResultSheet } from './SendResultSheet';

/**
 * Returns the toolbar action that sends `documentIds`, and the sheet that lists those that were not
 * queued.
 */
export function useSendToWatchAction(
  documentIds: readonly string[],
  onDone: () => void,
): { action: ToolbarAction; sheet: ReactNode } {
  const runtime = useRuntime();
  const { syncQuality } = useSettings();
  const showToast = useShowToast();
  const { runAction, isPending } = useAction();
  const linkStatus = useAppSelector(selectLinkStatus);
  const [results, setResults] = useState<SendResult[] | null>(null);

  async function sendSelectedDocuments(): Promise<void> {
    if (documentIds.length > MAX_SENT_DOCUMENT_COUNT) {
      const message = watchStrings.formatTooManyDocuments(MAX_SENT_DOCUMENT_COUNT);
      return showToast({ message, tone: 'error' });
    }
    const newResults = await sendDocuments(runtime, documentIds, syncQuality);
    if (isLinkUnavailable(linkStatus) || newResults.some(({ outcome }) => outcome !== 'queued')) {
      return setResults(newResults);
    }
    runtime.haptics.play('success');
    showToast({ message: watchStrings.formatSendingCount(newResults.length) });
    onDone();
  }

  function closeSheet(): void {
    setResults(null);
    onDone();
  }

  return {
    action: {
      label: watchStrings.toolbarAction,
      icon: 'watch',
      isDisabled: documentIds.length === 0 || isPending,
      onPress: () => void runAction(sendSelectedDocuments),
    },
    sheet: results && <SendResultSheet results={results} onClose={closeSheet} />,
  };
}
