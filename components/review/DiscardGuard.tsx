import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { captureStrings } from '@/lib/i18n/capture';

interface DiscardGuardProps {
  isEnabled: boolean;
  title: string;
  message: string;
  onDiscard?: () => void;
}

/** Asks before the screen is left by its Close button, Android's back button or the iOS back swipe. */
export function DiscardGuard({
  isEnabled,
  title,
  message,
  onDiscard,
}: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title={title}
      message={message}
      confirmLabel={captureStrings.discard}
      cancelLabel={captureStrings.keepEditing}
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
