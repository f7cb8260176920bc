import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useRestoreDocuments } from '@/components/trash/useRestoreDocuments';
import type { Toast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { RETENTION_DAY_COUNT } from '@/lib/features/trash/retention';
import { trashDocuments } from '@/lib/features/trash/trashActions';
import { commonStrings, libraryStrings, trashStrings } from '@/lib/i18n/strings';

interface DeleteDocumentsSheetProps {
  documentIds: readonly string[];
  /** The document's title, if `documentIds` has one entry. */
  title?: string;
  /** Called on Cancel only. */
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteDocumentsSheet({
  documentIds,
  title,
  onClose,
  onDeleted,
}: DeleteDocumentsSheetProps): ReactNode {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction, isPending } = useAction();
  const restoreDocuments = useRestoreDocuments();
  const documentCount = documentIds.length;

  function finishDeletion(toast: Toast): void {
    runtime.haptics.play('warning');
    showToast(toast);
    onDeleted();
  }

  async function deleteWithUndo(): Promise<void> {
    await trashDocuments(runtime, documentIds);
    finishDeletion({
      message: libraryStrings.formatDeleted(documentCount),
      action: { label: commonStrings.undo, onPress: () => restoreDocuments(documentIds) },
    });
  }

  async function deletePermanently(): Promise<void> {
    await deleteDocuments(runtime, documentIds);
    finishDeletion({ message: trashStrings.formatDeletedPermanently(documentCount) });
  }

  return (
    <ConfirmationSheet
      title={
        title === undefined
          ? libraryStrings.formatDeleteTitle(documentCount)
          : libraryStrings.formatDeleteNamedTitle(title)
      }
      message={trashStrings.formatDeleteMessage(documentCount, RETENTION_DAY_COUNT)}
      confirmLabel={commonStrings.delete}
      isPending={isPending}
      onConfirm={() => void runAction(deleteWithUndo)}
      onCancel={onClose}
    >
      <Button
        label={trashStrings.deletePermanently}
        variant="dangerOutlined"
        isDisabled={isPending}
        onPress={() => void runAction(deletePermanently)}
      />
    </ConfirmationSheet>
  );
}
