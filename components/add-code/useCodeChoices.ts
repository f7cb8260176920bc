import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { EncodedCode } from '@/lib/features/codes/createCode';
import { listTypedCodes } from '@/lib/features/codes/typedValue';
import { logError } from '@/lib/services/logger';

// The debounce delay. Encoding every format takes longer than the interval between two keystrokes.
const DEBOUNCE_DELAY_MS = 120;

/** The codes that encode `value`, one for each format. */
export interface CodeChoices {
  value: string;
  codes: EncodedCode[];
  /** The partial results for a newer value, the most probable format first. */
  newerCodes: EncodedCode[];
}

/** Returns the previous choices until `value` is encoded, so that the list does not flicker. */
export function useCodeChoices(value: string): CodeChoices {
  const { clock, logger } = useRuntime();
  const [choices, setChoices] = useState<CodeChoices>({ value: '', codes: [], newerCodes: [] });

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const newerCodes: EncodedCode[] = [];
    function addNewerCode(code: EncodedCode): void {
      if (signal.aborted) return;
      newerCodes.push(code);
      setChoices((previous) => ({ ...previous, newerCodes: [...newerCodes] }));
    }
    const timeoutId = setTimeout(() => {
      listTypedCodes(clock, value, { signal, onCode: addNewerCode }).then(
        (codes) => {
          if (!signal.aborted) setChoices({ value, codes, newerCodes: [] });
        },
        (error) => logError(logger, 'listTypedCodes', error),
      );
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      abortController.abort();
    };
  }, [clock, logger, value]);

  return choices;
}
