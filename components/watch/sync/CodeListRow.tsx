import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowButton } from '@/components/RowButton';
import { Spinner } from '@/components/Spinner';
import { useAction } from '@/hooks/useAction';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { retryRecognition } from '@/lib/features/recognition/recognitionStatus';
import { isFindingCodes, type SyncOptions } from '@/lib/features/watch/syncOptions';
import { commonStrings, watchStrings } from '@/lib/i18n/strings';

import { CodeRow } from './CodeRow';
import type { SelectionProps } from './selectionProps';

const COLLAPSED_CODE_COUNT = 2;

type CodeListRowData =
  | { kind: 'findingCodes' | 'codeScanFailed' }
  | { kind: 'code'; code: DetectedCode }
  | { kind: 'more'; hiddenCount: number };

/**
 * Lists the rows of the Codes group. Unless `isExpanded`, a `more` row replaces the codes of
 * `options` after `COLLAPSED_CODE_COUNT`, if there are at least two.
 */
export function listCodeRows(options: SyncOptions, isExpanded: boolean): CodeListRowData[] {
  const hiddenCount = isExpanded ? 0 : options.codes.length - COLLAPSED_CODE_COUNT;
  const codes = hiddenCount > 1 ? options.codes.slice(0, COLLAPSED_CODE_COUNT) : options.codes;
  const rows: CodeListRowData[] = [];
  if (isFindingCodes(options)) rows.push({ kind: 'findingCodes' });
  if (options.recognition.codeScanStatus === 'failed') rows.push({ kind: 'codeScanFailed' });
  rows.push(...codes.map((code) => ({ kind: 'code' as const, code })));
  if (hiddenCount > 1) rows.push({ kind: 'more', hiddenCount });
  return rows;
}

interface CodeListRowProps extends SelectionProps {
  row: CodeListRowData;
  onExpand: () => void;
}

export function CodeListRow({ row, onExpand, ...selectionProps }: CodeListRowProps): ReactNode {
  const palette = usePalette();
  const { libraryDocument, recognition } = selectionProps.options;

  switch (row.kind) {
    case 'findingCodes':
      return (
        <Row
          label={watchStrings.lookingForCodes}
          description={watchStrings.formatFindingProgress(
            recognition.codeScanFinishedPageCount,
            recognition.pageCount,
          )}
          icon="barcode-scan"
          color="violet"
          trailing={<Spinner color={palette.primaryText} />}
        />
      );
    case 'codeScanFailed':
      return <CodeScanFailedRow documentId={libraryDocument.id} />;
    case 'code':
      return <CodeRow code={row.code} {...selectionProps} />;
    case 'more':
      return (
        <Button
          label={watchStrings.formatMoreCodes(row.hiddenCount)}
          variant="plain"
          isCompact
          onPress={onExpand}
        />
      );
  }
}

function CodeScanFailedRow({ documentId }: { documentId: string }): ReactNode {
  const runtime = useRuntime();
  const { runAction } = useAction();
  return (
    <Row
      label={watchStrings.codeScanFailed}
      icon="alert-circle-outline"
      color="danger"
      trailing={
        <RowButton
          label={commonStrings.retry}
          icon="refresh"
          onPress={() => runAction(() => retryRecognition(runtime, documentId))}
        />
      }
    />
  );
}
