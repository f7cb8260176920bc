import { useState, type ReactNode } from 'react';

import { DiscardChangesSheet } from './DiscardChangesSheet';

interface CloseGuardOptions {
  discardMessage: string;
  hasChanges: () => boolean;
  onClose: () => void;
}

interface CloseGuard {
  requestClose: () => void;
  /** The confirmation, while it is open. It must be rendered after the guarded sheet. */
  discardSheet: ReactNode;
}

/** Guards a sheet with a form: `requestClose` calls `onClose`, after a confirmation if `hasChanges`. */
export function useCloseGuard({
  discardMessage,
  hasChanges,
  onClose,
}: CloseGuardOptions): CloseGuard {
  const [isConfirming, setIsConfirming] = useState(false);

  return {
    requestClose() {
      if (hasChanges()) setIsConfirming(true);
      else onClose();
    },
    discardSheet: isConfirming && (
      <DiscardChangesSheet
        message={discardMessage}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    ),
  };
}
