import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { captureStrings, commonStrings } from '@/lib/i18n/strings';

interface DiscardGuardProps {
  isEnabled: boolean;
  title: string;
  message: string;
  /**
   * Adds a button that leaves without calling `onDiscard`, for a draft that outlives the screen.
   */
  canFinishLater?: boolean;
  onDiscard?: () => void;
}

/** While `isEnabled`, asks for a confirmation before a navigation removes the screen. */
export function DiscardGuard({
  isEnabled,
  title,
  message,
  canFinishLater = false,
  onDiscard,
}: DiscardGuardProps): ReactNode {
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveGuard(isEnabled);
  if (!isConfirming) return null;

  return (
    <ConfirmationSheet
      title={title}
      message={message}
      confirmLabel={commonStrings.discard}
      cancelLabel={commonStrings.keepEditing}
      onConfirm={() => {
        onDiscard?.();
        confirmLeave();
      }}
      onCancel={cancelLeave}
    >
      {canFinishLater && (
        <Button label={captureStrings.finishLater} variant="tinted" onPress={confirmLeave} />
      )}
    </ConfirmationSheet>
  );
}
