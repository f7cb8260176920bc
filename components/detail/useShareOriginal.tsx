import { useEffect, useState, type ReactNode } from 'react';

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
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import {
  exportImportedFile,
  exportPagesAsPdf,
  PageExportError,
  type ExportedFile,
} from '@/lib/features/sharing/exportDocument';
import { commonStrings } from '@/lib/i18n/common';
import { sharingStrings as strings } from '@/lib/i18n/sharing';

type ShareState =
  | { step: 'idle' | 'choosing' }
  | { step: 'exporting'; exportedPageCount: number; abortController: AbortController };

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
  const closeSheet = (): void => setState({ step: 'idle' });

  // Closing the progress sheet or leaving the screen cancels the export.
  const activeController = state.step === 'exporting' ? state.abortController : null;
  useEffect(() => () => activeController?.abort(), [activeController]);

  async function shareExport(exportFile: () => Promise<ExportedFile>): Promise<void> {
    await runAction(async () => {
      try {
        const file = await exportFile().finally(closeSheet);
        await runtime.shareSheet.shareFile(runtime.fileStore.getUri(file.path), file.mimeType);
      } catch (error) {
        if (error instanceof CancellationError) return;
        if (!(error instanceof PageExportError)) throw error;
        showToast({ message: strings.pageUnreadable(error.pageNumber), tone: 'error' });
      }
    });
  }

  function shareImportedFile(): void {
    void shareExport(() => exportImportedFile(runtime, document));
  }

  function shareCurrentPages(): void {
    void shareExport(() => {
      const abortController = new AbortController();
      setState({ step: 'exporting', exportedPageCount: 0, abortController });
      return exportPagesAsPdf(runtime, document, {
        signal: abortController.signal,
        onProgress: (exportedPageCount) =>
          setState((current) =>
            current.step === 'exporting' ? { ...current, exportedPageCount } : current,
          ),
      });
    });
  }

  function shareOriginal(): void {
    if (document.originalPath === null) shareCurrentPages();
    else if (document.isEdited) setState({ step: 'choosing' });
    else shareImportedFile();
  }

  const shareSheet = state.step !== 'idle' && (
    <Sheet
      title={state.step === 'exporting' ? strings.preparingPdf : strings.shareOriginal}
      onClose={closeSheet}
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
            onPress={shareCurrentPages}
          />
          <ActionRow
            label={strings.uneditedFile}
            description={strings.uneditedFileDescription}
            icon="file-restore-outline"
            color="warning"
            hasChevron
            onPress={shareImportedFile}
          />
        </RowGroup>
      )}
      <Button label={commonStrings.cancel} variant="outlined" onPress={closeSheet} />
    </Sheet>
  );

  return { shareOriginal, shareSheet };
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
