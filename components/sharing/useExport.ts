import { useEffect, useRef, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useRuntime } from '@/hooks/useRuntime';
import {
  ExportTooLargeError,
  NoReadableDocumentError,
  PageExportError,
} from '@/lib/features/sharing/exportErrors';
import type { ShareQuality } from '@/lib/features/sharing/pageJpegs';
import type {
  SharedDocument,
  ShareFormat,
  ShareSelection,
} from '@/lib/features/sharing/shareSelection';
import { CancellationError, rejectOnAbort } from '@/lib/foundation/errors/cancellation';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { commonStrings, sharingStrings as strings } from '@/lib/i18n/strings';

export interface ShareChoice {
  format: ShareFormat;
  quality: ShareQuality;
}

interface Failure {
  title: string;
  message: string;
}

type ExportState =
  | { step: 'choosing'; failure: Failure | null }
  | { step: 'exporting'; exportedPageCount: number }
  | { step: 'incomplete'; skippedDocuments: SharedDocument[] };

function describeFailure(error: unknown): Failure | null {
  if (error instanceof PageExportError) return strings.formatUnreadablePage(error.pageNumber);
  if (error instanceof NoReadableDocumentError) return strings.noReadableDocument;
  if (error instanceof ExportTooLargeError) return strings.tooLarge;
  return isStorageFullError(error) ? commonStrings.storageFull : null;
}

/** Exports `selection` and opens the system share sheet. Unmounting cancels the export. */
export function useExport(
  selection: ShareSelection,
  onComplete: () => void,
): [ExportState, (choice: ShareChoice) => void] {
  const runtime = useRuntime();
  const { runAction } = useAction();
  const [state, setState] = useState<ExportState>({ step: 'choosing', failure: null });
  const abortControllerRef = useRef<AbortController>(null);

  useKeepAwake(runtime, state.step === 'exporting');
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareSelection(choice: ShareChoice): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const reportProgress = (exportedPageCount: number): void =>
      setState({ step: 'exporting', exportedPageCount });
    reportProgress(0);
    try {
      // The PDF and ZIP code must not be evaluated at launch.
      const { exportSelection } = await import('@/lib/features/sharing/exportSelection');
      const { path, mimeType, skippedDocuments } = await rejectOnAbort(
        exportSelection(runtime, selection, { ...choice, signal, onProgress: reportProgress }),
        signal,
      );
      if (skippedDocuments.length > 0) setState({ step: 'incomplete', skippedDocuments });
      else onComplete();
      await runtime.shareSheet.shareFile(runtime.fileStore.getUri(path), mimeType);
    } catch (error) {
      if (error instanceof CancellationError) return;
      const failure = describeFailure(error);
      setState({ step: 'choosing', failure });
      if (!failure) throw error;
    }
  }

  return [state, (choice) => void runAction(() => shareSelection(choice))];
}
