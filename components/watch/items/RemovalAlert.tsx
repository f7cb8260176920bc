import type { ReactNode } from 'react';

import { InlineAlert } from '@/components/InlineAlert';
import { useAppSelector } from '@/hooks/useStore';
import { UNKNOWN_ITEMS_ID, type Removal } from '@/lib/features/watch/syncState';
import { watchStrings } from '@/lib/i18n/strings';
import { isLinkUnavailable, selectLinkStatus } from '@/lib/store/watchSlice';

/** Warns that the watch has not acknowledged `removals`. Renders nothing if there are none. */
export function RemovalAlert({ removals }: { removals: readonly Removal[] }): ReactNode {
  const hasNoWatch = isLinkUnavailable(useAppSelector(selectLinkStatus));
  // `UNKNOWN_ITEMS_ID` stands for the items of an unreadable database. Without a watch there are
  // probably none.
  const removalCount = removals.filter(
    ({ itemId }) => !hasNoWatch || itemId !== UNKNOWN_ITEMS_ID,
  ).length;
  if (removalCount === 0) return null;
  return (
    <InlineAlert
      tone="warning"
      icon="clock-outline"
      title={watchStrings.formatWaitingRemovals(removalCount)}
      message={hasNoWatch ? watchStrings.removalAdviceWithoutWatch : watchStrings.removalAdvice}
    />
  );
}
