import type { ReactNode } from 'react';

import { LineEntrySheet } from '@/components/LineEntrySheet';
import {
  categoryNameSchema,
  DuplicateCategoryError,
  MAX_CATEGORY_NAME_LENGTH,
} from '@/lib/features/categories/category';
import { categoryStrings, commonStrings } from '@/lib/i18n/strings';

interface CategoryNameSheetProps {
  /** The name of the category to rename. Without it, the sheet is for a new category. */
  currentName?: string;
  /** The sheet closes when this resolves. A `DuplicateCategoryError` becomes the field's error. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function CategoryNameSheet({
  currentName,
  onSubmit,
  onClose,
}: CategoryNameSheetProps): ReactNode {
  const isNew = currentName === undefined;

  async function submitName(name: string): Promise<string | null> {
    try {
      await onSubmit(name);
      return null;
    } catch (error) {
      if (!(error instanceof DuplicateCategoryError)) throw error;
      return categoryStrings.formatNameTaken(error.existingName);
    }
  }

  return (
    <LineEntrySheet
      title={isNew ? categoryStrings.newCategory : categoryStrings.rename}
      label={categoryStrings.name}
      placeholder={categoryStrings.namePlaceholder}
      submitLabel={isNew ? categoryStrings.add : commonStrings.save}
      discardMessage={categoryStrings.discardNameMessage}
      initialText={currentName ?? ''}
      schema={categoryNameSchema}
      maxCharacterCount={MAX_CATEGORY_NAME_LENGTH}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
