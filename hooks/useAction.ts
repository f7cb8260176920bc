import { useCallback, useRef, useState } from 'react';

import { isStorageFullError } from '@/lib/features/errors/storageFull';
import { commonStrings } from '@/lib/i18n/common';

import { useShowToast } from './useShowToast';

interface ActionRunner {
  /** Runs `action` and shows its failure in a toast. A call is ignored while another is pending. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
  isPending: boolean;
}

export function useAction(): ActionRunner {
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before `isPending` has rendered.
  const isPendingRef = useRef(false);

  const runAction = useCallback(
    async (action: () => Promise<unknown>) => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      setIsPending(true);
      try {
        await action();
      } catch (error) {
        const message = isStorageFullError(error)
          ? commonStrings.storageFull
          : commonStrings.actionFailed;
        showToast({ message, tone: 'error' });
      } finally {
        isPendingRef.current = false;
        setIsPending(false);
      }
    },
    [showToast],
  );

  return { runAction, isPending };
}
