import { useCallback } from 'react';

import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import type { WatchItem } from '@/lib/features/watch/watchItem';
import { commonStrings, watchStrings } from '@/lib/i18n/strings';

/** Returns a function that removes `item` and offers Undo. It calls `onRemoved` only on success. */
export function useRemoveFromWatch(): (item: WatchItem, onRemoved?: () => void) => void {
  const { watchSync, haptics } = useRuntime();
  const { runAction } = useAction();
  const showToast = useShowToast();

  return useCallback(
    (item, onRemoved) => {
      const restoreItem = (): void =>
        void runAction(() => watchSync.sendItem(item.documentId, item, item.payloadBytes));

      void runAction(async () => {
        await watchSync.removeItem(item.documentId);
        haptics.play('warning');
        showToast({
          message: item.mayBeOnWatch ? watchStrings.removing : watchStrings.removedUnsent,
          action: { label: commonStrings.undo, onPress: restoreItem },
        });
        onRemoved?.();
      });
    },
    [watchSync, haptics, runAction, showToast],
  );
}
