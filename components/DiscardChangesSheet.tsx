import type { ReactNode } from 'react';

import { commonStrings } from '@/lib/i18n/strings';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesSheetProps {
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms that unsaved input is to be discarded. `message` names that input. */
export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      {...props}
      title={commonStrings.discardChangesTitle}
      icon="pencil-outline"
      confirmLabel={commonStrings.discard}
      cancelLabel={commonStrings.keepEditing}
    />
  );
}
