import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { NewDocumentSheet } from '@/components/document-form/NewDocumentSheet';
import { IconButton } from '@/components/IconButton';
import { PagePicture } from '@/components/PagePicture';
import { RowGroup } from '@/components/RowGroup';
import { useAction } from '@/hooks/useAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import type { DocumentInfo } from '@/lib/features/documents/document';
import {
  combineInfo,
  getTotalPageCount,
  type MergeCandidate,
} from '@/lib/features/merge/mergeCandidates';
import { mergeDocuments } from '@/lib/features/merge/mergeDocuments';
import { restoreDocuments } from '@/lib/features/trash/trashActions';
import { commonStrings, splitMergeStrings as strings } from '@/lib/i18n/strings';

interface MergeSheetProps {
  /** In the order in which they were selected. */
  candidates: readonly MergeCandidate[];
  /** Called on Cancel only. */
  onClose: () => void;
  onMerged: () => void;
}

export function MergeSheet({ candidates, onClose, onMerged }: MergeSheetProps): ReactNode {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction, isPending } = useAction();
  const isLargeText = useIsLargeText();
  const [documents, setDocuments] = useState(candidates);
  const documentIds = documents.map(({ id }) => id);
  const hasOriginal = documents.some(({ originalPath }) => originalPath !== null);

  function moveDocument(document: MergeCandidate, toIndex: number): void {
    const otherDocuments = documents.filter((candidate) => candidate !== document);
    setDocuments([...otherDocuments.slice(0, toIndex), document, ...otherDocuments.slice(toIndex)]);
    AccessibilityInfo.announceForAccessibility(
      strings.formatMovedTo(toIndex + 1, documents.length),
    );
  }

  // `mergedId` may have been edited since the merge, so it is trashed and not deleted permanently.
  async function undoMerge(mergedId: string): Promise<void> {
    await restoreDocuments(runtime, documentIds, [mergedId]);
    showToast({ message: strings.mergeUndone });
  }

  async function mergeWithUndo(info: DocumentInfo): Promise<void> {
    const mergedId = await mergeDocuments(runtime, documentIds, info);
    runtime.haptics.play('success');
    showToast({
      message: strings.formatMergeDone(documents.length),
      action: {
        label: commonStrings.undo,
        onPress: () => void runAction(() => undoMerge(mergedId)),
      },
    });
    onMerged();
  }

  return (
    <NewDocumentSheet
      title={strings.formatMergeTitle(documents.length)}
      defaultInfo={combineInfo(documents)}
      messages={[
        hasOriginal ? strings.mergeOriginalsMessage : strings.mergeMessage,
        ...(documents.some(({ isOnWatch }) => isOnWatch) ? [strings.mergeWatchMessage] : []),
      ]}
      submitLabel={strings.formatMergeSubmit(getTotalPageCount(documents))}
      isPending={isPending}
      onSubmit={(info) => runAction(() => mergeWithUndo(info))}
      onClose={onClose}
    >
      <RowGroup>
        {documents.map((document, index) => (
          <View key={document.id} testID="merge-row" style={styles.row}>
            {!isLargeText && document.firstPage && (
              <PagePicture
                page={document.firstPage}
                variant="thumbnail"
                contentFit="cover"
                style={styles.picture}
              />
            )}
            <View style={styles.text}>
              <AppText variant="control" numberOfLines={2}>
                {document.title}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {strings.formatPageRange(
                  getTotalPageCount(documents.slice(0, index)) + 1,
                  document.pageCount,
                )}
              </AppText>
            </View>
            <IconButton
              label={strings.formatMoveUp(document.title)}
              icon="arrow-up"
              isDisabled={index === 0}
              onPress={() => moveDocument(document, index - 1)}
            />
            <IconButton
              label={strings.formatMoveDown(document.title)}
              icon="arrow-down"
              isDisabled={index === documents.length - 1}
              onPress={() => moveDocument(document, index + 1)}
            />
          </View>
        ))}
      </RowGroup>
    </NewDocumentSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  picture: { width: 36, height: 46, marginLeft: 12 },
  text: { flex: 1, paddingLeft: 12 },
});
