import type { ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import type { CountedCategory } from '@/lib/features/categories/category';
import { deleteCategory } from '@/lib/features/categories/editCategories';
import { categoryStrings, commonStrings } from '@/lib/i18n/strings';

interface DeleteCategorySheetProps {
  category: CountedCategory;
  onClose: () => void;
}

export function DeleteCategorySheet({ category, onClose }: DeleteCategorySheetProps): ReactNode {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction, isPending } = useAction();

  async function confirmDeletion(): Promise<void> {
    await deleteCategory(runtime, category.id);
    runtime.haptics.play('warning');
    showToast({ message: categoryStrings.deleted });
    onClose();
  }

  return (
    <ConfirmationSheet
      title={categoryStrings.formatDeleteTitle(category.name)}
      message={categoryStrings.formatDeleteMessage(category.documentCount)}
      confirmLabel={commonStrings.delete}
      isPending={isPending}
      onConfirm={() => runAction(confirmDeletion)}
      onCancel={onClose}
    />
  );
}
