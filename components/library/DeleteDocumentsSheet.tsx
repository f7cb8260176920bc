import type { ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { commonStrings } from '@/lib/i18n/common';
import { libraryStrings } from '@/lib/i18n/library';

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

  async function confirmDeletion(): Promise<void> {
    await deleteDocuments(runtime, documentIds);
    runtime.haptics.play('warning');
    showToast({ message: libraryStrings.deleted(documentIds.length) });
    onDeleted();
  }

  return (
    <ConfirmationSheet
      title={
        title === undefined
          ? libraryStrings.deleteTitle(documentIds.length)
          : libraryStrings.deleteNamedTitle(title)
      }
      message={libraryStrings.deleteMessage(documentIds.length)}
      confirmLabel={commonStrings.delete}
      isPending={isPending}
      onConfirm={() => void runAction(confirmDeletion)}
      onCancel={onClose}
    />
  );
}
