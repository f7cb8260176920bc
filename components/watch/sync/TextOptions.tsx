import type { ReactNode } from 'react';

import { ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { isOutstanding } from '@/lib/features/recognition/recognitionStatus';
import { summarizeText, type SyncOptions } from '@/lib/features/watch/syncOptions';
import type { WatchSelection } from '@/lib/features/watch/watchItem';
import { MAX_TEXT_LENGTH } from '@/lib/features/watch/watchText';
import { countCharacters } from '@/lib/foundation/text/typedText';
import { commonStrings, watchStrings } from '@/lib/i18n/strings';

import type { SelectionProps } from './selectionProps';

function describeTextLength(characterCount: number, { recognition }: SyncOptions): string {
  if (characterCount > MAX_TEXT_LENGTH)
    return watchStrings.formatTextCut(MAX_TEXT_LENGTH, characterCount);
  if (isOutstanding(recognition.ocrStatus)) return watchStrings.textRecognizing;
  if (characterCount > 0) return watchStrings.formatTextLength(characterCount);
  return recognition.ocrStatus === 'failed' ? watchStrings.textFailed : commonStrings.noText;
}

function describeText(options: SyncOptions, selection: WatchSelection): string {
  const { selectedPages, wholeDocument } = watchStrings.textScopes;
  return watchStrings.formatTextDescription(
    selection.pageIds.length > 0 ? selectedPages : wholeDocument,
    describeTextLength(summarizeText(options, selection).characterCount, options),
  );
}

export function TextOptions({ options, selection, onChange }: SelectionProps): ReactNode {
  const { notes } = options.libraryDocument;
  return (
    <RowGroup>
      <ToggleRow
        role="checkbox"
        label={watchStrings.extractedText}
        description={describeText(options, selection)}
        icon="text"
        color="success"
        isChecked={selection.includeText}
        onChange={(includeText) => onChange({ includeText })}
      />
      {notes !== '' && (
        <ToggleRow
          role="checkbox"
          label={commonStrings.notes}
          description={watchStrings.formatTextLength(countCharacters(notes))}
          icon="note-text-outline"
          color="warning"
          isChecked={selection.includeNotes}
          onChange={(includeNotes) => onChange({ includeNotes })}
        />
      )}
    </RowGroup>
  );
}
