import type { ReactNode } from 'react';

import { commonStrings } from '@/lib/i18n/strings';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesSheetProps {
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before typed text is lost. */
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
