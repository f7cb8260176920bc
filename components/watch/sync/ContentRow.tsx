import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/CardSegment';
import { Row, ToggleRow } from '@/components/Row';
import { useAction } from '@/hooks/useAction';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { isOutstanding, retryRecognition } from '@/lib/features/recognition/recognitionStatus';
import type { SelectionChanges } from '@/lib/features/watch/selection';
import { isFindingCodes, summarizeText, type SyncOptions } from '@/lib/features/watch/syncOptions';
import type { WatchSelection } from '@/lib/features/watch/watchItem';
import { MAX_TEXT_LENGTH } from '@/lib/features/watch/watchText';
import { countCharacters } from '@/lib/foundation/text/typedText';
import { commonStrings } from '@/lib/i18n/common';
import { watchStrings } from '@/lib/i18n/watch';

import { CodeRow } from './CodeRow';

type ContentRowData =
  | { kind: 'text' | 'notes' | 'findingCodes' | 'codeScanFailed' }
  | { kind: 'code'; code: DetectedCode };

/** Lists the rows of the "Text and codes" group. */
export function listContentRows(options: SyncOptions): ContentRowData[] {
  const rows: ContentRowData[] = [{ kind: 'text' }];
  if (options.libraryDocument.notes !== '') rows.push({ kind: 'notes' });
  if (isFindingCodes(options)) rows.push({ kind: 'findingCodes' });
  if (options.recognition.codeScanStatus === 'failed') rows.push({ kind: 'codeScanFailed' });
  return [...rows, ...options.codes.map((code) => ({ kind: 'code' as const, code }))];
}

function describeTextLength(characterCount: number, { recognition }: SyncOptions): string {
  if (characterCount > MAX_TEXT_LENGTH)
    return watchStrings.textCut(MAX_TEXT_LENGTH, characterCount);
  if (isOutstanding(recognition.ocrStatus)) return watchStrings.textRecognizing;
  if (characterCount > 0) return watchStrings.textLength(characterCount);
  return recognition.ocrStatus === 'failed' ? watchStrings.textFailed : commonStrings.noText;
}

function describeText(options: SyncOptions, selection: WatchSelection): string {
  const { selectedPages, wholeDocument } = watchStrings.textScopes;
  return watchStrings.formatTextDescription(
    selection.pageIds.length > 0 ? selectedPages : wholeDocument,
    describeTextLength(summarizeText(options, selection).characterCount, options),
  );
}

interface RowControlProps {
  row: ContentRowData;
  options: SyncOptions;
  selection: WatchSelection;
  onChange: (changes: SelectionChanges) => void;
}

export function ContentRow({
  isFirst,
  isLast,
  ...controlProps
}: RowControlProps & { isFirst: boolean; isLast: boolean }): ReactNode {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <RowControl {...controlProps} />
    </CardSegment>
  );
}

function RowControl({ row, options, selection, onChange }: RowControlProps): ReactNode {
  const palette = usePalette();
  const { libraryDocument, recognition } = options;

  switch (row.kind) {
    case 'text':
      return (
        <ToggleRow
          role="checkbox"
          label={watchStrings.extractedText}
          description={describeText(options, selection)}
          icon="text"
          color="success"
          isChecked={selection.includeText}
          onChange={(includeText) => onChange({ includeText })}
        />
      );
    case 'notes':
      return (
        <ToggleRow
          role="checkbox"
          label={commonStrings.notes}
          description={watchStrings.textLength(countCharacters(libraryDocument.notes))}
          icon="note-text-outline"
          color="warning"
          isChecked={selection.includeNotes}
          onChange={(includeNotes) => onChange({ includeNotes })}
        />
      );
    case 'findingCodes':
      return (
        <Row
          label={watchStrings.codes}
          description={watchStrings.findingProgress(
            recognition.codeScanFinishedPageCount,
            recognition.pageCount,
          )}
          icon="barcode-scan"
          color="violet"
          trailing={<ActivityIndicator aria-hidden color={palette.primaryText} />}
        />
      );
    case 'codeScanFailed':
      return <CodeScanFailedRow documentId={libraryDocument.id} />;
    case 'code':
      return (
        <CodeRow code={row.code} options={options} selection={selection} onChange={onChange} />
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
        <Button
          label={commonStrings.retry}
          variant="tinted"
          isCompact
          onPress={() => runAction(() => retryRecognition(runtime, documentId))}
        />
      }
    />
  );
}
