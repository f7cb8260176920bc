import { Platform } from 'react-native';

import { watchStrings } from '@/lib/i18n/strings';

/** Returns the advice for a watch that is unavailable because of `linkStatus`. */
export function getLinkAdvice(linkStatus: keyof typeof watchStrings.linkAdvice): string {
  const isUnsupported = linkStatus === 'notPaired' && Platform.OS === 'android';
  return isUnsupported ? watchStrings.appleWatchOnly : watchStrings.linkAdvice[linkStatus];
}
