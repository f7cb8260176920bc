import type { ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { trashStrings } from '@/lib/i18n/strings';

interface PermanentDeletionSheetProps {
  documentIds: readonly string[];
  title: string;
  message: string;
  onClose: () => void;
}

export function PermanentDeletionSheet({
  documentIds,
  title,
  message,
  onClose,
}: PermanentDeletionSheetProps): ReactNode {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction, isPending } = useAction();

  async function confirmDeletion(): Promise<void> {
    await deleteDocuments(runtime, documentIds);
    runtime.haptics.play('warning');
    showToast({ message: trashStrings.formatDeletedPermanently(documentIds.length) });
    onClose();
  }

  return (
    <ConfirmationSheet
      title={title}
      message={message}
      confirmLabel={trashStrings.deletePermanently}
      isPending={isPending}
      onConfirm={() => void runAction(confirmDeletion)}
      onCancel={onClose}
    />
  );
}
