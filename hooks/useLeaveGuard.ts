import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

interface LeaveGuard {
  /** True while a blocked navigation waits for `confirmLeave` or `cancelLeave`. */
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/**
 * While `isEnabled`, blocks each navigation that would remove the screen: its header button,
 * Android's back button and the iOS back swipe. While `isSaving`, a blocked navigation is dropped.
 */
export function useLeaveGuard(isEnabled: boolean, { isSaving = false } = {}): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    if (!isSaving) setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
  };
}
