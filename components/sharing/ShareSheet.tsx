import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { Sheet } from '@/components/Sheet';
import {
  countPages,
  getDefaultFormat,
  type ShareFormat,
  type ShareSelection,
} from '@/lib/features/sharing/shareSelection';
import { commonStrings, sharingStrings as strings } from '@/lib/i18n/strings';

import { ShareOptions } from './ShareOptions';
import { ShareProgress } from './ShareProgress';
import { SkippedDocumentsSheet } from './SkippedDocumentsSheet';
import { useByteCountEstimate } from './useByteCountEstimate';
import { useExport, type ShareChoice } from './useExport';

interface ShareSheetProps {
  selection: ShareSelection;
  onClose: () => void;
}

function getHeading({ documents, pageNumber }: ShareSelection): string {
  if (pageNumber !== null) return strings.formatPageHeading(pageNumber);
  const [document] = documents;
  return document && documents.length === 1
    ? strings.formatDocumentHeading(document.title)
    : strings.formatDocumentsHeading(documents.length);
}

function describeSize(
  format: ShareFormat,
  pageCount: number,
  byteCount: number | null | undefined,
): string {
  if (byteCount === null) return commonStrings.formatPageCount(pageCount);
  if (format === 'original') {
    return byteCount === undefined ? strings.pendingFileSize : strings.formatFileSize(byteCount);
  }
  return byteCount === undefined
    ? strings.formatPendingSize(pageCount)
    : strings.formatSize(pageCount, byteCount);
}

/**
 * Shows the format and size options for `selection`, then the export's progress. Unmounting cancels
 * the export.
 */
export function ShareSheet({ selection, onClose }: ShareSheetProps): ReactNode {
  const [choice, setChoice] = useState<ShareChoice>({
    format: getDefaultFormat(selection),
    quality: 'small',
  });
  const [state, startExport] = useExport(selection, onClose);
  const estimate = useByteCountEstimate(selection, choice, state.step !== 'choosing');
  const heading = getHeading(selection);
  const pageCount = countPages(selection);

  if (state.step === 'incomplete') {
    return <SkippedDocumentsSheet documents={state.skippedDocuments} onClose={onClose} />;
  }
  const isExporting = state.step === 'exporting';
  // Stays mounted during the export, so that a double tap cannot hit Cancel.
  const shareButton = (
    <Button
      testID="share-submit"
      label={strings.share}
      icon="export-variant"
      isPending={isExporting}
      waitsForSheet
      onPress={() => startExport(choice)}
    />
  );

  return (
    <Sheet title={heading} isTitleHidden footer={shareButton} onClose={onClose}>
      <View style={styles.header}>
        <AppText role="heading" variant="header" numberOfLines={2}>
          {heading}
        </AppText>
        <AppText variant="secondary" color="textSecondary" accessibilityLiveRegion="polite">
          {describeSize(choice.format, pageCount, isExporting ? (estimate ?? null) : estimate)}
        </AppText>
      </View>
      {isExporting ? (
        <ShareProgress
          format={choice.format}
          exportedPageCount={state.exportedPageCount}
          pageCount={pageCount}
          onCancel={onClose}
        />
      ) : (
        <>
          {/* Above the options, which overflow the sheet at a large font scale. */}
          {state.failure && <InlineAlert tone="error" {...state.failure} />}
          <ShareOptions selection={selection} choice={choice} onChange={setChoice} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: 2 } });
