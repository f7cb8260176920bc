import { Platform } from 'react-native';

import { watchStrings } from '@/lib/i18n/strings';

/** Says when the items reach a watch that is unavailable for the reason `linkStatus`. */
export function getLinkAdvice(linkStatus: keyof typeof watchStrings.linkAdvice): string {
  const isUnsupported = linkStatus === 'notPaired' && Platform.OS === 'android';
  return isUnsupported ? watchStrings.appleWatchOnly : watchStrings.linkAdvice[linkStatus];
}
