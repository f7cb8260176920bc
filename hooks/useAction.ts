import { useCallback, useRef, useState } from 'react';

import { recordDiagnostics } from '@/lib/features/diagnostics/diagnostics';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { commonStrings } from '@/lib/i18n/common';

import { useRuntime } from './useRuntime';
import { useShowToast } from './useShowToast';

interface ActionRunner {
  /** Runs `action` and shows its failure in a toast. A call is ignored while another is pending. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
  isPending: boolean;
}

export function useAction(): ActionRunner {
  const runtime = useRuntime();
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
        const isStorageFull = isStorageFullError(error);
        showToast({
          message: isStorageFull ? commonStrings.storageFull.title : commonStrings.actionFailed,
          tone: 'error',
        });
        void recordDiagnostics(runtime, {
          name: 'actionFailed',
          cause: isStorageFull ? 'storageFull' : 'other',
        });
      } finally {
        isPendingRef.current = false;
        setIsPending(false);
      }
    },
    [runtime, showToast],
  );

  return { runAction, isPending };
}
