import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { InlineAlert } from '@/components/InlineAlert';
import { Row, ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getWalletFormat } from '@/lib/features/pages/walletPass';
import {
  countPagesAwaitingText,
  listFormats,
  type ShareFormat,
  type ShareSelection,
} from '@/lib/features/sharing/shareSelection';
import { sharingStrings as strings } from '@/lib/i18n/strings';
import { useCountMissingDetailsQuery } from '@/lib/store/sharingApi';

import type { ShareChoice } from './useExport';

const QUALITY_OPTIONS = (['small', 'full'] as const).map((value) => ({
  value,
  label: strings[value],
}));

const FORMAT_ROWS = {
  pdf: { icon: 'file-pdf-box', color: 'primaryText' },
  combinedPdf: { icon: 'file-pdf-box', color: 'primaryText' },
  zip: { icon: 'folder-zip-outline', color: 'violet' },
  originalFile: { icon: 'file-outline', color: 'violet' },
  walletFile: { icon: 'file-outline', color: 'violet' },
  uneditedFile: { icon: 'file-restore-outline', color: 'warning' },
} as const;

function getRowName(
  format: ShareFormat,
  { documents, originalPath }: ShareSelection,
): keyof typeof FORMAT_ROWS {
  switch (format) {
    case 'pdf':
      return documents.length > 1 ? 'combinedPdf' : 'pdf';
    case 'zip':
      return 'zip';
    case 'original':
      if (documents[0]?.isEdited) return 'uneditedFile';
      return getWalletFormat(originalPath ?? '') ? 'walletFile' : 'originalFile';
  }
}

function describeFormat(
  format: ShareFormat,
  selection: ShareSelection,
): ComponentProps<typeof Row> {
  const name = getRowName(format, selection);
  return { ...FORMAT_ROWS[name], label: strings[name], description: strings[`${name}Description`] };
}

/**
 * Reports the documents of `selection` whose details the spreadsheet will lack. If no document has
 * an amount, they are not receipts, and missing amounts are not reported.
 */
function MissingDetailsAlert({ selection }: { selection: ShareSelection }): ReactNode {
  const documentIds = selection.documents.map(({ id }) => id);
  const { data: counts } = useCountMissingDetailsQuery(documentIds);
  if (!counts) return null;
  const { unanalyzedCount, missingAmountCount } = counts;
  if (unanalyzedCount > 0) {
    return <InlineAlert tone="info" title={strings.formatPendingDetails(unanalyzedCount)} />;
  }
  if (missingAmountCount === 0 || missingAmountCount === documentIds.length) return null;
  return <InlineAlert tone="info" title={strings.formatMissingAmounts(missingAmountCount)} />;
}

interface ShareOptionsProps {
  selection: ShareSelection;
  choice: ShareChoice;
  onChange: (choice: ShareChoice) => void;
}

/** Shows the formats of `selection` as radio buttons, or as a plain row if it has only one. */
function FormatOptions({ selection, choice, onChange }: ShareOptionsProps): ReactNode {
  const formats = listFormats(selection);
  if (formats.length === 1) {
    return (
      <RowGroup>
        <Row {...describeFormat(choice.format, selection)} />
      </RowGroup>
    );
  }
  return (
    <View role="radiogroup" aria-label={strings.format}>
      <RowGroup>
        {formats.map((format) => (
          <ToggleRow
            key={format}
            {...describeFormat(format, selection)}
            testID={`share-as-${format}`}
            role="radio"
            isChecked={format === choice.format}
            onChange={() => onChange({ ...choice, format })}
          />
        ))}
      </RowGroup>
    </View>
  );
}

export function ShareOptions({ selection, choice, onChange }: ShareOptionsProps): ReactNode {
  const isGenerated = choice.format !== 'original';
  const pendingPageCount = countPagesAwaitingText(selection);
  return (
    <>
      <FormatOptions selection={selection} choice={choice} onChange={onChange} />
      {isGenerated && (
        <View>
          <SectionHeader label={strings.fileSize} />
          <SegmentedControl
            label={strings.fileSize}
            role="radio"
            options={QUALITY_OPTIONS}
            value={choice.quality}
            onChange={(quality) => onChange({ ...choice, quality })}
          />
        </View>
      )}
      {choice.format === 'pdf' && pendingPageCount > 0 && (
        <InlineAlert tone="info" title={strings.formatPendingText(pendingPageCount)} />
      )}
      {choice.format === 'zip' && <MissingDetailsAlert selection={selection} />}
    </>
  );
}
