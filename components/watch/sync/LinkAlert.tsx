import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { InlineAlert } from '@/components/InlineAlert';
import { useAppSelector } from '@/hooks/useStore';
import { watchStrings } from '@/lib/i18n/strings';
import { isLinkUnavailable, selectLinkStatus } from '@/lib/store/watchSlice';

const ALERTS = {
  notPaired: {
    title: watchStrings.linkTitles.notPaired,
    message: Platform.OS === 'android' ? watchStrings.appleWatchOnly : watchStrings.pairAdvice,
  },
  appNotInstalled: {
    title: watchStrings.linkTitles.appNotInstalled,
    message: watchStrings.installAdvice,
  },
};

/** Warns if no watch is paired or the watch app is not installed. Otherwise renders nothing. */
export function LinkAlert(): ReactNode {
  const linkStatus = useAppSelector(selectLinkStatus);
  if (!isLinkUnavailable(linkStatus)) return null;
  return <InlineAlert tone="warning" icon="watch" {...ALERTS[linkStatus]} />;
}
