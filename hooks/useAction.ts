import { router } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { Toast } from '@/context/ToastContext';
import { isDatabaseDamagedError } from '@/lib/database/damage';
import { recordDiagnostics } from '@/lib/features/diagnostics/diagnostics';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { commonStrings, recoveryStrings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';
import { logError } from '@/lib/services/logger';

import { useRuntime } from './useRuntime';
import { useShowToast } from './useShowToast';

interface ActionRunner {
  /** Runs `action` and shows its failure in a toast. A call is ignored while another is pending. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
  isPending: boolean;
}

function describeFailure(error: unknown): Toast {
  if (isDatabaseDamagedError(error)) {
    const action = { label: recoveryStrings.open, onPress: () => router.navigate(routes.recovery) };
    return { message: recoveryStrings.damagedTitle, tone: 'error', action };
  }
  const message = isStorageFullError(error)
    ? commonStrings.storageFull.title
    : commonStrings.actionFailed;
  return { message, tone: 'error' };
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
        logError(runtime.logger, 'runAction', error);
        showToast(describeFailure(error));
        void recordDiagnostics(runtime, {
          name: 'actionFailed',
          cause: isStorageFullError(error) ? 'storageFull' : 'other',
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
