import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from '@/lib/services/haptics';
import { consoleLogger, logError } from '@/lib/services/logger';

const FEEDBACK_FUNCTIONS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  drag: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  // A device without a vibrator must not fail the action that the feedback accompanies.
  play: (feedback) =>
    void FEEDBACK_FUNCTIONS[feedback]().catch((error) =>
      logError(consoleLogger, 'playHaptics', error),
    ),
};
