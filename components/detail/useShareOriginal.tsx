import { useEffect, useRef, useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { CancellationError, rejectOnAbort } from '@/lib/foundation/errors/cancellation';
import type { ExportedFile } from '@/lib/features/sharing/exportedFile';
import {
  exportImportedFile,
  findShareableOriginal,
} from '@/lib/features/sharing/exportImportedFile';
import { exportPagesAsPdf, PageExportError } from '@/lib/features/sharing/exportPagesAsPdf';
import { commonStrings } from '@/lib/i18n/common';
import { sharingStrings as strings } from '@/lib/i18n/sharing';
import { logError } from '@/lib/services/logger';

type ShareState =
  | { step: 'idle' }
  | { step: 'choosing'; originalPath: string }
  | { step: 'exporting'; exportedPageCount: number };

interface ShareOriginal {
  shareOriginal: () => void;
  /** The choice of file or the progress of the export, while there is one. */
  shareSheet: ReactNode;
}

export function useShareOriginal(document: LibraryDocument): ShareOriginal {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction } = useAction();
  const [state, setState] = useState<ShareState>({ step: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancelShare(): void {
    abortControllerRef.current?.abort();
    setState({ step: 'idle' });
  }

  /** A cancelled `exportFile` is not waited for, so that the next share can start at once. */
  async function shareExport(
    exportFile: (signal: AbortSignal) => Promise<ExportedFile>,
  ): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      const file = await rejectOnAbort(exportFile(signal), signal).finally(() =>
        setState({ step: 'idle' }),
      );
      await runtime.shareSheet.shareFile(runtime.fileStore.getUri(file.path), file.mimeType);
    } catch (error) {
      if (error instanceof CancellationError) return;
      if (!(error instanceof PageExportError)) throw error;
      logError(runtime.logger, 'exportPagesAsPdf', error.cause);
      showToast({ message: strings.pageUnreadable(error.pageNumber), tone: 'error' });
    }
  }

  function shareImportedFile(originalPath: string): Promise<void> {
    return shareExport((signal) => exportImportedFile(runtime, document, originalPath, signal));
  }

  function shareCurrentPages(): Promise<void> {
    setState({ step: 'exporting', exportedPageCount: 0 });
    return shareExport((signal) =>
      exportPagesAsPdf(runtime, document, {
        signal,
        onProgress(exportedPageCount) {
          if (!signal.aborted) setState({ step: 'exporting', exportedPageCount });
        },
      }),
    );
  }

  async function chooseExport(): Promise<void> {
    const originalPath = await findShareableOriginal(runtime.fileStore, document);
    if (originalPath === null) await shareCurrentPages();
    else if (document.isEdited) setState({ step: 'choosing', originalPath });
    else await shareImportedFile(originalPath);
  }

  const shareSheet = state.step !== 'idle' && (
    <Sheet
      title={state.step === 'exporting' ? strings.preparingPdf : strings.shareOriginal}
      onClose={cancelShare}
    >
      {state.step === 'exporting' ? (
        <ExportProgress
          exportedPageCount={state.exportedPageCount}
          pageCount={document.pageCount}
        />
      ) : (
        <RowGroup>
          <ActionRow
            label={strings.currentPages}
            description={strings.currentPagesDescription(document.pageCount)}
            icon="file-pdf-box"
            color="primaryText"
            hasChevron
            onPress={() => runAction(shareCurrentPages)}
          />
          <ActionRow
            label={strings.uneditedFile}
            description={strings.uneditedFileDescription}
            icon="file-restore-outline"
            color="warning"
            hasChevron
            onPress={() => runAction(() => shareImportedFile(state.originalPath))}
          />
        </RowGroup>
      )}
      <Button label={commonStrings.cancel} variant="outlined" onPress={cancelShare} />
    </Sheet>
  );

  return { shareOriginal: () => void runAction(chooseExport), shareSheet };
}

interface ExportProgressProps {
  exportedPageCount: number;
  pageCount: number;
}

function ExportProgress({ exportedPageCount, pageCount }: ExportProgressProps): ReactNode {
  return (
    <>
      <ProgressBar label={strings.preparingPdf} fraction={exportedPageCount / pageCount} />
      <AppText variant="secondary" color="textSecondary">
        {commonStrings.pagePosition(Math.min(exportedPageCount + 1, pageCount), pageCount)}
      </AppText>
    </>
  );
}
