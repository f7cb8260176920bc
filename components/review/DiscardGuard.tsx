import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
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
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title={title}
      message={message}
      confirmLabel={commonStrings.discard}
      cancelLabel={commonStrings.keepEditing}
      onConfirm={() => {
        onDiscard?.();
        leaveScreen(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    >
      {canFinishLater && (
        <Button
          label={captureStrings.finishLater}
          variant="tinted"
          onPress={() => leaveScreen(blockedAction)}
        />
      )}
    </ConfirmationSheet>
  );
}
